import { templateImportSchema, templateProblems } from '@toeboard/domain/admin';
import { expect } from 'vitest';
import { wordsIn } from '../../src/locales/words';
import { readTemplateFile } from '../../src/template-imports/read';

/** Whatever the file, its questions must be ready to publish. */
export async function read(file: string | Buffer, options = {}, language = 'en') {
  const report = templateImportSchema.parse(
    await readTemplateFile(Buffer.from(file), options, wordsIn(language)),
  );
  const problems = templateProblems(report.kind, report.draft);
  expect(problems.filter(({ path }) => path.startsWith('fields.'))).toEqual([]);
  return {
    ...report,
    ...report.draft,
    lost: report.losses.map(({ row, code }) => `${row} ${code}`),
  };
}

/** Each question on a line, as "[its section] label: type", with * if it is required. */
export const sketch = ({ fields }) =>
  fields.map(
    ({ section, label, type, required }) =>
      `${section ? `[${section}] ` : ''}${label}: ${type}${required ? '*' : ''}`,
  );
