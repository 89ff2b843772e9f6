import {
  captureRefusal,
  isCheckFor,
  judgeRevision,
  writeRoutes,
  type RecordWrite,
} from '@toeboard/domain';
import { projectsHolding } from '../assets/changes';
import { findAssets } from '../assets/sql';
import type { Db } from '../database/statements';
import { findPeople } from '../people/sql';
import { assetChecks } from '../readiness/checks';
import { Refusal } from '../refusal';
import { createTemplateFinder, type TemplateFinder } from '../templates/cache';
import { checkInOrganisation } from '../writes/references';
import {
  inNamedProject,
  type Admitted,
  type Batch,
  type Item,
  type Subject,
} from '../writes/subject';
import { assetIdsOf, attendeeIdsOf, checkedContent, checkSameRecord, workingDay } from './checks';
import { editedAtMs, newRecord, revisedColumns } from './columns';
import { loadKnownRecords } from './known-records';
import { recordChanges, type RecordRow } from './sql';

const checkedAssetId = ({ kind, assetId }: RecordWrite) => (kind === 'assetCheck' ? assetId : null);

function compete(stored: RecordRow | undefined, item: Admitted<RecordWrite>) {
  const { id, baseRevision } = item.body;
  const verdict = judgeRevision(
    stored ? { ...stored, updatedAtMs: stored.updated_at.getTime() } : null,
    {
      id,
      baseRevision,
      first: item.first,
      updatedAtMs: editedAtMs(item),
      baseKnown: Boolean(baseRevision && stored?.revisions.includes(baseRevision)),
    },
  );
  if (verdict.outcome === 'waits') throw new Refusal(verdict.code);
  return verdict;
}

async function openBatch(
  db: Db,
  items: Item<RecordWrite>[],
  findTemplates: TemplateFinder,
): Promise<Batch<RecordWrite>> {
  const bodies = items.map(({ body }) => body);
  const [known, templateOf, assets, people] = await Promise.all([
    loadKnownRecords(db, items),
    findTemplates(db, bodies),
    findAssets(db, bodies.flatMap(assetIdsOf)),
    findPeople(db, bodies.flatMap(attendeeIdsOf)),
  ]);
  const records = recordChanges();
  const checks = assetChecks();

  return {
    refusal: ({ kind }, access) => captureRefusal(access, kind),

    judge(item) {
      const { body } = item;
      const date = workingDay(item, known.named(body.id));
      const stored = known.named(body.id) ?? known.diaryOf(item, date);
      if (stored) checkSameRecord(item, stored, date);
      const reading = { date, content: checkedContent(item, templateOf) };
      checkInOrganisation(item, assetIdsOf(body), assets, 'unknown_asset');
      checkInOrganisation(item, attendeeIdsOf(body), people, 'unknown_person');
      const verdict = compete(stored, item);
      const conflict = verdict.outcome === 'loses' ? verdict.code : undefined;

      const asset = assets.get(checkedAssetId(body) ?? '');
      const template = templateOf(item.author.user.orgId, body);
      const fields = template?.fields ?? [];
      const fitsAsset = Boolean(asset && template && isCheckFor(template, asset));
      // Mending a returned check is paperwork, not another look at the machine.
      const isNewCheck = fitsAsset && !conflict && stored?.asset_id !== asset?.id;

      return {
        ownerId: stored?.id ?? body.id,
        conflict,
        apply(position, journals) {
          const row = stored ?? records.add(newRecord(item, reading, position));
          if (stored)
            records.change(row, { ...revisedColumns(row, item, reading, verdict), position });
          known.name(body.id, row);
          // The content keeps the id that was signed, which may be an alias.
          row.asset_id = assets.get(row.asset_id ?? '')?.id ?? row.asset_id;
          if (asset) checks.note(asset, { item, fields, isNewCheck }, journals);
          return row.reference;
        },
      };
    },

    save: () => Promise.all([records.save(db), known.saveAliases(), checks.save(db)]),
  };
}

export function createRecordSubject(): Subject<RecordWrite> {
  const findTemplates = createTemplateFinder();
  return {
    type: 'record',
    schema: writeRoutes.record.schema,
    filesOf: 'record',
    deviceTime: ({ submittedAt, updatedAt }) => submittedAt ?? updatedAt,
    async locate(db, bodies) {
      const alsoLock = await projectsHolding(db, bodies.map(checkedAssetId));
      return { ...inNamedProject(db, bodies), alsoLock };
    },
    open: (db, items) => openBatch(db, items, findTemplates),
  };
}
