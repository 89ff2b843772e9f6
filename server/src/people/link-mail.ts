import { idSchema, type User } from '@toeboard/domain';
import { audienceRefusal, CONSOLE_PATH, INVITATION_DAYS } from '@toeboard/domain/admin';
import { z } from 'zod';
import { createPasswordLink } from '../auth/password-links';
import { statement, type Db } from '../database/statements';
import { days } from '../durations';
import type { Backend, Services } from '../services';
import { USER_JSON } from './sql';

export const LINK_MAIL_JOB = 'link_mail';

const payloadSchema = z.object({ userId: idSchema, invitation: z.boolean() });

// These wait behind other jobs, so a large import delays nobody who has forgotten a password.
const addJobs = statement(`
  select from graphile_worker.add_jobs(array(
    select json_populate_record(null::graphile_worker.job_spec, json_build_object(
      'identifier', $1::text, 'job_key', $1 || id::text, 'priority', 1,
      'payload', json_build_object('userId', id, 'invitation', $3::boolean)))
    from unnest($2::uuid[]) id))`);

const selectRecipient = statement<{ user: User; invited: boolean }>(`
  select ${USER_JSON} as user, u.password_hash is null as invited
  from users u join organisations o on o.id = u.org_id where u.id = $1 and u.active`);

/** Queued in the transaction that asks for them, so that neither exists without the other. */
export const queueLinkMails = (db: Db, userIds: readonly string[], invitation: boolean) =>
  addJobs(db, LINK_MAIL_JOB, userIds, invitation);

export type LinkBackend = Backend & Pick<Services, 'settings'>;

export const createLastingLink = (backend: LinkBackend, userId: string) =>
  createPasswordLink(backend, userId, days(INVITATION_DAYS));

const LASTS = `It works once, for ${INVITATION_DAYS} days.`;

const invitationTo = (user: User, link: string, publicUrl: string) => ({
  subject: `${user.orgName} has invited you to Toeboard`,
  paragraphs: [
    `${user.orgName} keeps its safety checks and site records in Toeboard.`,
    `Open this link to choose your password. ${LASTS}`,
    link,
    `Then sign in to the Toeboard app on your phone. If it asks for a server, enter ${publicUrl}`,
    ...(audienceRefusal(user, 'staff')
      ? []
      : [`On a computer, sign in at ${new URL(CONSOLE_PATH, publicUrl).href}`]),
  ],
});

const resetFor = (user: User, link: string) => ({
  subject: 'Choose a new Toeboard password',
  paragraphs: [
    `An admin at ${user.orgName} has sent you this link to choose a new password. ${LASTS}`,
    link,
    'Any work that is waiting on your phone stays there until you sign in again.',
  ],
});

/** The link is made here, so the queue holds no secret. */
export async function mailLink(services: Services, payload: unknown) {
  const { userId, invitation } = payloadSchema.parse(payload);
  const [recipient] = await selectRecipient(services.pool, userId);
  if (!recipient || (invitation && !recipient.invited)) return;
  const { user } = recipient;
  const link = await createLastingLink(services, userId);
  const write = invitation ? invitationTo : resetFor;
  const { subject, paragraphs } = write(user, link, services.settings.publicUrl);
  const text = [`Hello ${user.name},`, ...paragraphs].join('\n\n');
  await services.mailer.send({ to: user.email, subject, text });
}
