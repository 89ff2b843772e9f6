import { forgotSchema } from '@toeboard/domain';
import { statement } from '../database/statements';
import { hours } from '../durations';
import type { Backend, Services } from '../services';
import { createPasswordLink } from './password-links';
import { resetMailThrottle } from './throttles';

export const RESET_MAIL_JOB = 'reset_mail';

const addJob = statement('select from graphile_worker.add_job($1, $2)');

const selectPerson = statement<{ id: string; name: string }>(
  'select id, name from users where email = $1 and active',
);

/** Does the same work for every address, so that the reply cannot tell who has an account. */
export async function askForResetMail(backend: Backend, email: string) {
  if (!(await resetMailThrottle.allows(backend, email))) return;
  await addJob(backend.pool, RESET_MAIL_JOB, { email });
}

/** The link is made here, so the queue holds no secret and a delayed mail still gets a full hour. */
export async function mailResetLink(services: Services, payload: unknown) {
  const { email } = forgotSchema.parse(payload);
  const [person] = await selectPerson(services.pool, email);
  if (!person) return;
  const link = await createPasswordLink(services, person.id, hours(1));
  await services.mailer.send({
    to: email,
    subject: 'Reset your Toeboard password',
    text: [
      `Hello ${person.name},`,
      'Open this link to choose a new password. It works once, for one hour.',
      link,
      'If you did not ask for this, ignore this message. Your password stays as it is.',
    ].join('\n\n'),
  });
}
