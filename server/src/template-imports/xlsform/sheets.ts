import { UNNAMED_LANGUAGE } from '@toeboard/domain/admin';
import type { Line } from '../../imports/table';

const ALIASES = new Map(
  Object.entries({
    caption: 'label',
    value: 'name',
    relevance: 'relevant',
    readonly: 'read_only',
    calculate: 'calculation',
    title: 'form_title',
  }),
);

const PREFIX = /^(media ?::? ?|bind ?::? ?(?=relevant|required|constraint|calculate|readonly))/i;

function columnOf(header: string, index: number) {
  const [given = '', ...rest] = header.replace(PREFIX, '').split(/ ?::? ?/);
  const name = given.toLowerCase().replace(/\s/g, '_');
  const language = rest.join(':') || UNNAMED_LANGUAGE;
  return { header, index, name: ALIASES.get(name) ?? name, language };
}

export const columnsIn = ([header]: readonly Line[]) => header?.cells.map(columnOf) ?? [];

export interface SheetRow {
  row: number;
  /** By column name, in the chosen language or else in the first that has it. None is empty. */
  cells: ReadonlyMap<string, string>;
  /** Its label or its hint is in another language. */
  untranslated: boolean;
}

export function rowsIn(lines: readonly Line[], language = UNNAMED_LANGUAGE): SheetRow[] {
  const rank = (column: { language: string }) =>
    [UNNAMED_LANGUAGE, language].lastIndexOf(column.language);
  const columns = columnsIn(lines).sort((a, b) => rank(b) - rank(a));
  return lines.slice(1).map((line) => {
    const cells = new Map<string, string>();
    let untranslated = false;
    for (const column of columns) {
      const text = line.cells[column.index];
      if (!text || cells.has(column.name)) continue;
      cells.set(column.name, text);
      untranslated ||= ['label', 'hint'].includes(column.name) && column.language !== language;
    }
    return { row: line.row, cells, untranslated };
  });
}

export const filledColumnsIn = (lines: readonly Line[]) =>
  columnsIn(lines).filter(({ index }) => lines.some(({ cells }, at) => at > 0 && cells[index]));

/** A label without the Markdown and HTML that XLSForm allows in it. */
export const plainText = (text = '') =>
  text
    .replace(/<br ?\/?>/gi, '\n')
    .replace(/<\/?(span|b|i|u|p|em|strong|font|div|h\d)\b[^<>]*>/gi, '')
    .replace(/^#{1,6} |\*\*|(?<![\w$])__(?!_)|(?<!_)__(?![\w}])/gm, '')
    .trim();
