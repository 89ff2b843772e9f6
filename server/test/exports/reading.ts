// pdf.js needs these, and Node 20 lacks them.
import 'core-js/es/array-buffer/transfer-to-fixed-length.js';
import 'core-js/es/promise/with-resolvers.js';
import { createHash } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import { getDocument, OPS, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { readSheet } from 'read-excel-file/node';

// Each reads a file with a library other than the one that wrote it.

export const readCsv = (content: Buffer) => parse(content, { bom: true, columns: true });

export async function readXlsx(content: Buffer) {
  const [titles, ...rows] = await readSheet(content, { trim: false });
  return rows.map((row) => Object.fromEntries(titles.map((title, index) => [title, row[index]])));
}

export const sha256 = (content: string | Uint8Array) =>
  createHash('sha256').update(content).digest('hex');

/** An audit pack's files by path, and what its manifest should say of them. */
export function readPack(content: Buffer) {
  const entries = Object.entries(unzipSync(content)).map(([path, bytes]) => [
    path,
    Buffer.from(bytes),
  ]);
  const { 'manifest.sha256': manifest, ...files } = Object.fromEntries(entries);
  const trueManifest = Object.entries(files)
    .map(([path, bytes]) => `${sha256(bytes)}  ${path}\n`)
    .join('');
  return { files, manifest: manifest.toString(), trueManifest };
}

const [PAGE_WIDTH, FOOTER_TOP] = [595, 54];

async function readPage(page) {
  const { items } = await page.getTextContent();
  const { fnArray, argsArray } = await page.getOperatorList();
  const images = [];
  let signatures = 0;
  fnArray.forEach((operation, index) => {
    if (operation === OPS.constructPath && argsArray[index][0] === OPS.stroke) signatures += 1;
    if (operation !== OPS.paintImageXObject) return;
    const [width, , , height, , bottom] = argsArray[fnArray.lastIndexOf(OPS.transform, index)];
    images.push({ width, height: -height, clear: bottom < page.view[3] - FOOTER_TOP });
  });
  const textOf = (some) =>
    some
      .map(({ str, hasEOL }) => str + (hasEOL ? ' ' : ''))
      .join('')
      .replace(/\s+/g, ' ')
      .trim();
  return {
    body: textOf(items.filter(({ transform }) => transform[5] > FOOTER_TOP)),
    footer: textOf(items.filter(({ transform }) => transform[5] <= FOOTER_TOP)),
    overflows: items.some(({ transform, width }) => transform[4] + width > PAGE_WIDTH - 40),
    images,
    signatures,
  };
}

/** `text` runs on from page to page, without the footers. */
export async function readPdf(content: Buffer) {
  const loading = getDocument({ data: new Uint8Array(content), verbosity: VerbosityLevel.ERRORS });
  const pdf = await loading.promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++)
    pages.push(await readPage(await pdf.getPage(number)));
  await loading.destroy();
  return {
    pages,
    text: pages.map(({ body }) => body).join(' '),
    images: pages.flatMap(({ images }) => images),
    signatures: pages.reduce((sum, { signatures }) => sum + signatures, 0),
  };
}
