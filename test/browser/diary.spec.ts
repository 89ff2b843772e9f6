import { dayInZone, shiftDay } from '@toeboard/domain';
import { expect } from './support';
import { button, fillDiary, openTile, returnRecord, shown, textbox } from './support/filling';
import { test } from './support/new-site';

test(
  'a returned diary is edited and resubmitted',
  { tag: '@acceptance' },
  async ({ onSite, site }) => {
    const author = await onSite('supervisor');
    const { page } = author;
    await openTile(page, 'Diary');
    await button(page, 'Open today’s diary').click();
    await fillDiary(page, '4');
    await button(page, 'Submit').click();
    await expect.poll(site.records).toMatchObject([{ kind: 'diary', status: 'submitted' }]);

    await site.promoteWorker();
    const reviewer = await onSite('worker');
    await button(reviewer.page, /^Awaiting your review/).click();
    await returnRecord(reviewer.page, 'The divers are missing from the count.');
    await expect.poll(site.records).toMatchObject([{ status: 'returned' }]);

    await author.restart();
    await openTile(page, 'Diary');
    await button(page, /^Today.*Returned$/).click();
    await button(page, 'Edit and resubmit').click();
    await expect(textbox(page, 'People on site')).toHaveValue('4');
    await expect(shown(page, 'The divers are missing from the count.')).toBeVisible();
    await textbox(page, 'People on site').fill('7');
    await author.expectAccessible();
    await button(page, 'Submit').click();

    await expect(shown(page, 'Submitted')).toBeVisible();
    await expect
      .poll(site.records)
      .toMatchObject([{ status: 'submitted', answers: { weather: 'Rain', labourCount: 7 } }]);
  },
);

test('a night shift writes up yesterday, and that date always opens the same diary', async ({
  onSite,
  site,
}) => {
  const { page, expectAccessible } = await onSite('supervisor');
  await openTile(page, 'Diary');
  await expectAccessible();
  await button(page, /^Yesterday.*Not started$/).click();
  await fillDiary(page, '3');
  await button(page, 'Back').click();

  await openTile(page, 'Diary');
  await button(page, /^Yesterday.*Draft$/).click();
  await expect(textbox(page, 'People on site')).toHaveValue('3');
  await button(page, 'Submit').click();

  await openTile(page, 'Diary');
  await button(page, /^Yesterday.*Submitted$/).click();
  await expect(page).toHaveURL(/\/record\//);
  const date = shiftDay(dayInZone(Date.now(), 'Europe/London'), -1);
  await expect.poll(site.records).toMatchObject([{ date }]);
});

test('the calendar offers the site’s days up to today, and gives the one pressed', async ({
  onSite,
  site,
}) => {
  const { page, expectAccessible } = await onSite('supervisor');
  const today = dayInZone(Date.now(), 'Europe/London');
  const fifteenth = page.getByRole('radio', { name: / 15 / });
  await openTile(page, 'Diary');
  await button(page, /^Another day/).click();
  await expect(fifteenth).toBeVisible();
  await expectAccessible();
  await button(page, 'Next month').click();
  await expect(fifteenth).toBeDisabled();
  await button(page, 'Previous month').click();
  await button(page, 'Previous year').click();
  await fifteenth.click();
  await fillDiary(page, '3');
  await button(page, 'Submit').click();
  const date = `${Number(today.slice(0, 4)) - 1}-${today.slice(5, 7)}-15`;
  await expect.poll(site.records).toMatchObject([{ date }]);
});
