import { randomUUID } from 'node:crypto';
import type { Delivery, Invitation } from '@toeboard/domain/admin';
import { deleteLinksOf, replacePassword } from '../auth/password-links';
import { hashPassword } from '../auth/passwords';
import { statement } from '../database/statements';
import { newToken } from '../hashing';
import { changeSetUp, type Actor, type SetUpScope } from '../journal/set-up-change';
import { passOnLocale } from '../mail/locale';
import { storeMembers } from '../projects/operations';
import { found, Refusal } from '../refusal';
import { createLastingLink, queueLinkMails, type LinkBackend } from './link-mail';
import { storePeople } from './operations';

export type Recruit = Omit<Invitation, 'delivery'> & { id: string };

const selectAccount = statement<{ active: boolean; invited: boolean }>(
  'select active, password_hash is null as invited from users where id = $1 and org_id = $2',
);

interface Issue {
  userIds: string[];
  delivery: Delivery;
  invitation: boolean;
}

async function noteLinks({ db, log }: SetUpScope, by: Actor, issue: Issue) {
  const byMail = issue.delivery === 'mail';
  const action = byMail ? 'person.linkMailed' : 'person.linkHandedOver';
  for (const id of issue.userIds) log(by.orgId, action, id, { id });
  if (byMail) await queueLinkMails(db, issue.userIds, issue.invitation);
}

const linkToHandOver = async (backend: LinkBackend, id: string, delivery: Delivery) =>
  delivery === 'link' ? createLastingLink(backend, id) : null;

/** Adds people who have no password yet. The journals of their projects must be locked. */
export async function enrol(
  scope: SetUpScope,
  by: Actor,
  recruits: Recruit[],
  delivery?: Delivery,
) {
  const people = recruits.map(({ memberships, ...person }) => ({ ...person, active: true }));
  const members = recruits.flatMap(({ id, memberships }) =>
    memberships.map((membership) => ({ ...membership, userId: id })),
  );
  await storePeople(scope, by, people);
  await storeMembers(scope, by, members);
  const userIds = recruits.map(({ id }) => id);
  await passOnLocale(scope.db, by.id, userIds);
  if (delivery) await noteLinks(scope, by, { userIds, delivery, invitation: true });
}

export async function invitePerson(backend: LinkBackend, by: Actor, invitation: Invitation) {
  const { delivery, ...person } = invitation;
  const id = randomUUID();
  const projectIds = person.memberships.map(({ projectId }) => projectId);
  await changeSetUp(backend, by, projectIds, (scope) =>
    enrol(scope, by, [{ ...person, id }], delivery),
  );
  return { id, link: await linkToHandOver(backend, id, delivery) };
}

/** Ends the person's earlier links. A reset also ends their password and their sign-ins. */
export async function issueLink(
  backend: LinkBackend,
  by: Actor,
  id: string,
  { delivery, reset }: { delivery: Delivery; reset: boolean },
) {
  const unknownPassword = reset && (await hashPassword(newToken()));
  await changeSetUp(backend, by, [], async (scope) => {
    const { active, invited } = found((await selectAccount(scope.db, id, by.orgId))[0]);
    if (!active) throw new Refusal('person_disabled');
    await deleteLinksOf(scope.db, id);
    if (unknownPassword && !invited) {
      await replacePassword(scope, { id, orgId: by.orgId }, unknownPassword);
      scope.log(by.orgId, 'person.passwordReset', id, { id });
    }
    await noteLinks(scope, by, { userIds: [id], delivery, invitation: invited });
  });
  return { id, link: await linkToHandOver(backend, id, delivery) };
}
