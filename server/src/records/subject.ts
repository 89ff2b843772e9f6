import { captureRefusal, judgeRevision, writeRoutes, type RecordWrite } from '@toeboard/domain';
import { lastChecks } from '../assets/last-checks';
import { findAssets } from '../assets/sql';
import type { Db } from '../database/statements';
import { findPeople } from '../people/sql';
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
import { assetIdsOf, attendeeIdsOf, checkAnswers, checkSameRecord, workingDay } from './checks';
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
  const checks = lastChecks();

  return {
    refusal: ({ kind }, access) => captureRefusal(access, kind),

    judge(item) {
      const { body } = item;
      const date = workingDay(item, known.named(body.id));
      const stored = known.named(body.id) ?? known.diaryOf(item, date);
      if (stored) checkSameRecord(item, stored, date);
      checkAnswers(item, templateOf);
      checkInOrganisation(item, assetIdsOf(body), assets, 'unknown_asset');
      checkInOrganisation(item, attendeeIdsOf(body), people, 'unknown_person');
      const verdict = compete(stored, item);
      const conflict = verdict.outcome === 'loses' ? verdict.code : undefined;

      const asset = assets.get(checkedAssetId(body) ?? '');
      // Mending a returned check is paperwork, not another look at the machine.
      const isNewCheck = asset && !conflict && stored?.asset_id !== asset.id;

      return {
        ownerId: stored?.id ?? body.id,
        conflict,
        apply(position, journals) {
          const row = stored ?? records.add(newRecord(item, date, position));
          if (stored)
            records.change(row, { ...revisedColumns(row, item, date, verdict), position });
          known.name(body.id, row);
          if (isNewCheck) checks.note(asset, item, journals);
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
      const assets = await findAssets(db, bodies.map(checkedAssetId));
      const alsoLock = [...assets.values()].map((asset) => asset.project_id);
      return { ...inNamedProject(db, bodies), alsoLock };
    },
    open: (db, items) => openBatch(db, items, findTemplates),
  };
}
