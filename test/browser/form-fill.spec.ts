import { expect, ON_SITE } from './support';
import {
  button,
  fillTrenchInspection,
  option,
  pad,
  shown,
  startTemplate,
  textbox,
} from './support/filling';
import { field, test, TRENCH } from './support/new-site';

test(
  'an empty required field blocks Submit, and the screen scrolls to it',
  { tag: '@acceptance' },
  async ({ onSite, site }) => {
    const { page, expectAccessible } = await onSite('worker');
    await fillTrenchInspection(page);
    const place = textbox(page, 'Which trench?');
    await place.clear();
    await button(page, /^Sign again/).scrollIntoViewIfNeeded();
    await expect(place).not.toBeInViewport();

    await button(page, 'Submit').click();
    await expect(place).toBeInViewport({ ratio: 1 });
    await expect(shown(page, 'This is required.')).toBeInViewport();
    await expectAccessible();
    expect(await site.records()).toEqual([]);

    await place.fill('South outfall');
    await expect(shown(page, 'This is required.')).toBeHidden();
    await button(page, 'Submit').click();
    await expect(shown(page, 'Inspection submitted. Sending it now.')).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Capture', selected: true })).toBeVisible();
    await expect
      .poll(site.records)
      .toMatchObject([{ answers: { place: 'South outfall', depth: 2.4 } }]);
  },
);

test('Submit scrolls to a missed field at the far end of a long form', async ({ onSite, site }) => {
  const fields = Array.from({ length: 150 }, (_, index) =>
    field(`q${index}`, `Question ${index}`, 'text', { required: index >= 140 }),
  );
  const survey = await site.publish({ kind: 'form', title: 'Long survey', fields });
  const { page } = await onSite('worker');
  await startTemplate(page, survey);
  await button(page, 'Submit').click();
  await expect(shown(page, '10 answers need attention')).toBeVisible();
  await expect(textbox(page, 'Question 140')).toBeInViewport({ ratio: 1 });
});

test('a long form mounts only what is near, loses no answer or cursor, and leads to each problem', async ({
  onSite,
  site,
}) => {
  const showIf = { key: 'q0', test: 'answered' as const };
  const fields = Array.from({ length: 200 }, (_, index) =>
    field(
      `q${index}`,
      `Question ${index}`,
      'text',
      index > 0 && index < 70 ? { showIf } : { required: [85, 150].includes(index) },
    ),
  );
  const survey = await site.publish({ kind: 'form', title: 'Long survey', fields });
  const { page } = await onSite('worker');
  await startTemplate(page, survey);
  await expect(textbox(page, 'Question 70')).toBeInViewport();
  await textbox(page, 'Question 80').fill('Kept');
  await textbox(page, 'Question 70').focus();
  await expect(textbox(page, 'Question 199')).toBeHidden();

  await textbox(page, 'Question 0').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(textbox(page, 'Question 199')).toBeInViewport({ timeout: 200 });
  }).toPass();
  await expect(textbox(page, 'Question 85')).toBeHidden();
  await expect(textbox(page, 'Question 70')).toBeFocused();

  await button(page, 'Submit').click();
  await expect(textbox(page, 'Question 85')).toBeInViewport({ ratio: 1 });
  await expect(textbox(page, 'Question 199')).toBeHidden();
  await expect(textbox(page, 'Question 80')).toHaveValue('Kept');
  await expect(textbox(page, 'Question 85')).toBeInViewport({ ratio: 1 });
  await textbox(page, 'Question 85').fill('Done');
  await expect(shown(page, '1 answer needs attention')).toBeVisible();
  await shown(page, 'Show').click();
  await expect(textbox(page, 'Question 150')).toBeInViewport({ ratio: 1 });
});

