import { mailKindsFor, type MailKind, type User } from '@toeboard/domain';
import { statement, type Db } from '../database/statements';
import { days } from '../durations';
import { newToken, sha256 } from '../hashing';
import { USER_JSON } from '../people/sql';
import { Refusal } from '../refusal';
import type { Backend } from '../services';

export const SETTINGS_PATH = '/mail/settings';
export const UNSUBSCRIBE_PATH = '/mail/unsubscribe';

const LINK_LIFE_MS = days(180);

const selectMuted = statement<{ muted: MailKind[] }>(
  'select muted from mail_settings where user_id = $1',
);

// It mutes $2 and unmutes $3. A kind that the person was not asked about stays as it was.
const changeMuted = statement(`
  insert into mail_settings as own values ($1, $2) on conflict (user_id) do update
  set muted = array(select unnest(own.muted || $2) except select unnest($3::text[]))`);

const insertLink = statement('insert into mail_links values ($1, $2, $3, $4)');

const selectLinkOwner = statement<{ user: User; address_hash: string }>(`
  select ${USER_JSON} as user, l.address_hash
  from mail_links l join users u on u.id = l.user_id join organisations o on o.id = u.org_id
  where l.hash = $1 and l.expires_at > $2 and u.active`);

export async function readWantedMail(db: Db, user: User) {
  const [settings] = await selectMuted(db, user.id);
  return mailKindsFor(user).filter((kind) => !settings?.muted.includes(kind));
}

export async function saveWantedMail(db: Db, user: User, wanted: readonly MailKind[]) {
  const unwanted = mailKindsFor(user).filter((kind) => !wanted.includes(kind));
  await changeMuted(db, user.id, unwanted, wanted);
}

export const stopMail = (db: Db, user: User, kind: MailKind) =>
  changeMuted(db, user.id, [kind], []);

export async function createSettingsToken({ pool, time }: Backend, { id, email }: User) {
  const token = newToken();
  await insertLink(pool, sha256(token), id, sha256(email), new Date(time.now() + LINK_LIFE_MS));
  return token;
}

export async function ownerOfSettingsToken({ pool, time }: Backend, token: string) {
  const [link] = await selectLinkOwner(pool, sha256(token), new Date(time.now()));
  if (!link || link.address_hash !== sha256(link.user.email)) throw new Refusal('link_expired');
  return link.user;
}
