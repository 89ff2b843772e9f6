import {
  awaitsEarlierStep,
  defectActionRefusal,
  defectAfter,
  replayRefusal,
  writeRoutes,
  type DefectEventWrite,
  type DefectState,
} from '@toeboard/domain';
import { findPeople } from '../people/sql';
import { Refusal } from '../refusal';
import { predecessor } from '../writes/references';
import { inProjectOf, pulledBytes, type Subject } from '../writes/subject';
import { assigneeOf } from './assignee';
import {
  defectChanges,
  findDefectEvents,
  findDefects,
  insertDefectEvents,
  type DefectRow,
} from './sql';

const stateOf = (row: DefectRow): DefectState => ({
  status: row.status,
  reopenCount: row.reopen_count,
  assigneeId: row.assignee_id,
  dueDate: row.due_date,
});

export const defectEventSubject: Subject<DefectEventWrite> = {
  type: 'defectEvent',
  schema: writeRoutes.defectEvent.schema,
  singleUseTable: 'defect_events',
  filesOf: 'defect',
  deviceTime: ({ at }) => at,
  locate: inProjectOf(findDefects, ({ defectId }) => defectId),

  async open(db, items) {
    const named = (key: 'defectId' | 'assigneeId' | 'followsEventId') =>
      items.map(({ body }) => body[key]);
    const [known, people, followed] = await Promise.all([
      findDefects(db, named('defectId')),
      findPeople(db, named('assigneeId')),
      findDefectEvents(db, named('followsEventId')),
    ]);
    const defectOf = ({ defectId }: DefectEventWrite) => predecessor(known.get(defectId));
    const isEarly = (body: DefectEventWrite) =>
      awaitsEarlierStep(body, {
        reopenCount: defectOf(body).reopen_count,
        eventIds: { has: (id) => followed.get(id)?.defect_id === body.defectId },
      });
    const defects = defectChanges();
    const events: object[] = [];

    return {
      refusal(body, access, replay) {
        const defect = defectOf(body);
        // Who has the defect now says nothing about a step from its past or its future.
        return replay || isEarly(body)
          ? replayRefusal(access, 'defect', { type: 'defectEvent', body })
          : defectActionRefusal(access, stateOf(defect), body.action);
      },

      judge(item) {
        const { body } = item;
        const defect = defectOf(body);
        if (isEarly(body)) throw new Refusal('predecessor_missing');
        const after = defectAfter(stateOf(defect), {
          ...body,
          assigneeId: assigneeOf(item, people),
        });
        return {
          ownerId: defect.id,
          conflict: after ? undefined : 'defect_changed',
          apply(position) {
            followed.set(body.id, { defect_id: defect.id });
            events.push({
              id: body.id,
              defect_id: defect.id,
              project_id: defect.project_id,
              position,
              action: body.action,
              assignee_id: body.assigneeId,
              applied: after !== null,
            });
            const state = after ?? stateOf(defect);
            defects.change(defect, {
              status: state.status,
              reopen_count: state.reopenCount,
              assignee_id: state.assigneeId ?? null,
              due_date: state.dueDate ?? null,
              bytes: defect.bytes + pulledBytes(item),
              position,
            });
            return defect.reference;
          },
        };
      },

      save: () => Promise.all([insertDefectEvents(db, events), defects.save(db)]),
    };
  },
};
