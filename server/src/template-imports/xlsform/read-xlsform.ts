import {
  UNNAMED_LANGUAGE,
  type TemplateImport,
  type TemplateImportOptions,
} from '@toeboard/domain/admin';
import type { Line } from '../../imports/table';
import type { Words } from '../../locales/words';
import { Refusal } from '../../refusal';
import { Outline, refuseManyRows } from '../outline';
import { listFinder } from './choices';
import { columnsIn, filledColumnsIn, rowsIn } from './sheets';
import { DROPPED, Survey } from './survey';

/** Those that are carried over, or reported row by row. */
const HANDLED = new Set([
  ...['type', 'name', 'label', 'hint', 'guidance_hint', 'required', 'relevant', 'constraint'],
  ...['appearance', 'parameters', 'disabled', 'trigger', 'repeat_count', ...DROPPED],
]);

export function hasSurveyHeader(lines: readonly Line[]) {
  const names = columnsIn(lines).map(({ name }) => name);
  return names.includes('type') && names.includes('name');
}

function translationOf(
  survey: readonly Line[],
  wanted: string | undefined,
  usual: string | undefined,
) {
  const labels = filledColumnsIn(survey).filter(({ name }) => name === 'label');
  const languages = [...new Set(labels.map(({ language }) => language))];
  if (wanted && !languages.includes(wanted)) {
    throw new Refusal('import_unreadable', ({ t }) => t('imports.noLabels'));
  }
  const preferred = [wanted, usual, UNNAMED_LANGUAGE].find(
    (each) => each && languages.includes(each),
  );
  return { languages, language: preferred ?? languages[0] ?? UNNAMED_LANGUAGE };
}

/** `linesOf` gives no lines for a sheet that the workbook lacks. */
export async function readXlsForm(
  survey: readonly Line[],
  linesOf: (sheet: string) => Promise<Line[]>,
  options: TemplateImportOptions,
  words: Words,
): Promise<TemplateImport> {
  refuseManyRows(survey.length);
  const [settings] = rowsIn((await linesOf('settings')).slice(0, 2));
  const translation = translationOf(
    survey,
    options.language,
    settings?.cells.get('default_language'),
  );
  const outline = new Outline(options.kind ?? 'form');
  outline.title = settings?.cells.get('form_title') ?? '';

  for (const { header, name, language } of filledColumnsIn(survey)) {
    const isChosen = [translation.language, UNNAMED_LANGUAGE].includes(language);
    if (HANDLED.has(name) || (!isChosen && translation.languages.includes(language))) continue;
    outline.at({ sheet: 'survey', row: survey[0]?.row ?? 1, text: header })(
      'unused_column',
      header,
    );
  }
  const choices = rowsIn(await linesOf('choices'), translation.language);
  await new Survey(outline, listFinder(choices, outline), words).read(
    rowsIn(survey, translation.language),
  );
  return { format: 'xlsform', translation, ...outline.finish() };
}
