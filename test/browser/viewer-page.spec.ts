import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { expect, test, type Page } from '@playwright/test';
import PDFDocument from 'pdfkit';
import viewerPage from '../../src/device/viewer-page/page.generated.json' with { type: 'json' };
import type { FromPage, ToPage } from '../../src/device/viewer-page/protocol';
import { makePhoto } from './support/photos';

test.use({ viewport: { width: 390, height: 700 }, deviceScaleFactor: 3, hasTouch: true });

function pdfOf(options: PDFKit.PDFDocumentOptions, draw?: (pdf: PDFKit.PDFDocument) => void) {
  const pdf = new PDFDocument(options);
  draw?.(pdf);
  pdf.end();
  return buffer(pdf);
}

/** Plays the app's part, delivering messages as Android's WebView does. */
async function view(page: Page, file: Buffer, mime = 'application/pdf') {
  const send = (message: ToPage) =>
    page.evaluate(
      (data) => document.dispatchEvent(new MessageEvent('message', { data })),
      JSON.stringify(message),
    );
  const viewer = { send, bytesRead: 0, state: undefined as FromPage | undefined };

  await page.exposeFunction('toApp', async (text: string) => {
    const message: FromPage = JSON.parse(text);
    if (message.type === 'ready') {
      await send({ type: 'open', mime, bytes: file.length });
    } else if (message.type === 'read') {
      const { offset, length } = message;
      viewer.bytesRead += length;
      await send({ type: 'chunk', base64: file.toString('base64', offset, offset + length) });
    } else {
      viewer.state = message;
    }
  });
  await page.evaluate('window.ReactNativeWebView = { postMessage: toApp }');
  await page.setContent(viewerPage.html);
  return viewer;
}

const pageWidth = async (page: Page) =>
  Math.round((await page.locator('section').first().boundingBox())!.width);

test('lines a point apart on an A1 drawing are told apart when zoomed in', async ({ page }) => {
  const drawing = await pdfOf({ size: 'A1', layout: 'landscape' }, (pdf) => {
    for (let line = 0; line < 20; line++) pdf.rect(1170 + line * 2, 0, 1, 1684).fill();
  });
  const viewer = await view(page, drawing);
  await expect.poll(() => viewer.state).toEqual({ type: 'showing', page: 1, pages: 1 });

  await page.mouse.dblclick(195, 350);
  expect(await pageWidth(page)).toBe(390 * 3);

  const screen = await page.context().newCDPSession(page);
  const fingers = (reach: number) => [-reach, reach].map((by, id) => ({ id, x: 195 + by, y: 350 }));
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(40) });
  await screen.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(80) });
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await viewer.send({ type: 'zoom', zoom: 'in' });
  await expect.poll(() => pageWidth(page)).toBe(390 * 12);

  const linesSeen = () =>
    page.evaluate(() => {
      const canvas = document.querySelector<HTMLCanvasElement>('.detail');
      const row = canvas?.getContext('2d')!.getImageData(0, 100, canvas.width, 1).data ?? [];
      const dark = [...row].filter((_, index) => index % 4 === 0).map((red) => red < 32);
      return dark.filter((isDark, x) => isDark && !dark[x - 1]).length;
    });
  await expect.poll(linesSeen).toBe(20);

  await viewer.send({ type: 'zoom', zoom: 'fit' });
  expect(await pageWidth(page)).toBe(390);
});

test('a long, large document is read and painted only where it is looked at', async ({ page }) => {
  const manual = await pdfOf({ compress: false }, (pdf) => {
    for (let number = 2; number <= 300; number++) pdf.addPage().text(`Page ${number}`);
    pdf.ref({}).end(randomBytes(20_000_000));
  });
  const viewer = await view(page, manual);
  await expect.poll(() => viewer.state).toEqual({ type: 'showing', page: 1, pages: 300 });

  await page.locator('section').last().scrollIntoViewIfNeeded();
  await expect(page.locator('section').last().locator('canvas')).toBeVisible();
  await expect.poll(() => viewer.state).toEqual({ type: 'showing', page: 300, pages: 300 });
  await expect(page.locator('section').first().locator('canvas')).toHaveCount(0);
  expect(viewer.bytesRead).toBeLessThan(manual.length / 10);
});

test('a photo is shown upright', async ({ page }) => {
  const photo = await makePhoto({ width: 800, height: 400, orientation: 6 });
  await view(page, photo.buffer, photo.mimeType);
  expect(await page.locator('canvas').boundingBox()).toMatchObject({ width: 390, height: 780 });
});

for (const [fault, code, file] of [
  ['empty', 'damaged', async () => Buffer.alloc(0)],
  ['cut short', 'damaged', async () => (await pdfOf({})).subarray(0, 200)],
  ['locked', 'password', () => pdfOf({ userPassword: 'locked' })],
] as const) {
  test(`a PDF that is ${fault} is reported`, async ({ page }) => {
    const viewer = await view(page, await file());
    await expect.poll(() => viewer.state).toEqual({ type: 'failed', code });
  });
}