test('a note survives a kill with the cursor still in it, and an untouched form leaves nothing', async ({
  onSite,
}) => {
  const worker = await onSite('worker');
  const { page } = worker;
  await startTemplate(page, TRENCH);
  await worker.takePhoto(button(page, 'Take photo'), []);
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Capture' })).toBeVisible();
  await expect(button(page, /^Resume draft/)).toBeHidden();

  await startTemplate(page, TRENCH);
  await textbox(page, 'Notes').click();
  // Android stops timers in the background, so no timer can be what saves it.
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.keyboard.type('Water at the toe');
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(shown(page, 'Saved')).toBeVisible();
  await expect(textbox(page, 'Notes')).toBeFocused();
  await page.clock.resume();
  await worker.restart();

  await startTemplate(page, TRENCH);
  await worker.expectAccessible();
  await button(page, 'Resume draft').click();
  await expect(textbox(page, 'Notes')).toHaveValue('Water at the toe');

  await button(page, 'Delete draft').click();
  await button(page.getByRole('alertdialog'), 'Delete draft').click();
  await expect(shown(page, 'Draft deleted')).toBeVisible();
  await startTemplate(page, TRENCH);
  await expect(textbox(page, 'Notes')).toBeEmpty();
});

test('a full phone shows "Not saved", and asks before leaving', async ({ onSite }) => {
  const worker = await onSite('worker');
  const { page } = worker;
  await startTemplate(page, TRENCH);
  const freeSomeSpace = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  await textbox(page, 'Which trench?').fill('North outfall');
  await button(page, 'Back').click();
  await expect(page.getByRole('alertdialog')).toContainText('Your latest changes are not saved');
  await button(page, 'Stay here').click();
  await expect(shown(page, 'Not saved')).toBeVisible();
  await expect(shown(page, /storage may be full/)).toBeVisible();

  await freeSomeSpace.evaluate((restore) => restore());
  await button(page, 'Save draft').click();
  await expect(shown(page, 'Draft saved on this phone')).toBeVisible();
  await worker.restart();
  await button(page, /^Resume draft/).click();
  await expect(textbox(page, 'Which trench?')).toHaveValue('North outfall');
});

test('every type of field refuses a bad answer with a reason, and sends a good one once', async ({
  onSite,
  site,
}) => {
  const worker = await onSite('worker');
  const { page } = worker;
  await fillTrenchInspection(page);

  const depth = textbox(page, 'Depth in metres');
  await depth.fill('12abc');
  await button(page, 'Submit').click();
  await expect(shown(page, /^Enter a number only/)).toBeVisible();
  await depth.fill('1,500');
  await button(page, '1500').click();
  await expect(shown(page, 'Enter 6 or less.')).toBeVisible();
  await depth.fill('1,500');
  await button(page, '1.5').click();

  await option(page, 'Are all struts tight?', 'No').click();
  await expect(shown(page, 'Failed')).toBeVisible();
  await option(page, 'Ground', 'Sand').click();
  await button(page, /^Next inspection/).click();
  await page.getByRole('radio', { name: / 15 / }).click();

  await worker.deny('location');
  await button(page, 'Add my location').click();
  await expect(shown(page, 'Location access is off')).toBeVisible();
  await worker.allow('location');
  await worker.setPosition('servicesOff');
  await button(page, 'Add my location').click();
  await expect(shown(page, 'Location is turned off')).toBeVisible();
  await worker.setPosition({ ...ON_SITE, accuracyM: 12 });
  await button(page, 'Add my location').click();
  await expect(shown(page, 'Within 12 m')).toBeVisible();

  const photos = page.getByTestId('question-photos');
  await worker.deny('camera');
  await button(photos, 'Take photo').click();
  await expect(shown(page, 'Camera access is off')).toBeVisible();
  page.once('dialog', (settings) => settings.accept());
  await button(page, 'Open settings').click();
  await worker.takePhoto(button(photos, 'Take photo'));
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();

  await button(page, /^Sign again/).click();
  await pad(page).click();
  await button(page, 'Done').click();
  await expect(shown(page, /not a signature yet/)).toBeVisible();
  await worker.expectAccessible();
  await button(page, 'Close').click();

  await button(page, 'Submit').evaluate((submit: HTMLElement) =>
    [1, 2, 3].forEach(() => submit.click()),
  );
  await expect(page.getByRole('tab', { name: 'Capture' })).toBeVisible();
  await expect.poll(site.records).toMatchObject([
    {
      ...ON_SITE,
      answers: {
        depth: 1.5,
        struts: 'no',
        ground: 'Sand',
        due: expect.stringMatching(/^\d{4}-\d\d-15$/),
        where: { ...ON_SITE, accuracyM: 12 },
      },
      media: [{ kind: 'signature' }, { kind: 'photo' }],
    },
  ]);
});
