import { expect } from './support';
import { countTaps } from './support/browsing';
import { button, openTile, option, shown, sign, textbox } from './support/filling';
import { field, PUMP_CHECK, test } from './support/new-site';

test(
  'a failed item prompts for a defect that is linked to the asset',
  { tag: '@acceptance' },
  async ({ onSite, site }) => {
    const worker = await onSite('worker');
    const { page } = worker;
    await openTile(page, 'Asset check');
    await worker.scan(site.pump.tag);
    await option(page, 'Any fuel leaks?', 'Yes').click();
    const prompt = page.getByRole('alertdialog');
    await expect(prompt).toContainText('Six-inch pump (70412) failed on “Any fuel leaks?”');
    await worker.expectAccessible();
    await button(prompt, 'Raise defect').click();

    await expect(textbox(page, 'Title')).toHaveValue('Failed check: Any fuel leaks?');
    await expect(shown(page, /Six-inch pump/)).toBeVisible();
    await button(page, 'Raise defect').click();
    await expect(button(page, /^Defect raised/)).toBeVisible();
    await expect
      .poll(site.defects)
      .toMatchObject([{ asset_id: site.pump.id, sourceFieldKey: 'leaks' }]);

    await option(page, 'Are the hoses sound?', 'No').click();
    await button(page, 'Not now').click();
    await expect(button(page, 'Raise defect')).toBeVisible();
    await option(page, 'Are the guards fitted?', 'N/A').click();
    await sign(page, 'Operator’s signature');
    await worker.expectAccessible();
    await button(page, 'Submit').click();
    const [{ sourceRecordId }] = await site.defects();
    await expect.poll(site.records).toMatchObject([{ id: sourceRecordId, asset_id: site.pump.id }]);
  },
);

test('a failing number prompts once it is typed, even if Submit comes next', async ({
  onSite,
  site,
}) => {
  const fields = ['Front', 'Rear'].map((axle) =>
    field(axle.toLowerCase(), axle, 'number', { passMin: 30 }),
  );
  await site.publish({ kind: 'assetCheck', title: 'Tyre pressures', assetType: 'Van', fields });
  const { tag } = await site.addAsset('V-1', 'Crew van', 'Van');
  const { page, scan } = await onSite('worker');
  const prompt = page.getByRole('alertdialog');
  await openTile(page, 'Asset check');
  await scan(tag);

  await textbox(page, 'Front').fill('2');
  await expect(shown(page, 'Failed')).toBeVisible();
  await expect(prompt).toBeHidden();
  await textbox(page, 'Front').blur();
  await expect(prompt).toContainText('Crew van (V-1) failed on “Front”');
  await button(page, 'Not now').click();

  await textbox(page, 'Rear').fill('12');
  // On a phone, pressing a button leaves the cursor where it is.
  await button(page, 'Submit').evaluate((submit: HTMLElement) => submit.click());
  await expect(prompt).toContainText('failed on “Rear”');
  await button(prompt, 'Raise defect').click();
  await expect(textbox(page, 'Title')).toHaveValue('Failed check: Rear');
  await button(page, 'Raise defect').click();
  const raised = button(page, /^Defect raised/);
  await expect(raised).toBeVisible();

  // It has its defect, so failing again asks nothing and must not hold Submit back.
  await textbox(page, 'Rear').fill('40');
  await expect(raised).toBeHidden();
  await textbox(page, 'Rear').fill('14');
  await button(page, 'Submit').evaluate((submit: HTMLElement) => submit.click());
  await expect.poll(site.records).toMatchObject([{ answers: { front: 2, rear: 14 } }]);
});

test('a passed and signed check of n items takes at most n + 3 taps after the scan', async ({
  onSite,
  site,
}) => {
  const worker = await onSite('worker');
  const { page } = worker;
  await openTile(page, 'Asset check');
  await worker.scan(site.pump.tag);
  const touches = await countTaps(page);

  const items = PUMP_CHECK.fields.filter(({ type }) => type === 'yesNoNa');
  for (const { label, failOn } of items) await option(page, label, failOn ? 'No' : 'Yes').click();
  await sign(page, 'Operator’s signature');
  await button(page, 'Submit').click();

  await expect(page.getByRole('tab', { name: 'Capture' })).toBeVisible();
  await expect.poll(site.records).toMatchObject([{ kind: 'assetCheck' }]);
  const penStrokes = 1;
  expect((await touches()) - penStrokes).toBe(items.length + 3);
});

test('a near match must be confirmed, and an unknown tag or type is explained', async ({
  onSite,
  site,
}) => {
  await site.addAsset('PON-7', 'Work pontoon', 'Pontoon');
  const worker = await onSite('worker');
  const { page } = worker;
  await worker.deny('camera');
  await openTile(page, 'Asset check');
  await expect(button(page, 'Open settings')).toBeVisible();
  await page.getByRole('searchbox').fill('PON-7');
  await page.keyboard.press('Enter');
  await expect(shown(page, /“Pontoon”, which has no check yet/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Clear search').click();

  await worker.allow('camera');
  await button(page, 'Try again').click();
  await worker.scan('99999');
  await expect(shown(page, 'No asset has the tag “99999”')).toBeVisible();
  await worker.scan('070412');
  await expect(shown(page, 'Is it this one?')).toBeVisible();
  await expect(button(page, /^Work pontoon/)).toBeHidden();
  await worker.expectAccessible();
  await button(page, /^Six-inch pump/).click();
  await expect(page.getByRole('heading', { name: PUMP_CHECK.title })).toBeVisible();

  await site.addAsset('070412', 'Hired pump');
  await worker.restart();
  await openTile(page, 'Asset check');
  await expect(button(page, /^Hired pump/)).toBeVisible();
  await worker.scan('070412');
  await expect(page.getByRole('heading', { name: PUMP_CHECK.title })).toBeVisible();
  await expect(shown(page, 'Hired pump')).toBeVisible();
});

test('without the defects module, a failed item offers no defect', async ({ onSite, site }) => {
  await site.setModules(['assets']);
  const worker = await onSite('worker');
  const { page } = worker;
  await openTile(page, 'Asset check');
  await worker.scan(site.pump.tag);
  await option(page, 'Any fuel leaks?', 'Yes').click();
  await expect(shown(page, 'Failed')).toBeVisible();
  await expect(button(page, 'Raise defect')).toBeHidden();
});
