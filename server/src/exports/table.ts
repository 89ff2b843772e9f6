import { setImmediate } from 'node:timers/promises';

/** Null and undefined are blank. */
export type Cell = string | number | null | undefined;

export interface Heading {
  title: string;
  /** In a workbook, a `day` (YYYY-MM-DD) and a `time` (from `wallClock`) become real dates. */
  type?: 'day' | 'time';
}

export interface Column<Row> extends Heading {
  value(row: Row): Cell;
}

export interface Table<Row = unknown> {
  columns: Column<Row>[];
  /** A few hundred rows at a time keeps memory flat. */
  pages: AsyncIterable<Row[]> | Iterable<Row[]>;
  /** Where it is known, a workbook that would be too large is refused before a row is read. */
  rowCount?: number;
}

export const yesOrNo = (flag: boolean | null | undefined) => (flag ? 'Yes' : 'No');

/** Turns each row into one row or into several. */
export async function* mapPages<From, To>(
  pages: AsyncIterable<From[]>,
  rowsOf: (row: From) => To | To[],
) {
  for await (const page of pages) yield page.flatMap(rowsOf);
}

const CELLS_PER_TURN = 10_000;

/** However wide or long a page is, phones' requests get their turn every few milliseconds. */
export async function* inTurns<Row>({ columns, pages }: Table<Row>) {
  const rowsPerTurn = Math.ceil(CELLS_PER_TURN / columns.length);
  for await (const rows of pages) {
    for (let start = 0; start < rows.length; start += rowsPerTurn) {
      await setImmediate();
      yield rows.slice(start, start + rowsPerTurn);
    }
  }
}
