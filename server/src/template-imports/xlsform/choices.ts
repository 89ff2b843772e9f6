import { limits } from '@toeboard/domain';
import { oneLine } from '../../imports/table';
import { cut, shorten, type Outline } from '../outline';
import { plainText, type SheetRow } from './sheets';

export interface Choice {
  /** What an XLSForm's expressions call it. */
  name: string;
  /** What a template stores when it is picked. */
  option: string;
}

export type ListFinder = (list: string) => readonly Choice[];

const ROOM_FOR_A_NUMBER = 10;

/** A template's options are their own labels, so no two can be alike. */
function readList(rows: readonly SheetRow[], outline: Outline): Choice[] {
  const taken = new Set<string>();
  return rows.map(({ row, cells, untranslated }) => {
    const name = cells.get('name') ?? '';
    const text = oneLine(plainText(cells.get('label'))) || name;
    const lose = outline.at({ sheet: 'choices', row, text });
    if (untranslated) lose('untranslated');
    if (cells.has('image')) lose('setting_dropped', `image: ${cells.get('image')}`);

    const label = shorten(text, limits.nameCharacters, lose);
    let option = taken.has(label) ? cut(`${label} (${name})`) : label;
    for (let number = row; taken.has(option); number++) {
      option = `${cut(label, limits.nameCharacters - ROOM_FOR_A_NUMBER)} (${number})`;
    }
    if (option !== label) lose('option_renamed', option);
    taken.add(option);
    return { name, option };
  });
}

/** A list is read when it is first used, so those that are not used report nothing. */
export function listFinder(rows: readonly SheetRow[], outline: Outline): ListFinder {
  const lists = new Map<string | undefined, { rows: SheetRow[]; choices?: Choice[] }>();
  for (const row of rows.filter(
    ({ cells }) => cells.has('name') || plainText(cells.get('label')),
  )) {
    const list = lists.get(row.cells.get('list_name')) ?? { rows: [] };
    list.rows.push(row);
    lists.set(row.cells.get('list_name'), list);
  }
  return (name) => {
    const list = lists.get(name);
    return list ? (list.choices ??= readList(list.rows, outline)) : [];
  };
}
