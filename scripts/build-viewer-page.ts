import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import type { FromPage } from '../src/device/viewer-page/protocol';

const FOLDER = new URL('../src/device/viewer-page/', import.meta.url);
const PDFJS = import.meta.resolve('pdfjs-dist/package.json');
const RESOURCES = {
  standard_fonts: /\.(pfb|ttf)$/,
  cmaps: /\.bcmap$/,
  wasm: /^(jbig2|openjpeg)\.wasm$/,
};

const resources: Record<string, string> = {};
for (const [folder, wanted] of Object.entries(RESOURCES)) {
  for (const name of await readdir(new URL(folder, PDFJS))) {
    if (!wanted.test(name)) continue;
    resources[name] = await readFile(new URL(`${folder}/${name}`, PDFJS), 'base64');
  }
}

// One classic script, because a page with no origin can load neither modules nor workers.
const { outputFiles } = await build({
  entryPoints: [fileURLToPath(new URL('page/main.ts', FOLDER))],
  bundle: true,
  minify: true,
  format: 'iife',
  target: ['safari16.4', 'chrome110'],
  define: { PDF_RESOURCES: JSON.stringify(resources), 'import.meta.url': '"about:blank"' },
  write: false,
});

const unsupported: FromPage = { type: 'failed', code: 'unsupported' };
const scripts = [
  `onerror = function () { ReactNativeWebView.postMessage('${JSON.stringify(unsupported)}') }`,
  ...outputFiles.map((file) => file.text),
];
const hashes = scripts.map(
  (script) => `'sha256-${createHash('sha256').update(script).digest('base64')}'`,
);
const policy = [
  "default-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
  "style-src 'unsafe-inline'",
  `script-src 'wasm-unsafe-eval' ${hashes.join(' ')}`,
];

const html = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy.join('; ')}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
<style>${await readFile(new URL('page/page.css', FOLDER), 'utf8')}</style>
</head>
<body>${scripts.map((script) => `<script>${script}</script>`).join('')}</body>
</html>`;

await writeFile(new URL('page.generated.json', FOLDER), JSON.stringify({ html }));
