import { idSchema, type User } from '@toeboard/domain';
import { audienceRefusal, CONSOLE_PATH, INVITATION_DAYS } from '@toeboard/domain/admin';
import { z } from 'zod';
import { createPasswordLink } from '../auth/password-links';
import { statement, type Db } from '../database/statements';
import { days } from '../durations';
import { wordsIn, type Words } from '../locales/words';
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

const selectRecipient = statement<{ user: User; invited: boolean; locale: string | null }>(`
  select ${USER_JSON} as user, u.password_hash is null as invited, u.locale
  from users u join organisations o on o.id = u.org_id where u.id = $1 and u.active`);

/** Queued in the transaction that asks for them, so that neither exists without the other. */
export const queueLinkMails = (db: Db, userIds: readonly string[], invitation: boolean) =>
  addJobs(db, LINK_MAIL_JOB, userIds, invitation);

export type LinkBackend = Backend & Pick<Services, 'settings'>;

export const createLastingLink = (backend: LinkBackend, userId: string) =>
  createPasswordLink(backend, userId, days(INVITATION_DAYS));

const lasts = ({ t }: Words) => t('mail.lasts', { count: INVITATION_DAYS });

function invitationTo(words: Words, user: User, link: string, publicUrl: string) {
  const { t } = words;
  const organisation = user.orgName;
  return {
    subject: t('mail.invitation.subject', { organisation }),
    paragraphs: [
      t('mail.invitation.lead', { organisation }),
      `${t('mail.invitation.open')} ${lasts(words)}`,
      link,
      t('mail.invitation.phone', { address: publicUrl }),
      ...(audienceRefusal(user, 'staff')
        ? []
        : [t('mail.invitation.console', { address: new URL(CONSOLE_PATH, publicUrl).href })]),
    ],
  };
}

const resetFor = (words: Words, user: User, link: string) => ({
  subject: words.t('mail.newPassword.subject'),
  paragraphs: [
    `${words.t('mail.newPassword.open', { organisation: user.orgName })} ${lasts(words)}`,
    link,
    words.t('mail.newPassword.kept'),
  ],
});

/** The link is made here, so the queue holds no secret. */
export async function mailLink(services: Services, payload: unknown) {
  const { userId, invitation } = payloadSchema.parse(payload);
  const [recipient] = await selectRecipient(services.pool, userId);
  if (!recipient || (invitation && !recipient.invited)) return;
  const { user } = recipient;
  const words = wordsIn(recipient.locale);
  const link = await createLastingLink(services, userId);
  const write = invitation ? invitationTo : resetFor;
  const { subject, paragraphs } = write(words, user, link, services.settings.publicUrl);
  const text = [words.t('mail.hello', { name: user.name }), ...paragraphs].join('\n\n');
  await services.mailer.send({ to: user.email, subject, text });
}
