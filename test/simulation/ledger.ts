import type { Person } from './company';
import type { Handset } from './handset';
import type { Need, Rights } from './rights';
import type { ServerView, StoredWrite } from './server-view';

/** One thing that someone did. It is known by what they typed, never by an id or hash of the app's. */
export interface Act {
  /** Text that stands in this act's body and in no other's. */
  mark: string;
  type: string;
  kind: string;
  projectId: string;
  need?: Need;
  /** The ids of its photos and signatures. */
  files: string[];
  /** For a review: the marks of what was on the screen. */
  saw?: string;
  handset: Handset;
  person: Person;
  /** The app has shown it as saved. Until then it may or may not exist. */
  saved: boolean;
  /** The server's copy when one was last seen, which a restore may since have lost. */
  held?: StoredWrite;
  /** The server's copy when the phone first showed it as synced. */
  synced?: StoredWrite;
  /** What its phone calls it when reporting to an admin. */
  hash?: string;
}

/** What may be found in a draft's place: a version of it, the act that ended it, or nothing. */
export type DraftState = { mark: string; files: string[] } | { act: Act } | null;

export const describe = ({ person, type, kind, mark, handset }: Act) =>
  `${person.name}’s ${type} (${kind}) ${mark} from ${handset.name}`;

/** What people did and were told, kept apart from the app and the server. */
export function createLedger(rights: Rights) {
  let marks = 0;
  const drafts = new Map<string, Map<string, DraftState[]>>();

  const ledger = {
    rights: structuredClone(rights),
    acts: [] as Act[],
    /** The SHA-256 of each file as it was captured, and where. */
    files: new Map<string, { sha256: string; handset: Handset }>(),
    /** The files that the server has held at some time. */
    uploaded: new Set<string>(),
    /** The hashes that an admin has discarded. */
    discarded: new Set<string>(),
    /** The hashes of writes that were on their way during a restore, and may have come as new. */
    strays: new Set<string>(),
    /** The latest version that the admin has published of each template. */
    published: new Map<string, number>(),
    /** Since the last restore: the answer to each write, and the content of each approved record. */
    answers: new Map<string, string>(),
    approved: new Map<string, string>(),
    /** The cursors of pulls that came to their end, since the server last changed. */
    currentCursors: new Set<string>(),
    /** What the server held just before each restore, and what phones showed as synced. */
    restores: [] as { before: ServerView; synced: Set<string>; settled: boolean }[],

    newMark: () => `[mark ${++marks}]`,

    note(handset: Handset, details: Omit<Act, 'handset' | 'person' | 'saved' | 'files'>): Act {
      const act = { files: [], ...details, handset, person: handset.person, saved: false };
      ledger.acts.push(act);
      return act;
    },

    /** The possible states of each draft of the person who is signed in, by its subject's id. */
    draftsOn({ name, person }: Handset) {
      const key = `${name} ${person.name}`;
      if (!drafts.has(key)) drafts.set(key, new Map());
      return drafts.get(key)!;
    },

    /** Until `change` resolves, the old state and the new are both right. */
    async changeDraft(handset: Handset, id: string, next: DraftState, change: () => Promise<void>) {
      const states = ledger.draftsOn(handset);
      states.set(id, [next, ...(states.get(id) ?? [null])]);
      await change();
      states.set(id, [next && 'act' in next ? null : next]);
    },
  };
  return ledger;
}
