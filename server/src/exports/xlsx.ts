import { limits } from '@toeboard/domain';
import type { Words } from '../locales/words';
import { Refusal } from '../refusal';
import { inThread, queue } from '../threads/pool';
import { headingsOf, inTurns, type Table } from './table';

const EXCEL_COLUMNS = 16_384;

// A workbook is built whole, in memory.
const inTurn = queue(1);

export function writeXlsx<Row>(
  sheet: string,
  table: Table<Row>,
  words: Words,
  signal: AbortSignal,
) {
  const { columns, rowCount = 0 } = table;
  function checkSize(rows: number, characters: number) {
    const fits =
      columns.length <= EXCEL_COLUMNS &&
      rows * columns.length <= limits.workbookCells &&
      characters <= limits.workbookCharacters;
    if (!fits) throw new Refusal('workbook_too_large');
  }
  checkSize(rowCount, 0);

  return inTurn(signal, async () => {
    const pages: string[] = [];
    let [rows, characters] = [0, 0];
    for await (const page of inTurns(table)) {
      signal.throwIfAborted();
      const json = JSON.stringify(
        page.map((row) => columns.map((column) => column.value(row, words))),
      );
      checkSize((rows += page.length), (characters += json.length));
      pages.push(json);
    }
    return inThread('buildWorkbook', { sheet, headings: headingsOf(table, words), pages });
  });
}
