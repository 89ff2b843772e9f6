import sharp from 'sharp';

const ROOFS_OVER_WATER = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="0 0 100 100">
  <circle cx="50" cy="50" r="50" fill="#0e5a6b"/>
  <path d="M24 60V44l12-9v25zM41 60V24l18 9v27zM64 60V40l12 6v14z" fill="#fff"/>
  <path d="M22 72q7-7 14 0t14 0 14 0 14 0" fill="none" stroke="#7fd4e0" stroke-width="5" stroke-linecap="round"/>
</svg>`;

export const drawLogo = () => sharp(Buffer.from(ROOFS_OVER_WATER)).png().toBuffer();
