import { readPdf } from '../../../server/test/exports/reading';
import { button, card, expect, expectAccessible, goTo, link, rows, test } from './support';
import { downloadFrom } from './support/downloads';

test(
  'a site manager goes from the dashboard to its lists, a cross-check and a PDF',
  { tag: '@office' },
  async ({ desk }) => {
    const page = await desk('supervisor');
    const main = page.getByRole('main');
    await expect(page).toHaveURL(/dashboard$/);
    await expect(card(page, 'On site now').getByRole('link')).toHaveText([
      'Liam Brennan',
      'Marcus Campbell',
      'Priya Nair',
    ]);
    await expect(card(page, 'Activity by week').getByRole('link').first()).toBeVisible();
    await expectAccessible(page);

    const figures = [
      [link(main, /^On site now/), /now\s+(\d+)/],
      [link(main, /^Awaiting review/), /review\s+(\d+)/],
      [link(main, /^Open defects/), /defects\s+(\d+)/],
      [link(card(page, 'Awaiting review'), /^Diary/), /: (\d+)/],
      [link(card(page, 'Activity by week'), /defects?$/).last(), /: (\d+)/],
      [card(page, 'Questions that fail most').getByRole('link').first(), /: (\d+) of/],
    ] as const;
    for (const [figure, count] of figures) {
      await goTo(page, 'Dashboard');
      const words = (await figure.getAttribute('aria-label')) ?? (await figure.innerText());
      await figure.press('Enter');
      await expect(rows(page), words).toHaveCount(Number(count.exec(words)![1]));
    }
    await expect(rows(page).first()).toContainText('failed');
    await button(page, /^Failed: /).click();
    await expect(rows(page)).toHaveCount(50);

    await goTo(page, 'Dashboard');
    await link(main, /^Cross-checks/).click();
    const findings = main.getByRole('listitem');
    await expect(findings.first()).toContainText('Marcus Campbell clocked in, and did not sign');
    await expectAccessible(page);
    const unchecked = findings.filter({ hasText: 'excavator (12345) was charged for 3 h' });
    await link(unchecked, /^Daywork #/).click();
    await expect(main).toContainText('SI-021');

    await goTo(page, 'Dashboard');
    await link(card(page, 'Open defects by severity and age'), /^High, Under 7 days/).click();
    await link(main, /Open trench has cones but no barrier/).click();
    const pdf = await downloadFrom(page, () => button(page, 'Download PDF').click());
    const { text } = await readPdf(pdf.content);
    for (const words of ['Open trench has cones but no barrier', 'Calico Wharf', 'Tomasz Nowak'])
      expect(text).toContain(words);
  },
);

test('a bar keeps the keyboard’s focus when fresh figures arrive', async ({ desk }) => {
  const page = await desk('supervisor');
  const diaries = link(card(page, 'Awaiting review'), /^Diary/);
  const week = card(page, 'Activity by week').getByRole('link').first();
  for (const [index, bar] of [diaries, week].entries()) {
    await bar.focus();
    const count = 100 + index;
    await page.route('**/dashboard', async (route) => {
      const json = await (await route.fetch()).json();
      json.awaitingReview.find(({ kind }) => kind === 'diary').count = count;
      await route.fulfill({ json });
    });
    await page.evaluate(() => dispatchEvent(new Event('visibilitychange')));
    await expect(diaries).toHaveAccessibleName(`Diary: ${count}`);
    await expect(bar).toBeFocused();
  }
});
