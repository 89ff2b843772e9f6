import { revokeApiKeys } from '../api-keys/operations';
import { statement } from '../database/statements';
import { newToken, sha256 } from '../hashing';
import { changeSetUp, type SetUpScope } from '../journal/set-up-change';
import { Refusal } from '../refusal';
import type { Backend, Services } from '../services';
import { hashPassword } from './passwords';
import { loginThrottle } from './throttles';

export const PASSWORD_PAGE_PATH = '/auth/password';

export interface LinkOwner {
  id: string;
  orgId: string;
  email: string;
  /** They have never had a password. */
  invited: boolean;
}

const insertLink = statement(
  'insert into password_links (hash, user_id, expires_at) values ($1, $2, $3)',
);

const selectOwner = statement<LinkOwner>(`
  select u.id, u.org_id as "orgId", u.email, u.password_hash is null as invited
  from password_links l join users u on u.id = l.user_id
  where l.hash = $1 and l.expires_at > $2 and u.active`);

export const deleteLinksOf = statement<{ hash: string }>(
  'delete from password_links where user_id = $1 returning hash',
);

const updatePassword = statement('update users set password_hash = $2 where id = $1');

const endSignIns = statement(`
  with handovers as (delete from bearer_tokens where user_id = $1 and purpose = 'handover'),
    browsers as (delete from console_sessions where user_id = $1)
  update sessions set ended = true where user_id = $1 and not ended`);

/** Ends whatever someone who knew the old password could have made with it. */
export async function replacePassword(
  scope: SetUpScope,
  { id, orgId }: Pick<LinkOwner, 'id' | 'orgId'>,
  passwordHash: string,
) {
  await updatePassword(scope.db, id, passwordHash);
  await endSignIns(scope.db, id);
  await revokeApiKeys(scope, orgId, { madeBy: id });
}

/** A one-time link to the page on which this person chooses a password. */
export async function createPasswordLink(
  { pool, time, settings }: Backend & Pick<Services, 'settings'>,
  userId: string,
  lifeMs: number,
) {
  const token = newToken();
  await insertLink(pool, sha256(token), userId, new Date(time.now() + lifeMs));
  return `${settings.publicUrl.replace(/\/$/, '')}${PASSWORD_PAGE_PATH}?token=${token}`;
}

export async function ownerOfLink({ pool, time }: Backend, token: string): Promise<LinkOwner> {
  const [owner] = await selectOwner(pool, sha256(token), new Date(time.now()));
  if (!owner) throw new Refusal('link_expired');
  return owner;
}

/** Uses up all of the person's links, and ends all of their sign-ins. */
export async function setPasswordByLink(backend: Backend, token: string, password: string) {
  const owner = await ownerOfLink(backend, token);
  const passwordHash = await hashPassword(password);
  await changeSetUp(backend, owner, [], async (scope) => {
    const { db, log } = scope;
    const links = await deleteLinksOf(db, owner.id);
    if (!links.some(({ hash }) => hash === sha256(token))) throw new Refusal('link_expired');
    await replacePassword(scope, owner, passwordHash);
    await loginThrottle.clear(db, owner.email);
    log(owner.orgId, 'person.passwordSet', owner.id, { id: owner.id });
  });
}
