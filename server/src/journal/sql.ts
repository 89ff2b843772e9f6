import type { JournalAction } from '@toeboard/domain/admin';
import { nameSql } from '../people/sql';

/** SQL for the times that these were done to one subject: `turn` (from 1), `at` and `actor_name`. */
export const turnsSql = (subjectId: string, ...actions: JournalAction[]) => `(
  select row_number() over (order by position) as turn, at, ${nameSql('actor_id')} as actor_name
  from journal_entries
  where subject_id = ${subjectId} and changes_set_up(action)
    and action in (${actions.map((action) => `'${action}'`).join()}))`;
