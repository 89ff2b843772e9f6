import { fileNameOf, mediaExtensions, pdfNameOf, type MediaMime } from '@toeboard/domain';
import { withPdfs } from '../../audit-pack/entries';
import type { Entry } from '../../audit-pack/zip';
import type { Caller } from '../../auth/callers';
import { statement } from '../../database/statements';
import { writeCsv } from '../../exports/csv';
import { defectsExport } from '../../exports/defects';
import { recordsExport } from '../../exports/records';
import type { Table } from '../../exports/table';
import type { StoredFile } from '../../files/put-hashed';
import { readRecord } from '../../listings/details';
import type { Words } from '../../locales/words';
import { pdfOf } from '../../pdfs/field-work';
import { readIntact } from '../../pdfs/pictures';
import { findLetterhead, print } from '../../pdfs/print';
import { recordPrintout } from '../../pdfs/record-printout';
import type { FileBackend } from '../../services';
import type { Sought } from '../names';
import { inPages, readWork } from '../work';
import { accountTables } from './account-tables';
import { findHoldings, type Folder, type Holding } from './holdings';
import { workTables } from './work-tables';

interface Order {
  backend: FileBackend;
  caller: Caller;
  person: Sought & { name: string };
  words: Words;
  signal: AbortSignal;
}

// A supervisor is the author of every signature at a briefing, so that alone shows nothing.
const selectOwnFiles = statement<StoredFile & { id: string; mime: MediaMime }>(`
  select id, remote_key, mime, bytes, sha256 from media
  where (record_id = $1 or defect_id = $1) and remote_key is not null and erased_by is null
    and case kind when 'photo' then author_id = $2 else id = any ($3) end
  order by position`);

async function printOwn({ backend, caller, words, signal }: Order, folder: Folder) {
  if (!folder.authored) return null;
  if (folder.kind === 'defect') {
    return (await pdfOf.defect(backend, caller, folder.id, words, signal)).content;
  }
  const detail = await readRecord(backend.pool, caller, folder.id);
  const site = await findLetterhead(backend.pool, detail.record.projectId, words);
  const printout = recordPrintout(detail, site);
  for (const row of printout.sections.flatMap(({ rows }) => rows)) {
    row.cells = row.cells.map((cell) =>
      cell.map((part) =>
        'picture' in part && part.as !== 'photo' && !folder.signatureIds.includes(part.picture)
          ? { text: words.t('privacy.withheld'), tone: 'neutral' }
          : part,
      ),
    );
  }
  return print(backend, site, printout, signal);
}

async function* folderEntries(
  order: Order,
  site: Holding,
  folder: Folder,
  pdf: Buffer | null,
): AsyncGenerator<Entry> {
  const { pool, files } = order.backend;
  const { id: personId, org_id } = order.person;
  const name = pdfNameOf(site.code, folder);
  // Two codes can give one file name.
  const path = `work/${fileNameOf(site.number, site.code)}/${name}`;
  if (pdf) yield { path: `${path}/${name}.pdf`, content: pdf };
  for (const positions of inPages(folder.positions)) {
    for (const { position, type, json } of await readWork(pool, org_id, site.id, positions)) {
      yield { path: `${path}/writes/${position}-${type}.json`, content: Buffer.from(json) };
    }
  }
  for (const file of await selectOwnFiles(pool, folder.id, personId, folder.signatureIds)) {
    const content = await readIntact(files, file);
    yield {
      path: `${path}/files/${file.id}.${content ? mediaExtensions[file.mime] : 'txt'}`,
      content: content ?? Buffer.from(order.words.t('pack.missing.unreadable')),
    };
  }
}

function readMe({ backend, caller, person, words }: Order) {
  const lines = words.t('privacy.readMe', {
    name: person.name,
    organisation: caller.user.orgName,
    madeBy: caller.user.name,
    madeOn: words.instant(new Date(backend.time.now()), 'UTC'),
    returnObjects: true,
  });
  return Buffer.from(`${lines.join('\n')}\n`);
}

/** Everything that is held about a person, each file made when it is asked for. */
export async function* personEntries(order: Order): AsyncGenerator<Entry> {
  const { backend, caller, person, words, signal } = order;
  const { pool } = backend;
  const csv = (name: string, table: Table) => ({
    path: `${name}.csv`,
    content: writeCsv(table, words),
  });

  yield { path: 'README.txt', content: readMe(order) };
  for (const [name, open] of Object.entries(accountTables)) {
    yield csv(name, await open(pool, person.id));
  }
  const [theirs, assigned] = [{ authorId: person.id }, { assigneeId: person.id }];
  yield csv('records', await recordsExport.open(backend, caller, theirs));
  yield csv('defects-raised', await defectsExport.open(backend, caller, theirs));
  yield csv('defects-assigned', await defectsExport.open(backend, caller, assigned));

  const holdings = await findHoldings(pool, person, signal);
  for (const [name, open] of Object.entries(workTables)) {
    yield csv(name, open(pool, person, holdings));
  }
  for (const site of holdings) {
    const printed = withPdfs([...site.folders.values()], (folder) => printOwn(order, folder));
    for await (const [folder, pdf] of printed) yield* folderEntries(order, site, folder, pdf);
  }
}
