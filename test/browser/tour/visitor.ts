import type { Language } from '@toeboard/domain';
import { photoOf, type Scene } from '../../../dev/demo/scenes';
import logins from '../../../dev/logins.json' with { type: 'json' };
import { expect, test, type Phone, type TestServer } from '../support';
import { cards } from '../support/browsing';
import { wordingsOf } from './wordings';

const PRESSABLE = ['tab', 'radio', 'checkbox'] as const;

export type Visitor = ReturnType<typeof visitorWith>;

/** Its name, the words that show that it was reached, and the way there from the stop before. */
export type Stop = [name: string, shows: string, go?: (visitor: Visitor) => Promise<unknown>];

/** Uses a phone in either language. Words are given by their key or, if they are data, as they are. */
export function visitorWith(phone: Phone, server: TestServer, language: Language) {
  const { page } = phone;
  const pattern = (words: string, before = '^', after = '$') =>
    new RegExp(`${before}(${wordingsOf(words, language).join('|')})${after}`);
  const control = (name: RegExp) =>
    PRESSABLE.reduce(
      (found, role) => found.or(page.getByRole(role, { name })),
      page.getByRole('button', { name }),
    );
  const text = (words: string) =>
    page
      .getByText(pattern(words, '', ''))
      .or(page.getByLabel(pattern(words)))
      .filter({ visible: true })
      .last();

  /** Presses each by its whole name. Of two alike it takes the last, which is the one on top. */
  async function tap(...names: string[]) {
    for (const name of names) await control(pattern(name)).last().click();
  }

  /** Presses each row or tile by how its name begins. */
  async function open(...titles: string[]) {
    for (const title of titles)
      await control(pattern(title, '^', '([ :]|$)'))
        .last()
        .click();
  }

  const type = (label: string, typed: string) =>
    page
      .getByRole('textbox', { name: pattern(label) })
      .last()
      .fill(typed);
  const search = (typed: string) => page.getByRole('searchbox').last().fill(typed);
  const see = (words: string) => expect(text(words)).toBeVisible();

  async function signIn(who: keyof typeof logins) {
    await type('auth.email', logins[who].email);
    await type('auth.password', logins[who].password);
    await tap('auth.signIn.submit');
  }

  return {
    ...phone,
    ...{ server, tap, open, type, search, see, signIn },
    scrollTo: (words: string) =>
      text(words).evaluate((element) => {
        element.style.scrollMarginTop = '28px';
        element.scrollIntoView();
      }),
    answer: (question: string, option: string) =>
      page
        .getByRole('radiogroup', { name: question })
        .getByRole('radio', { name: pattern(option) })
        .click(),
    photograph: async (scene: Scene) =>
      phone.takePhoto(control(pattern('forms.media.takePhoto')).last(), {
        name: `${scene}.jpg`,
        mimeType: 'image/jpeg',
        buffer: await photoOf(scene),
      }),
    async arrive(who: keyof typeof logins) {
      await signIn(who);
      await open('Calico Wharf');
      await see('capture.forYou.title');
      await see('sync.banner.synced');
    },
    async find(words: string) {
      await tap('common.tab.records');
      await search(words);
      await expect(cards(page)).toHaveCount(1);
      await cards(page).click();
    },
    /** Drags a finger through points that are given as shares of the surface's width and height. */
    async draw(surface: string, points: (readonly [number, number])[]) {
      const area = page.getByRole('img', { name: pattern(surface) });
      await area.hover();
      const { x, y, width, height } = (await area.boundingBox())!;
      for (const [index, [across, down]] of points.entries()) {
        await page.mouse.move(x + across * width, y + down * height);
        if (index === 0) await page.mouse.down();
      }
      await page.mouse.up();
    },
    /** As if someone had set it before, since the screens ahead of sign-in don't offer it. */
    async setTextSize(textPercent: number) {
      await see('auth.signIn.title');
      await page.evaluate(
        (value) =>
          new Promise((resolve) => {
            const opening = indexedDB.open('phone-1/storage');
            opening.onsuccess = () => {
              const writing = opening.result.transaction('entries', 'readwrite');
              writing.objectStore('entries').put(value, 'preferences');
              writing.oncomplete = () => resolve(null);
            };
          }),
        JSON.stringify({ textPercent }),
      );
      await phone.restart();
    },
    fillStorage: () =>
      page.evaluate(() => {
        IDBObjectStore.prototype.put = () => {
          throw new DOMException('The disk is full', 'QuotaExceededError');
        };
      }),
  };
}

export const SIGNATURE = Array.from({ length: 40 }, (_, step) => {
  const turn = step / 2;
  return [0.2 + step / 70 + Math.cos(turn) / 12, 0.55 - Math.sin(turn) / (9 + turn)] as const;
});

export async function walk(
  visitor: Visitor,
  stops: Stop[],
  atEach: (name: string) => Promise<unknown>,
) {
  for (const [name, shows, go] of stops) {
    await test.step(name, async () => {
      await go?.(visitor);
      await visitor.see(shows);
      await atEach(name);
    });
  }
}
