import { setUp } from '@toeboard/server';
import decodeQr from 'jsqr';
import sharp from 'sharp';
import {
  button,
  card,
  confirm,
  dialog,
  expect,
  expectAccessible,
  fill,
  link,
  row,
  test,
  textbox,
  tick,
} from './support';
import { DOTS_PER_MM, printSheets } from './support/printing';

test('an asset is edited and moved, and its history says so', async ({ desk }) => {
  const page = await desk('admin', 'assets');
  await tick(row(page, '12345'), /^Select/).check();
  await expect(link(page, 'Print 1 label')).toBeVisible();
  await row(page, '12345').click();
  await button(page, 'Edit').click();
  await fill(dialog(page), { Tag: '00482' });
  await button(page, 'Save').click();
  await expect(textbox(page, 'Tag')).toHaveAccessibleDescription(/already has this tag/);
  await fill(dialog(page), { Tag: 'EX-13' });
  await confirm(page, 'Save');

  await button(page, 'Move').click();
  await page.getByLabel('Move to').selectOption('Irwell Road Depot');
  await confirm(page, 'Move asset');
  await expect(card(page, 'History').getByRole('listitem')).toContainText([
    'Moved from Calico Wharf to Irwell Road Depot',
    'Details changed',
    'Hydraulic leak',
    'Added to Calico Wharf',
  ]);
  await expectAccessible(page);
});

/** Scans the part of a sheet that a label's maker has cut out, given in millimetres. */
async function scan(sheet: Buffer, place: number[]) {
  const [left, top, width, height] = place.map((mm) => Math.round(mm * DOTS_PER_MM));
  const dots = await sharp(sheet)
    .extract({ left, top, width, height })
    .ensureAlpha()
    .raw()
    .toBuffer();
  return decodeQr(new Uint8ClampedArray(dots), width, height)?.data;
}

test('printed labels land on the label stock, and scan as their tags', async ({ desk, server }) => {
  const [{ id: projectId, org_id }] = await server.rows(
    `select id, org_id from projects where code = 'HL-214'`,
  );
  for (let number = 11; number < 26; number++) {
    await setUp.addAsset(
      server.services,
      { orgId: org_id, id: null },
      {
        projectId,
        tag: `ZÜ-2065500${number}`,
        name: 'Rüttelplatte, reversible, 400 kg',
        type: 'Compactor',
      },
    );
  }
  const page = await desk('admin', 'assets');
  await link(page, 'Print labels').click();
  await expect(page.getByRole('listitem')).toHaveCount(22);
  await expectAccessible(page);

  const a4 = await printSheets(page);
  expect(a4).toHaveLength(2);
  expect(await scan(a4[0], [7.2, 15.1, 63.5, 38.1])).toBe('00482');
  expect(await scan(a4[0], [139.3, 243.7, 63.5, 38.1])).toBe('ZÜ-206550024');
  expect(await scan(a4[1], [7.2, 15.1, 63.5, 38.1])).toBe('ZÜ-206550025');

  await page.getByLabel('Label sheet').selectOption('letter');
  await expect(page.getByRole('list')).toHaveCount(3);
  const letter = await printSheets(page);
  expect(letter).toHaveLength(3);
  expect(await scan(letter[1], [110.3, 215.9, 101.6, 50.8])).toBe('ZÜ-206550023');
});
