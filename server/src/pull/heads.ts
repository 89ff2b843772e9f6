import type { Grant } from '@toeboard/domain';
import { tokenReader } from '../auth/callers';
import type { Place } from '../journal/journal';

/** The end of a journal. */
export interface Head extends Place {
  id: string;
  grants: Grant[];
}

export interface Heads {
  organisation: Head;
  /** The caller's projects, by number. `changedAt` is a position in the organisation's journal. */
  projects: (Head & { changedAt: number })[];
  lastSyncAtMs: number | null;
}

const HEAD_FIELDS = `'id', j.id, 'number', j.number, 'position', j.position, 'hash', j.hash`;

/** The sign-in check, and everything else that a pull with nothing new needs, in one query. */
export const readTokensWithHeads = tokenReader<Heads>(`
  'organisation', (
    select json_build_object(${HEAD_FIELDS}, 'grants', '[]'::json)
    from journals j where j.id = o.id),
  'projects', (
    select coalesce(json_agg(own.head order by own.number), '[]')
    from current_members m, lateral (
      select j.number,
        json_build_object(${HEAD_FIELDS}, 'grants', m.grants, 'changedAt', m.changed_at) as head
      from journals j where j.id = m.project_id offset 0) own
    where m.user_id = u.id),
  'lastSyncAtMs', (
    select date_part('epoch', last_sync_at) * 1000
    from devices where user_id = u.id and id = t.device_id)`);
