import { hasRepeats } from '@toeboard/domain';
import type { ChecklistUse, TemplateImport, TemplateImportOptions } from '@toeboard/domain/admin';
import { columnsOf, rowsUnder, soundWidth } from '../../imports/layout';
import type { Line, Table } from '../../imports/table';
import { Refusal } from '../../refusal';
import { Outline, refuseManyRows } from '../outline';
import { findHeader, saysSomething, suggestUses } from './columns';
import { HEADING, itemOf, itemsOf, type Cells, type Item } from './items';
import { addItems } from './questions';

const placeOf = ({ row, cells }: Line) => ({ row, text: cells.filter(Boolean).join(' · ') });

const headingOf = (row: number, text: string) => itemOf(row, text, { number: HEADING });

/** A row such as "Site: ____ Date: ____", which a paper form has above or below its table. */
function blanksIn({ row, cells }: Line) {
  const filled = cells.filter((cell) => /[\p{L}\p{N}]/u.test(cell));
  const areBlanks = filled.every((cell) => /(:|___|\.\.\.|…)$/.test(cell));
  return areBlanks ? filled.flatMap((cell) => itemsOf(row, cell)) : [];
}

function readPreamble(outline: Outline, line: Line): Item[] {
  // It tells Excel the delimiter.
  if (line.cells[0] === 'sep=') return [];
  const blanks = blanksIn(line);
  if (blanks.length > 0) return blanks;
  const [only, other] = line.cells.filter(Boolean);
  if (only && !other && !outline.title) outline.title = only;
  else outline.at(placeOf(line))('above_header');
  return [];
}

function readRow(outline: Outline, line: Line, uses: readonly ChecklistUse[]): Item[] {
  const { question, ...cells }: Cells = Object.fromEntries(
    uses.flatMap((use, column) =>
      use !== 'skip' && line.cells[column] ? [[use, line.cells[column]]] : [],
    ),
  );
  const blanks = blanksIn(line);
  if (question && blanks.length < 2) return [itemOf(line.row, question, cells)];
  if (blanks.length > 0 && !cells.section) return blanks;

  // A heading that is merged across the table is held by its first cell.
  const [only, other] = line.cells.filter(saysSomething);
  const leads = only && (cells.section || line.cells.indexOf(only) < uses.indexOf('question'));
  if (leads && !other) return [headingOf(line.row, only)];
  if (only) outline.at(placeOf(line))('no_question');
  return [];
}

/** Rows such as "Ladders, Yes, No, N/A", which repeat the header to start a section. */
function subheadersIn(
  data: readonly Line[],
  headers: readonly string[],
  uses: readonly ChecklistUse[],
) {
  const answers = [...headers.entries()].filter(
    ([column, text]) => text && uses[column] === 'skip',
  );
  const alike = data.filter(({ cells }) =>
    answers.every(([column, text]) => cells[column] === text),
  );
  return new Set(answers.length > 1 && alike.length * 2 < data.length ? alike : []);
}

export function readChecklist(
  { sheets, sheet, lines }: Table,
  options: TemplateImportOptions,
): TemplateImport {
  refuseManyRows(lines.length);
  const headerRow = options.headerRow ?? findHeader(lines)?.row ?? 0;
  const { headers, data } = rowsUnder(headerRow, lines);
  const found = columnsOf(headers, data);
  const chosen =
    options.columns ??
    suggestUses(
      found.map(({ header }) => header),
      data,
    );
  const columns = found.map((column, index) => ({ ...column, use: chosen[index] ?? 'skip' }));
  const uses = columns.map(({ use }) => use);
  if (hasRepeats(uses.filter((use) => use !== 'skip'))) {
    throw new Refusal('invalid', 'columns: give each use to one column at most');
  }

  const outline = new Outline(options.kind ?? 'inspection');
  const layout = { sheets, sheet, headerRow, columns };
  if (!uses.includes('question')) return { format: 'checklist', layout, ...outline.finish() };

  const subheaders = subheadersIn(data, headers, uses);
  const sectionAt = ({ row, cells }: Line) => headingOf(row, cells[uses.indexOf('question')] ?? '');
  const items: Item[] = [];
  const keep = (more: Item[]) => refuseManyRows(items.push(...more));
  for (const line of lines.filter(({ row }) => row < headerRow)) keep(readPreamble(outline, line));
  if (subheaders.size > 0) keep([sectionAt({ row: headerRow, cells: headers })]);

  const width = soundWidth(sheet, headers, columns);
  for (const line of data) {
    if (line.cells.length > width) outline.at(placeOf(line))('extra_cells');
    else keep(subheaders.has(line) ? [sectionAt(line)] : readRow(outline, line, uses));
  }
  addItems(outline, items, { sectioned: uses.includes('section') });

  const asked = data.filter((line) => line.cells[uses.indexOf('question')] && !blanksIn(line)[1]);
  for (const [column, { use, header }] of columns.slice(0, width).entries()) {
    const first =
      use === 'skip' &&
      asked.find(({ cells }) => saysSomething(cells[column]) || /\d/.test(cells[column] ?? ''));
    if (!first) continue;
    outline.at({ row: first.row, text: first.cells[column] ?? '' })(
      'unused_column',
      header || String(column + 1),
    );
  }
  return { format: 'checklist', layout, ...outline.finish() };
}
