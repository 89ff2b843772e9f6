import { isFailing, isYesOrNo, optionsOf, topicLines } from '@toeboard/domain';
import { expect, test } from 'vitest';
import translations from '../../src/library/es.json' with { type: 'json' };
import { translateStarter } from '../../src/library/translate';
import { office, pluck } from '../admin/support';
import { serverForFile } from '../support';
import { speaking } from './support';

const server = await serverForFile();
const { ada, wendy } = await office(server);
const inSpanish = speaking(server, ada, 'es-MX');
const [english, spanish] = [await ada.call('listStarters'), await inSpanish.call('listStarters')];

test('every text of the library has a translation, and none is left over', () => {
  const texts = new Set();
  for (const starter of english) translateStarter(starter, (text) => texts.add(text) && text);
  expect(new Set(Object.keys(translations))).toEqual(texts);
});

test('a Spanish starter asks, shows and fails exactly as the English one', () => {
  const rulesOf = ({ key, draft: { fields, content } }) => ({
    key,
    lines: pluck(topicLines(content ?? ''), 'kind'),
    labels: new Set(pluck(fields, 'label')).size,
    fields: fields.map((field) => ({
      inOneRow: isYesOrNo(field),
      fails: optionsOf(field).map((option) => isFailing(field, option)),
      shownBy: field.showIf?.options?.map((option) =>
        optionsOf(fields.find((each) => each.key === field.showIf.key)).indexOf(option),
      ),
    })),
  });
  expect(spanish.map(rulesOf)).toEqual(english.map(rulesOf));
});

test('an admin who works in Spanish publishes Spanish templates, which count as added in English', async () => {
  const order = (starters) => ({
    body: { publish: true, picks: starters.map(({ key }) => ({ key })) },
  });
  await inSpanish.call('addStarters', order(spanish));
  const { templates } = await wendy.pull();
  const dumper = templates.find(({ assetType }) => assetType === 'Dúmper');
  expect(dumper.title).toBe('Revisión previa de dúmper');
  expect(dumper.fields.find(({ key }) => key === 'brakes')).toMatchObject({
    options: ['Sí', 'No'],
    failOn: ['No'],
    critical: true,
  });
  expect(
    pluck(
      templates.filter(({ induction }) => induction),
      'title',
    ),
  ).toEqual(['Inducción a la obra']);
  expect(await ada.tries('addStarters', order([english[0]]))).toBe('already_added');
});
