import { expect, test } from 'vitest';
import { read, sketch } from './support';
import { workbookOf } from './workbook';

const CHOICES = `list_name ¦ name ¦ label
  yn ¦ 1 ¦ Yes
  yn ¦ 0 ¦ No
  soil ¦ clay ¦ Clay
  soil ¦ sand ¦ Sand
  soil ¦ rock ¦ Rock`;

const form = async (survey: string, options = {}, sheets = {}) =>
  read(await workbookOf({ choices: CHOICES, survey, ...sheets }), options);

test('types, groups, hints and required are carried over', async () => {
  const trench = await form(
    `type ¦ name ¦ label ¦ hint ¦ required ¦ appearance
    start ¦ start
    begin group ¦ dig ¦ The dig
    note ¦ intro ¦ **Stay out** until it has passed.
    select_one yn ¦ safe ¦ <span style="color:red">Safe?</span> ¦ Look at both sides. ¦ yes
    begin_group ¦ ground ¦ Ground
    select_multiple soil or_other ¦ soil.kind ¦ Soil ¦ ¦ true()
    end_group
    decimal ¦ constructor ¦ Depth
    end group
    dateTime ¦ at ¦ When
    image ¦ signed ¦ Signed ¦ ¦ ¦ signature
    geopoint ¦ place ¦ Place
    barcode ¦ tag ¦ Tag
    audio ¦ sound ¦ Sound ¦ ¦ yes
    select_one_from_file plots.csv ¦ plot ¦ Plot
    calculate ¦ area`,
    {},
    { settings: 'form_title\nTrench' },
  );
  expect(trench).toMatchObject({ format: 'xlsform', kind: 'form', title: 'Trench' });
  expect(sketch(trench)).toEqual([
    '[The dig] Safe?: yesNoNa*',
    '[The dig – Ground] Soil: choice*',
    'Soil (Other): text',
    '[The dig] Depth: number',
    '[More questions] When: date',
    'Signed: signature',
    'Place: location',
    'Tag: text',
    'Plot: text',
  ]);
  expect(trench.fields.slice(0, 5)).toMatchObject([
    { key: 'safe', guidance: 'Stay out until it has passed.\nLook at both sides.', failOn: [] },
    { multiple: true, options: ['Clay', 'Sand', 'Rock', 'Other'] },
    { showIf: { key: trench.fields[1].key, options: ['Other'] } },
    {},
    { withTime: true },
  ]);
  expect(trench.lost).toEqual([
    '2 metadata',
    '4 note_as_guidance',
    '5 na_added',
    '14 type_changed',
    '15 unsupported_type',
    '16 no_options',
    '17 calculated',
  ]);
});

test('the language can be chosen, and a missing translation is reported', async () => {
  const survey = `type ¦ name ¦ label::English (en) ¦ label::Polski (pl) ¦ hint::English (en) ¦ relevant
    select_one yn ¦ safe ¦ Safe? ¦ Bezpiecznie? ¦ Look first.
    text ¦ why ¦ Why? ¦ Dlaczego? ¦ ¦ \${safe} = ‘no’`;
  const sheets = {
    choices:
      'list name ¦ name ¦ label::English (en) ¦ label::Polski (pl)\nyn ¦ yes ¦ Yes ¦ Tak\nyn ¦ no ¦ No ¦ Nie',
    settings: 'default_language\nPolski (pl)',
  };
  expect(await form(survey, {}, sheets)).toMatchObject({
    translation: { languages: ['English (en)', 'Polski (pl)'], language: 'Polski (pl)' },
    fields: [
      { label: 'Bezpiecznie?', options: ['Tak', 'Nie'], guidance: 'Look first.' },
      { showIf: { options: ['Nie'] } },
    ],
    lost: ['2 untranslated'],
  });
  expect((await form(survey, { kind: 'inspection' }, sheets)).fields[0].failOn).toEqual(['Nie']);
  const english = await form(survey, { language: 'English (en)', kind: 'inspection' }, sheets);
  expect(english.fields).toMatchObject([
    { label: 'Safe?', type: 'yesNoNa', failOn: ['no'] },
    { showIf: { options: ['no'] } },
  ]);
  await expect(form(survey, { language: 'Welsh' }, sheets)).rejects.toThrow(
    'no labels in this language',
  );
});

test.each([
  ['decimal', '. >= -1.5 and 20 >= .', [-1.5, 20], []],
  ['integer', '(.>0) and (${n}<10)', [1, 9], ['decimals_allowed']],
  ['decimal', '. > 0', [0, undefined], ['bound_included']],
  ['decimal', '. <= 5 or . = 99', [undefined, undefined], ['constraint_dropped']],
  ['decimal', '. >= 0 and . <= ${other}', [0, undefined], ['constraint_dropped']],
  ['text', "regex(., '^[A-Z]+$')", [undefined, undefined], ['constraint_dropped']],
  ['range', '', [1, 10], ['decimals_allowed']],
])('%s with the constraint "%s" is limited to %j', async (type, constraint, bounds, codes) => {
  const { fields, losses } = await form(
    `type ¦ name ¦ label ¦ constraint\n${type} ¦ n ¦ N ¦ ${constraint}`,
  );
  expect([fields[0].min, fields[0].max]).toEqual(bounds);
  expect(losses.map(({ code }) => code)).toEqual(codes);
});

