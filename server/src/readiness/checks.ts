import { failedItemsOf, type Field, type RecordWrite } from '@toeboard/domain';
import { assetChanges } from '../assets/changes';
import type { AssetRow } from '../assets/sql';
import { bulkInsertNew, type Db } from '../database/statements';
import type { Journals } from '../journal/journal';
import type { Admitted } from '../writes/subject';

const insertChecks = bulkInsertNew('asset_checks');
const insertFailures = bulkInsertNew('check_failures');

interface Revision {
  item: Admitted<RecordWrite>;
  fields: readonly Field[];
  isNewCheck: boolean;
}

/** What checks say of their assets. Any revision can add a failure, and none takes one away. */
export function assetChecks() {
  const assets = assetChanges();
  const checks: object[] = [];
  const failures: object[] = [];
  return {
    note(asset: AssetRow, { item, fields, isNewCheck }: Revision, journals: Journals) {
      const { body, actedAt: at } = item;
      const check = { asset_id: asset.id, record_id: body.id, template_id: body.templateId, at };
      const failed = failedItemsOf(fields, body.answers);
      failures.push(...failed.map((each) => ({ ...check, ...each, field_key: each.fieldKey })));
      if (isNewCheck) {
        checks.push(check);
        if (!asset.last_check_at || asset.last_check_at < at) asset.last_check_at = at;
        assets.note(asset, 'asset.checked', item, journals);
      } else if (failed.length > 0) assets.note(asset, 'asset.reassessed', item, journals);
    },
    /** It must follow the saving of the records. */
    save: (db: Db) =>
      Promise.all([insertChecks(db, checks), insertFailures(db, failures), assets.save(db)]),
  };
}
