import logins from '../../../dev/logins.json' with { type: 'json' };
import { button, confirm, dialog, expect, expectAccessible, rows, test, tick } from './support';

test('a worker turns mail off from its link, and a supervisor in the console', async ({
  desk,
  server,
}) => {
  const page = await desk('supervisor', 'records?status=submitted&search=Canal+side+Tomasz');
  await rows(page).getByRole('link').first().click();
  await button(page, 'Return').click();
  await dialog(page).getByRole('textbox').fill('Add the <b>tag</b> number');
  await confirm(page, 'Return record');

  const mail = await server.mail.nextTo(logins.worker.email);
  const inbox = await page.context().newPage();
  await inbox.setViewportSize({ width: 360, height: 740 });
  await inbox.setContent(mail.html);
  await expect(inbox.getByText('Add the <b>tag</b> number')).toBeVisible();
  await expectAccessible(inbox);
  await inbox.getByRole('link', { name: 'Choose which mail you get' }).click();
  await expect(inbox.getByRole('checkbox')).toHaveCount(2);
  await tick(inbox, /^Returned records/).uncheck();
  await button(inbox, 'Save').click();
  await expect(inbox.getByRole('status')).toHaveText('Your choices are saved.');
  await expectAccessible(inbox);

  await button(page, /^Sarah Okafor/).click();
  await page.getByRole('menuitem', { name: 'Mail settings' }).click();
  await page.getByRole('switch', { name: 'Daily digest' }).click();
  await expect
    .poll(() => server.rows('select muted from mail_settings order by 1'))
    .toEqual([{ muted: ['digest'] }, { muted: ['recordReturned'] }]);
  await expectAccessible(page);
});
