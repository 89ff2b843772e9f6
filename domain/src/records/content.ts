import { mediaIdsOfAnswer, type Answers } from '../forms/answers';
import type { Field } from '../forms/templates';
import type { Media } from '../media';
import type { DayworkLine, RecordWrite } from './schemas';

/** What the rules look at: a write, or a draft in which some numbers may still be text. */
export interface RecordContent extends Pick<
  RecordWrite,
  'kind' | 'date' | 'assetId' | 'attendees' | 'media'
> {
  answers: Answers;
  lines?: (Omit<DayworkLine, 'qty'> & { qty: number | string })[] | null;
}

/** Every file that the answers and attendees point at. */
export function filesUsedBy(
  content: RecordContent,
  fields: readonly Field[],
): Pick<Media, 'id' | 'kind'>[] {
  const answered = fields.flatMap((field) =>
    mediaIdsOfAnswer(field, content.answers[field.key]).map((id) => ({
      id,
      kind: field.type === 'photo' ? ('photo' as const) : ('signature' as const),
    })),
  );
  const signedIn = (content.attendees ?? []).map(({ signatureMediaId }) => ({
    id: signatureMediaId,
    kind: 'signature' as const,
  }));
  return [...answered, ...signedIn];
}

export const photoCount = (content: RecordContent, fields: readonly Field[]) =>
  filesUsedBy(content, fields).filter(({ kind }) => kind === 'photo').length;
