/** Thrown inside a device call at the moment that the app dies. The app never sees it. */
export class Killed extends Error {}

export type Disk = ReturnType<typeof createDisk>;

/** All that outlives the app's process. Every change to it is one `write`, which can be made to fail. */
export function createDisk() {
  let planned: { writesLeft: number; strike(): never } | null = null;

  const disk = {
    /** Android's database, or iOS's files of long values. */
    rows: new Map<string, string>(),
    /** iOS's list of keys. It holds short values itself, and null for those in `rows`. */
    manifest: new Map<string, string | null>(),
    files: new Map<string, Uint8Array>(),
    secrets: new Map<string, string>(),

    /** Writes that need more than this fail. Removals need nothing. */
    freeBytes: 8e9,
    unreadable: false,
    usage: { calls: 0, writes: 0, bytesWritten: 0, bytesRead: 0 },

    /** One step that either happens whole or does not happen. */
    write(bytes: number, change: () => unknown) {
      if (planned && --planned.writesLeft === 0) {
        const { strike } = planned;
        planned = null;
        strike();
      }
      if (bytes > disk.freeBytes) throw new Error('No space left on device');
      disk.usage.writes++;
      disk.usage.bytesWritten += bytes;
      change();
    },

    /** Has `strike` throw in place of the nth write from now. */
    plan(nth: number, strike: () => never) {
      planned = { writesLeft: nth, strike };
    },

    /** False if the planned fault has already struck. */
    cancelPlan() {
      const wasWaiting = planned !== null;
      planned = null;
      return wasWaiting;
    },

    /** What Android does after one failed open. */
    deleteDatabase() {
      disk.rows.clear();
      disk.manifest.clear();
    },

    /** Cuts short every stored value whose key holds this text. */
    damage(keyPart: string) {
      const keys = [...disk.rows.keys()].filter((key) => key.includes(keyPart));
      if (keys.length === 0) throw new Error(`No key holds ${keyPart}`);
      for (const key of keys) disk.rows.set(key, '{"cut');
    },
  };
  return disk;
}
