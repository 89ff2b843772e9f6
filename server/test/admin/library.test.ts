import {
  canFail,
  failedFields,
  isFailing,
  optionsOf,
  scoreOf,
  shownFields,
  type Field,
} from '@toeboard/domain';
import { templateDraftSchema, templateProblems } from '@toeboard/domain/admin';
import { describe, expect, test } from 'vitest';
import { readPdf } from '../exports/reading';
import { download } from '../exports/support';
import { photo, serverForFile, signature, times } from '../support';
import { office, pluck } from './support';

const server = await serverForFile();
const site = await office(server);
const library = await site.ada.call('listStarters');

const order = (publish: boolean, ...picks) => ({
  body: { publish, picks: picks.map((pick) => (pick.key ? pick : { key: pick })) },
});
const published = await site.ada.call('addStarters', order(true, ...pluck(library, 'key')));
const fieldsOf = (key: string) => library.find((each) => each.key === key).draft.fields;

/** Answers every question that comes up, well or badly. `turn` varies the choice among equals. */
async function fillIn(fields: Field[], { failing = false, turn = 0 } = {}) {
  const [answers, media] = [{}, []];
  const attach = (file) => media.push(file.media) && file.id;
  const pick = (field: Field) => {
    const suited = optionsOf(field).filter((each) => isFailing(field, each) === failing);
    const options = suited.length > 0 ? suited : optionsOf(field);
    return options[turn % options.length];
  };
  const answerTo = {
    text: () => 'Noted',
    number: ({ passMin, passMax }) =>
      failing ? (passMax ?? (passMin ?? 2) - 2) + 1 : (passMin ?? passMax ?? 1),
    yesNoNa: pick,
    choice: (field) => (field.multiple ? [pick(field)] : pick(field)),
    date: ({ withTime }) => (withTime ? '2027-03-14T07:30' : '2027-03-14'),
    photo: async () => [attach(await photo())],
    signature: () => attach(signature()),
    location: () => ({ lat: 53.48, lng: -2.24 }),
  };
  for (const field of fields) {
    if (shownFields(fields, answers).includes(field)) {
      answers[field.key] = await answerTo[field.type](field);
    }
  }
  return { answers, media };
}

test('the library has inspections, checks, forms, an induction and six talks', () => {
  const keysOf = (kind) =>
    pluck(
      library.filter((each) => each.kind === kind),
      'key',
    ).join(' ');
  expect(keysOf('inspection')).toBe('scaffold excavation ladder site-walk');
  expect(keysOf('assetCheck')).toBe(
    'excavator dumper telehandler access-platform harness lifting-accessory',
  );
  expect(keysOf('form')).toBe('near-miss hot-work');
  expect(keysOf('briefing')).toMatch(/^induction( talk-\w+){6}$/);
  expect(JSON.stringify(library)).not.toMatch(/complian|complies|legal|statutory|regulation/i);
});

describe.each(library)('$key', ({ kind, draft }) => {
  const { fields } = draft;

  test('passes the publishing rules', () => {
    expect(templateProblems(kind, templateDraftSchema.parse(draft))).toEqual([]);
    expect(new Set(pluck(fields, 'label')).size).toBe(fields.length);
  });

  test('takes a record that passes and one that fails', async () => {
    const { sam, inspection, addAsset, ago } = site;
    const templateId = published.find(({ title }) => title === draft.title).id;
    const assetId = draft.assetType ? (await addAsset({ type: draft.assetType })).id : undefined;
    for (const failing of [false, true]) {
      const { answers, media } = await fillIn(fields, { failing });
      const signed = times(kind === 'briefing' ? 1 : 0, signature);
      const attendees = signed.map(({ id }) => ({
        name: 'Wendy',
        signatureMediaId: id,
        signedAt: ago(),
      }));
      media.push(...pluck(signed, 'media'));
      const record = inspection({}, { kind, templateId, assetId, answers, media, attendees });

      expect(await sam.write('record', record)).toMatchObject({ status: 200 });
      expect((await sam.record(record.id)).answers).toEqual(answers);
      const judged = shownFields(fields, answers).filter(canFail);
      expect(failedFields(fields, answers)).toEqual(failing ? judged : []);
      if (kind === 'inspection' || kind === 'assetCheck') {
        expect(scoreOf(fields, answers).percent).toBe(failing ? 0 : 100);
      }
    }
  });

  test('has no question that can never come up', async () => {
    const asked = new Set();
    for (const turn of times(14, (index) => index)) {
      const { answers } = await fillIn(fields, { failing: turn >= 7, turn });
      for (const key of Object.keys(answers)) asked.add(key);
    }
    expect(pluck(fields, 'key').filter((key) => !asked.has(key))).toEqual([]);
  });
});

