import {
  captureRefusal,
  datedAtOf,
  readFence,
  writeRoutes,
  type ClockEventWrite,
} from '@toeboard/domain';
import { bulkInsert } from '../database/statements';
import { inNamedProject, type Subject } from '../writes/subject';

const insertEvents = bulkInsert('clock_events');

/** Every event is kept, whatever came before it. Pairing them flags overlaps and lone Outs. */
export const clockEventSubject: Subject<ClockEventWrite> = {
  type: 'clockEvent',
  schema: writeRoutes.clockEvent.schema,
  singleUseTable: 'clock_events',
  deviceTime: ({ at }) => at,
  locate: inNamedProject,

  open() {
    const rows: object[] = [];
    return {
      refusal: (_body, access) => captureRefusal(access, 'clock'),
      judge: ({ author, body, standing, arrival, receivedAt }) => ({
        ownerId: body.id,
        apply(position) {
          const { distanceM, outsideFence } = readFence(standing, body);
          const arrived = { ...arrival, at: body.at, receivedAt: receivedAt.toISOString() };
          rows.push({
            id: body.id,
            org_id: author.user.orgId,
            project_id: body.projectId,
            position,
            user_id: author.user.id,
            type: body.type,
            at: new Date(body.at),
            dated_at: new Date(datedAtOf(arrived)),
            distance_m: distanceM,
            outside_fence: outsideFence,
          });
          return null;
        },
      }),
      save: (db) => insertEvents(db, rows),
    };
  },
};
