import { mondayOf } from '@toeboard/domain';
import { readCsv, readXlsx } from '../../../server/test/exports/reading';
import { openTile } from '../support/filling';
import { arrive } from '../support/shell';
import {
  button,
  confirm,
  dialog,
  expect,
  expectAccessible,
  fill,
  link,
  row,
  test,
} from './support';
import { exportFrom } from './support/downloads';

const REASON = 'Left at 16:45, by the gate log';

const FORGOTTEN_DAY = `
  select (at at time zone 'Europe/London')::date::text as day,
    (now() at time zone 'Europe/London')::date::text as today
  from clock_events where user_id = (select id from users where name = 'Tomasz Nowak')
  group by 1 having count(*) = 1`;

test(
  'a payroll clerk mends a missing Out, the worker sees why, and the export agrees',
  { tag: '@office' },
  async ({ desk, phone, server }) => {
    const [{ day, today }] = await server.rows(FORGOTTEN_DAY);
    const page = await desk('supervisor', `timesheets?week=${day}`, {
      timezoneId: 'Asia/Kathmandu',
    });
    const tomasz = row(page, 'Tomasz Nowak');
    await expect(tomasz).toContainText('No Out');
    await expectAccessible(page);

    await button(page, 'Review exceptions').click();
    await expect(row(page, 'No Out')).toContainText('Not counted');
    await button(row(page, 'No Out'), /^Correct/).click();
    await button(dialog(page), 'Save correction').click();
    await expect(dialog(page).getByRole('alert')).toHaveText([
      'This is required.',
      'This is required.',
    ]);
    await fill(dialog(page), { In: '07:00', Out: '16:45', Reason: REASON });
    await expect(dialog(page)).toContainText('9 h 45 min');
    await expectAccessible(page);
    await confirm(page, 'Save correction');
    await expect(row(page, 'No Out')).toBeHidden();
    await button(page, 'Exceptions').click();
    await expect(row(page, 'Everyone')).toBeVisible();

    const shifts = readCsv((await exportFrom(page, 'Shifts as CSV')).content).filter(
      ({ Name }) => Name === 'Tomasz Nowak',
    );
    expect(shifts.find((shift) => shift.Date === day)).toMatchObject({
      In: `${day} 07:00:00`,
      Out: `${day} 16:45:00`,
      Hours: '9.75',
      'Clocked out': '',
      'Corrected by': 'Sarah Okafor',
      Reason: REASON,
    });
    const minutes = shifts.reduce((sum, { Minutes }) => sum + Number(Minutes), 0);
    expect(
      await readXlsx((await exportFrom(page, 'Weekly hours for Excel')).content),
    ).toContainEqual(
      expect.objectContaining({
        Name: 'Tomasz Nowak',
        'Total minutes': minutes,
        'Shifts not counted': 0,
      }),
    );

    const worker = await arrive(await phone(), 'worker');
    await worker.setAirplaneMode(true);
    await worker.restart();
    await openTile(worker.page, 'Clock');
    if (mondayOf(day) !== mondayOf(today)) await button(worker.page, 'Earlier week').click();
    await expect(worker.page.getByTestId('shift').filter({ hasText: REASON })).toContainText(
      /07:00 – 16:459 h 45 min.*Corrected by Sarah Okafor/,
    );
    const total = `${Math.floor(minutes / 60)} h ${minutes % 60} min`.replace(' 0 min', '');
    await expect(worker.page.getByTestId('week-total')).toContainText(total);
    await worker.expectAccessible();
  },
);

test('a supervisor adds a night shift of her own, which is labelled, then strikes it out', async ({
  desk,
}) => {
  const page = await desk('supervisor', 'timesheets?week=2025-03-29');
  await button(page, 'Add a shift').click();
  await dialog(page).getByLabel('Person').selectOption('Sarah Okafor');
  await fill(dialog(page), { Date: '2025-03-29', In: '22:00', Out: '01:30', Reason: 'Night pour' });
  await button(dialog(page), 'Add shift').click();
  await expect(dialog(page).getByRole('alert')).toHaveText('The clocks skipped this time.');
  await fill(dialog(page), { Out: '06:00' });
  await confirm(page, 'Add shift');

  await link(page.getByRole('main'), 'Sarah Okafor').click();
  const shift = row(page, 'Night pour');
  await expect(shift).toContainText(/7 hClocks changedSelf-corrected/);
  await button(shift, /^Correct/).click();
  await page.getByRole('radio', { name: 'Strike the shift out' }).check();
  await fill(dialog(page), { Reason: 'Wrong project' });
  await confirm(page, 'Save correction');
  await expect(shift).toContainText(/Struck out.*Wrong project.*Before that: 22:00 – 06:00/);
  await expect(row(page, 'Total')).toContainText('0 h');
  await expectAccessible(page);
});
