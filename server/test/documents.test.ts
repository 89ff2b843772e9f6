import { hash } from 'node:crypto';
import { expect, test } from 'vitest';
import { company, serverForFile, verdictOf } from './support';

const server = await serverForFile();

test('a document is listed with its hashes, revised, and withdrawn', async () => {
  const { wendy, by, addDocument } = await company(server);
  const { id } = await addDocument('Revision A', { folder: '/Drawings// Drainage ' });
  const url = `/documents/${id}/file`;
  const { etag } = (await wendy.get(url)).headers;
  expect((await wendy.get(url, { 'if-none-match': etag })).statusCode).toBe(304);

  await server.setUp.reviseDocument(by, id, { mime: 'text/csv', content: [Buffer.from('B')] });
  expect((await wendy.pull()).documents).toMatchObject([
    {
      folder: 'Drawings/Drainage',
      revision: 2,
      bytes: 1,
      sha256: hash('sha256', 'B'),
      md5: hash('md5', 'B'),
    },
  ]);
  expect((await wendy.get(url, { 'if-none-match': etag })).body).toBe('B');

  await server.setUp.withdrawDocument(by, id);
  expect(verdictOf(await wendy.get(url))).toBe('404 not_found');
});

test('a download can resume, but not across revisions', async () => {
  const { wendy, addDocument } = await company(server);
  const url = `/documents/${(await addDocument('0123456789')).id}/file`;
  async function get(range, more = {}) {
    const { statusCode, headers, body } = await wendy.get(url, { range, ...more });
    return [statusCode, headers['content-range'], body];
  }
  expect(await get('bytes=4-')).toEqual([206, 'bytes 4-9/10', '456789']);
  expect(await get('bytes=-2')).toEqual([206, 'bytes 8-9/10', '89']);
  expect(await get('bytes=4-', { 'if-range': '"older"' })).toEqual([200, undefined, '0123456789']);
  expect(await get('bytes=10-')).toEqual([
    416,
    'bytes */10',
    expect.stringContaining('range_outside_file'),
  ]);
});

test('a stored file can never run as one of our pages, whatever its name', async () => {
  const { wendy, addDocument } = await company(server);
  const html = '<script>1</script>'.repeat(200);
  const { id } = await addDocument(html, { mime: 'text/html', name: '图纸 "A"\r\nX: y.html' });
  const { headers, body } = await wendy.get(`/documents/${id}/file`, { 'accept-encoding': 'gzip' });
  expect(body).toBe(html);
  expect(headers).toMatchObject({
    'content-disposition': expect.stringMatching(/^attachment; [ -~]+$/),
    'content-security-policy': "default-src 'none'; sandbox",
    'x-content-type-options': 'nosniff',
  });
});
