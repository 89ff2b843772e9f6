import type { Access, CaptureKind } from './access';
import { searchable } from './records/gist';

const PART_CHARACTERS = 60;

/** A name that any file system, ZIP tool and mail program takes, without its extension. */
export const fileNameOf = (...parts: (string | number | undefined)[]) =>
  parts
    .flatMap(
      (part = '') =>
        searchable(String(part))
          .slice(0, PART_CHARACTERS)
          .match(/[a-z\d]+/g) ?? [],
    )
    .join('-');

/** A record or a defect that the server holds. */
export interface Printable {
  id: string;
  kind: CaptureKind;
  reference: number;
}

export const pdfNameOf = (projectCode: string, { kind, reference }: Printable) =>
  fileNameOf(projectCode, kind.replace(/[A-Z]/g, ' $&'), reference);

/** A pack holds the journal, and with it the whole crew's comings and goings. */
export function auditPackRefusal(access: Access | null) {
  if (!access) return 'not_member';
  return access.role === 'supervisor' ? null : 'supervisor_only';
}
