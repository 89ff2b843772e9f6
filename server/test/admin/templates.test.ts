import { templateProblems } from '@toeboard/domain/admin';
import { expect, test } from 'vitest';
import { serverForFile } from '../support';
import { office, pluck } from './support';

const server = await serverForFile();

const field = (more = {}) => ({ key: 'a', label: 'A?', type: 'text', required: false, ...more });
const seen = (template) => ({ params: template, body: { revision: template.revision } });
const edit = (template, changes) => ({
  params: template,
  body: { revision: template.revision, draft: { ...template.draft, ...changes } },
});

test.each([
  ['form', { title: ' ' }, 'title needs_title'],
  ['form', { fields: [] }, 'fields needs_field'],
  ['form', { fields: [field({ label: ' ' })] }, 'fields.0.label needs_label'],
  ['form', { fields: [field({ key: 'constructor' })] }, 'fields.0.key bad_key'],
  ['form', { fields: [field(), field()] }, 'fields.1.key repeated_key'],
  ['form', { fields: [field({ type: 'number', min: 1, max: 0 })] }, 'fields.0.min min_above_max'],
  ['form', { fields: [field({ type: 'choice' })] }, 'fields.0.options needs_option'],
  [
    'form',
    { fields: [field({ type: 'choice', options: ['A', ' '] })] },
    'fields.0.options empty_option',
  ],
  [
    'form',
    { fields: [field({ type: 'choice', options: ['A', 'A '] })] },
    'fields.0.options repeated_option',
  ],
  [
    'form',
    { fields: [field({ type: 'choice', options: ['A'], failOn: ['B'] })] },
    'fields.0.failOn unknown_failing_answer',
  ],
  [
    'form',
    { fields: [field({ type: 'yesNoNa', failOn: ['na'] })] },
    'fields.0.failOn unknown_failing_answer',
  ],
  ['assetCheck', {}, 'assetType needs_asset_type'],
  ['briefing', { fields: [], content: '\n' }, 'content needs_content'],
  ['form', { fields: [field({ min: 1, max: 0, options: [''], failOn: ['B'] })] }, ''],
])('a %s with %j has the problem "%s"', (kind, changes, problem) => {
  const draft = { title: 'T', fields: [field()], content: null, assetType: null, ...changes };
  expect(
    templateProblems(kind, draft)
      .map(({ path, code }) => `${path} ${code}`)
      .join(),
  ).toBe(problem);
});

test('a draft is saved half done, and reaches phones only once it is sound and published', async () => {
  const { ada, wendy } = await office(server);
  const started = await ada.call('createTemplate', { body: { kind: 'form', title: 'Permit' } });
  const onPhone = async () => (await wendy.pull()).templates.filter(({ id }) => id === started.id);
  const halfDone = await ada.call('saveDraft', edit(started, { fields: [field({ label: '' })] }));
  expect(halfDone).toMatchObject({ status: 'draft', hasDraft: true, updatedByName: 'Ada' });
  expect(await ada.tries('publishTemplate', seen(halfDone))).toBe('not_publishable');
  expect(await onPhone()).toEqual([]);

  const done = await ada.call(
    'saveDraft',
    edit(halfDone, { fields: [field({ label: ' A? ', min: 3 })] }),
  );
  const first = await ada.call('publishTemplate', seen(done));
  expect(first).toMatchObject({ status: 'published', version: 1, hasDraft: false });
  expect(pluck(await onPhone(), 'fields')).toEqual([[field()]]);

  const next = await ada.call('saveDraft', edit(first, { title: 'Hot work' }));
  await Promise.all([
    ada.call('publishTemplate', seen(next)),
    ada.call('publishTemplate', seen(next)),
  ]);
  expect((await ada.call('getTemplate', { params: next })).versions).toMatchObject([
    { version: 2, title: 'Hot work', published: true, publishedByName: 'Ada' },
    { version: 1, title: 'Permit', published: false },
  ]);
  expect((await ada.call('getTemplateVersion', { params: first })).title).toBe('Permit');
});

test('nobody saves over, publishes or discards a draft that they have not seen', async () => {
  const { ada, appoint, template } = await office(server);
  const abe = await appoint('Abe');
  const opened = await ada.call('getTemplate', { params: template });
  const save = (admin) => admin.tries('saveDraft', edit(opened, { title: admin.name }));
  const answers = await Promise.all([save(ada), save(abe)]);
  expect([...answers].sort()).toEqual(['draft_changed', 'ok']);

  const [winner, loser] = answers[0] === 'ok' ? [ada, abe] : [abe, ada];
  expect(await loser.tries('publishTemplate', seen(opened))).toBe('draft_changed');
  expect(await loser.tries('discardDraft', seen(opened))).toBe('draft_changed');
  expect(await save(winner)).toBe('ok');
  expect(await ada.call('listTemplates')).toMatchObject([
    { title: winner.name, updatedByName: winner.name, version: 1, hasDraft: true },
  ]);
});

test('discarding goes back to the latest version, or removes a template that has none', async () => {
  const { ada, template } = await office(server);
  const opened = await ada.call('getTemplate', { params: template });
  const changed = await ada.call('saveDraft', edit(opened, { fields: [field()] }));
  const copy = await ada.call('duplicateTemplate', { params: template, body: { title: 'Copy' } });
  expect(copy).toMatchObject({
    kind: 'inspection',
    status: 'draft',
    draft: { title: 'Copy', fields: [field()] },
  });

  await ada.call('discardDraft', seen(changed));
  await ada.call('discardDraft', seen(copy));
  expect(await ada.call('getTemplate', { params: template })).toEqual(opened);
  expect(await ada.tries('getTemplate', { params: copy })).toBe('not_found');
});

test('a withdrawn template still takes its records, and comes back as a new version', async () => {
  const { ada, wendy, template, inspection } = await office(server);
  const withdrawn = await ada.call('withdrawTemplate', { params: template });
  expect(withdrawn.status).toBe('withdrawn');
  expect((await wendy.write('record', inspection())).status).toBe(200);
  expect(await ada.call('publishTemplate', seen(withdrawn))).toMatchObject({
    status: 'published',
    version: 2,
  });
});
