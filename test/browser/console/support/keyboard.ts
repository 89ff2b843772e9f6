import { expect, type Locator, type Page } from '@playwright/test';

/** Runs in the page. Says what keeps the focus from being seen, if anything does. */
function focusFault() {
  const focused = document.activeElement!;
  const { outlineStyle, outlineColor } = getComputedStyle(focused);
  const { left, right, top, bottom } = focused.getClientRects()[0];
  const onTop = document.elementFromPoint(
    (left + right) / 2,
    (Math.max(top, 0) + Math.min(bottom, innerHeight)) / 2,
  );
  const name = focused.outerHTML.slice(0, 600);
  if (outlineStyle === 'none' || outlineColor === 'rgba(0, 0, 0, 0)') return `no ring: ${name}`;
  return focused.contains(onTop) ? null : `out of sight: ${name}`;
}

const expectFocusSeen = (page: Page) => expect.poll(() => page.evaluate(focusFault)).toBeNull();

/** Tabs to a control, seeing the focus at every stop on the way, and then presses the keys. */
export async function tabTo(control: Locator, ...keys: string[]) {
  const page = control.page();
  const nextKey = () =>
    control.evaluate((target) => {
      const place = document.activeElement!.compareDocumentPosition(target);
      return place && (place & Node.DOCUMENT_POSITION_PRECEDING ? 'Shift+Tab' : 'Tab');
    });
  for (let key = await nextKey(); key; key = await nextKey()) {
    await page.keyboard.press(key);
    await expectFocusSeen(page);
  }
  for (const key of keys) await page.keyboard.press(key);
}

export async function expectFocusOn(control: Locator) {
  await expect(control).toBeFocused();
  await expectFocusSeen(control.page());
}
