export const SERVER = 'toeboard.example';

export const radio = { on: true, requests: [] as { path: string; language: string }[] };

/** TLS is the system's job, so the app's https:// address ends here, at the server on loopback. */
export async function request(url: string, init) {
  const [, path] = url.split(`https://${SERVER}`);
  if (!radio.on || !path) throw new Error('Unable to resolve host');
  radio.requests.push({
    path,
    language: init.headers['Accept-Language'] ?? init.headers['accept-language'],
  });
  return host.fetch(host.site.url + path, init);
}

export const networkState = () => ({
  type: radio.on ? 'wifi' : 'none',
  isConnected: radio.on,
  details: null,
});
