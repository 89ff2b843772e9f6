import type { Pool } from 'pg';

export interface StoredWrite {
  id: string;
  hash: string;
  type: string;
  authorId: string;
  ownerId: string;
  reference: number | null;
  conflict: string | null;
  takenIn: boolean;
  /** When it came, and how wrong its phone's clock was. */
  arrival: string;
  body: string;
}

const lists = {
  writes: `select id, hash, type, author_id "authorId", owner_id "ownerId", reference, conflict,
    taken_in "takenIn", concat(received_at, ' ', clock_error_ms) arrival, body
    from writes order by project_id, position`,
  files: `select id, author_id "authorId", remote_key "key" from media where remote_key is not null`,
  records: `select id, project_id "projectId", kind, author_id "authorId", reference, status,
    revision, content, losing_revisions losers from records`,
  defects: `select id, project_id "projectId", 'defect' kind, reference, status,
    assignee_id "assigneeId" from defects`,
  clockEvents: `select id, project_id "projectId", 'clock' kind, user_id "authorId" from clock_events`,
  assets: `select id, project_id "projectId", 'asset' kind, iso_instant(last_check_at) "lastCheckAt", tag
    from assets`,
  documents: `select id, project_id "projectId", 'document' kind, revision, md5 from documents
    join (select document_id id, revision, md5 from document_revisions) r using (id, revision)
    where not withdrawn order by name`,
  templates: 'select id, version, published from template_versions',
  journal: 'select action, subject_id "subjectId", content_hash "hash" from journal_entries',
};

export type ServerView = Record<Exclude<keyof typeof lists, 'writes'>, Record<string, never>[]> & {
  writes: StoredWrite[];
};

/** Reads the tables themselves, so that nothing of the server's code comes between. */
export async function readServer(pool: Pool, names = Object.keys(lists)): Promise<ServerView> {
  const columns = names.map(
    (name) => `(select coalesce(json_agg(t), '[]') from (${lists[name]}) t) as "${name}"`,
  );
  return (await pool.query(`select ${columns.join()}`)).rows[0];
}
