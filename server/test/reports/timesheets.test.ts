import { expect, test } from 'vitest';
import { pluck } from '../admin/support';
import { readCsv, readXlsx } from '../exports/reading';
import { clientOf, serverForFile, signIn } from '../support';
import { siteOffice } from './support';

const server = await serverForFile({ time: { now: () => Date.parse('2027-11-10T12:00Z') } });
const at = (dayAndTime: string) => `2027-${dayAndTime.replace(' ', 'T')}:00.000Z`;

async function weekOf({ desk, params }, week = '2027-11-08') {
  const { people } = await desk.call('getTimesheet', { params, query: { week } });
  return people.find(({ name }) => name === 'Wendy').shifts;
}

test('a shift is whole, and in one week only, however far its ends lie across the edge', async () => {
  const site = await siteOffice(server);
  await site.work(at('10-01 07:00'), at('10-19 07:00'));
  await site.work(at('10-24 21:00'), at('10-25 05:00'));
  await site.work(at('10-30 21:00'), at('10-31 06:00'));
  expect(await weekOf(site, '2027-10-01')).toMatchObject([{ notes: ['long'] }]);
  expect(await weekOf(site, '2027-10-18')).toMatchObject([
    { date: '2027-10-24', minutes: 480, notes: [] },
  ]);
  expect(await weekOf(site, '2027-10-25')).toMatchObject([
    { minutes: 540, notes: ['clocksChanged'] },
  ]);

  await server.setUp.updateProject(site.by, site.projectId, { timeZone: 'Pacific/Kiritimati' });
  expect(pluck(await weekOf(site, '2027-10-25'), 'date')).toEqual(['2027-10-25', '2027-10-31']);
});

test('a phone that thinks it is 1970 still puts its shift in this week', async () => {
  const site = await siteOffice(server);
  for (const [type, hour] of [
    ['in', '01'],
    ['out', '05'],
  ]) {
    await site.wendy.write(
      'clockEvent',
      site.punch(type, { at: `1970-01-01T${hour}:00:00Z` }),
      '1970-01-01T06:00:00Z',
    );
  }
  expect(await weekOf(site)).toMatchObject([
    { date: '2027-11-10', minutes: 240, notes: ['wrongClock', 'noLocation'] },
  ]);
});

test('an overlap with another project shows, and nothing else of that project does', async () => {
  const site = await siteOffice(server);
  const other = await site.addProject({ name: 'Secret site', siteLat: 0 });
  await site.join(site.wendy, other.id);
  const elsewhere = { projectId: other.id };
  await site.clock('in', at('11-08 07:00'));
  const hidden = await site.work(at('11-08 09:11'), at('11-08 17:22'), elsewhere);
  await site.clock('in', at('11-09 07:00'));
  const foreignOut = await site.clock('out', at('11-09 15:00'), elsewhere);

  const shifts = await weekOf(site);
  expect(shifts).toMatchObject([
    { minutes: 0, notes: ['noOut', 'overlap'] },
    { minutes: 480, notes: ['overlap'], clockedOut: { detail: null } },
  ]);
  const shown = JSON.stringify(shifts) + (await site.desk.get('/exports/timesheets.csv')).body;
  for (const secret of [other.id, other.name, hidden.id, foreignOut.id, '09:11', '17:22', '"lat"'])
    expect(shown).not.toContain(secret);
  expect(await site.desk.tries('correctShift', { body: site.correction(hidden) })).toBe(
    'not_found',
  );
});

test('a correction is journalled once, superseded by the next, and edits no event', async () => {
  const site = await siteOffice(server);
  const { desk, correction, wendy, ada } = site;
  const shift = await site.clock('in', at('11-08 07:00'));
  const before = await wendy.pull();
  const first = correction(shift, at('11-08 07:00'), at('11-08 15:00'));
  await Promise.all([1, 2].map(() => desk.call('correctShift', { body: first })));
  const rivals = [1, 2].map(() =>
    correction(shift, at('11-07 22:00'), at('11-08 04:00'), { followsId: first.id }),
  );
  const answers = await Promise.all(rivals.map((body) => desk.tries('correctShift', { body })));
  expect(answers.toSorted()).toEqual(['ok', 'shift_changed']);
  await desk.call('correctShift', { body: first });

  expect(await weekOf(site)).toEqual([]);
  expect(await weekOf(site, '2027-11-01')).toMatchObject([
    {
      date: '2027-11-07',
      minutes: 360,
      clockedIn: { at: at('11-08 07:00') },
      corrections: [first, { authorName: 'Sam' }],
    },
  ]);
  expect((await wendy.pull()).clockEvents).toEqual(before.clockEvents);
  const entry = { action: 'shift.corrected', actorName: 'Sam', subject: { name: 'Wendy' } };
  expect(await ada.list('listAudit', { topic: ['shift'] })).toMatchObject([entry, entry]);
  for (const change of ['delete from shift_corrections', `update shift_corrections set body = ''`])
    await expect(server.pool.query(change)).rejects.toThrow('is not allowed');
});

