import { lookup, type Db } from '../database/statements';
import type { Journal, Journals } from '../journal/journal';
import type { Item } from './subject';
import { redeemVoucher, type FirstStoring } from './vouchers';

interface Numbered {
  project_id: string;
  reference: number;
}

const selectInUse = lookup<Numbered, Numbered>(
  'project_id uuid, reference integer',
  ['records', 'defects']
    .map(
      (table) => `select project_id, reference from ${table}
        where reference = wanted.reference and project_id = wanted.project_id`,
    )
    .join(' union all '),
);

/** Finds the writes that were stored once before. It asks the database only if there are any. */
export async function openResends(
  db: Db,
  journals: Journals,
  items: readonly Item[],
  projectIds: readonly (string | undefined)[],
) {
  const firstStorings = new Map<Item, FirstStoring>();
  const claims = items.flatMap((item, index) => {
    const journal = item.voucher && journals.get(projectIds[index] ?? '');
    const first = journal && redeemVoucher(journal, item);
    if (!first) return [];
    firstStorings.set(item, first);
    return first.reference ? { project_id: journal.head.id, reference: first.reference } : [];
  });
  const inUse = new Set(
    (await selectInUse(db, claims)).map(({ project_id, reference }) => project_id + reference),
  );

  return {
    firstStoringOf: (item: Item) => firstStorings.get(item) ?? null,

    /** Its own number again, unless newer work took that because the operator left no room. */
    takeReference(item: Item, journal: Journal) {
      const own = firstStorings.get(item)?.reference;
      const reference = journal.takeReference(
        own && !inUse.has(journal.head.id + own) ? own : undefined,
      );
      inUse.add(journal.head.id + reference);
      return reference;
    },
  };
}
