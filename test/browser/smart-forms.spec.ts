import type { Page } from '@playwright/test';
import { expect, makePhoto } from './support';
import { openCard, openTab } from './support/browsing';
import { button, option, shown, sign, startTemplate, textbox } from './support/filling';
import { test } from './support/new-site';

const MANHOLE = { kind: 'inspection', title: 'Manhole entry inspection' };
const FENCED = 'Is the opening fenced on all sides?';
const WINCH = 'Are the tripod and winch rigged?';

test('a dangerous reading is recorded and leads to more questions, and hidden ones are not sent', async ({
  onSite,
  site,
}) => {
  const worker = await onSite('worker');
  const { page } = worker;
  await startTemplate(page, MANHOLE);
  await expect(shown(page, '0 of 8')).toBeVisible();
  await textbox(page, 'Which manhole?').fill('MH9');
  await textbox(page, 'Time: When was the air tested?').fill('2561');
  for (const name of ['Cutting or grinding', 'Jetting', 'Survey'])
    await page.getByRole('checkbox', { name }).click();
  await option(page, 'Is dust extraction set up?', 'No').click();
  await textbox(page, 'Note: Is dust extraction set up?').fill('Not on site');
  await worker.takePhoto(button(page.getByTestId('question-extraction'), 'Take photo'));
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Cutting or grinding' }).click();

  await textbox(page, 'Oxygen, in %').fill('18,2');
  await expect(page.getByTestId('question-oxygen')).toContainText(/Critical item.*Failed/s);
  await option(page, 'Is a fan running?', 'Yes').click();
  await textbox(page, 'Minutes until the next test').fill('30');
  await textbox(page, 'Oxygen, in %').fill('20.9');
  await expect(textbox(page, 'Minutes until the next test')).toBeHidden();
  await textbox(page, 'Oxygen, in %').fill('18.2');
  await expect(textbox(page, 'Minutes until the next test')).toHaveValue('30');

  await textbox(page, 'Hydrogen sulphide, in ppm').fill('0');
  await option(page, WINCH, 'Yes').click();
  await button(page, `Add a note or photo: ${WINCH}`).click();
  await textbox(page, `Note: ${WINCH}`).fill('New rope');
  await option(page, FENCED, 'N/A').click();
  await sign(page, 'Top person’s signature');
  await expect(shown(page, '10 of 10 · Score 62%')).toBeVisible();
  await button(page, 'Submit').click();
  await expect(shown(page, /^Enter a 24-hour time/)).toBeInViewport();
  await worker.expectAccessible();
  await textbox(page, 'Time: When was the air tested?').fill('730');
  await button(page, 'Submit').click();

  await expect.poll(site.uploadedFiles).toEqual(['signature']);
  const [{ answers, remarks, media, date }] = await site.records();
  expect(answers).toMatchObject({
    testedAt: `${date}T07:30`,
    work: ['Survey', 'Jetting'],
    oxygen: 18.2,
    retest: 30,
  });
  expect(answers).not.toHaveProperty('extraction');
  expect(remarks).toEqual({ winch: { note: 'New rope' } });
  expect(media).toHaveLength(1);

  await openTab(page, 'Records');
  await openCard(page, 'Score 62%');
  await expect(page.getByRole('heading', { name: 'Access and rescue' })).toBeVisible();
  await expect(page.getByRole('group', { name: WINCH })).toContainText('New rope');
  await expect(shown(page, 'Is dust extraction set up?')).toBeHidden();
  await worker.expectAccessible();
});

/** Draws through points given as shares of the photo's width and height. */
async function draw(page: Page, tool: string, ...points: [number, number][]) {
  await option(page, 'Tool', tool).click();
  const photo = (await page.getByRole('img', { name: 'Drawing area' }).boundingBox())!;
  for (const [index, [across, down]] of points.entries()) {
    await page.mouse.move(photo.x + across * photo.width, photo.y + down * photo.height);
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

test('a failed item’s note and marked photo go into its defect, offline', async ({
  onSite,
  site,
}) => {
  const worker = await onSite('worker');
  const { page } = worker;
  await worker.setAirplaneMode(true);
  await startTemplate(page, MANHOLE);
  await option(page, WINCH, 'No').click();
  await textbox(page, `Note: ${WINCH}`).fill('The rope is frayed');
  await worker.takePhoto(button(page, 'Take photo'), await makePhoto({ width: 600, height: 800 }));
  await button(page, 'Photo 1 of 1').click();
  await button(page, 'Draw on photo').click();

  await draw(page, 'Arrow', [0.2, 0.2], [0.4, 0.3], [0.6, 0.5]);
  await draw(page, 'Circle', [0.4, 0.8]);
  await draw(page, 'Circle', [0.8, 0.1]);
  await button(page, 'Undo').click();
  await draw(page, 'Remove', [0.4, 0.35]);
  await expect(page.getByRole('img', { name: 'Photo with 1 mark' })).toBeVisible();
  await button(page, 'Undo').click();
  await worker.expectAccessible();
  await button(page, 'Done').click();

  const viewer = page.getByRole('dialog');
  await expect(viewer.getByTestId('marks')).toBeVisible();
  await option(page, 'Show', 'Original').click();
  await expect(viewer.getByTestId('marks')).toBeHidden();
  await worker.expectAccessible();
  await button(page, 'Close').click();

  await button(page, 'Raise defect').click();
  await expect(textbox(page, 'What was found')).toHaveValue('The rope is frayed');
  await button(page, 'Raise defect').click();
  await expect(button(page, /^Defect raised/)).toBeVisible();
  await button(page, 'Delete draft').click();
  await button(page.getByRole('alertdialog'), 'Delete draft').click();
  await expect(page.getByRole('tab', { name: 'Capture' })).toBeVisible();
  await worker.restart();
  await worker.setAirplaneMode(false);

  await expect.poll(site.uploadedFiles).toEqual(['photo']);
  const near = (units: number) => expect.closeTo(units, -1);
  const marks = [
    { shape: 'arrow', tailX: near(150), tailY: near(200), x: near(450), y: near(500) },
    { shape: 'circle', x: near(300), y: near(800) },
  ];
  expect(await site.defects()).toMatchObject([
    {
      sourceFieldKey: 'winch',
      severity: 'critical',
      description: 'The rope is frayed',
      media: [{ markup: { width: 750, height: 1000, marks } }],
    },
  ]);
});
