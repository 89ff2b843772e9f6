import { expect } from './support';
import {
  button,
  fillTrenchInspection,
  returnRecord,
  shown,
  sign,
  textbox,
} from './support/filling';
import { test } from './support/new-site';

test(
  'an inspection goes from a phone with no signal to a supervisor’s approval',
  { tag: '@field' },
  async ({ onSite, site }) => {
    const worker = await onSite('worker');
    const { page } = worker;

    await test.step('offline, the worker fills it in, is interrupted, and submits', async () => {
      await worker.setAirplaneMode(true);
      await fillTrenchInspection(page);
      await worker.takePhoto(button(page, 'Take photo'));
      await expect(button(page, 'Photo 1 of 1')).toBeVisible();
      await expect(shown(page, 'Saved')).toBeVisible();

      await worker.restart();
      await button(page, /^Resume draft/).click();
      await expect(textbox(page, 'Depth in metres')).toHaveValue('2,4');
      await expect(button(page, 'Photo 1 of 1').locator('img')).toBeVisible();
      await expect(page.getByRole('img', { name: 'Inspector’s signature' })).toBeVisible();
      await worker.expectAccessible();
      await button(page, 'Submit').click();
      await expect(shown(page, /Saved on this phone, to send later/)).toBeVisible();
      await expect(button(page, /1 item pending/)).toBeVisible();
      expect(await site.records()).toEqual([]);
    });

    await worker.setAirplaneMode(false);
    await expect.poll(site.uploadedFiles).toEqual(['photo', 'signature']);
    const supervisor = await onSite('supervisor');
    const toReview = button(supervisor.page, /^Awaiting your review/);

    await test.step('the supervisor sees it with its photo, and returns it', async () => {
      await toReview.click();
      const photo = button(supervisor.page, 'Photo 1 of 1').locator('img');
      await photo.scrollIntoViewIfNeeded();
      await expect(photo).toHaveJSProperty('naturalWidth', 1600);
      await supervisor.expectAccessible();
      await returnRecord(supervisor.page, 'Measure the deep end.');
      await expect.poll(site.records).toMatchObject([{ status: 'returned' }]);
    });

    await test.step('the worker mends it, signs again and resubmits', async () => {
      await worker.restart();
      await button(page, /^Returned to you/).click();
      await button(page, 'Edit and resubmit').click();
      await textbox(page, 'Depth in metres').fill('3.1');
      await expect(shown(page, /changed since it was signed/)).toBeVisible();
      await sign(page, 'Inspector’s signature');
      await button(page, 'Submit').click();
      await expect.poll(site.records).toMatchObject([{ status: 'submitted' }]);
    });

    await test.step('the supervisor approves it', async () => {
      await supervisor.restart();
      await toReview.click();
      await expect(shown(supervisor.page, '3.1')).toBeVisible();
      await button(supervisor.page, 'Approve').click();
      await button(supervisor.page, 'Approve record').click();
      await expect
        .poll(site.records)
        .toMatchObject([
          { status: 'approved', author_id: site.worker.id, answers: { depth: 3.1 } },
        ]);
    });
  },
);
