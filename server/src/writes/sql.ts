import type { WriteType } from '@toeboard/domain';
import { insertByColumn, lookup, type Db } from '../database/statements';
import type { Place } from '../journal/journal';
import { placeSql } from '../journal/places';
import type { Item } from './subject';
import type { FirstStoring } from './vouchers';

/** All that a replay needs in order to get the same answer. */
export interface Outcome extends FirstStoring {
  place: Place;
}

interface Identity {
  author_id: string;
  id: string;
  hash: string;
}

export interface WriteRow extends Identity, Pick<Outcome, 'conflict' | 'reference'> {
  project_id: string;
  position: number;
  type: WriteType;
  owner_id: string;
  taken_in: boolean;
  acted_at: Date;
  received_at: Date;
  clock_error_ms: number | null;
  body: string;
}

export const insertWrites = insertByColumn<WriteRow>('writes', {
  project_id: 'uuid',
  position: 'integer',
  author_id: 'uuid',
  id: 'uuid',
  hash: 'text',
  type: 'text',
  owner_id: 'uuid',
  reference: 'integer',
  conflict: 'text',
  taken_in: 'boolean',
  acted_at: 'timestamptz',
  received_at: 'timestamptz',
  clock_error_ms: 'bigint',
  body: 'text',
});

interface Past {
  outcome: Outcome | null;
  /** An admin has decided to take this write in. */
  taken: boolean;
  /** From `describeWrite`. */
  shown_as?: string | null;
}

const selectPasts = lookup<Identity, Identity & Past>(
  'author_id uuid, id uuid, hash sha256',
  `select wanted.*, d.hash is not null as taken, d.shown_as,
     case when w.id is not null then
       json_build_object('conflict', w.conflict, 'reference', w.reference, 'place', ${placeSql('w')},
         'takenIn', w.taken_in, 'arrival', json_build_object(
           'receivedAtMs', round(extract(epoch from w.received_at) * 1000),
           'clockErrorMs', w.clock_error_ms))
     end as outcome
   from (select) one
   left join writes w on w.author_id = wanted.author_id and w.id = wanted.id and w.hash = wanted.hash
   left join handover_decisions d
     on d.user_id = wanted.author_id and d.hash = wanted.hash and d.decision = 'take'
   where w.id is not null or d.hash is not null`,
);

/** The hash covers the id. */
export const identityOf = ({ author, frozen }: Item) => author.user.id + frozen.hash;

/** What the server already knows of these writes, by `identityOf`. */
export async function findPasts(db: Db, items: readonly Item[]): Promise<Map<string, Past>> {
  const keys = items.map(({ author, body, frozen }) => ({
    author_id: author.user.id,
    id: body.id,
    hash: frozen.hash,
  }));
  return new Map((await selectPasts(db, keys)).map((row) => [row.author_id + row.hash, row]));
}
