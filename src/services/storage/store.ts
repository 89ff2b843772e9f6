import { bytesToHex } from '@noble/hashes/utils.js';
import pLimit from 'p-limit';
import { failAs, failureCodeOf } from '~/api/failure';
import type { Device } from '~/device/types';
import { folders, shortHash } from '~/models/keys';
import { readText, writeText } from './text-files';

/** JSON by key. Each key is written atomically; several keys together are not. */
export interface Store {
  keys(prefix: string): string[];
  get<T>(key: string): Promise<T | null>;
  getMany<T>(keys: readonly string[]): Promise<(T | null)[]>;
  set(key: string, value: object): Promise<void>;
  setMany(entries: readonly (readonly [string, object])[]): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
}

/** For values that can be rebuilt. A store that cannot be read at all still fails. */
export function nullIfDamaged(error: unknown): null {
  if (failureCodeOf(error) !== 'damaged') throw error;
  return null;
}

// iOS keeps shorter values in one shared file, and can lose a value that shrinks into it.
const OWN_FILE_CHARACTERS = 1025;
// Android cannot read back a large row. This many characters stay under 1 MB in any script.
const LARGEST_ROW_CHARACTERS = 340_000;
const IN_FILE = '@';
// After a failed write, iOS saves its list of keys again only when a short value changes.
// That rewrites the whole list, so it is not done with every write.
const NUDGE_KEY = 'nudge';

/** Every remedy for AsyncStorage's faults is here, behind one serial queue. */
export async function openStore({
  storage,
  files,
  crypto,
}: Pick<Device, 'storage' | 'files' | 'crypto'>): Promise<Store> {
  const inTurn = pLimit(1);
  const knownKeys = new Set(await storage.getAllKeys().catch(failAs('unreadable')));
  const largeFiles = new Set(await files.list(folders.largeValues).catch(failAs('unreadable')));
  const pathOf = (file: string) => `${folders.largeValues}/${file}`;
  const nonce = () => bytesToHex(crypto.randomBytes(6));
  // After a failed write, iOS reads back a value that it may hold only in memory.
  const doubtfulKeys = new Set<string>();
  let lastWriteWorked = false;

  async function encode(key: string, json: string) {
    if (json.length <= LARGEST_ROW_CHARACTERS) return json;
    const file = `${shortHash(key)}.${nonce()}`;
    largeFiles.add(file);
    await writeText(files, pathOf(file), json);
    return IN_FILE + file;
  }

  async function decode<T>(row: string | null | undefined) {
    if (row == null) return null;
    const json = row.startsWith(IN_FILE) ? await readText(files, pathOf(row.slice(1).trim())) : row;
    return JSON.parse(json) as T;
  }

  async function dropReplacedFiles(key: string, row: string | null) {
    if (largeFiles.size === 0) return;
    const prefix = shortHash(key);
    for (const file of largeFiles) {
      if (!file.startsWith(prefix) || IN_FILE + file === row) continue;
      // The value is already saved. A file left behind goes with this key's next write.
      await files.remove(pathOf(file)).then(
        () => largeFiles.delete(file),
        () => false,
      );
    }
  }

  async function writeRows(rows: [string, string][]) {
    const padded: typeof rows = rows.map(([key, row]) => [key, row.padEnd(OWN_FILE_CHARACTERS)]);
    if (!lastWriteWorked) padded.push([NUDGE_KEY, nonce()]);
    lastWriteWorked = false;
    for (const [key] of rows) doubtfulKeys.add(key);
    await storage.multiSet(padded);
    for (const [key] of rows) doubtfulKeys.delete(key);
    lastWriteWorked = true;
  }

  const getMany = <T>(keys: readonly string[]) =>
    inTurn(async () => {
      if (keys.length === 0) return [];
      const rows = new Map(await storage.multiGet(keys).catch(failAs('unreadable')));
      const doubtful = [...rows].filter(
        (row): row is [string, string] => row[1] !== null && doubtfulKeys.has(row[0]),
      );
      // What is read will be shown as saved. A phone that is still full must be able to read, though.
      if (doubtful.length > 0) await writeRows(doubtful).catch(() => undefined);
      return Promise.all(keys.map((key) => decode<T>(rows.get(key)))).catch(failAs('damaged'));
    });

  const setMany: Store['setMany'] = (entries) =>
    inTurn(async () => {
      if (entries.length === 0) return;
      const rows: [string, string][] = [];
      for (const [key, value] of entries) {
        rows.push([key, await encode(key, JSON.stringify(value))]);
        knownKeys.add(key);
      }
      await writeRows(rows);
      for (const [key, row] of rows) await dropReplacedFiles(key, row);
    }).catch(failAs('not_saved'));

  return {
    keys: (prefix) => [...knownKeys].filter((key) => key.startsWith(prefix)).sort(),
    get: async <T>(key: string) => (await getMany<T>([key]))[0] ?? null,
    getMany,
    set: (key, value) => setMany([[key, value]]),
    setMany,
    remove: (keys) =>
      inTurn(async () => {
        if (keys.length === 0) return;
        await storage.multiRemove(keys);
        for (const key of keys) {
          knownKeys.delete(key);
          await dropReplacedFiles(key, null);
        }
      }).catch(failAs('not_saved')),
  };
}
