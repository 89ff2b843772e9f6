import { AxeBuilder } from '@axe-core/playwright';
import { expect, type FrameLocator, type Locator, type Page } from '@playwright/test';
import logins from '../../../dev/logins.json' with { type: 'json' };
import type { Conditions } from '../../../dev/web/controls';
import { makePhoto, type Photo } from './photos';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export type Login = keyof typeof logins | { email: string; password: string };

export async function signInOn(app: Page | FrameLocator, who: Login) {
  const { email, password } = typeof who === 'string' ? logins[who] : who;
  await app.getByRole('textbox', { name: 'Email' }).fill(email);
  await app.getByRole('textbox', { name: 'Password' }).fill(password);
  await app.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** What axe finds against WCAG 2.2 AA or, given some of its rules, against those alone. */
export async function accessFaults(page: Page, rules?: string[]) {
  // react-native-web gives a sheet its role only once it has finished opening.
  await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
  // Loading axe into the page again would take as long as the check.
  const loaded = page.frames().length === 1 && (await page.evaluate(() => 'axe' in window));
  const axe = new AxeBuilder({ page, axeSource: loaded ? ';' : undefined })
    // Every frame is on one origin, so it needs no second page to gather its results in.
    .setLegacyMode()
    // The document viewer's page is only pictures, and admits no other script.
    .exclude('iframe[sandbox]');
  const { violations } = await (rules ? axe.withRules(rules) : axe.withTags(WCAG_AA)).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
}

export const expectAccessible = async (page: Page) => expect(await accessFaults(page)).toEqual([]);

export type Phone = ReturnType<typeof phoneOn>;

/** What a person can do to a phone, besides tapping on `page`. */
export function phoneOn(page: Page) {
  const change = (changed: Partial<Conditions>) =>
    page.evaluate((conditions) => window.phoneControls.change(conditions), changed);

  return {
    page,
    signIn: (who: Login) => signInOn(page, who),

    /** Kills the app and launches it from its icon. */
    async restart() {
      await page.goto('/');
    },

    change,
    setAirplaneMode: (airplaneMode: boolean) => change({ airplaneMode }),
    setPosition: (position: Conditions['position']) => change({ position }),
    deny: (permission: 'camera' | 'location') => change({ [`${permission}Denied`]: true }),
    allow: (permission: 'camera' | 'location') => change({ [`${permission}Denied`]: false }),

    async scan(tag: string) {
      await page.getByTestId('scanner').waitFor();
      await page.evaluate((text) => window.phoneControls.scan(text), tag);
    },

    /** Presses the button that opens the camera or the gallery, and answers it. */
    async takePhoto(button: Locator, photos?: Photo | Photo[]) {
      const [camera] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
      await camera.setFiles(photos ?? (await makePhoto()));
    },

    expectAccessible: () => expectAccessible(page),
  };
}
