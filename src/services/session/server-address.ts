import { Failure } from '~/api/failure';

/** The address as it is stored. One typed without a scheme is taken as HTTPS. */
export function readServerAddress(typed: string, allowHttp: boolean): string {
  const text = typed.trim();
  let url: URL;
  try {
    url = new URL(text.includes('://') ? text : `https://${text}`);
  } catch (cause) {
    throw new Failure('bad_address', { cause });
  }
  if (url.protocol === 'http:' && !allowHttp) throw new Failure('insecure_address');
  if (!/^https?:$/.test(url.protocol) || url.username) throw new Failure('bad_address');
  return url.origin + url.pathname.replace(/\/+$/, '');
}
