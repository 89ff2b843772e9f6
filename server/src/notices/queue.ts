import { idSchema, mailKindSchema } from '@toeboard/domain';
import { z } from 'zod';
import { statement, type Db } from '../database/statements';
import type { Admitted } from '../writes/subject';

export const NOTICE_JOB = 'notice_mail';

const noticeKindSchema = mailKindSchema.exclude(['digest']);

/** One person's mail about one write. The queue holds only ids. */
export const noticeSchema = z.object({
  userId: idSchema,
  projectId: idSchema,
  position: z.int(),
  kinds: z.array(noticeKindSchema),
});
export type Notice = z.infer<typeof noticeSchema>;

const addJobs = statement(`
  select from graphile_worker.add_jobs(array(
    select json_populate_record(null::graphile_worker.job_spec, json_build_object(
      'identifier', $1::text,
      'payload', json_build_object('userId', reader.id, 'projectId', n.project_id,
        'position', n.position, 'kinds', array_agg(n.kind))))
    from json_to_recordset($2)
      as n (kind text, project_id uuid, position integer, actor_id uuid, reader_id uuid),
    lateral (
      select n.reader_id as id where n.reader_id is not null
      union all select m.user_id from members m
      where n.reader_id is null and m.project_id = n.project_id
        and (select role from users where id = m.user_id) = 'supervisor' offset 0) reader
    where reader.id <> n.actor_id
    group by reader.id, n.project_id, n.position))`);

/** Gathers a batch's mail, to be queued in its transaction. With none, it runs no statement. */
export function pendingNotices() {
  const rows: object[] = [];

  function add(item: Admitted, position: number, kind: Notice['kinds'][number], readerId?: string) {
    // A write that is resent after a restore was announced the first time.
    if (item.first) return;
    const actor_id = item.author.user.id;
    rows.push({ kind, project_id: item.projectId, position, actor_id, reader_id: readerId });
  }

  return {
    criticalDefect: (item: Admitted, position: number) => add(item, position, 'criticalDefect'),
    defectAssigned: (item: Admitted, position: number, assigneeId: string) =>
      add(item, position, 'defectAssigned', assigneeId),
    recordReturned: (item: Admitted, position: number, authorId: string) =>
      add(item, position, 'recordReturned', authorId),
    async save(db: Db) {
      if (rows.length > 0) await addJobs(db, NOTICE_JOB, JSON.stringify(rows));
    },
  };
}
