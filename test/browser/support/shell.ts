import { expect } from '@playwright/test';
import logins from '../../../dev/logins.json' with { type: 'json' };
import type { Phone } from './phone';
import type { TestServer } from './server';

export const banner = ({ page }: Phone) =>
  page.getByTestId('sync-banner').filter({ visible: true });

export const heading = ({ page }: Phone, name: string) => page.getByRole('heading', { name });

export const openMe = ({ page }: Phone) =>
  page.getByRole('tab', { name: 'Me', exact: true }).click();

/** Signs in, opens a project and waits for the first sync to end. */
export async function arrive(phone: Phone, who: keyof typeof logins, project = 'Calico Wharf') {
  await phone.signIn(who);
  await phone.page.getByRole('button', { name: project }).click();
  await expect(heading(phone, project)).toBeVisible();
  await expect(banner(phone)).toContainText('All synced');
  return phone;
}

/** The ids that an admin's change to a demo user at Calico Wharf needs. */
export async function membershipOf(server: TestServer, who: keyof typeof logins) {
  const [row] = await server.rows(
    `select u.id, u.org_id, p.id as project_id from users u, projects p
     where u.email = $1 and p.name = 'Calico Wharf'`,
    [logins[who].email],
  );
  return { by: { orgId: row.org_id, id: null }, userId: row.id, projectId: row.project_id };
}