const SOURCES = `type ¦ name ¦ label ¦ required ¦ bind::relevant
  select_one soil ¦ must ¦ Must ¦ yes
  select_one soil ¦ may ¦ May
  select_multiple soil ¦ many ¦ Many
  decimal ¦ depth ¦ Depth
  text ¦ words ¦ Words`;

test.each([
  ["${may} = 'clay' or ${may} = 'sand'", { key: 'may', options: ['Clay', 'Sand'] }],
  ["${must} != 'rock'", { key: 'must', options: ['Clay', 'Sand'] }],
  ["selected(${many}, 'sand')", { key: 'many', test: 'oneOf', options: ['Sand'] }],
  ['count-selected(${many}) > 0', { key: 'many', test: 'answered' }],
  ['1.2 < ${depth}', { key: 'depth', test: 'above', value: 1.2 }],
  ["${words} != ''", { key: 'words', test: 'answered' }],
])('%s is carried over whole', async (relevant, showIf) => {
  const { fields, lost } = await form(`${SOURCES}\ntext ¦ q ¦ Q ¦ yes ¦ ${relevant}`);
  expect(fields.at(-1)).toMatchObject({ showIf, required: true });
  expect(lost).toEqual([]);
});

test.each([
  ["${may} != 'rock'", undefined],
  ["${may} = 'clay' or ${depth} > 2", undefined],
  ["${may} = 'peat'", undefined],
  ["${later} = 'x'", undefined],
  ['${depth} * 2 > 3', undefined],
  ["(${may} = 'clay' and ${depth} > 1) = (${must} = 'clay' and ${depth} > 2)", undefined],
  [`\${may} = 'clay'${" or ${may} = 'clay'".repeat(120)} or \${may} = 'sand'`, undefined],
  ["${may} = 'clay' and ${depth} > 2", 'depth'],
  ["${may} = 'clay' and today() > 3", 'may'],
  ['${depth} > 1 and ${depth} < 2', 'depth'],
  ["selected(${many}, 'clay') and selected(${many}, 'sand')", 'many'],
])('condition %# cannot be carried whole, so its question is optional', async (relevant, key) => {
  const { fields, lost } = await form(`${SOURCES}\ntext ¦ q ¦ Q ¦ yes ¦ ${relevant}`);
  expect([fields.at(-1).required, fields.at(-1).showIf?.key]).toEqual([false, key]);
  expect(lost).toEqual([key ? '7 condition_widened' : '7 condition_dropped']);
});

test('a group’s condition reaches its questions, and those that follow them', async () => {
  const inside = (relevant: string) =>
    form(`${SOURCES}
      begin group ¦ g ¦ G ¦ ¦ ${relevant}
      select_one soil ¦ fill ¦ Fill ¦ yes
      text ¦ why ¦ Why ¦ yes ¦ \${fill} = 'rock'
      note ¦ stop ¦ Stop work ¦ ¦ \${fill} = 'sand'
      end group`);
  expect((await inside('${depth} > 2')).fields.slice(5)).toMatchObject([
    { required: true, showIf: { key: 'depth' } },
    { required: true, showIf: { key: 'fill', options: ['Rock'] } },
    { label: 'Stop work', required: false, showIf: { key: 'fill', options: ['Sand'] } },
  ]);
  const lost = await inside('${depth} div 2 > 1');
  expect(sketch(lost).slice(5)).toEqual(['[G] Fill: choice', 'Why: text']);
  expect(lost.lost).toEqual(['8 condition_dropped', '9 follows_changed', '10 conditional_note']);
  expect((await inside('false()')).fields).toHaveLength(5);
});

test('choices with numbers for names can be compared as numbers', async () => {
  const { fields } = await form('type ¦ name ¦ relevant\nselect_one yn ¦ a\ntext ¦ b ¦ ${a} < 1');
  expect(fields[1].showIf).toEqual({ key: 'a', test: 'oneOf', options: ['no'] });
});

test('nothing is required in a repeat, or by an expression', async () => {
  const { fields, lost } = await form(`${SOURCES}
    text ¦ a ¦ A ¦ \${depth} > 2
    begin repeat ¦ r ¦ Loads
    text ¦ b ¦ B ¦ yes
    end repeat`);
  expect(fields.slice(5)).toMatchObject([{ required: false }, { required: false }]);
  expect(lost).toEqual(['7 required_unclear', '8 repeat_once']);
});

test('a filtered list offers every option, each with a label of its own', async () => {
  const { fields, losses } = await form(
    'type ¦ name ¦ label ¦ choice_filter\nselect_one room ¦ room ¦ Room ¦ block=${block}',
    {},
    { choices: 'list_name ¦ name ¦ label\nroom ¦ a1 ¦ Lobby\nroom ¦ b1 ¦ Lobby' },
  );
  expect(fields[0].options).toEqual(['Lobby', 'Lobby (b1)']);
  expect(losses).toMatchObject([
    { sheet: 'survey', row: 2, code: 'setting_dropped', detail: 'choice_filter: block=${block}' },
    { sheet: 'choices', row: 3, code: 'option_renamed' },
  ]);
});

test.each([
  ['begin group ¦ g', 'Row 3 of the survey sheet begins a group that never ends.'],
  ['end group', 'Row 3 of the survey sheet ends a group that was never begun.'],
])('a stray "%s" is refused by its row', (row, message) =>
  expect(form(`type ¦ name ¦ label\ntext ¦ a ¦ A\n${row}`)).rejects.toThrow(message),
);
