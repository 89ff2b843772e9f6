import { expect } from './support';
import { button, pad, shown, signPad, startTemplate, textbox } from './support/filling';
import { test, TIDES } from './support/new-site';

test(
  'a briefing cannot be submitted until someone has signed',
  { tag: '@acceptance' },
  async ({ onSite, site }) => {
    const { page, expectAccessible } = await onSite('supervisor');
    await startTemplate(page, TIDES);
    await expect(shown(page, 'Never work alone.')).toHaveCSS('font-size', '22px');
    await button(page, 'Pick from roster').click();
    await page.getByRole('checkbox', { name: site.worker.name }).click();
    await expectAccessible();
    await button(page, 'Done').click();

    await button(page, 'Submit').click();
    await expect(shown(page, 'At least one attendee must sign.')).toBeInViewport();
    expect(await site.records()).toEqual([]);

    await button(page, 'Collect 1 signature').click();
    await signPad(page);
    await expect(shown(page, '1 of 1 signed')).toBeVisible();
    await expectAccessible();
    await button(page, 'Submit').click();
    await expect
      .poll(site.records)
      .toMatchObject([{ status: 'submitted', attendees: [{ userId: site.worker.id }] }]);
  },
);

test('each pad names its signer and starts empty, and nobody is left out unasked', async ({
  onSite,
  site,
}) => {
  const { page } = await onSite('supervisor');
  await startTemplate(page, TIDES);
  await button(page, 'Add a visitor').click();
  await button(page, 'Add visitor').click();
  await expect(shown(page, 'This is required.')).toBeVisible();
  await textbox(page, 'Name').fill('Zofia Wójcik');
  await textbox(page, 'Company').fill('Port Authority');
  await button(page, 'Add visitor').click();
  await button(page, 'Pick from roster').click();
  await page.getByRole('checkbox', { name: site.worker.name }).click();
  await button(page, 'Done').click();

  await button(page, 'Collect 2 signatures').click();
  await expect(page.getByRole('heading', { name: 'Zofia Wójcik' })).toBeVisible();
  await signPad(page, 'Next person');
  await expect(page.getByRole('heading', { name: site.worker.name })).toBeVisible();
  await expect(pad(page).locator('path')).toHaveAttribute('d', '');
  await button(page, 'Skip').click();

  await button(page, 'Submit').click();
  await expect(page.getByRole('alertdialog')).toContainText(`leaves out ${site.worker.name}`);
  await button(page, 'Keep collecting').click();
  await button(page, 'Submit').click();
  expect(await site.records()).toEqual([]);
  await button(page, 'Submit without them').click();
  await expect
    .poll(site.records)
    .toMatchObject([{ attendees: [{ name: 'Zofia Wójcik', company: 'Port Authority' }] }]);
});
