import {
  awaitsEarlierStep,
  defectActionRefusal,
  defectAfter,
  defectAfterResent,
  isSerious,
  replayRefusal,
  stopsUse,
  writeRoutes,
  type DefectEventWrite,
  type DefectState,
} from '@toeboard/domain';
import { assetChanges, projectsHolding } from '../assets/changes';
import { findAssets } from '../assets/sql';
import { pendingNotices } from '../notices/queue';
import { findPeople } from '../people/sql';
import { Refusal } from '../refusal';
import { predecessor } from '../writes/references';
import { pulledBytes, type Admitted, type Subject } from '../writes/subject';
import { assigneeOf } from './assignee';
import {
  defectChanges,
  findDefectEvents,
  findDefects,
  insertDefectEvents,
  selectAssignments,
  type DefectRow,
} from './sql';

const stateOf = (row: DefectRow): DefectState => ({
  status: row.status,
  reopenCount: row.reopen_count,
  assigneeId: row.assignee_id,
  dueDate: row.due_date,
});

const assetsStoppedBy = (defects: Map<string, DefectRow>) =>
  [...defects.values()].map(({ severity, asset_id }) => (isSerious(severity) ? asset_id : null));

export const defectEventSubject: Subject<DefectEventWrite> = {
  type: 'defectEvent',
  schema: writeRoutes.defectEvent.schema,
  singleUseTable: 'defect_events',
  filesOf: 'defect',
  deviceTime: ({ at }) => at,

  async locate(db, bodies) {
    const ids = bodies.map(({ defectId }) => defectId);
    const defects = await findDefects(db, ids);
    return {
      projectIds: ids.map((id) => defects.get(id)?.project_id),
      alsoLock: await projectsHolding(db, assetsStoppedBy(defects)),
    };
  },

  async open(db, items) {
    const named = (key: 'defectId' | 'assigneeId' | 'followsEventId') =>
      items.map(({ body }) => body[key]);
    const resentTo = items.flatMap(({ body, voucher }) => (voucher ? { id: body.defectId } : []));
    const [known, people, followed, applied] = await Promise.all([
      findDefects(db, named('defectId')),
      findPeople(db, named('assigneeId')),
      findDefectEvents(db, named('followsEventId')),
      selectAssignments(db, resentTo),
    ]);
    const defectOf = ({ defectId }: DefectEventWrite) => predecessor(known.get(defectId));
    const isEarly = (body: DefectEventWrite) =>
      awaitsEarlierStep(body, {
        reopenCount: defectOf(body).reopen_count,
        eventIds: { has: (id) => followed.get(id)?.defect_id === body.defectId },
      });
    const assets = await findAssets(db, assetsStoppedBy(known));
    const plant = assetChanges();
    const defects = defectChanges();
    const notices = pendingNotices();
    const events: object[] = [];

    function stateAfter(item: Admitted<DefectEventWrite>) {
      const before = stateOf(defectOf(item.body));
      const event = { ...item.body, assigneeId: assigneeOf(item, people) };
      if (!item.first) return defectAfter(before, event);
      if (item.first.conflict) return null;
      const later = applied.flatMap(({ body, receivedAt }) =>
        body.defectId === event.defectId && receivedAt > item.receivedAt ? body : [],
      );
      return defectAfterResent(before, event, later);
    }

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
        if (!item.first && isEarly(body)) throw new Refusal('predecessor_missing');
        const after = stateAfter(item);
        return {
          ownerId: defect.id,
          conflict: after ? undefined : 'defect_changed',
          apply(position, journals) {
            followed.set(body.id, { defect_id: defect.id });
            if (after) applied.push(item);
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
            if (state.assigneeId && state.assigneeId !== defect.assignee_id) {
              notices.defectAssigned(item, position, state.assigneeId);
            }
            const asset = assets.get(defect.asset_id ?? '');
            if (asset && stopsUse(defect) !== stopsUse({ ...defect, ...state })) {
              plant.note(asset, 'asset.reassessed', item, journals);
            }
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

      save: () =>
        Promise.all([
          insertDefectEvents(db, events),
          defects.save(db),
          plant.save(db),
          notices.save(db),
        ]),
    };
  },
};
