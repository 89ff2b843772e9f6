import { expect } from './support';
import { addLine, button, openTile, shown, sign, signPad, textbox } from './support/filling';
import { test } from './support/new-site';

test('a daywork that is edited after signing must be signed again', async ({ onSite, site }) => {
  const { page, expectAccessible } = await onSite('supervisor');
  await openTile(page, 'Daywork');
  await textbox(page, 'Description of work').fill('Pump out the flooded cofferdam');
  // The missing signature is found first, but the missing lines come first on the page.
  await button(page, 'Submit').click();
  await expect(shown(page, /^Add at least one line/)).toBeInViewport();

  await addLine(page, 'Labour 1', { Trade: 'Added by mistake', 'Total hours': '99' });
  await addLine(page, 'Labour 2', {
    Trade: 'Groundworker',
    Operatives: 'Agency hand',
    'Total hours': '7,5',
  });
  await button(page, 'Remove Labour 1').click();
  await button(page, 'Remove line').click();
  await button(page, 'Pick operatives from the roster').click();
  await page.getByRole('checkbox', { name: site.worker.name }).click();
  await button(page, 'Done').click();
  await addLine(page, 'Plant 1', { Hours: '4' });
  await button(page, 'Pick plant from the assets').click();
  await page.getByRole('radio', { name: site.pump.name }).click();
  await addLine(page, 'Material 1', { Item: 'Sandbags', Quantity: '40', Unit: 'bags' });
  await expect(page.getByRole('group', { name: 'Totals' })).toHaveText(/7\.5 h.*4 h.*1 item/);

  await button(page, /^Sign: Supervisor/).click();
  await signPad(page);
  // A glove's second tap on Done must not reach Submit.
  await page.mouse.down();
  await page.mouse.up();
  await button(page, /^Sign: Client/).click();
  await expect(shown(page, 'This is required.')).toBeVisible();
  await textbox(page, 'Client representative’s name').fill('Ines Carvalho');
  await sign(page, 'Client representative’s signature');
  await expect(shown(page, 'Saved')).toBeVisible();
  const stale = shown(page, /changed since it was signed/);
  await expect(stale).toHaveCount(0);

  await textbox(page, 'Total hours').fill('9');
  await expect(stale).toHaveCount(2);
  await button(page, 'Submit').click();
  await expect(stale.first()).toBeInViewport();
  await expectAccessible();
  expect(await site.records()).toEqual([]);

  await sign(page, 'Supervisor’s signature');
  await sign(page, 'Client representative’s signature');
  await expect(stale).toHaveCount(0);
  await button(page, 'Submit').click();
  await expect.poll(site.records).toMatchObject([
    {
      answers: { clientName: 'Ines Carvalho' },
      lines: [
        {
          label: 'Groundworker',
          qty: 9,
          unit: 'h',
          operatives: `Agency hand, ${site.worker.name}`,
        },
        { type: 'plant', qty: 4, assetId: site.pump.id },
        { label: 'Sandbags', qty: 40, unit: 'bags' },
      ],
      media: [{ kind: 'signature' }, { kind: 'signature' }],
    },
  ]);
});
