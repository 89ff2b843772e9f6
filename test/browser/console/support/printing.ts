import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';

const { resolve } = createRequire(import.meta.url);

export const DOTS_PER_MM = 6;

/** Prints the page to PDF, and gives each sheet of that PDF as a PNG. */
export async function printSheets(page: Page) {
  const pdf = await page.pdf({ preferCSSPageSize: true });
  const reader = await page.context().newPage();
  await reader.route('**/reader/', (route) =>
    route.fulfill({ contentType: 'text/html', body: '' }),
  );
  await reader.route('**/reader/*.mjs', (route) =>
    route.fulfill({
      path: resolve(`pdfjs-dist/legacy/build/${route.request().url().split('/').at(-1)}`),
    }),
  );
  await reader.goto('reader/');
  const sheets = await reader.evaluate(
    async ({ bytes, scale }) => {
      const pdfjs = await import(`${location.href}pdf.mjs`);
      pdfjs.GlobalWorkerOptions.workerSrc = 'pdf.worker.mjs';
      const printed = await pdfjs.getDocument({ data: atob(bytes) }).promise;
      const pictures = [];
      for (let number = 1; number <= printed.numPages; number++) {
        const sheet = await printed.getPage(number);
        const viewport = sheet.getViewport({ scale });
        const canvas = document.createElement('canvas');
        [canvas.width, canvas.height] = [viewport.width, viewport.height];
        await sheet.render({ canvas, viewport }).promise;
        pictures.push(canvas.toDataURL().split(',')[1]);
      }
      return pictures;
    },
    { bytes: pdf.toString('base64'), scale: (DOTS_PER_MM * 25.4) / 72 },
  );
  await reader.close();
  return sheets.map((sheet) => Buffer.from(sheet, 'base64'));
}
