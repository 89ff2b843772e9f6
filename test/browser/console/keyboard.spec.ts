import type { Page } from '@playwright/test';
import logins from '../../../dev/logins.json' with { type: 'json' };
import { button, card, dialog, expect, link, row, rows, test, textbox, tick } from './support';
import { expectFocusOn, tabTo } from './support/keyboard';

async function openSection(page: Page, name: string) {
  await tabTo(link(page.getByRole('navigation'), name), 'Enter');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
  await expect(page.getByRole('progressbar')).toBeHidden();
}

test('by keyboard alone, an admin signs in, invites someone and signs out', async ({ desk }) => {
  const page = await desk(null);
  const { keyboard } = page;
  await expectFocusOn(textbox(page, 'Email'));
  await keyboard.type(logins.admin.email);
  await tabTo(textbox(page, 'Password'));
  await keyboard.type(`${logins.admin.password}\n`);
  await link(page, 'Hired high-tip skip loader').waitFor();
  await tabTo(card(page, 'Activity by week').getByRole('link').last());

  await openSection(page, 'People');
  await tabTo(button(page, 'Invite person'), 'Enter');
  await expectFocusOn(textbox(page, 'Full name'));
  await keyboard.type('Inés Ortega');
  await tabTo(textbox(page, 'Email'));
  await keyboard.type('ines@harbourline.example');
  await tabTo(page.getByRole('radio', { name: 'Worker' }), 'ArrowRight');
  await tabTo(tick(page, 'Calico Wharf'), 'Space');
  await tabTo(tick(page, 'Approve records'), 'Space');
  await tabTo(button(page, 'Invite'), 'Enter');
  await expectFocusOn(button(page, 'Invite person'));
  await expect(row(page, 'Inés Ortega')).toContainText(/Supervisor.*Calico Wharf.*Invited/);

  await tabTo(button(page, 'Actions for Tomasz Nowak'), 'Enter');
  await expectFocusOn(page.getByRole('menuitem', { name: 'Edit' }));
  await keyboard.press('Enter');
  await expectFocusOn(textbox(page, 'Full name'));
  await keyboard.press('Escape');
  await expectFocusOn(button(page, 'Actions for Tomasz Nowak'));

  await tabTo(button(page.getByRole('banner'), /Helen Marsh/), 'Enter');
  await expectFocusOn(page.getByRole('menuitem').first());
  await keyboard.press('End');
  await expectFocusOn(page.getByRole('menuitem', { name: 'Sign out' }));
  await keyboard.press('Enter');
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('by keyboard alone, a template is built, reordered and published', async ({
  desk,
  server,
}) => {
  const page = await desk('admin', 'templates');
  const { keyboard } = page;
  await tabTo(button(page, 'New template'), 'Enter');
  await expectFocusOn(textbox(page, 'Title'));
  await keyboard.type('Pump check\n');
  await tabTo(button(page, 'Yes/No'), 'Enter');
  await expectFocusOn(textbox(page, 'Question'));
  await keyboard.type('Guard on?\nHoses sound?\nFuel capped?\nNot wanted');
  await tabTo(button(page, 'Delete question'), 'Enter');
  await expectFocusOn(button(page, 'Undo delete'));

  await tabTo(button(page, /^3\. Fuel capped/), 'Enter');
  await tabTo(button(page, 'Move up'), 'Enter');
  await expectFocusOn(button(page, 'Move up'));
  await tabTo(button(page, /^2\. Fuel capped/), 'Enter');
  await tabTo(button(page, 'Reorder question 2'), 'Space');
  await expect(page.getByText('Place 2 of 3.')).toBeAttached();
  await keyboard.press('ArrowUp');
  await expect(page.getByText('Place 1 of 3.')).toBeAttached();
  await keyboard.press('Space');
  await expectFocusOn(button(page, 'Reorder question 1'));

  await tabTo(button(page, 'Publish'), 'Enter');
  await expectFocusOn(button(page, 'Cancel'));
  await tabTo(button(page, 'Publish version 1'), 'Enter');
  await expect(button(page, 'Publish')).toBeDisabled();
  await expectFocusOn(button(page, 'Actions for Pump check'));
  expect(
    await server.rows(`select fields from template_versions where title = 'Pump check'`),
  ).toMatchObject([
    { fields: [{ label: 'Fuel capped?' }, { label: 'Guard on?' }, { label: 'Hoses sound?' }] },
  ]);
});

test('by keyboard alone, in a narrow window, a record is found and reviewed', async ({ desk }) => {
  const page = await desk('supervisor', 'defects');
  const { keyboard } = page;
  await page.setViewportSize({ width: 400, height: 700 });
  await tabTo(button(page, 'Menu'), 'Enter');
  await openSection(page, 'Records');
  await tabTo(button(page, 'Status'), 'Enter');
  await expectFocusOn(page.getByRole('menuitemcheckbox', { name: 'Submitted' }));
  await keyboard.press('Space');
  await keyboard.press('Escape');
  await expectFocusOn(button(page, 'Status: Submitted'));
  await expect(row(page, 'Approved')).toHaveCount(0);

  const table = card(page, 'Records (scrolls sideways)');
  await tabTo(table, 'ArrowRight');
  await expect(table).not.toHaveJSProperty('scrollLeft', 0);
  await tabTo(rows(page).filter({ hasText: 'Calico Wharf' }).getByRole('link').first(), 'Enter');

  await tabTo(button(page, 'Return'), 'Enter');
  await expectFocusOn(textbox(page, 'What needs changing?'));
  await keyboard.type('Never mind');
  await keyboard.press('Escape');
  await tabTo(button(page, 'Discard changes'), 'Enter');
  await expectFocusOn(button(page, 'Return'));

  await tabTo(button(page, 'Approve'), 'Enter');
  await tabTo(button(dialog(page), 'Approve record'), 'Enter');
  await expect(card(page, 'History')).toContainText(/approved by Sarah Okafor/i);
  await expectFocusOn(page.getByRole('main').locator(':focus'));
});
