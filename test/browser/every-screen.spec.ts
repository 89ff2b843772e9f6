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
      expect.soft(await accessFaults(page), `${stop}, light`).toEqual([]);
      // A list lays its rows out over several frames.
      await expect.soft.poll(() => page.evaluate(layoutFaults), stop).toEqual([]);
      await setSystemTheme('dark');
      // Only the colours differ.
      expect.soft(await accessFaults(page, ['color-contrast']), `${stop}, dark`).toEqual([]);
      await setSystemTheme('light');
    });
  });
}
