import { expect, test } from './support';
import { accessFaults } from './support/phone';
import { layoutFaults } from './tour/layout-faults';
import { tours } from './tour/stops';
import { visitorWith, walk } from './tour/visitor';

for (const [name, stops] of Object.entries(tours)) {
  test(`${name}: accessible in both themes, and whole at 320 wide in the largest Spanish`, async ({
    phone,
    server,
  }) => {
    test.slow();
    const smallest = await phone({ locale: 'es-ES', viewport: { width: 320, height: 568 } });
    const visitor = visitorWith(smallest, server, 'es');
    const { page } = visitor;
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
