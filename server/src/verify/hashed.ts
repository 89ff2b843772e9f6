import { writeRoutes } from '@toeboard/domain';
import { freezeNatively, sha256 } from '../hashing';
import { VOUCHED_HASH } from '../privacy/sql';
import { allEqual, atEntry, inProject, onTopic, type Evidence } from './evidence';

// What the journal holds a hash of.

type Authored = { body: string; author_id: string; subject_id: string };

const isAsJournalled: Evidence<Authored>['agrees'] = (row, entry) =>
  allEqual(
    [sha256(row.body), entry.content_hash],
    [row.author_id, entry.actor_id],
    [row.subject_id, entry.subject_id],
  );

const firstHashOf = (body: string) =>
  (JSON.parse(body) as { anonymisedFrom?: string }).anonymisedFrom;

const write: Evidence<Authored & { hash: string; vouched: string; action: string }> = {
  noun: 'write',
  when: onTopic(...Object.keys(writeRoutes)),
  row: `select body, hash, author_id, owner_id as subject_id, ${VOUCHED_HASH} as vouched, type || case
      when conflict is not null then '.conflicted' when taken_in then '.takenIn' else '.accepted' end as action
    from ${atEntry('writes')}`,
  all: inProject('writes'),
  agrees: (row, entry) =>
    isAsJournalled(row, { ...entry, content_hash: row.vouched }) &&
    (row.vouched === row.hash || firstHashOf(row.body) === row.hash) &&
    allEqual([row.hash, entry.content_hash], [row.action, entry.action]),
};

const redaction: Evidence<{ subject_id: string }> = {
  noun: 'redaction',
  when: `e.action ~ '^(record|defect|clockEvent|shift)[.]anonymised'`,
  row: `select (select subject_id from journal_entries where journal_id = project_id and position = original)
    from ${atEntry('redactions')}`,
  all: inProject('redactions'),
  agrees: (row, entry) => row.subject_id === entry.subject_id,
};

const erasure: Evidence<{ sha256: string }> = {
  noun: 'erasure',
  when: `e.action = 'media.anonymised'`,
  row: `select sha256 from media
    where id = e.subject_id and project_id = e.journal_id and erased_by = e.position`,
  all: `${inProject('media')} and erased_by is not null`,
  agrees: (row, entry) => row.sha256 === entry.content_hash,
};

const shiftCorrection: Evidence<Authored> = {
  noun: 'shift correction',
  when: onTopic('shift'),
  row: `select body, author_id, user_id as subject_id from ${atEntry('shift_corrections')}`,
  all: inProject('shift_corrections'),
  agrees: isAsJournalled,
};

const upload: Evidence<{ id: string; sha256: string; author_id: string; named: boolean }> = {
  noun: 'upload',
  when: onTopic('media'),
  row: `select id, sha256, author_id, not declared or exists (
      select from writes w where w.owner_id = coalesce(record_id, defect_id)
        and strpos(w.body, media.id::text) > 0 and strpos(w.body, media.sha256) > 0) as named
    from ${atEntry('media')}`,
  all: `${inProject('media')} and remote_key is not null`,
  agrees: (row, entry) =>
    row.named &&
    allEqual(
      [row.sha256, entry.content_hash],
      [row.id, entry.subject_id],
      [row.author_id, entry.actor_id],
    ),
};

/** For what is numbered from 1 by the entries that `actions` lists, each of which hashed the row. */
function numbered(noun: string, actions: string, select: string, all: string): Evidence<object> {
  const turn = `(
    select count(*) from journal_entries where subject_id = e.subject_id and changes_set_up(action)
      and action in (${actions}) and position <= e.position)`;
  return {
    noun,
    when: `e.action in (${actions})`,
    row: `${select} = ${turn}`,
    all,
    agrees: (row, entry) => freezeNatively(row).hash === entry.content_hash,
  };
}

const templateVersion = numbered(
  'template version',
  `'template.published'`,
  `select id, org_id as "orgId", kind, version, title, fields, content, asset_type as "assetType",
     induction
   from template_versions where id = e.subject_id and version`,
  'template_versions where org_id = $1',
);

const documentRevision = numbered(
  'document revision',
  `'document.added', 'document.revised'`,
  `select document_id as id, revision, sha256
   from document_revisions where document_id = e.subject_id and revision`,
  inProject('document_revisions join documents on id = document_id'),
);

export const hashedEvidence: Evidence[] = [
  write,
  redaction,
  upload,
  erasure,
  shiftCorrection,
  templateVersion,
  documentRevision,
];
