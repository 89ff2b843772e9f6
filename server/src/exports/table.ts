import { setImmediate } from 'node:timers/promises';
import type { Words } from '../locales/words';

/** Null and undefined are blank. */
export type Cell = string | number | null | undefined;

export interface Heading {
  title: string;
  /** In a workbook, a `day` (YYYY-MM-DD) and a `time` (from `wallClock`) become real dates. */
  type?: 'day' | 'time';
}

export type ColumnName = keyof Words['plain']['columns'];

export interface Column<Row> extends Pick<Heading, 'type'> {
  /** One of ours, or a question's. */
  title: ColumnName | ((words: Words) => string);
  value(row: Row, words: Words): Cell;
}

export interface Table<Row = unknown> {
  columns: Column<Row>[];
  /** A few hundred rows at a time keeps memory flat. */
  pages: AsyncIterable<Row[]> | Iterable<Row[]>;
  /** Where it is known, a workbook that would be too large is refused before a row is read. */
  rowCount?: number;
}

/** Tools find a column by its title, so a question that repeats one is numbered. */
export function headingsOf<Row>({ columns }: Table<Row>, words: Words): Heading[] {
  const ours = words.plain.columns;
  const uses = new Map<string, number>();
  for (const { title } of columns) if (typeof title === 'string') uses.set(ours[title], 1);
  return columns.map(({ title, type }) => {
    if (typeof title === 'string') return { title: ours[title], type };
    const asked = title(words);
    let [distinct, count] = [asked, uses.get(asked) ?? 1];
    while (uses.has(distinct)) distinct = `${asked} (${(count += 1)})`;
    uses.set(distinct, 1).set(asked, count);
    return { title: distinct, type };
  });
}

export const yesOrNo = ({ plain }: Words, flag: boolean | null | undefined) =>
  plain.terms.answer[flag ? 'yes' : 'no'];

/** Turns each row into one row or into several. */
export async function* mapPages<From, To>(
  pages: AsyncIterable<From[]>,
  rowsOf: (row: From) => To | To[],
) {
  for await (const page of pages) yield page.flatMap(rowsOf);
}

/** The database reads each page while the one before is being written. */
export async function* readingAhead<Page>(pages: AsyncIterator<Page>) {
  for (let page = await pages.next(); !page.done;) {
    const next = pages.next();
    // A reader who has left will never await it.
    next.catch(() => undefined);
    yield page.value;
    page = await next;
  }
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
