import type { TemplateImport, TemplateImportOptions } from '@toeboard/domain/admin';
import { readTable } from '../imports/layout';
import { decode } from '../imports/read-csv';
import type { Likeness, Table } from '../imports/table';
import type { Words } from '../locales/words';
import { Refusal } from '../refusal';
import { checklistLikeness } from './checklist/columns';
import { readChecklist } from './checklist/read-checklist';
import { isCopiedTable, readList } from './checklist/read-list';
import { hasSurveyHeader, readXlsForm } from './xlsform/read-xlsform';

const XLSFORM_TYPE = /^(select_(one|multiple) \S+|begin[ _]group)$/;

const likeness: Likeness = (lines) => checklistLikeness(lines) + Number(hasSurveyHeader(lines));

/** A survey sheet that was saved on its own, as CSV, is known by its types. */
const isSurvey = ({ sheet, lines }: Table) =>
  hasSurveyHeader(lines) &&
  (sheet?.trim().toLowerCase() === 'survey' ||
    lines.some(({ cells }) => cells.some((cell) => XLSFORM_TYPE.test(cell))));

export async function readTemplateFile(
  file: Buffer,
  options: TemplateImportOptions,
  words: Words,
): Promise<TemplateImport> {
  if (options.pasted) {
    const text = [...decode(file, options.encoding ?? 'utf-8')].join('');
    if (!isCopiedTable(text)) return readList(text, options);
  }
  const table = await readTable(file, options, likeness);
  async function tableOf(name: string): Promise<Table | undefined> {
    const sheet = table.sheets.find((each) => each.trim().toLowerCase() === name);
    if (sheet === table.sheet) return table;
    return sheet ? readTable(file, { sheet }, likeness) : undefined;
  }

  const survey = (!options.sheet && (await tableOf('survey'))) || table;
  if (isSurvey(survey)) {
    return readXlsForm(
      survey.lines,
      async (name) => (await tableOf(name))?.lines ?? [],
      options,
      words,
    );
  }
  if (table.lines.length === 0) throw new Refusal('import_empty');
  return readChecklist(table, options);
}
