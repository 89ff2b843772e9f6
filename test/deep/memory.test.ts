import { readFile } from 'node:fs/promises';
import { limits } from '@toeboard/domain';
import { unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { codeOf, office } from '../../server/test/admin/support';
import { fileOf, post, times } from '../../server/test/support';
import { jpegBytes } from '../support/device';
import { openDeployment } from './support/deployment';

const HEAP_MB = 256;
const MOST_RESIDENT_MB = 768;
const AT_ONCE = 30;

const JSON_TYPE = { 'content-type': 'application/json' };
const listOf = (item: string, count: number) => `[${`${item},`.repeat(count - 1)}${item}]`;
const holding = (body: object, list: string) => JSON.stringify(body).replace('"LIST"', list);

async function workbookWith(strings: string, rows = '') {
  const parts = {
    ...unzipSync(await writeWorkbook([['Tag']]).toBuffer()),
    'xl/sharedStrings.xml': Buffer.from(`<sst>${strings}</sst>`),
    'xl/worksheets/sheet1.xml': Buffer.from(`<sheetData>${rows}</sheetData>`),
  };
  return Buffer.from(zipSync(parts, { level: 1 }));
}

/** Text that repeats too little to look like a ZIP bomb. */
const varied = (count: number, make: (index: number) => string) => times(count, make).join('');

async function* zeros(bytes: number) {
  const chunk = Buffer.alloc(1024 * 1024);
  for (let left = bytes; left > 0; left -= chunk.length) yield chunk.subarray(0, left);
}

test(`floods of the worst input are answered clearly by a server with a ${HEAP_MB} MB heap`, async ({
  annotate,
}) => {
  const { addServer } = await openDeployment();
  const server = await addServer({ NODE_OPTIONS: `--max-old-space-size=${HEAP_MB}` });
  const sites = await Promise.all(times(5, () => office(server)));

  async function flood(name: string, answer: string, send, count = AT_ONCE) {
    const replies = await Promise.all(times(count, (index) => send(sites[index % sites.length])));
    const answers = new Set(replies.map(codeOf));
    // Those who are told that the server is busy get the true answer when they come back.
    if (answers.delete('unavailable')) answers.add(codeOf(await send(sites[0])));
    expect([...answers], name).toEqual([answer]);
  }
  const json = (url: string, make) => (site) => site.wendy.post(url, make(site), JSON_TYPE);
  const importing =
    (body) =>
    ({ ada, projectId }) =>
      ada.send('previewImport', { params: { subject: 'assets' }, query: { projectId }, body });
  const documentOf =
    (bytes: number) =>
    ({ ada, projectId }) =>
      ada.send('addDocument', {
        params: { projectId },
        query: { name: `${bytes}` },
        body: zeros(bytes),
      });

  const most = limits.requestValues - 100;
  const [objects, blanks, tooMany] = [
    listOf('{}', most / 2),
    listOf('""', most),
    listOf('{}', 1_300_000),
  ];
  const notes = 'x'.repeat(limits.textCharacters - 1) + '€';
  await flood(
    'too many values',
    'request_too_large',
    json('/records', () => tooMany),
  );
  await flood(
    'deep',
    'request_too_large',
    json('/records', () => '['.repeat(4_000_000)),
  );
  await flood(
    'empty writes',
    'invalid',
    json('/sync/held', () => holding({ writes: 'LIST' }, objects)),
  );
  await flood(
    'empty attendees',
    'invalid',
    json('/records', (s) => holding(s.inspection({}, { attendees: 'LIST' }), objects)),
  );
  await flood(
    'blank ids',
    'invalid',
    json('/records', (s) => holding(s.inspection({ photos: 'LIST' }), blanks)),
    10,
  );
  await flood(
    'full lists',
    'ok',
    json('/records', (s) => JSON.stringify(times(limits.listItems, () => s.inspection({ notes })))),
  );
  await flood(
    'endless JSON',
    'request_too_large',
    json('/records', () => zeros(2 * limits.listBytes)),
  );
  await flood(
    'long sign-ins',
    'request_too_large',
    () => post(server, '/auth/login', { notes }),
    200,
  );

  const [largest, larger] = [0, 1].map((more) => fileOf(jpegBytes(limits.mediaBytes + more)));
  const { id } = await sites[0].wendy.write('record', sites[0].withPhotos([largest]));
  await flood('the largest photos', 'ok', () => sites[0].wendy.upload(id, largest), 10);
  await flood('larger photos', 'file_too_large', ({ wendy }) => wendy.upload(id, larger), 10);
  await flood('the largest document', 'ok', documentOf(limits.documentBytes), 1);
  await flood('larger documents', 'document_too_large', documentOf(limits.documentBytes + 1), 1);

  await flood(
    'too many rows',
    'import_too_large',
    importing(Buffer.alloc(limits.importBytes, 'a,b\n')),
    15,
  );
  await flood(
    'an open quote',
    'import_unreadable',
    importing('"'.padEnd(limits.importBytes, 'x')),
    15,
  );
  const cells = `${times(limits.importColumns, () => 'ab').join()}\n`;
  await flood('too many cells', 'import_too_large', importing(cells.repeat(34_000)), 1);
  await flood(
    'a ZIP bomb',
    'import_too_large',
    importing(await workbookWith(' '.repeat(50_000_000))),
    5,
  );
  const strings = varied(500_000, (index) => `<si><t>${index}</t></si>${'<si/>'.repeat(40)}`);
  await flood(
    'twenty million strings',
    'import_too_large',
    importing(await workbookWith(strings)),
    1,
  );
  const oneString = `<si><t>${varied(700_000, (index) => `€${index}`.padEnd(200))}</t></si>`;
  await flood('one vast string', 'import_too_large', importing(await workbookWith(oneString)), 1);
  const rows = varied(
    20_000,
    (row) => `<row r="${row + 1}">${'<c t="s"><v>0</v></c>'.repeat(15)}</row>`,
  );
  const echoing = await workbookWith(`<si><t>${'€  '.repeat(500)}</t></si>`, rows);
  await flood('one string in every cell', 'import_too_large', importing(echoing), 1);

  expect((await sites[0].wendy.write('clockEvent', sites[0].punch())).status).toBe(200);
  if (process.platform !== 'linux') return;
  const peakMb =
    /VmHWM:\s+(\d+)/.exec(await readFile(`/proc/${server.pid()}/status`, 'utf8'))[1] / 1024;
  expect(peakMb).toBeLessThan(MOST_RESIDENT_MB);
  await annotate(`Peak resident memory: ${Math.round(peakMb)} MB`);
});
