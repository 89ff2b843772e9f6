import { dayInZone, pdfNameOf } from '@toeboard/domain';
import type { Caller } from '../auth/callers';
import { readDefect, readRecord } from '../listings/details';
import type { ListingType } from '../listings/sql';
import type { Words } from '../locales/words';
import type { FileBackend } from '../services';
import { defectPrintout } from './defect-printout';
import { findLetterhead, print } from './print';
import { recordPrintout } from './record-printout';

type MakePdf = (
  backend: FileBackend,
  caller: Caller,
  id: string,
  words: Words,
  signal: AbortSignal,
) => Promise<{ name: string; content: Buffer }>;

/** Each checks that the caller may see what it prints. */
export const pdfOf: Record<ListingType, MakePdf> = {
  async record(backend, caller, id, words, signal) {
    const detail = await readRecord(backend.pool, caller, id);
    const site = await findLetterhead(backend.pool, detail.record.projectId, words);
    const content = await print(backend, site, recordPrintout(detail, site), signal);
    return { name: pdfNameOf(site.code, detail.record), content };
  },

  async defect(backend, caller, id, words, signal) {
    const detail = await readDefect(backend.pool, caller, id);
    const site = await findLetterhead(backend.pool, detail.defect.projectId, words);
    const today = dayInZone(backend.time.now(), site.timeZone);
    const content = await print(backend, site, defectPrintout(detail, site, today), signal);
    return { name: pdfNameOf(site.code, { ...detail.defect, kind: 'defect' }), content };
  },
};
