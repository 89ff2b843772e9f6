import { pdfNameOf, type Printable } from '@toeboard/domain';
import { toByteArray } from 'base64-js';
import { Failure } from '~/api/failure';
import { sharedPdfPath } from '~/models/keys';
import type { Context } from './context';
import { downloadVerified } from './download';

const [OPENING, ENDING] = ['%PDF-', '%%EOF\n'];

/** The server makes a PDF afresh each time, so that it shows the latest review. */
export function createPdfs(context: Context) {
  const { files } = context.device;
  const name = sharedPdfPath(context.scope);

  async function holds(file: string, text: string, offset: number) {
    const bytes = toByteArray(await files.readBase64(file, Math.max(offset, 0), text.length));
    return String.fromCharCode(...bytes) === text;
  }

  async function isWhole(file: string) {
    if (!(await holds(file, OPENING, 0))) throw new Failure('unexpected_reply');
    return holds(file, ENDING, ((await files.size(file)) ?? 0) - ENDING.length);
  }

  async function share(item: Printable, projectCode: string, signal: AbortSignal) {
    const of = item.kind === 'defect' ? 'defectPdf' : 'recordPdf';
    await downloadVerified(context, { of, id: item.id, name, signal }, { matches: isWhole });
    const title = `${pdfNameOf(projectCode, item)}.pdf`;
    await files.share(name, { mime: 'application/pdf', title }).finally(() => files.remove(name));
  }

  return { share };
}
