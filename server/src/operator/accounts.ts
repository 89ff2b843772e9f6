import { statement } from '../database/statements';
import { createOrganisation } from '../organisations/operations';
import { invitePerson, issueLink } from '../people/invitations';
import type { LinkBackend } from '../people/link-mail';
import { Refusal } from '../refusal';

const selectAccount = statement<{ id: string; org_id: string; admin: boolean }>(
  'select id, org_id, admin from users where email = $1',
);

/** Gives the link by which the first admin chooses a password. */
export async function foundOrganisation(
  backend: LinkBackend,
  name: string,
  admin: { name: string; email: string },
) {
  // Checked first, since a journal is never deleted and so neither is an organisation.
  if ((await selectAccount(backend.pool, admin.email)).length > 0) throw new Refusal('email_taken');
  const operator = { orgId: (await createOrganisation(backend, { name })).id, id: null };
  const standing = { role: 'supervisor' as const, admin: true, memberships: [] };
  return invitePerson(backend, operator, { ...admin, ...standing, delivery: 'link' });
}

export async function rescueAdmin(backend: LinkBackend, email: string) {
  const [account] = await selectAccount(backend.pool, email);
  if (!account?.admin) throw new Refusal('not_found', 'No admin has this email address.');
  const operator = { orgId: account.org_id, id: null };
  return issueLink(backend, operator, account.id, { delivery: 'link', reset: false });
}
