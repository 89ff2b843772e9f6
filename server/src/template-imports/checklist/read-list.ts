import type { TemplateImport, TemplateImportOptions } from '@toeboard/domain/admin';
import { addLine, HEADING_LINES, type Line } from '../../imports/table';
import { Refusal } from '../../refusal';
import { Outline, refuseManyRows } from '../outline';
import { itemsOf, type Item } from './items';
import { addItems } from './questions';

const LINE_END = /\r\n|[\r\n\u2028]/;

/** Cells copied from a spreadsheet have tabs after words. A list from Word has them after bullets. */
export function isCopiedTable(text: string) {
  const start = text.split(LINE_END, HEADING_LINES).filter((line) => line.trim());
  const parted = start.filter((line) =>
    /\p{L}{3}/u.test(line.slice(0, line.lastIndexOf('\t') + 1)),
  );
  return parted.length * 2 > start.length;
}

export function readList(
  text: string,
  { kind = 'inspection' }: TemplateImportOptions,
): TemplateImport {
  const lines: Line[] = [];
  for (const [index, line] of text.split(LINE_END).entries()) {
    if (line) addLine(lines, index + 1, [line]);
    refuseManyRows(lines.length);
  }
  if (lines.length === 0) throw new Refusal('import_empty');

  const items: Item[] = [];
  for (const { row, cells } of lines) refuseManyRows(items.push(...itemsOf(row, cells.join())));
  const outline = new Outline(kind);
  addItems(outline, items);
  return { format: 'list', ...outline.finish() };
}
