import { expect } from './support';
import { openTab } from './support/browsing';
import { button, fillTrenchInspection, option, shown, textbox } from './support/filling';
import { test } from './support/new-site';
import { arrive } from './support/shell';

const [WHITE, NIGHT] = ['rgb(255, 255, 255)', 'rgb(11, 18, 32)'];

test('language, text size and theme outlast a restart and a sign-out', async ({ phone }) => {
  const shared = await phone({ locale: 'es-MX', colorScheme: 'dark' });
  const { page } = shared;
  await textbox(page, 'Correo').fill('nobody@example.com');
  await textbox(page, 'Contraseña').fill('not-the-password');
  await button(page, 'Iniciar sesión').click();
  await expect(page.getByRole('alert')).toContainText('contraseña');
  await button(page, 'Idioma: Español').click();
  await option(page, 'Idioma', 'English').click();
  await expect(page.getByRole('alert')).toContainText('Wrong email or password');

  await arrive(shared, 'worker');
  const tabs = page.getByRole('tablist');
  await expect(tabs).toHaveCSS('background-color', NIGHT);
  await page.getByRole('tab').last().click();
  await button(page, /^Theme/).click();
  await option(page, 'Theme', 'Light').click();
  await expect(tabs).toHaveCSS('background-color', WHITE);

  await button(page, /^Text size/).click();
  const slider = page.getByRole('slider', { name: 'Text size' });
  const before = (await slider.boundingBox())!;
  await slider.click({ position: { x: before.width - 1, y: before.height / 2 } });
  await expect(button(page, 'Larger text')).toBeDisabled();
  expect(await slider.boundingBox()).toEqual(before);
  await button(page, 'Smaller text').click();
  await button(page, 'Close').click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();

  await shared.restart();
  await expect(textbox(page, 'Email')).toHaveCSS('font-size', '23.8px');
  await expect(textbox(page, 'Email')).toHaveCSS('background-color', WHITE);
});

test('in Spanish 1.500 is queried, and a reading is shown with every digit', async ({
  onSite,
  site,
}) => {
  const { page } = await onSite('worker');
  await fillTrenchInspection(page);
  await button(page, 'Save draft').click();
  await page.getByRole('tab').last().click();
  await button(page, /^Language/).click();
  await option(page, 'Language', 'Español Traducción automática').click();
  await openTab(page, 'Crear');
  await button(page, /^Continuar borrador/).click();

  const depth = textbox(page, 'Depth in metres');
  await depth.fill('12abc');
  await button(page, 'Enviar').click();
  await expect(shown(page, /^Escriba solo un número/)).toBeVisible();
  await depth.fill('1.500');
  await expect(button(page, '1,5')).toBeVisible();
  await button(page, '1500').click();
  await expect(shown(page, 'Escriba 6 o menos.')).toBeVisible();
  await depth.fill('2.125');
  await button(page, '2,1250').click();
  await button(page, 'Enviar').click();
  await expect.poll(site.records).toMatchObject([{ answers: { depth: 2.125 } }]);

  await openTab(page, 'Registros');
  await page.getByTestId('summary-card').click();
  await expect(shown(page, '2,125')).toBeVisible();
});
