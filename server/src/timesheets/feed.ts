import { nameSql } from '../people/sql';
import type { Feed } from '../pull/feeds';

export const correctionFeed: Feed = {
  list: 'shiftCorrections',
  table: 'shift_corrections',
  visible: 'viewer.sees_clock and (viewer.sees_crew_clock or e.user_id = viewer.id)',
  bytes: 'octet_length(e.body) + 300',
  json: `join_objects(e.body, json_build_object(
    'authorId', e.author_id, 'authorName', ${nameSql('e.author_id')},
    'madeAt', iso_instant(e.made_at), 'position', e.position))`,
};
