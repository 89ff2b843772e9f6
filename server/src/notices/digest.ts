import { dayInZone, daySchema, idSchema, isDigestTime } from '@toeboard/domain';
import { z } from 'zod';
import { statement } from '../database/statements';
import { uncompiled } from '../database/transactions';
import { updateListings } from '../listings/follow';
import type { Backend, Services } from '../services';
import { digestLines } from './digest-lines';
import { findReader, sendLetter } from './reader';

export const DIGEST_JOB = 'digest_mail';

const payloadSchema = z.object({ userId: idSchema, projectId: idSchema, day: daySchema });

const selectProjects = statement<{ id: string; time_zone: string; marked: string | null }>(`
  select p.id, p.time_zone, to_json(m.day) as marked
  from projects p left join digest_marks m on m.project_id = p.id
  where not p.archived order by p.id`);

// Only the process whose statement moves a mark queues that day's mail. It waits behind other jobs.
const claimAndQueue = statement(`
  with due as (select * from json_to_recordset($2) as due (id uuid, day date, send boolean)),
  claimed as (
    insert into digest_marks as mark select id, day from due
    on conflict (project_id) do update set day = excluded.day where mark.day < excluded.day
    returning project_id)
  select from graphile_worker.add_jobs(array(
    select json_populate_record(null::graphile_worker.job_spec, json_build_object(
      'identifier', $1::text, 'priority', 1,
      'payload', json_build_object('userId', u.id, 'projectId', due.id, 'day', due.day)))
    from claimed join due on due.id = claimed.project_id and due.send
    join members m on m.project_id = due.id
    join users u on u.id = m.user_id and u.role = 'supervisor'))`);

/** Queues the digests of every project whose morning has come. A new project's begin the next day. */
export async function queueDigests({ pool, time }: Backend) {
  const nowMs = time.now();
  const due = (await selectProjects(pool)).flatMap(({ id, time_zone, marked }) => {
    const day = dayInZone(nowMs, time_zone);
    if (!marked) return { id, day, send: false };
    return marked < day && isDigestTime(nowMs, time_zone) ? { id, day, send: true } : [];
  });
  if (due.length > 0) await claimAndQueue(pool, DIGEST_JOB, JSON.stringify(due));
}

export async function mailDigest(services: Services, payload: unknown) {
  const { day, ...address } = payloadSchema.parse(payload);
  const reader = await findReader(services, address);
  // After a day without a mail server, only the new digest is worth reading.
  if (!reader?.wanted.includes('digest') || reader.site.today !== day) return;
  const { site, consoleLink } = reader;
  const { t } = reader.words;
  await updateListings(services.pool, site.orgId);
  const lines = await uncompiled(services.pool, (db) => digestLines(db, reader));
  if (!lines[0]) return;
  await sendLetter(services, reader, 'digest', day, {
    subject: t('mail.digest.subject', { project: site.name, first: lines[0].label }),
    heading: t('mail.digest.heading'),
    lead: t('mail.digest.lead'),
    lines,
    next: {
      label: t('mail.open.dashboard'),
      href: consoleLink('dashboard', { projectId: site.id }),
    },
  });
}
