import { fileURLToPath } from 'node:url';

// These hold both here in src/ and in the bundle in dist/.
const beside = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const MIGRATIONS_DIR = beside('../migrations');
export const CONSOLE_DIR = beside('../../console/dist');
export const THREAD_ENTRY = new URL('./thread.js', import.meta.url).href;
