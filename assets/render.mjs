// Redraws the app's icons from mark.svg: node assets/render.mjs
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const SIDE = 1024;
const NAVY = '#00227c';
const CLEAR = '#0000';

const asset = (name) => fileURLToPath(new URL(name, import.meta.url));
const mark = (side) => sharp(asset('mark.svg')).resize(side);

await mark(SIDE).flatten({ background: NAVY }).toFile(asset('icon.png'));

// Android's launcher may crop everything outside the middle two thirds.
const margin = 176;
await mark(SIDE - 2 * margin)
  .extend({ top: margin, bottom: margin, left: margin, right: margin, background: CLEAR })
  .toFile(asset('adaptive-icon.png'));

const tile = `<svg width="${SIDE}" height="${SIDE}"><rect width="100%" height="100%" rx="23%" fill="${NAVY}"/></svg>`;
await mark(SIDE)
  .composite([{ input: Buffer.from(tile), blend: 'dest-over' }])
  .toFile(asset('splash-icon.png'));
