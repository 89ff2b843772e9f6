import type { Db } from './statements';

type Save<Row> = (db: Db, rows: readonly Row[]) => Promise<void>;

/** Notes the rows that a batch makes or changes in memory, to store each once in its last state. */
export function rowChanges<Row extends object>(insert: Save<Row>, update: Save<Row>) {
  const added = new Set<Row>();
  const changed = new Set<Row>();
  return {
    add(row: Row) {
      added.add(row);
      return row;
    },
    change(row: Row, columns: Partial<Row>) {
      if (!added.has(row)) changed.add(row);
      Object.assign(row, columns);
    },
    save: (db: Db) => Promise.all([insert(db, [...added]), update(db, [...changed])]),
  };
}
