import { buffer } from 'node:stream/consumers';
import type { MediaMime } from '@toeboard/domain';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { statement } from '../database/statements';
import type { FileStore } from '../files/file-store';
import type { StoredFile } from '../files/put-hashed';
import { sha256 } from '../hashing';
import type { Words } from '../locales/words';
import type { FileBackend } from '../services';
import type { Figure, Picture, Section } from './layout/sheet';

// About 240 dots an inch at the largest size that a photo is printed.
const LONG_EDGE_PX = 800;
const MOST_PIXELS = 100_000_000;
/** A larger signature is turned into an image, which bounds what a PDF holds. */
const DRAWN_SIGNATURE_BYTES = 50_000;

// sharp works on the four threads that Node also needs for uploads, compression and passwords.
const decoding = pLimit(2);

type Stored = StoredFile & { id: string; mime: MediaMime; erased_by: number | null };

// An answer can hold any id, so only its owner's own files are looked at.
const selectFiles = statement<Stored>(`
  select id, remote_key, mime, bytes, sha256, erased_by from media
  where (record_id = $1 or defect_id = $2) and shared and num_nonnulls(remote_key, erased_by) > 0`);

/** Null when the store cannot give exactly the bytes that were uploaded. */
export async function readIntact(files: FileStore, file: StoredFile) {
  const content = await files
    .read(file.remote_key)
    .then(buffer)
    .catch(() => null);
  return content && sha256(content) === file.sha256 ? content : null;
}

async function upright(content: Buffer, format: 'jpeg' | 'png'): Promise<Picture> {
  const { data, info } = await sharp(content, {
    autoOrient: true,
    limitInputPixels: MOST_PIXELS,
    failOn: 'error',
  })
    .resize(LONG_EDGE_PX, LONG_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toFormat(format)
    .toBuffer({ resolveWithObject: true });
  return { image: data, width: info.width, height: info.height };
}

const decode = async (content: Buffer | null, format: 'jpeg' | 'png') =>
  content && decoding(upright, content, format).catch(() => null);

export const readLogo = async (files: FileStore, logo: StoredFile | null) =>
  logo && decode(await readIntact(files, logo), 'png');

async function pictureOf(
  files: FileStore,
  { t }: Words,
  { as }: Figure,
  file: Stored | undefined,
): Promise<Picture> {
  const noun = as === 'photo' ? 'photo' : 'signature';
  if (!file) return { absent: t(`pdf.${noun}.awaited`) };
  if (file.erased_by) return { absent: t('pdf.signature.erased') };
  const content = await readIntact(files, file);
  if (content && file.mime === 'image/svg+xml' && file.bytes <= DRAWN_SIGNATURE_BYTES) {
    return { signatureSvg: content.toString() };
  }
  return (await decode(content, 'jpeg')) ?? { absent: t(`pdf.${noun}.unreadable`) };
}

export interface PictureOwner {
  recordId?: string;
  defectId?: string;
}

const READS_AT_ONCE = 4;

/** Every picture that these sections show, or the reason why it cannot be shown. */
export async function readPictures(
  { pool, files }: FileBackend,
  words: Words,
  owner: PictureOwner,
  sections: Section[],
  signal: AbortSignal,
) {
  const stored = new Map(
    (await selectFiles(pool, owner.recordId, owner.defectId)).map((file) => [file.id, file]),
  );
  const figures = sections
    .flatMap(({ rows }) => rows.flatMap(({ cells }) => cells.flat()))
    .filter((part) => 'picture' in part);
  const distinct = new Map(figures.map((figure) => [figure.picture, figure]));
  return new Map(
    await pLimit(READS_AT_ONCE).map(distinct.values(), async (figure) => {
      signal.throwIfAborted();
      return [
        figure.picture,
        await pictureOf(files, words, figure, stored.get(figure.picture)),
      ] as const;
    }),
  );
}
