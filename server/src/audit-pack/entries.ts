import { setTimeout as sleep } from 'node:timers/promises';
import { mediaExtensions, moduleSchema, type MediaMime } from '@toeboard/domain';
import { statement } from '../database/statements';
import { writeCsv } from '../exports/csv';
import { fieldWorkExports } from '../exports/routes';
import { countOf, pageReader, type Selected } from '../exports/selection';
import { readingAhead, type Cell, type Table } from '../exports/table';
import { anchorOf, readEntries, readHead } from '../journal/read';
import type { ListingType } from '../listings/sql';
import type { Words } from '../locales/words';
import { pdfOf } from '../pdfs/field-work';
import { readIntact } from '../pdfs/pictures';
import type { StoredFile } from '../files/put-hashed';
import type { Letterhead } from '../pdfs/print';
import { readinessExports } from '../readiness/exports';
import { Refusal } from '../refusal';
import type { FileBackend } from '../services';
import { shiftsExport } from '../timesheets/exports';
import { readMe } from './read-me';
import type { Scope } from './scope';
import type { Entry } from './zip';

type NamedFile = { id: string; kind: string; sha256: string; erased_by: number | null } & (
  (StoredFile & { mime: MediaMime }) | { remote_key: null }
);

const sourcesOf = (type: ListingType, writeTypes: string) => ({
  readPages: pageReader<Selected>(`${type}s`, 'e.status'),
  selectFiles: statement<NamedFile>(`
    select id, kind, sha256, erased_by, remote_key, mime, bytes from media
    where ${type}_id = $1 and shared order by position, id`),
  // A copy that lost on arrival is its author's alone.
  selectWrites: statement<{ position: number; type: string; body: string }>(`
    select position, type, body from writes
    where owner_id = $1 and type in (${writeTypes}) and (type <> 'record' or conflict is null)
    order by position`),
});

const sources = {
  record: sourcesOf('record', `'record', 'review'`),
  defect: sourcesOf('defect', `'defect', 'defectEvent'`),
};

/** Its titles are the keys, in any language, since the read-me's steps name them. */
const csvOf = <Key extends string>(
  words: Words,
  keys: Key[],
  pages: Table<Record<Key, Cell>>['pages'],
) =>
  writeCsv<Record<Key, Cell>>(
    {
      columns: keys.map((key) => ({ title: () => key, value: (row) => row[key] })),
      pages,
    },
    words,
  );

const BUSY_WAIT_MS = 1_000;

/** A rush of other PDFs must not end a pack that is half sent. */
async function patiently<Result>(job: () => Promise<Result>): Promise<Result> {
  try {
    return await job();
  } catch (error) {
    if (!(error instanceof Refusal && error.code === 'unavailable')) throw error;
    await sleep(BUSY_WAIT_MS);
    return patiently(job);
  }
}

/** Gives each item with its PDF, while the next one is being made on the other thread. */
export async function* withPdfs<Item, Pdf>(items: Item[], print: (item: Item) => Promise<Pdf>) {
  function begin(item: Item) {
    const pdf = patiently(() => print(item));
    // A reader who has left will never await it.
    pdf.catch(() => undefined);
    return pdf;
  }
  let next: Promise<Pdf> | undefined;
  for (const [index, item] of items.entries()) {
    const own = next ?? begin(item);
    [next] = items.slice(index + 1, index + 2).map(begin);
    yield [item, await own] as const;
  }
}

function unlessTurnedOff(error: unknown) {
  if (error instanceof Refusal && error.code === 'module_off') return null;
  throw error;
}

/** A pack's files, each made when it is asked for. `tally` says how far that has got. */
export function packEntries(
  backend: FileBackend,
  { caller, filters, selected }: Scope,
  site: Letterhead,
  signal: AbortSignal,
) {
  const { pool, files } = backend;
  const { words } = site;
  const tally = {
    done: 0,
    missing: [] as Record<'folder' | 'id' | 'kind' | 'sha256' | 'reason', string>[],
  };

  async function* folderOf(
    type: ListingType,
    id: string,
    { name, content }: { name: string; content: Buffer },
  ): AsyncGenerator<Entry> {
    const folder = `${type}s/${name}`;
    yield { path: `${folder}/${name}.pdf`, content };
    for (const { position, type: writeType, body } of await sources[type].selectWrites(pool, id)) {
      yield { path: `${folder}/writes/${position}-${writeType}.json`, content: Buffer.from(body) };
    }
    for (const file of await sources[type].selectFiles(pool, id)) {
      const original =
        file.remote_key !== null && !file.erased_by && (await readIntact(files, file));
      if (original) {
        yield {
          path: `${folder}/files/${file.id}.${mediaExtensions[file.mime]}`,
          content: original,
        };
      } else {
        const fault = file.remote_key ? 'unreadable' : 'awaited';
        const reason = words.t(`pack.missing.${file.erased_by ? 'erased' : fault}`);
        tally.missing.push({ ...file, folder, reason });
      }
    }
    tally.done += 1;
  }

  async function* entries(): AsyncGenerator<Entry> {
    for (const list of [...fieldWorkExports, shiftsExport, ...readinessExports]) {
      const table = await list.open(backend, caller, filters).catch(unlessTurnedOff);
      if (table) yield { path: `${list.name}.csv`, content: writeCsv(table, words) };
    }
    for (const type of ['record', 'defect'] as const) {
      const print = ({ id }: Selected) => pdfOf[type](backend, caller, id, words, signal);
      for await (const page of sources[type].readPages(pool, selected[type])) {
        for await (const [{ id }, pdf] of withPdfs(page, print)) yield* folderOf(type, id, pdf);
      }
    }
    yield {
      path: 'missing-files.csv',
      content: csvOf(words, ['folder', 'id', 'kind', 'sha256', 'reason'], [tally.missing]),
    };

    // Read last, so that it covers all of the above.
    const head = await readHead(pool, filters.projectId);
    yield {
      path: 'journal.csv',
      content: csvOf(
        words,
        [
          'position',
          'actor_id',
          'action',
          'subject_id',
          'at',
          'content_hash',
          'hash',
          'actor_name',
        ],
        readingAhead(readEntries(pool, head)),
      ),
    };
    const { user, oversees } = caller;
    const cover = {
      ...filters,
      site,
      madeBy: user.name,
      madeAt: new Date(backend.time.now()),
      records: countOf(selected.record),
      defects: countOf(selected.defect),
      filesMissing: tally.missing.length,
      leftOut: moduleSchema.options.filter((name) => !oversees && !user.modules.includes(name)),
      anchor: anchorOf(head),
    };
    yield { path: 'README.txt', content: Buffer.from(readMe(cover)) };
  }

  return { entries: entries(), tally };
}
