import type { Project } from '@toeboard/domain';
import { statement, type Db } from '../database/statements';
import type { StoredFile } from '../files/put-hashed';
import type { Words } from '../locales/words';
import { found } from '../refusal';
import type { FileBackend } from '../services';
import { inThread, queue } from '../threads/pool';
import type { Sheet } from './layout/sheet';
import { joinDetails, type Setting } from './parts';
import { readLogo, readPictures, type PictureOwner } from './pictures';

export interface Letterhead extends Setting, Pick<Project, 'code' | 'name'> {
  organisation: { name: string; address: string; logo: StoredFile | null };
}

const selectLetterhead = statement<Omit<Letterhead, 'words'>>(`
  select p.code, p.name, p.time_zone as "timeZone",
    json_build_object('name', o.name, 'address', o.address, 'logo', o.logo) as organisation
  from projects p join organisations o on o.id = p.org_id where p.id = $1`);

export const findLetterhead = async (db: Db, projectId: string, words: Words) => ({
  ...found((await selectLetterhead(db, projectId))[0]),
  words,
});

export interface Printout extends Pick<Sheet, 'reference' | 'title' | 'badges' | 'sections'> {
  owner: PictureOwner;
  revision?: string;
}

const REVISION_CHARACTERS = 12;

const inTurn = queue(3);

/** Puts a printout on the project's paper. */
export function print(
  backend: FileBackend,
  { organisation, code, name, timeZone, words }: Letterhead,
  { owner, revision, ...printout }: Printout,
  signal: AbortSignal,
) {
  return inTurn(signal, async () => {
    const madeAt = new Date(backend.time.now());
    return inThread('buildPdf', {
      ...printout,
      locale: words.tag,
      organisation: { ...organisation, logo: await readLogo(backend.files, organisation.logo) },
      subtitle: joinDetails(name, code),
      pictures: await readPictures(backend, words, owner, printout.sections, signal),
      footer: [
        joinDetails(
          printout.reference,
          revision && words.t('pdf.revision', { hash: revision.slice(0, REVISION_CHARACTERS) }),
          code,
          name,
        ),
        joinDetails(
          words.t('pdf.madeOn', { when: words.instant(madeAt, timeZone) }),
          words.t('pdf.timeZone', { timeZone }),
        ),
      ],
      madeAt,
    });
  });
}
