import { expect } from './support';
import { button, fillTrenchInspection, pad, textbox } from './support/filling';
import { test } from './support/new-site';

test('a finger signs without scrolling the form, and the signature outlasts scrolling and typing', async ({
  onSite,
  site,
}) => {
  const { page } = await onSite('worker');
  await fillTrenchInspection(page);
  const signAgain = button(page, /^Sign again/);
  await signAgain.click({ trial: true });
  const place = await signAgain.boundingBox();
  await signAgain.click();
  await pad(page).hover();
  const paper = (await pad(page).boundingBox())!;

  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x: paper.x + 100, y: paper.y + 20 });
  for (let down = 40; down <= 300; down += 20)
    await touch('touchMove', { x: paper.x + 100, y: paper.y + down });
  await touch('touchEnd');
  await expect(pad(page).locator('path')).toHaveAttribute('d', /^M100 20L.* 100 300$/);
  expect(await pad(page).boundingBox()).toEqual(paper);
  await button(page, 'Done').click();
  await pad(page).waitFor({ state: 'detached' });
  await expect.poll(() => signAgain.boundingBox()).toEqual(place);

  await textbox(page, 'Which trench?').click();
  await page.keyboard.type(', east end');
  await button(page, 'Submit').click();
  await expect.poll(site.records).toMatchObject([{ media: [{ kind: 'signature' }] }]);
});
