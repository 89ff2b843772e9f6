import { readFile } from 'node:fs/promises';
import { afterEach, expect, test, vi } from 'vitest';
import { nativeColours } from '~/components/ui/native-colours';
import { i18n } from '~/lib/i18n';
import { changePreferences, openPreferences, preferences } from '~/lib/preferences';

const fail = () => Promise.reject(new Error('The disk is not ready'));

function phoneIn(locales: string[], stored: string | null = null) {
  const storage = {
    multiGet: async ([key]) => [[key, stored]],
    multiSet: async ([[, value]]) => void (stored = value),
  };
  return { system: { locales, subscribeToForeground: vi.fn() }, storage };
}

afterEach(() => openPreferences(phoneIn(['en-GB'])));

test('the language follows the phone until someone chooses one', async () => {
  const phone = phoneIn(['pl-PL', 'es-MX', 'en-US']);
  await openPreferences(phone);
  expect(i18n.language).toBe('es-MX');

  await changePreferences(phone, { theme: 'dark' });
  phone.system.locales = ['en-US'];
  await openPreferences(phone);
  expect(i18n.language).toBe('en-US');

  await changePreferences(phone, { language: 'es' });
  await openPreferences(phone);
  expect(i18n.language).toBe('es-US');
  expect(preferences.getState()).toEqual({ language: 'es', textPercent: 100, theme: 'dark' });
});

test('a language changed in the phone’s settings shows on coming back', async () => {
  const phone = phoneIn(['en-US']);
  await openPreferences(phone);
  phone.system.locales = ['es-MX'];
  for (const [listener] of phone.system.subscribeToForeground.mock.calls) listener(true);
  await expect.poll(() => i18n.language).toBe('es-MX');
});

test.each(['{"lang', '{"textPercent":9000}', 'null'])('%s is passed over', async (stored) => {
  await openPreferences(phoneIn(['es-ES'], stored));
  expect([i18n.language, preferences.getState().textPercent]).toEqual(['es-ES', 100]);
});

test('with no storage the phone’s language is used, and a change holds but is reported unsaved', async () => {
  const phone = { ...phoneIn(['es-ES']), storage: { multiGet: fail, multiSet: fail } };
  await openPreferences(phone);
  expect(i18n.language).toBe('es-ES');
  await expect(changePreferences(phone, { language: 'en' })).rejects.toMatchObject({
    code: 'not_saved',
  });
  expect(i18n.language).toBe('en-GB');
});

test('native views get the colours of global.css', async () => {
  const [light, dark] = (await readFile('global.css', 'utf8')).split('.dark:root');
  for (const [scheme, css] of Object.entries({ light, dark }))
    for (const [token, colour] of Object.entries(nativeColours[scheme]))
      expect(css).toContain(`--${token}: ${colour.replace(/hsl|[(),]/g, '')};`);
});
