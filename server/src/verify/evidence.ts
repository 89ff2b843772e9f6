import type { EntryRow } from '../journal/journal';

/** One kind of stored row that the journal vouches for. Its SQL sees the entry as `e`. */
export interface Evidence<Row = never> {
  noun: string;
  /** Holds for exactly one entry for each such row. */
  when: string;
  /** Selects the row of an entry. */
  row: string;
  /** `from` and `where` for all such rows of the journal `$1`, so that one with no entry shows. */
  all: string;
  /** It may throw at a row that is no longer well formed. */
  agrees(row: Row, entry: EntryRow): boolean;
}

/** The entries that first stored something. */
export const onTopic = (...topics: string[]) =>
  `e.action ~ '^(${topics.join('|')})[.](?!anonymised)'`;

export const atEntry = (table: string) =>
  `${table} where project_id = e.journal_id and position = e.position`;

export const inProject = (table: string) => `${table} where project_id = $1`;

/** Null and undefined count as the same. */
export const allEqual = (...pairs: [unknown, unknown][]) =>
  pairs.every(([a, b]) => (a ?? null) === (b ?? null));
