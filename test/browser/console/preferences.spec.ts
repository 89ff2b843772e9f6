import type { Page } from '@playwright/test';
import logins from '../../../dev/logins.json' with { type: 'json' };
import { signInOn } from '../support/phone';
import { button, card, expect, link, rows, test } from './support';
import { downloadFrom, readPdf } from './support/downloads';
import { printSheets } from './support/printing';

const [WHITE, NIGHT] = ['rgb(255, 255, 255)', 'rgb(11, 18, 32)'];
const expectGround = (page: Page, colour: string) =>
  expect(page.locator('body')).toHaveCSS('background-color', colour);

test('sign-in speaks the browser’s language, until another is chosen', async ({ desk }) => {
  const page = await desk(null, '', { locale: 'es-MX' });
  await button(page, 'Iniciar sesión').click();
  await expect(page.getByRole('alert').first()).toHaveText('Este dato es obligatorio.');
  await expect(page.locator('html')).toHaveAttribute('lang', 'es-MX');

  await button(page, 'Idioma: Español').click();
  await page.getByRole('menuitemradio', { name: 'English' }).click();
  await expect(page.getByText('obligatorio')).toHaveCount(0);
  await signInOn(page, 'supervisor');
  await expect(page).toHaveTitle('Dashboard – Toeboard');
  await page.reload();
  await expect(page).toHaveTitle('Dashboard – Toeboard');
});

test('Spanish is fetched once chosen, and reaches numbers, downloads and mail', async ({
  desk,
  server,
}) => {
  const page = await desk('admin', 'preferences');
  const hasFetched = (words: string) =>
    page.evaluate(async (wanted) => {
      const scripts = performance
        .getEntriesByType('resource')
        .filter(({ name }) => name.endsWith('.js'));
      const texts = await Promise.all(scripts.map(async ({ name }) => (await fetch(name)).text()));
      return texts.some((text) => text.includes(wanted));
    }, words);
  const ownAndShared = () => Promise.all(['Iniciar sesión', 'Lluvia fuerte'].map(hasFetched));
  const spanish = page.getByRole('radio', { name: 'Español' });
  await expect(spanish).toHaveAccessibleDescription('Traducción automática');
  expect(await ownAndShared()).toEqual([false, false]);
  await Promise.all([page.waitForResponse('**/session/language'), spanish.click()]);
  await expect(page).toHaveTitle('Preferencias – Toeboard');
  expect(await ownAndShared()).toEqual([true, true]);

  await page.goto('records?search=barriers+haul');
  await rows(page).first().click();
  await expect(card(page, 'Air')).toContainText(/18,2.*No conforme/);
  const { content } = await downloadFrom(page, () => button(page, 'Descargar PDF').click());
  expect((await readPdf(content)).text).toContain('Enviado por');
  expect(
    await server.rows('select locale from users where email = $1', [logins.admin.email]),
  ).toEqual([{ locale: 'es-ES' }]);
});

test('a language that cannot be fetched changes nothing, and says so', async ({ desk }) => {
  const page = await desk('supervisor', 'preferences');
  const spanish = page.getByRole('radio', { name: 'Español' });
  await spanish.waitFor();
  await page.context().setOffline(true);
  await spanish.click();
  await expect(page.getByRole('alert')).toContainText('Check your connection');
  await expect(page.getByRole('radio', { name: 'English' })).toBeChecked();
});

test('the theme and text size are in force before the console’s code arrives', async ({ desk }) => {
  const page = await desk('supervisor', 'preferences', { colorScheme: 'dark' });
  await expectGround(page, NIGHT);
  await page.emulateMedia({ colorScheme: 'light' });
  await expectGround(page, WHITE);
  await page.getByRole('radio', { name: 'Dark' }).check();
  await expectGround(page, NIGHT);

  const slider = page.getByRole('slider', { name: 'Text size' });
  await slider.press('ArrowRight');
  await expect(page.locator('body')).toHaveCSS('font-size', '15.4px');
  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(1270, 10);
  await expect(page.getByText('guardrails')).toHaveCSS('font-size', '21px');
  await page.mouse.up();

  await page.route('**/static/*.js', (route) => route.abort());
  await page.reload();
  await expect(page.locator('#root')).toBeEmpty();
  await expectGround(page, NIGHT);
  await expect(page.locator('body')).toHaveCSS('font-size', '21px');
});

test('in the dark theme, signatures, labels and printed pages stay dark on white', async ({
  desk,
}) => {
  const page = await desk('admin', 'records?kind=briefing', { colorScheme: 'dark' });
  await rows(page).first().click();
  await expect(
    page
      .getByAltText(/^Signature of/)
      .first()
      .locator('..'),
  ).toHaveCSS('background-color', WHITE);

  await page.goto('assets/labels');
  await expect(page.getByRole('list')).toHaveCSS('background-color', WHITE);
  await expect(page.getByText('HD-114', { exact: true })).toHaveCSS('color', 'rgb(15, 23, 42)');

  await page.goto('readiness');
  await link(page, 'Hired high-tip skip loader').click();
  await card(page, 'Day by day').waitFor();
  const [fromDark] = await printSheets(page);
  await expectGround(page, NIGHT);
  await page.emulateMedia({ colorScheme: 'light' });
  await expectGround(page, WHITE);
  const [fromLight] = await printSheets(page);
  expect(fromDark.equals(fromLight)).toBe(true);
});
