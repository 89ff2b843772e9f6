import { heldReplySchema, heldReportSchema, type HeldReply } from '@toeboard/domain';
import { statement } from '../database/statements';
import { replies, type Routes } from '../http/routes';

const replaceReport = statement<HeldReply['decisions'][number]>(`
  with reported as (
    update devices set held = $3, held_reported_at = $4 where user_id = $1 and id = $2)
  select hash, decision from handover_decisions
  where user_id = $1 and hash in (select unnest($5::sha256[])) order by position`);

export const handoverRoutes: Routes = (app, { pool, time }, guards) => {
  app.post(
    '/sync/held',
    {
      onRequest: guards.signedInOrHandingOver,
      schema: {
        summary: 'Report the work that this phone holds, and get an admin’s decisions on it',
        body: heldReportSchema,
        response: replies(heldReplySchema),
      },
    },
    async ({ caller: { user, deviceId }, body }) => {
      const hashes = body.writes.map(({ hash }) => hash);
      const now = new Date(time.now());
      return { decisions: await replaceReport(pool, user.id, deviceId, body, now, hashes) };
    },
  );
};
