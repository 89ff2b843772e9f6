import { emailSchema, searchable } from '@toeboard/domain';
import type { ColumnUse, importFields, ImportField, ImportSubject } from '@toeboard/domain/admin';
import { bestOf, HEADING_LINES, type Likeness, type Line } from './table';

const PROJECT = `project code, project number, project, project name, job code, job number,
  contract number, site code, site, site name`;

/** The headers that suggest each field, likeliest first. */
const HEADERS: { [S in ImportSubject]: Record<(typeof importFields)[S][number], string> } = {
  people: {
    name: 'full name, name, employee name, display name, operative name, operative, employee, person',
    firstName: 'first name, first names, forename, forenames, given name, first',
    lastName: 'last name, surname, family name, last',
    email: 'work email, email, email address, work email address, mail',
    role: 'toeboard role, role, access level',
    project: PROJECT,
  },
  assets: {
    tag: `asset tag, tag, tag number, asset number, asset id, asset code, plant number, plant id,
      fleet number, equipment number, equipment id, unit number, barcode, serial number, id`,
    name: 'asset name, name, equipment name, item name, description, asset, equipment, item, model',
    type: 'asset type, type, plant type, equipment type, asset category, category, class',
    project: PROJECT,
  },
};

export const headerKey = (header: string) =>
  searchable(header)
    .replace(/\([^()]*\)/g, '')
    .replace(/[\s_](no|nr|num)\b|#/g, 'number')
    .replace(/[^\p{L}\p{N}]/gu, '');

const keysOf = (headers: Partial<Record<ImportField, string>>) =>
  Object.entries(headers).map(([field, list]) => ({
    field: field as ImportField,
    keys: list.split(',').map(headerKey),
  }));

const KEYS = { people: keysOf(HEADERS.people), assets: keysOf(HEADERS.assets) };

export function suggestUses(subject: ImportSubject, headers: readonly string[]): ColumnUse[] {
  const given = headers.map(headerKey);
  const uses = given.map((): ColumnUse => 'skip');
  for (const { field, keys } of KEYS[subject]) {
    const key = keys.find((each) => given.includes(each));
    if (key) uses[given.indexOf(key)] = field;
  }
  // Beside "Surname" alone, "Name" is the first name.
  if (uses.includes('lastName') && !uses.includes('firstName') && given.includes('name')) {
    uses[given.indexOf('name')] = 'firstName';
  }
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
