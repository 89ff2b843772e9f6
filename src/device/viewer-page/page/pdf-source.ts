import { toByteArray } from 'base64-js';
import { getDocument, PDFDataRangeTransport } from 'pdfjs-dist/legacy/build/pdf.mjs';
// This sets `globalThis.pdfjsWorker`, so pdf.js loads no worker script.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { CHUNK_BYTES } from '../protocol';
import { readRange } from './bridge';
import type { Source } from './source';

/** Fonts, character maps and scan decoders as base64, by file name. The build fills it in. */
declare const PDF_RESOURCES: Record<string, string>;

class InlineResources {
  async fetch({ filename }: { filename: string }) {
    const base64 = PDF_RESOURCES[filename];
    if (!base64) throw new Error(`${filename} is not part of the viewer`);
    return toByteArray(base64);
  }
}

/** pdf.js asks only for the parts that it needs, so a large file opens as fast as a small one. */
class RangesFromApp extends PDFDataRangeTransport {
  override requestDataRange(begin: number, end: number) {
    void readRange(begin, end).then((bytes) => this.onDataRange(begin, bytes));
  }
}

/** Pages are only ever painted, so a PDF's scripts, links and forms stay inert. */
export async function openPdf(bytes: number): Promise<Source> {
  const pdf = await getDocument({
    range: new RangesFromApp(bytes, null),
    rangeChunkSize: CHUNK_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    BinaryDataFactory: InlineResources,
    useSystemFonts: false,
  }).promise;

  return {
    pages: pdf.numPages,
    async sheet(pageNumber) {
      const page = await pdf.getPage(pageNumber);
      const { width, height } = page.getViewport({ scale: 1 });
      return {
        width,
        height,
        async paint(canvas, { scale, left, top }, signal) {
          const viewport = page.getViewport({ scale, offsetX: -left, offsetY: -top });
          const task = page.render({ canvas, viewport });
          signal.addEventListener('abort', () => task.cancel());
          await task.promise;
        },
        rest: () => void page.cleanup(),
      };
    },
  };
}
