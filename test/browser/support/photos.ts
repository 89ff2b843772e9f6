import sharp from 'sharp';

export interface Photo {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

let taken = 0;

/** A JPEG unlike any before it, large enough by default for the app to scale it down. */
export async function makePhoto({
  width = 2400,
  height = 1800,
  orientation = 1,
} = {}): Promise<Photo> {
  taken += 1;
  const scene = `
    <svg width="${width}" height="${height}" viewBox="0 0 40 30" preserveAspectRatio="none">
      <rect width="40" height="30" fill="hsl(${190 + taken * 7}, 55%, 78%)" />
      <rect y="24" width="40" height="6" fill="#8a7a66" />
      <path d="M10 26V5M30 26V5M8 9H32M8 15H32" stroke="#475569" />
      <rect x="8" y="20" width="24" height="3" fill="#ec7414" />
    </svg>`;
  const buffer = await sharp(Buffer.from(scene)).withMetadata({ orientation }).jpeg().toBuffer();
  return { name: `photo-${taken}.jpg`, mimeType: 'image/jpeg', buffer };
}
