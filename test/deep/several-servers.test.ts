import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { MIGRATIONS_DIR } from '../../server/src/folders';
import { codeOf, invitation, office, useLink } from '../../server/test/admin/support';
import { company, post, times } from '../../server/test/support';
import { balanced, eventually, openDeployment } from './support/deployment';

test('three processes that start together share migrations, sign-ins, throttles and jobs', async () => {
  const { addServer, pool, mail } = await openDeployment();
  const any = balanced(await Promise.all(times(3, () => addServer())));
  expect((await pool.query('table migrations')).rows).toHaveLength(
    (await readdir(MIGRATIONS_DIR)).length,
  );
  const { ada, wendy, sam } = await office(any);

  const guess = () => post(any, '/auth/login', { email: sam.email, password: 'a wrong guess' });
  const answers = (await Promise.all(times(30, guess))).map(codeOf).sort();
  expect(answers).toEqual([
    ...times(20, () => 'too_many_attempts'),
    ...times(10, () => 'wrong_credentials'),
  ]);

  const invited = times(30, () => invitation({ delivery: 'mail' }));
  await Promise.all([
    ...invited.map((body) => ada.call('invitePerson', { body })),
    ...times(12, () => post(any, '/auth/forgot', wendy)),
  ]);
  const queued = `select from graphile_worker.jobs where task_identifier in ('link_mail', 'reset_mail')`;
  await eventually(async () => expect((await pool.query(queued)).rowCount).toBe(0));
  expect(mail.messages.flatMap(({ to }) => to).sort()).toEqual(
    [...invited, ...times(5, () => wendy)].map(({ email }) => email).sort(),
  );

  const [link] = (await mail.nextTo(wendy.email)).links;
  const uses = await Promise.all(times(3, () => useLink(any, link)));
  expect(uses.sort()).toEqual(['link_expired', 'link_expired', 'ok']);
  const pulls = await Promise.all(times(3, () => wendy.get('/sync/pull')));
  expect(pulls.map(codeOf)).toEqual(times(3, () => 'signed_out'));
});

/** It never finishes its first answer, nor falls silent for long enough to be given up on. */
async function startEndlessSmtp() {
  const smtp = createServer((socket) => {
    const drip = setInterval(() => socket.write('250-Wait\r\n'), 1_000);
    socket.on('error', () => socket.destroy()).on('close', () => clearInterval(drip));
    socket.resume().write('220 Ready\r\n');
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void smtp.close());
  return smtp;
}

test('a job stays with a process that is slow, and passes to another when that one is killed', async () => {
  const { addServer, pool, mail } = await openDeployment();
  const smtp = await startEndlessSmtp();
  const slow = await addServer({ SMTP_URL: `smtp://127.0.0.1:${smtp.address().port}` });
  const { wendy } = await company(slow);
  await Promise.all([once(smtp, 'connection'), post(slow, '/auth/forgot', wendy)]);
  await addServer();

  const ask = async (sql: string) => (await pool.query(sql)).rows;
  const job = () =>
    ask(
      `select locked_by, attempts from graphile_worker.jobs where task_identifier = 'reset_mail'`,
    );
  async function nextHeartbeat() {
    const last = await ask('table job_runners');
    await eventually(async () => expect(await ask('table job_runners')).not.toEqual(last));
  }
  const before = await job();
  await nextHeartbeat();
  await ask(`update graphile_worker._private_jobs set locked_at = locked_at - interval '1 hour'`);
  await nextHeartbeat();
  await nextHeartbeat();
  expect([await job(), mail.messages]).toEqual([before, []]);

  await slow.kill();
  await ask(`update job_runners set busy_at = busy_at - interval '30 seconds'`);
  expect((await mail.nextTo(wendy.email)).links).toHaveLength(1);
});
