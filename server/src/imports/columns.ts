import { emailSchema, searchable } from '@toeboard/domain';
import { importFields, type ColumnUse, type ImportSubject } from '@toeboard/domain/admin';
import { bestOf, HEADING_LINES, type Likeness, type Line } from './table';
import { headersFor } from './vocabulary';

const NUMBER = /(?<=\p{L}\s)(no|nr)\b|\b(num|numero|nro)\b|\bn\.? ?[º°]|\bno(?=\. ?\p{L}| de )|#/gu;
const LINKING_WORDS = /\s(de la|del?)\s/g;

/** "Nº de equipo" and "Número equipo" are one header, as are "Plant No." and "plant_number". */
export const headerKey = (header: string) =>
  searchable(header)
    .replace(/\([^()]*\)/g, '')
    .replaceAll('_', ' ')
    .replace(NUMBER, 'number')
    .replace(LINKING_WORDS, '')
    .replace(/[^\p{L}\p{N}]/gu, '');

const keysOf = (subject: ImportSubject) =>
  importFields[subject].map((field) => ({
    field,
    keys: headersFor(subject, field).map(headerKey),
  }));

const KEYS = { people: keysOf('people'), assets: keysOf('assets') };
const WHOLE_NAMES = new Set<string | undefined>(headersFor('people', 'name').map(headerKey));

export function suggestUses(subject: ImportSubject, headers: readonly string[]): ColumnUse[] {
  const given = headers.map(headerKey);
  const uses = given.map((): ColumnUse => 'skip');
  for (const { field, keys } of KEYS[subject]) {
    const key = keys.find((each) => given.includes(each));
    if (key) uses[given.indexOf(key)] = field;
  }
  // "Name" is the first name only beside a surname.
  const first = uses.indexOf('firstName');
  if (!uses.includes('lastName') && WHOLE_NAMES.has(given[first])) uses[first] = 'name';
  return uses;
}

/** Known headers count first. Among equals, a fuller row beats a title. */
function headerScore(subject: ImportSubject, { cells }: Line) {
  const known = suggestUses(subject, cells).filter((use) => use !== 'skip').length;
  const filled = cells.filter(headerKey).length;
  return known + filled / (filled + 1);
}

export const likenessTo =
  (subject: ImportSubject): Likeness =>
  (lines) =>
    Math.max(0, ...lines.slice(0, HEADING_LINES).map((line) => headerScore(subject, line)));

/** The header's row number, or 0 when the file plainly starts with its data. */
export function suggestHeaderRow(subject: ImportSubject, lines: readonly Line[]) {
  const header = bestOf(lines.slice(0, HEADING_LINES), (line) => headerScore(subject, line));
  const isData = header?.cells.some((cell) => emailSchema.safeParse(cell).success);
  return header && !isData ? header.row : 0;
}
