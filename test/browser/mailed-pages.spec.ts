import logins from '../../dev/logins.json' with { type: 'json' };
import { createSettingsToken } from '../../server/src/notices/settings';
import { expect, test } from './support';
import { expectAccessible } from './support/phone';

const { email } = logins.worker;
const NEW_PASSWORD = 'tres palabras sueltas';

test.use({ locale: 'es-MX', viewport: { width: 320, height: 640 } });

test('the pages that mail links to are in Spanish, accessible and 320 wide, light or dark', async ({
  page,
  server,
}) => {
  async function expectPage(text: string) {
    await expect(page.getByText(text)).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'es-MX');
    await expect(page.locator('html')).toHaveJSProperty('scrollWidth', 320);
    for (const [colorScheme, ground] of [
      ['light', 'rgb(255, 255, 255)'],
      ['dark', 'rgb(11, 18, 32)'],
    ] as const) {
      await page.emulateMedia({ colorScheme });
      await expect(page.locator('body')).toHaveCSS('background-color', ground);
      await expectAccessible(page);
    }
  }
  async function choosePassword(repeat: string) {
    await page.getByLabel('Nueva contraseña').fill(NEW_PASSWORD);
    await page.getByLabel('Escríbala de nuevo').fill(repeat);
    await page.getByRole('button', { name: 'Guardar contraseña' }).click();
  }

  await page.request.post(`${server.url}/auth/forgot`, { data: { email } });
  const [link] = (await server.mail.nextTo(email)).links;
  await page.goto(link);
  await expectPage('Elija una nueva contraseña');
  await choosePassword('otras tres palabras');
  await expectPage('Las contraseñas no coinciden');
  await choosePassword(NEW_PASSWORD);
  await expectPage('Contraseña guardada');
  await page.goto(link);
  await expectPage('Este enlace ya no funciona');

  const [reader] = await server.rows('select id, email from users where email = $1', [
    logins.supervisor.email,
  ]);
  await page.goto(
    `${server.url}/mail/settings?token=${await createSettingsToken(server.services, reader)}`,
  );
  await page.getByRole('checkbox', { name: 'Resumen diario' }).uncheck();
  await page.getByRole('button', { name: 'Guardar' }).click();
  await expectPage('Sus preferencias se guardaron.');
});
