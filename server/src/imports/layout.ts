import { limits } from '@toeboard/domain';
import {
  importFields,
  type ImportField,
  type ImportOptions,
  type ImportRow,
  type ImportSubject,
} from '@toeboard/domain/admin';
import { Refusal } from '../refusal';
import { likenessTo, suggestHeaderRow, suggestUses } from './columns';
import { readCsv } from './read-csv';
import { readWorkbook } from './read-workbook';
import { oneLine, type Likeness, type Line } from './table';

/** One row of data, by field. */
export interface Entry extends Pick<ImportRow, 'row' | 'values'> {
  slipped: boolean;
}

const SAMPLES = 3;
const ZIP = '504b0304';
// An XLS file, or an XLSX file with a password.
const OLD_OFFICE = 'd0cf11e0';

export function readTable(
  file: Buffer,
  options: Pick<ImportOptions, 'sheet' | 'encoding'>,
  likeness: Likeness,
) {
  const signature = file.toString('hex', 0, 4);
  if (signature === OLD_OFFICE) throw new Refusal('import_unreadable');
  return signature === ZIP
    ? readWorkbook(file, options.sheet, likeness)
    : readCsv(file, options.encoding ?? 'utf-8', likeness);
}

export function rowsUnder(headerRow: number, lines: readonly Line[]) {
  const headers = lines.find(({ row }) => row === headerRow)?.cells ?? [];
  // A printed report repeats its header on every page.
  const isHeader = ({ cells }: Line) => cells.every((cell, column) => cell === headers[column]);
  return { headers, data: lines.filter((line) => line.row > headerRow && !isHeader(line)) };
}

export function columnsOf(headers: readonly string[], data: readonly Line[]) {
  const widest = data.reduce((most, { cells }) => Math.max(most, cells.length), headers.length);
  return Array.from({ length: widest }, (_, column) => ({
    header: oneLine(headers[column] ?? ''),
    samples: data.slice(0, SAMPLES).map(({ cells }) => oneLine(cells[column] ?? '')),
  }));
}

/** A longer row has slipped: only in a CSV file can a stray delimiter push values along. */
export const soundWidth = (
  sheet: string | null,
  headers: readonly string[],
  columns: readonly { use: string }[],
) =>
  sheet === null && headers.length > 0
    ? Math.max(headers.length, columns.findLastIndex(({ use }) => use !== 'skip') + 1)
    : columns.length;

function placesOf(subject: ImportSubject, uses: readonly string[]) {
  const places = importFields[subject]
    .map((field): [ImportField, number] => [field, uses.indexOf(field)])
    .filter(([, column]) => column >= 0);
  if (places.length < uses.filter((use) => use !== 'skip').length) {
    throw new Refusal(
      'invalid',
      `columns: use each of ${importFields[subject].join(', ')} once at most`,
    );
  }
  return places;
}

/** Finds the header and the columns, and reads the rows below by them. */
export async function readEntries(subject: ImportSubject, file: Buffer, options: ImportOptions) {
  const { sheets, sheet, lines } = await readTable(file, options, likenessTo(subject));
  if (lines.length === 0) throw new Refusal('import_empty');

  const headerRow = options.headerRow ?? suggestHeaderRow(subject, lines);
  const { headers, data } = rowsUnder(headerRow, lines);
  if (data.length > limits.importRows) throw new Refusal('import_too_large');

  const uses = options.columns ?? suggestUses(subject, headers);
  const columns = columnsOf(headers, data).map((column, index) => ({
    ...column,
    use: uses[index] ?? 'skip',
  }));
  const places = placesOf(
    subject,
    columns.map(({ use }) => use),
  );

  const width = soundWidth(sheet, headers, columns);
  const entries = data.map(({ row, cells }): Entry => ({
    row,
    values: Object.fromEntries(
      places.map(([field, column]) => [field, oneLine(cells[column] ?? '')]),
    ),
    slipped: cells.length > width,
  }));
  return { layout: { sheets, sheet, headerRow, columns }, entries };
}
