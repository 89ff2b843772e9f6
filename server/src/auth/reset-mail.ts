import { idSchema } from '@toeboard/domain';
import { z } from 'zod';
import { statement } from '../database/statements';
import { hours } from '../durations';
import { wordsIn } from '../locales/words';
import type { Backend, Services } from '../services';
import { createPasswordLink } from './password-links';
import { resetMailThrottle } from './throttles';

export const RESET_MAIL_JOB = 'reset_mail';

const payloadSchema = z.object({ userId: idSchema.nullable(), tags: z.array(z.string()) });

const addJob = statement(`
  select from graphile_worker.add_job($1, json_build_object(
    'userId', (select id from users where email = $2), 'tags', $3::text[]))`);

const selectPerson = statement<{ id: string; name: string; email: string; locale: string | null }>(
  'select id, name, email, locale from users where id = $1 and active',
);

/** Does the same work for every address, so that the reply cannot tell who has an account. */
export async function askForResetMail(backend: Backend, email: string, tags: string[]) {
  if (!(await resetMailThrottle.allows(backend, email))) return;
  await addJob(backend.pool, RESET_MAIL_JOB, email, tags);
}

/** The link is made here, so the queue holds no secret and a delayed mail still gets a full hour. */
export async function mailResetLink(services: Services, payload: unknown) {
  const { userId, tags } = payloadSchema.parse(payload);
  const [person] = await selectPerson(services.pool, userId);
  if (!person) return;
  const link = await createPasswordLink(services, person.id, hours(1));
  // Someone who has never signed in has stored no language of their own.
  const { t } = wordsIn(...tags, person.locale);
  await services.mailer.send({
    to: person.email,
    subject: t('mail.reset.subject'),
    text: [
      t('mail.hello', { name: person.name }),
      t('mail.reset.open'),
      link,
      t('mail.reset.unasked'),
    ].join('\n\n'),
  });
}
