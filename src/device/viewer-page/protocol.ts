// The page asks for one chunk at a time, so each request acknowledges the chunk before it.
export const CHUNK_BYTES = 512 * 1024;

export const PDF = 'application/pdf';
const VIEWABLE = [PDF, 'image/jpeg', 'image/png', 'image/webp'];

/** Other types need another app. */
export const canView = (mime: string) => VIEWABLE.includes(mime);

export type Zoom = 'in' | 'out' | 'fit';

/** `unsupported`: this phone's WebView is too old for the viewer. */
export type PageFailure = 'damaged' | 'password' | 'unsupported';

export type ToPage =
  | { type: 'open'; mime: string; bytes: number }
  | { type: 'chunk'; base64: string }
  | { type: 'zoom'; zoom: Zoom };

export type FromPage =
  | { type: 'ready' }
  | { type: 'read'; offset: number; length: number }
  | { type: 'showing'; page: number; pages: number }
  | { type: 'failed'; code: PageFailure };
