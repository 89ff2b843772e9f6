import { nameSql } from '../people/sql';
import type { Feed } from '../pull/feeds';

export const clockEventFeed: Feed = {
  list: 'clockEvents',
  table: 'clock_events',
  visible: 'viewer.sees_clock and (viewer.sees_crew_clock or e.user_id = viewer.id)',
  bytes: '600',
  json: `(
    select join_objects(w.body, json_build_object(
      'userId', e.user_id, 'userName', ${nameSql('e.user_id')}, 'outsideFence', e.outside_fence,
      'distanceM', e.distance_m, 'receivedAt', iso_instant(w.received_at),
      'clockErrorMs', w.clock_error_ms, 'takenIn', w.taken_in))
    from writes w where w.project_id = e.project_id and w.position = e.position)`,
};
