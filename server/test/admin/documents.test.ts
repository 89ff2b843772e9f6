import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { limits } from '@toeboard/domain';
import { UPLOAD_TYPE, urlOf } from '@toeboard/domain/admin';
import { expect, test } from 'vitest';
import { serverForFile, storedFileCount } from '../support';
import { codeOf, office } from './support';

const server = await serverForFile({ listen: true });

async function library() {
  const site = await office(server);
  const params = { projectId: site.projectId };
  const upload = (folder: string, name: string, body = 'Text', mime = 'text/plain') => ({
    params,
    query: { folder, name, mime },
    body,
  });
  const startUpload = (bytes: number) =>
    request(server.url + urlOf('addDocument', upload('', 'Large.pdf')), {
      method: 'POST',
      headers: { ...site.ada.headers, 'content-type': UPLOAD_TYPE, 'content-length': bytes },
    }).on('error', () => undefined);
  return { ...site, params, upload, startUpload };
}

const pathsOf = (documents) => documents.map(({ folder, name }) => `${folder}/${name}`).sort();

test('every revision of a document is kept, even once it is withdrawn from phones', async () => {
  const { ada, appoint, wendy, params, upload } = await library();
  const document = await ada.call('addDocument', upload(' Drawings / /Civil ', 'План.txt', 'A'));
  expect(document).toMatchObject({ folder: 'Drawings/Civil', name: 'План.txt', revision: 1 });
  await (await appoint('Abe')).call('reviseDocument', { params: document, body: 'BB' });
  expect((await wendy.get(`/documents/${document.id}/file`)).body).toBe('BB');
  expect(await ada.tries('addDocument', upload('Drawings/Civil', 'План.txt'))).toBe('name_taken');

  await ada.call('withdrawDocument', { params: document });
  expect((await wendy.pull()).documents).toEqual([]);
  expect(await ada.call('listDocuments', { params })).toMatchObject([{ withdrawn: true }]);
  expect(await ada.call('listRevisions', { params: document })).toMatchObject([
    { revision: 2, bytes: 2, mime: UPLOAD_TYPE, uploadedByName: 'Abe' },
    { revision: 1, bytes: 1, mime: 'text/plain', uploadedByName: 'Ada' },
  ]);
  expect((await ada.send('getRevisionFile', { params: document })).body).toBe('A');
  expect(await ada.tries('addDocument', upload('Drawings/Civil', 'План.txt'))).toBe('ok');
});

test('a folder moves whole or not at all, and phones follow', async () => {
  const { ada, wendy, params, upload } = await library();
  const documents = [];
  for (const folder of ['A', 'A/A', 'AB'])
    documents.push(await ada.call('addDocument', upload(folder, 'x')));
  const { cursor } = await wendy.pull();
  const move = (from: string, to: string) =>
    ada.tries('moveFolder', { params, body: { from, to } });
  const changes = async () => pathsOf((await wendy.pull({ since: cursor })).documents);

  expect([await move('A', 'AB'), await move('Z', 'Y')]).toEqual(['name_taken', 'not_found']);
  expect(await changes()).toEqual([]);
  await move('A', 'A/A');
  expect(await changes()).toEqual(['A/A/A/x', 'A/A/x']);
  await move('A', '');
  await ada.call('moveDocument', { params: documents[2], body: { folder: '', name: 'y' } });
  expect(await changes()).toEqual(['/y', 'A/A/x', 'A/x']);
});

test('an uploaded page can only be saved, never run', async () => {
  const { ada, upload } = await library();
  const page = await ada.call(
    'addDocument',
    upload('', 'a.html', '<script></script>', 'text/html'),
  );
  expect((await ada.send('getRevisionFile', { params: page })).headers).toMatchObject({
    'content-disposition': expect.stringMatching(/^attachment/),
    'content-security-policy': "default-src 'none'; sandbox",
    'x-content-type-options': 'nosniff',
  });
});

test('an upload must be sent as bytes, so that nothing parses it on the way', async () => {
  const { ada, upload } = await library();
  for (const type of ['text/plain', 'application/json', 'application/pdf']) {
    expect(
      codeOf(await ada.send('addDocument', upload('', 'a', '{}'), { 'content-type': type })),
    ).toBe('invalid');
  }
});

test('a document over 250 MB is refused before it is sent', async () => {
  const sending = (await library()).startUpload(limits.documentBytes + 1);
  sending.flushHeaders();
  const [response] = await once(sending, 'response');
  expect(await json(response)).toMatchObject({ code: 'document_too_large' });
  sending.destroy();
});

test('an upload streams to disk, and leaves nothing when it is cut off', async () => {
  const { ada, params, startUpload } = await library();
  const before = await storedFileCount(server);
  const files = () => expect.poll(() => storedFileCount(server), { timeout: 20_000 });
  const sending = startUpload(limits.documentBytes);
  sending.write('The start');
  // The file, and its pending mark.
  await files().toBe(before + 2);
  sending.destroy();
  await files().toBe(before);
  expect(await ada.call('listDocuments', { params })).toEqual([]);
});
