import type { Feed } from '../pull/feeds';
import type { Work } from './work';

/** For rows that cannot move on in the journal: sends one again to the phones that have passed it. */
export function onceAnonymised(
  { list, table, visible, bytes, json }: Feed,
  type: Work['type'],
): Feed {
  const ofOriginal = (value: string) => `(
    select ${value}
    from (select * from ${table} where project_id = e.project_id and position = e.original) e)`;
  return {
    list,
    table: 'redactions',
    visible: `e.type = '${type}' and e.original <= span.after and ${ofOriginal(visible)}`,
    bytes: ofOriginal(bytes),
    json: ofOriginal(json),
  };
}

/** SQL for the hash that the write of the entry `e` should have now. */
export const VOUCHED_HASH = `coalesce((
  select content_hash from journal_entries where journal_id = e.journal_id and position = (
    select max(position) from redactions where project_id = e.journal_id and original = e.position)),
  e.content_hash)`;
