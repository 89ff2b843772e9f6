import {
  accessOf,
  documentRefusal,
  mayView,
  seesCrewClockEvents,
  visibleRecordKinds,
  type PullPage,
  type User,
} from '@toeboard/domain';

/** One of a page's lists. Its SQL sees a row of `table` as `e`, and also `viewer` and `span`. */
export interface Feed {
  list: keyof PullPage;
  /** It must have a `position`, which no other row of the same stage shares. */
  table: string;
  journalColumn?: 'org_id';
  visible: string;
  /** Roughly how long `json` is, without building it. */
  bytes: string;
  json: string;
}

/** It takes the first parameters of a statement, from `viewerValues`. */
export const VIEWER_SQL = `(
  select $1::uuid as id, $2::text[] as record_kinds, $3::boolean as sees_assets,
    $4::boolean as sees_documents, $5::boolean as sees_defects, $6::boolean as sees_clock,
    $7::boolean as sees_crew_clock) viewer`;

export function viewerValues(user: User) {
  // Grants decide what a member may do, never what they see.
  const access = accessOf(user, { grants: [] });
  return [
    user.id,
    visibleRecordKinds(access),
    mayView(access, 'assetCheck'),
    !documentRefusal(access),
    mayView(access, 'defect'),
    mayView(access, 'clock'),
    seesCrewClockEvents(access),
  ];
}