const PARTICULARS = {
  'Who is this inspection made for?': 'Noted',
  'Their address': 'Noted',
  'Place inspected': 'Noted',
  'What was inspected?': 'Noted',
  'Date and time of the inspection': '07:30',
  'Risks found': 'None',
  'Action taken': 'None',
  'Further action': 'None needed',
  'Inspector’s name': 'Noted',
  'Inspector’s position': 'Site manager',
};

test.each(['scaffold', 'excavation'])(
  'even a clean %s report shows every particular',
  async (key) => {
    const always = fieldsOf(key).filter(({ required, showIf }) => required && !showIf);
    expect(pluck(always, 'label')).toEqual(expect.arrayContaining(Object.keys(PARTICULARS)));

    const templateId = published.find(({ title }) => title.toLowerCase().startsWith(key)).id;
    const { answers, media } = await fillIn(fieldsOf(key));
    const record = site.inspection(
      {},
      { templateId, media, answers: { ...answers, inspectorPosition: 'Site manager' } },
    );
    await site.sam.write('record', record);
    const { text } = await readPdf(await download(site.sam, `/records/${record.id}/pdf`));
    for (const [label, answer] of Object.entries(PARTICULARS)) {
      expect(text.split(label)[1]?.slice(0, 40), label).toContain(answer);
    }
  },
);

test('a dumper’s brakes are critical, and cannot be passed over as N/A', () => {
  const brakes = fieldsOf('dumper').find(({ key }) => key === 'brakes');
  expect(brakes).toMatchObject({ required: true, critical: true, failOn: ['No'] });
  expect(optionsOf(brakes)).toEqual(['Yes', 'No']);
});

describe('adding', () => {
  const copiesOf = async (admin, key: string) =>
    (await admin.call('listStarters')).find((each) => each.key === key).copies;

  test('a draft reaches no phone, and a published copy does, with its asset type', async () => {
    const { ada, wendy } = await office(server);
    expect(await ada.call('addStarters', order(false, 'ladder'))).toMatchObject([
      { kind: 'inspection', status: 'draft' },
    ]);
    await ada.call(
      'addStarters',
      order(
        true,
        { key: 'excavator', assetType: 'Mini digger' },
        { key: 'scaffold', assetType: 'Tower' },
      ),
    );
    expect((await wendy.pull()).templates.slice(1)).toMatchObject([
      { kind: 'assetCheck', title: 'Excavator pre-use check', assetType: 'Mini digger' },
      { kind: 'assetCheck', title: 'Scaffold inspection report', assetType: 'Tower' },
    ]);
  });

  test('a second copy must be meant, even after the first is renamed', async () => {
    const { ada } = await office(server);
    const twice = await Promise.all(
      times(2, () => ada.tries('addStarters', order(false, 'dumper'))),
    );
    expect(twice.sort()).toEqual(['already_added', 'ok']);

    const [params] = await copiesOf(ada, 'dumper');
    const { revision, draft } = await ada.call('getTemplate', { params });
    await ada.call('saveDraft', { params, body: { revision, draft: { ...draft, title: 'Ours' } } });
    expect(await ada.tries('addStarters', order(true, 'harness', 'dumper'))).toBe('already_added');
    expect(await copiesOf(ada, 'harness')).toEqual([]);

    await ada.call('addStarters', order(true, { key: 'dumper', title: 'Hired', copiesSeen: 1 }));
    expect(pluck(await copiesOf(ada, 'dumper'), 'title')).toEqual(['Hired', 'Ours']);
  });

  test('a template with the same title counts as a copy, and a discarded one does not', async () => {
    const { ada } = await office(server);
    await ada.call('createTemplate', { body: { kind: 'form', title: 'NEAR MISS REPORT' } });
    expect(await ada.tries('addStarters', order(false, 'near-miss'))).toBe('already_added');

    const [params] = await ada.call('addStarters', order(false, 'hot-work'));
    await ada.call('discardDraft', { params, body: await ada.call('getTemplate', { params }) });
    expect(await ada.tries('addStarters', order(false, 'hot-work'))).toBe('ok');
  });

  test.each([
    ['not_found', ['crane']],
    ['invalid', ['ladder', 'ladder']],
    ['invalid', [{ key: 'induction', assetType: 'Dumper', copiesSeen: 1 }]],
  ])('the answer is %s for %j', async (code, picks) => {
    expect(await site.ada.tries('addStarters', order(false, ...picks))).toBe(code);
  });
});
