import { captureRefusal, isSerious, writeRoutes, type DefectWrite } from '@toeboard/domain';
import { assetChanges, projectsHolding } from '../assets/changes';
import { findAssets } from '../assets/sql';
import { pendingNotices } from '../notices/queue';
import { findPeople } from '../people/sql';
import { findRecords } from '../records/sql';
import { Refusal } from '../refusal';
import { checkInOrganisation } from '../writes/references';
import { firstColumns, inNamedProject, type Subject } from '../writes/subject';
import { assigneeOf } from './assignee';
import { defectChanges } from './sql';

// A pull adds these from columns. JSON leaves out what is undefined.
const CHANGED_BY_EVENTS = { status: undefined, assigneeId: undefined, dueDate: undefined };

export const defectContentOf = (body: DefectWrite) =>
  JSON.stringify({ ...body, ...CHANGED_BY_EVENTS, media: body.media ?? undefined });

export const defectSubject: Subject<DefectWrite> = {
  type: 'defect',
  schema: writeRoutes.defect.schema,
  singleUseTable: 'defects',
  filesOf: 'defect',
  deviceTime: ({ createdAt }) => createdAt,

  async locate(db, bodies) {
    const stopped = bodies.map(({ severity, assetId }) => (isSerious(severity) ? assetId : null));
    return { ...inNamedProject(db, bodies), alsoLock: await projectsHolding(db, stopped) };
  },

  async open(db, items) {
    const named = (key: 'assetId' | 'assigneeId' | 'sourceRecordId') =>
      items.map(({ body }) => body[key]);
    const [assets, people, sources] = await Promise.all([
      findAssets(db, named('assetId')),
      findPeople(db, named('assigneeId')),
      findRecords(db, named('sourceRecordId')),
    ]);
    const defects = defectChanges();
    const plant = assetChanges();
    const notices = pendingNotices();

    return {
      refusal: (_body, access) => captureRefusal(access, 'defect'),

      judge(item) {
        const { body } = item;
        checkInOrganisation(item, [body.assetId], assets, 'unknown_asset');
        const assigneeId = assigneeOf(item, people);
        // The check that raised it may still be a draft, so it need not be here.
        const source = sources.get(body.sourceRecordId ?? '');
        if (source && source.project_id !== body.projectId) {
          throw new Refusal('invalid', 'sourceRecordId: not a record of this project');
        }
        const asset = assets.get(body.assetId ?? '');
        return {
          ownerId: body.id,
          apply(position, journals) {
            if (asset && isSerious(body.severity))
              plant.note(asset, 'asset.reassessed', item, journals);
            if (body.severity === 'critical') notices.criticalDefect(item, position);
            if (assigneeId) notices.defectAssigned(item, position, assigneeId);
            return defects.add({
              ...firstColumns(item, position),
              asset_id: asset?.id ?? null,
              severity: body.severity,
              status: 'open',
              reopen_count: 0,
              assignee_id: assigneeId ?? null,
              due_date: body.dueDate ?? null,
              content: defectContentOf(body),
              lists_media: body.media != null,
            }).reference;
          },
        };
      },

      save: () => Promise.all([defects.save(db), plant.save(db), notices.save(db)]),
    };
  },
};
