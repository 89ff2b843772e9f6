import type { Words } from '../locales/words';
import { headingsOf, inTurns, type Cell, type Table } from './table';

// Without it, Excel reads the file in the computer's own encoding.
const BYTE_ORDER_MARK = '\ufeff';

// Excel in Chinese and Japanese also starts a formula at the full-width signs.
const FORMULA = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;
const PLAIN_NUMBER = /^-\d+(\.\d+)?$/;
const NEEDS_QUOTES = /[",;\t\r\n]/;

function fieldOf(cell: Cell) {
  if (typeof cell !== 'string') return cell ?? '';
  const text = FORMULA.test(cell) && !PLAIN_NUMBER.test(cell) ? `'${cell}` : cell;
  return NEEDS_QUOTES.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

export async function* writeCsv<Row>(table: Table<Row>, words: Words) {
  const { columns } = table;
  // Most cells repeat the one above, and so keep its field.
  const above: Cell[] = columns.map(() => null);
  const fields = above.map(fieldOf);
  function lineOf(row: Row) {
    columns.forEach((column, index) => {
      const cell = column.value(row, words);
      if (cell !== above[index]) fields[index] = fieldOf((above[index] = cell));
    });
    return `${fields.join()}\r\n`;
  }
  const titles = headingsOf(table, words).map(({ title }) => fieldOf(title));
  yield Buffer.from(`${BYTE_ORDER_MARK}${titles.join()}\r\n`);
  for await (const rows of inTurns(table)) yield Buffer.from(rows.map(lineOf).join(''));
}
