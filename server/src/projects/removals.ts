import { statement } from '../database/statements';
import type { Feed } from '../pull/feeds';

/** Takes the project, the id of what left it, its type and the journal position. */
export const noteRemoval = statement(
  'insert into removals (project_id, id, type, position) values ($1, $2, $3, $4)',
);

/** Takes the project and the id of what has come back to it. */
export const forgetRemoval = statement('delete from removals where project_id = $1 and id = $2');

export const removalFeed: Feed = {
  list: 'removals',
  table: 'removals',
  visible: `span.after > 0
    and case e.type when 'asset' then viewer.sees_assets else viewer.sees_documents end`,
  bytes: '130',
  json: `json_build_object('type', e.type, 'projectId', e.project_id, 'id', e.id)`,
};
