import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';

const { resolve } = createRequire(import.meta.url);

/**
 * Makes text the same width on every computer, from the next launch. Liberation Sans is a little
 * wider than Android's Roboto, and takes the first name in react-native-web's list of system faces.
 */
export async function pinTypeface(page: Page) {
  for (const [face, weight] of [
    ['Regular', '100 500'],
    ['Bold', '600 900'],
  ]) {
    const base64 = await readFile(
      resolve(`pdfjs-dist/standard_fonts/LiberationSans-${face}.ttf`),
      'base64',
    );
    await page.addInitScript(
      (font) => {
        const bytes = Uint8Array.from(atob(font.base64), (byte) => byte.charCodeAt(0));
        document.fonts.add(new FontFace('-apple-system', bytes, { weight: font.weight }));
      },
      { base64, weight },
    );
  }
}
