import sharp from 'sharp';
import { statement, type Db } from '../database/statements';
import { commitFile, putHashed, type StoredFile } from '../files/put-hashed';
import { changeSetUp, type Actor } from '../journal/set-up-change';
import { photoMimeOf } from '../media/receive';
import { Refusal } from '../refusal';
import type { FileBackend } from '../services';

const LONG_EDGE_PX = 800;
const MOST_PIXELS = 50_000_000;

const selectLogo = statement<{ logo: StoredFile | null }>(
  'select logo from organisations where id = $1',
);
const updateLogo = statement('update organisations set logo = $2 where id = $1');

export const findLogo = async (db: Db, orgId: string) =>
  (await selectLogo(db, orgId))[0]?.logo ?? undefined;

/** Only pixels survive this. A format that a phone could not send never reaches a decoder. */
async function redraw(image: Buffer) {
  if (!photoMimeOf(image)) throw new Refusal('logo_unreadable');
  return sharp(image, { autoOrient: true, limitInputPixels: MOST_PIXELS })
    .resize(LONG_EDGE_PX, LONG_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .png()
    .toBuffer()
    .catch(() => Promise.reject(new Refusal('logo_unreadable')));
}

/** Null removes it. The earlier file stays, since a backup of the database may name it. */
export async function setLogo(backend: FileBackend, by: Actor, image: Buffer | null) {
  const logo = image && (await putHashed(backend.files, [await redraw(image)], () => undefined));
  const commit = () =>
    changeSetUp(backend, by, [], async ({ db, log }) => {
      await updateLogo(db, by.orgId, logo);
      const action = logo ? 'organisation.logoSet' : 'organisation.logoRemoved';
      log(by.orgId, action, by.orgId, { sha256: logo?.sha256 });
    });
  await (logo ? commitFile(backend.files, logo, commit) : commit());
}
