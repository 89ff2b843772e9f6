import { Buffer } from 'node:buffer';
import { readFile } from './files';
import { request } from './network';

const BOUNDARY = 'between-the-parts';

const multipart = (parts) =>
  Buffer.concat(
    parts
      .flatMap(({ headers, string, uri }) => [
        `--${BOUNDARY}\r\n`,
        ...Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`),
        '\r\n',
        string ?? readFile(uri),
        '\r\n',
      ])
      .concat(`--${BOUNDARY}--\r\n`)
      .map((piece) => Buffer.from(piece)),
  );

/** What NetworkingModule.kt and OkHttp refuse, though a browser or an iPhone would send it. */
function assertAndroidSends({ 'content-type': type }, { string, formData }) {
  if (string !== undefined) expect(type).toBeDefined();
  if (formData) expect(type ?? 'multipart/form-data').toMatch(/^multipart\//);
  for (const { uri, headers } of formData ?? [])
    if (uri) expect(headers).toHaveProperty('content-type');
}

/** The native half of React Native's XMLHttpRequest. */
export function createNetworking(emit) {
  let lastId = 0;

  async function send(id, { method, url, headers, data: { string, formData } }) {
    try {
      const body = formData ? multipart(formData) : string;
      const type = formData && { 'content-type': `multipart/form-data; boundary=${BOUNDARY}` };
      const response = await request(url, { method, headers: { ...headers, ...type }, body });
      if (body) emit('didSendNetworkData', [id, body.length, body.length]);
      emit('didReceiveNetworkResponse', [
        id,
        response.status,
        Object.fromEntries(response.headers),
        url,
      ]);
      emit('didReceiveNetworkData', [id, await response.text()]);
      emit('didCompleteNetworkResponse', [id, null, false]);
    } catch (error) {
      emit('didCompleteNetworkResponse', [id, error.message, false]);
    }
  }

  const sendRequest = {
    ios(query, onId) {
      onId(++lastId);
      void Promise.resolve(lastId).then((id) => send(id, query));
    },
    android(method, url, id, headerPairs, { string, formData }) {
      const headers = Object.fromEntries(headerPairs);
      const data = {
        string,
        formData: formData?.map((part) => ({ ...part, headers: Object.fromEntries(part.headers) })),
      };
      assertAndroidSends(headers, data);
      void Promise.resolve().then(() => send(id, { method, url, headers, data }));
    },
  }[host.platform];

  return { sendRequest, abortRequest() {} };
}
