import { expect, test } from 'vitest';
import { company, inspectionFields, serverForFile, storedFileCount } from './support';

const server = await serverForFile();
const { setUp } = server;
const refusalsOf = (operations) =>
  Promise.all(
    operations.map((each) =>
      each.then(
        () => 'done',
        ({ code }) => code,
      ),
    ),
  );

test('no operation reaches into another organisation', async () => {
  const [{ by, projectId, wendy, addAsset, addDocument }, theirs] = [
    await company(server),
    await company(server),
  ];
  const [ours, asset, document] = [
    await addAsset(),
    await theirs.addAsset(),
    await theirs.addDocument(),
  ];
  const there = { projectId: theirs.projectId };
  const files = await storedFileCount(server);
  const refusals = await refusalsOf([
    setUp.disablePerson(by, theirs.wendy.id),
    setUp.updateProject(by, theirs.projectId, { archived: true }),
    setUp.setMember(by, { ...there, userId: wendy.id }),
    setUp.setMember(by, { projectId, userId: theirs.wendy.id }),
    setUp.removeMember(by, { ...there, userId: theirs.wendy.id }),
    setUp.publishTemplate(by, theirs.template),
    setUp.withdrawTemplate(by, theirs.template.id),
    addAsset(there),
    setUp.moveAsset(by, asset.id, projectId),
    setUp.moveAsset(by, ours.id, theirs.projectId),
    addDocument('Ours', there),
    setUp.reviseDocument(by, document.id, { mime: 'text/plain', content: [] }),
    setUp.withdrawDocument(by, document.id),
  ]);
  expect(refusals).toEqual(refusals.map(() => 'not_found'));
  expect(await storedFileCount(server)).toBe(files);
});

test('a tag and a project code are unique in an organisation, and an email on the server', async () => {
  const [{ wendy, addAsset, addProject }, theirs] = [await company(server), await company(server)];
  await addAsset({ tag: '12345', projectId: (await addProject({ code: 'A1' })).id });
  const clashes = [
    addAsset({ tag: '12345' }),
    addProject({ code: 'A1' }),
    setUp.addPerson(theirs.by, { name: 'Twin', email: wendy.email.toUpperCase(), role: 'worker' }),
  ];
  expect(await refusalsOf(clashes)).toEqual(['tag_taken', 'code_taken', 'email_taken']);
  const allowed = [
    addAsset({ tag: '012345' }),
    theirs.addAsset({ tag: '12345' }),
    theirs.addProject({ code: 'A1' }),
  ];
  expect(await refusalsOf(allowed)).toEqual(['done', 'done', 'done']);
});

test('set-up that a phone could not use is refused', async () => {
  const { by, template, addProject, addDocument } = await company(server);
  const [field] = inspectionFields;
  const publish = (changes) => setUp.publishTemplate(by, { ...template, ...changes });
  const refusals = await refusalsOf([
    addProject({ timeZone: 'Mars/Olympus' }),
    addProject({ siteLat: 91 }),
    addDocument('Text', { mime: 'text/plain\r\nX: y' }),
    publish({ kind: 'form' }),
  ]);
  const unpublished = await refusalsOf([
    publish({ fields: [field, field] }),
    publish({ fields: [{ ...field, type: 'choice' }] }),
    publish({ fields: [{ ...field, type: 'number', min: 2, max: 1 }] }),
    publish({ id: undefined, kind: 'assetCheck' }),
  ]);
  expect(refusals).toEqual(refusals.map(() => 'invalid'));
  expect(unpublished).toEqual(unpublished.map(() => 'not_publishable'));
});

test('of two admins who are removed at once, one stays', async () => {
  const { by, wendy, sam } = await company(server);
  for (const { id } of [wendy, sam]) await setUp.updatePerson(by, id, { admin: true });
  const refusals = await refusalsOf([
    setUp.disablePerson(by, wendy.id),
    setUp.updatePerson(by, sam.id, { admin: false }),
  ]);
  expect(refusals.sort()).toEqual(['done', 'last_admin']);
});
