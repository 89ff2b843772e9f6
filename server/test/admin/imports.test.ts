import { expect, test } from 'vitest';
import { serverForFile, times } from '../support';
import { newEmail, office, pluck, useLink } from './support';

const server = await serverForFile();

const file = (subject: string, lines: string[], query = {}) => ({
  params: { subject },
  query,
  body: lines.join('\n'),
});

const verdicts = ({ rows }) =>
  rows.map(({ row, outcome, problems }) =>
    [row, outcome, ...problems.flatMap(Object.values)].filter(Boolean).join(' '),
  );

test('a preview says, by the file’s own row numbers, exactly what the import then does', async () => {
  const { ada, by, projectId, addAsset, addProject } = await office(server);
  const yard = await addProject({ code: 'Y-1', name: 'Yard' });
  await addProject({ name: 'Mill Street' });
  await server.setUp.updateProject(by, (await addProject({ code: 'OLD' })).id, { archived: true });
  await addAsset({ tag: 'ex-1' });
  const register = file(
    'assets',
    [
      'Plant register',
      '',
      'Fleet No.,Description,Category,Site',
      '00123,"Dumper,\n6 t",Dumper,',
      '123,Hoist,Hoist,y-1',
      'EX-1,Renamed,,',
      ',,,',
      '00123,Again,Dumper,YARD',
      'A1,,Pump,OLD',
      '5.01235E+12,#N/A,Pump,Mill Street',
      `A2,${'x'.repeat(201)},Pump,`,
      'A3,Pump, 2 inch,Pump,Yard',
    ],
    { projectId },
  );

  const preview = await ada.call('previewImport', register);
  expect(verdicts(preview)).toEqual([
    '4 new',
    '5 new',
    '6 present',
    '8 wrong tag repeated 4',
    '9 wrong name required project unknown_project',
    '10 wrong tag spoilt_value name spoilt_value project ambiguous_project',
    '11 wrong name too_long',
    '12 wrong project unknown_project extra_cells',
  ]);
  expect((await ada.call('listAssets')).total).toBe(1);

  expect(await ada.call('commitImport', register)).toEqual(preview);
  expect((await ada.call('commitImport', register)).counts).toEqual({
    new: 0,
    present: 3,
    wrong: 5,
  });
  expect(await ada.list('listAssets')).toMatchObject([
    { tag: '00123', name: 'Dumper, 6 t', projectId },
    { tag: '123', projectId: yard.id },
    { tag: 'ex-1', name: 'Digger' },
  ]);
});

test('nothing is judged or added until every field has a column, which the admin can choose', async () => {
  const { ada, projectId } = await office(server);
  const lines = ['Nr;Bezeichnung;Art', '7;Rüttelplatte;Verdichter'];
  expect(await ada.call('commitImport', file('assets', lines))).toMatchObject({
    missing: ['tag', 'name', 'type', 'project'],
    columns: [{ header: 'Nr', samples: ['7'], use: 'skip' }, {}, {}],
    rows: [],
  });
  const using = (...columns: string[]) => file('assets', lines, { projectId, columns });
  expect(await ada.tries('previewImport', using('tag', 'tag', 'type'))).toBe('invalid');
  expect(await ada.tries('previewImport', using('tag', 'email', 'type'))).toBe('invalid');
  expect((await ada.call('commitImport', using('tag', 'name', 'type'))).counts.new).toBe(1);
});

test('people get their names joined, the default role and project, and no admin flag', async () => {
  const [{ ada, wendy, projectId }, elsewhere] = [await office(server), await office(server)];
  const [zoe, ian] = [newEmail(), newEmail()];
  const lines = [
    'SURNAME,First name,E-mail address,Role,Admin',
    `O’Neill,Zoë,${zoe.toUpperCase()},,yes`,
    `,Ian,${ian},WORKER.,yes`,
    `Twin,Wendy,${wendy.email},,`,
    `Other,Sam,${elsewhere.sam.email},,`,
    'Brick,Bob,bob at acme,Bricklayer,',
  ];
  const report = await ada.call(
    'commitImport',
    file('people', lines, { projectId, role: 'supervisor' }),
  );
  expect(verdicts(report).slice(2)).toEqual([
    '4 present',
    '5 wrong email email_taken',
    '6 wrong email bad_email role unknown_role',
  ]);
  expect(await ada.list('listPeople', { status: 'invited', admin: false })).toMatchObject([
    { name: 'Ian', role: 'worker' },
    {
      name: 'Zoë O’Neill',
      email: zoe,
      role: 'supervisor',
      memberships: [{ projectId, grants: [] }],
    },
  ]);
  expect((await wendy.pull()).projects[0].roster).toHaveLength(4);
  expect(pluck(await ada.list('listAudit', { topic: ['person'] }), 'action')).not.toContain(
    'person.linkMailed',
  );
});

test('a list with no header loses no row, and those added can be invited', async () => {
  const { ada } = await office(server);
  const email = newEmail();
  const options = { columns: ['name', 'email'], invite: true };
  const report = await ada.call('commitImport', file('people', [`Ivy,${email}`], options));
  expect(report).toMatchObject({ headerRow: 0, counts: { new: 1 } });
  expect(await useLink(server, (await server.mail.nextTo(email)).links[0])).toBe('ok');
});

test('a long file imported twice at once adds each row once, and phones get them all', async () => {
  const { ada, wendy, projectId } = await office(server);
  const register = file('assets', ['Tag,Name,Type', ...times(1_200, (tag) => `${tag},Prop,Prop`)], {
    projectId,
  });
  const [first, second] = await Promise.all(times(2, () => ada.call('commitImport', register)));
  expect(first.counts.new + second.counts.new).toBe(1_200);
  expect((await wendy.pullPages()).flatMap(({ assets }) => assets)).toHaveLength(1_200);
});