test('a correction that cannot be true is refused', async () => {
  const site = await siteOffice(server);
  const { desk, correction } = site;
  const shift = await site.work(at('11-08 07:00'), at('11-08 15:00'));
  const added = correction(null, at('11-08 15:00'), at('11-08 17:00'));
  await desk.call('correctShift', { body: added });
  for (const [code, body] of [
    ['invalid', correction(shift, at('11-08 07:00'), at('11-08 06:00'))],
    ['invalid', correction(shift, at('11-07 07:00'), at('11-08 07:01'))],
    ['invalid', correction(shift, null, null, { reason: ' ' })],
    ['invalid', correction(null)],
    ['id_taken', { ...added, reason: 'Another' }],
    [
      'unknown_person',
      correction(null, at('11-09 07:00'), at('11-09 08:00'), { userId: site.ada.id }),
    ],
    ['shift_in_future', correction(null, at('11-10 07:00'), at('11-10 15:00'))],
    ['shift_moved_too_far', correction(shift, at('11-01 07:00'), at('11-01 15:00'))],
    ['shift_overlaps', correction(shift, at('11-08 07:00'), at('11-08 16:00'))],
  ])
    expect(await desk.tries('correctShift', { body })).toBe(code);
  expect(pluck(await weekOf(site), 'minutes')).toEqual([480, 120]);
});

test('someone who has left keeps their hours, which can still be corrected', async () => {
  const site = await siteOffice(server);
  const shift = await site.clock('in', at('11-08 07:00'));
  await site.leave(site.wendy);
  await site.desk.call('correctShift', {
    body: site.correction(shift, at('11-08 07:00'), at('11-08 12:00')),
  });
  expect(await weekOf(site)).toMatchObject([{ minutes: 300 }]);
});

test('on a phone, an admin exports only the projects that they are on', async () => {
  const site = await siteOffice(server);
  await site.work(at('11-08 07:00'), at('11-08 15:00'));
  await server.setUp.updatePerson(site.by, site.ada.id, { role: 'supervisor' });
  const exported = async (who) => (await who.get('/exports/timesheets.csv')).body;
  expect(await exported(site.ada)).toContain('Wendy');
  expect((await exported(await signIn(server, site.ada.email))).trim()).toMatch(
    /^Name,.*Shift ID$/,
  );
});

test('an export holds only the shifts that the page’s filters show', async () => {
  const site = await siteOffice(server);
  await site.work(at('11-01 07:00'), at('11-01 15:00'));
  await site.clock('in', at('11-02 07:00'));
  await site.work(at('11-04 07:00'), at('11-04 15:00'));
  const days = async (query: string) =>
    readCsv((await site.desk.get(`/exports/timesheets.csv?${query}`)).rawPayload).map(
      (row) => row.Date,
    );
  expect(await days('exceptions=true')).toEqual(['2027-11-02']);
  expect(await days(`userId=${site.wendy.id}&day=2027-11-04`)).toEqual(['2027-11-04']);
  expect(await days(`userId=${site.sam.id}`)).toEqual([]);
});

test('the exports give payroll the same hours, by cookie or by API key', async () => {
  const site = await siteOffice(server);
  const { desk, correction, projectId } = site;
  await site.work(at('03-27 22:00'), at('03-28 05:00'));
  await site.work(at('11-01 07:00'), at('11-01 14:45'));
  const mended = await site.clock('in', at('11-02 07:00'));
  await site.clock('in', at('11-03 07:00'));
  const twice = await site.work(at('11-04 07:00'), at('11-04 07:01'));
  await desk.call('correctShift', {
    body: correction(mended, at('11-02 07:00'), at('11-02 15:20'), { reason: '=1+1' }),
  });
  await desk.call('correctShift', { body: correction(twice) });

  expect(
    readCsv((await desk.get(`/projects/${projectId}/timesheets.csv`)).rawPayload),
  ).toMatchObject([
    { Date: '2027-03-27', Out: '2027-03-28 06:00:00', Hours: '7', Notes: 'Clocks changed' },
    { Name: 'Wendy', Hours: '7.75', Minutes: '465', Status: 'Counted' },
    {
      Hours: '8.33',
      'Clocked out': '',
      'Corrected by': 'Sam',
      Reason: expect.stringMatching(/^.=1\+1$/),
    },
    { Hours: '', Status: 'Not counted', Notes: 'No Out' },
    { Hours: '', Status: 'Struck out', 'Clocked in': '2027-11-04 07:00:00' },
  ]);
  const { secret } = await site.ada.call('createApiKey', { body: { name: 'Payroll' } });
  const workbook = await clientOf(server, secret).get(
    '/exports/weekly-hours.xlsx?from=2027-11-01&to=2027-11-07',
  );
  expect(await readXlsx(workbook.rawPayload)).toMatchObject([
    {
      Name: 'Wendy',
      'Week starting': new Date('2027-11-01'),
      Monday: 7.75,
      Tuesday: 8.33,
      Wednesday: null,
      'Total hours': 16.08,
      'Shifts not counted': 1,
      Exceptions: 'No Out',
    },
  ]);
});
