import { expect, test } from './support';
import { accessFaults } from './support/phone';
import { layoutFaults } from './tour/layout-faults';
import { tours } from './tour/stops';
import { pinTypeface } from './tour/typeface';
import { visitorWith, walk } from './tour/visitor';

test('the layout check finds each kind of fault', async ({ page }) => {
  await page.setContent(`
    <body style="font: 20px monospace">
      <div role="button" style="width: 47px; height: 48px">Go</div>
      <div style="width: 60px; white-space: nowrap; overflow: hidden">cut at the side</div>
      <div style="width: 60px; height: 24px; overflow: clip">cut at the foot</div>
      <div style="width: 60px; overflow-wrap: break-word">toeboard</div>
      <input aria-label="Tag" placeholder="Type a tag or name" style="width: 60px; height: 48px">
      <div style="width: 60px; white-space: nowrap; overflow-x: auto">this one scrolls</div>
    </body>`);
  expect(await page.evaluate(layoutFaults)).toEqual([
    'small (47 × 48): Go',
    'too wide: cut at the side',
    'too tall: cut at the foot',
    '“toeboard” is split: toeboard',
    'placeholder cut: Tag',
  ]);
});

for (const [name, stops] of Object.entries(tours)) {
  test(`${name}: accessible in both themes, and whole at 320 wide in the largest Spanish`, async ({
    phone,
    server,
  }) => {
    test.slow();
    const smallest = await phone({ locale: 'es-ES', viewport: { width: 320, height: 568 } });
    const visitor = visitorWith(smallest, server, 'es');
    const { page } = visitor;
    await pinTypeface(page);
    await visitor.setTextSize(150);

    async function setSystemTheme(colorScheme: 'light' | 'dark') {
      await page.emulateMedia({ colorScheme });
      await expect(page.locator('html.dark')).toHaveCount(colorScheme === 'dark' ? 1 : 0);
    }

    await walk(visitor, stops, async (stop) => {
      // Polled, since a list lays its rows out, and a toast fades in, over several frames.
      const expectNone = (faults: () => Promise<string[]>) =>
        expect.soft.poll(faults, stop).toEqual([]);
      await expectNone(() => accessFaults(page));
      await expectNone(() => page.evaluate(layoutFaults));
      await setSystemTheme('dark');
      // Only the colours differ.
      await expectNone(() => accessFaults(page, ['color-contrast']));
      await setSystemTheme('light');
    });
  });
}
