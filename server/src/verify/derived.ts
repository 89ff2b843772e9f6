import { isDeepStrictEqual } from 'node:util';
import {
  defectAfterResent,
  withoutHidden,
  type Field,
  type ClockEventWrite,
  type DefectEventWrite,
  type DefectState,
  type DefectWrite,
  type RecordWrite,
  type ReviewWrite,
  type WriteType,
} from '@toeboard/domain';
import type { DefectRow } from '../defects/sql';
import { defectContentOf } from '../defects/subject';
import type { ListingType } from '../listings/sql';
import { templateColumns } from '../records/checks';
import { recordContentOf } from '../records/columns';
import type { RecordRow } from '../records/sql';
import type { WriteRow } from '../writes/sql';
import { allEqual, atEntry, inProject, onTopic, type Evidence } from './evidence';

// What the server worked out from the writes, and shows to people.

interface Sources {
  content: string;
  writes: WriteRow[];
  /** Each id by which a write may name its asset. */
  asset_ids: string[];
  listed: boolean;
}

const sourcesSql = (...types: WriteType[]) => `(
  select json_agg(w order by position) from writes w
  where owner_id = e.subject_id and type = any ('{${types.join()}}') and conflict is null) as writes,
  array(select id from asset_ids known where known.asset_id = owner.asset_id) as asset_ids`;

const hasAsset = ({ asset_ids }: Sources, assetId: string | null | undefined) =>
  assetId ? asset_ids.includes(assetId) : asset_ids.length === 0;

const bodiesOf = <Body>(writes: WriteRow[], type: WriteType) =>
  writes
    .filter((write) => write.type === type)
    .map((write) => ({ ...write, body: JSON.parse(write.body) as Body }));

const isSameJson = (a: string, b: string) => isDeepStrictEqual(JSON.parse(a), JSON.parse(b));

// Lists, exports and audit packs find work by its listing, so spoiling that would hide it.
const listedSql = (type: ListingType, date: string) => `(
  owner.position > coalesce((select position from listing_marks where journal_id = e.journal_id), 0)
  or exists (
    select from listings l where l.id = owner.id and l.type = '${type}'
      and (l.org_id, l.project_id, l.reference, l.status, l.date)
        = (owner.org_id, owner.project_id, owner.reference, owner.status, ${date}) offset 0)
  ) as listed`;

const OF_SUBJECT = 'where id = e.subject_id and project_id = e.journal_id';

const record: Evidence<RecordRow & Sources & { fields: Field[] | null }> = {
  noun: 'record',
  when: `${onTopic('record')} and not exists (
    select from writes where owner_id = e.subject_id and type = 'record' and position < e.position offset 0)`,
  row: `select *, ${sourcesSql('record', 'review')}, ${listedSql('record', 'owner.date')},
      (select fields from template_versions t where t.id = template_id and version = template_version)
    from records owner ${OF_SUBJECT}`,
  all: inProject('records'),
  agrees(row) {
    const current = bodiesOf<RecordWrite>(row.writes, 'record').at(-1);
    if (!current) return false;
    const { body } = current;
    const review = bodiesOf<ReviewWrite>(row.writes, 'review').find(
      (each) => each.body.revision === current.hash,
    );
    return (
      isSameJson(row.content, recordContentOf(withoutHidden(body, row.fields ?? []))) &&
      hasAsset(row, body.assetId) &&
      row.listed &&
      allEqual(
        [row.revision, current.hash],
        [row.reference, current.reference],
        [row.author_id, current.author_id],
        [row.submitted_at, current.acted_at],
        [row.received_at, current.received_at],
        [row.kind, body.kind],
        [row.date, body.date ?? row.date],
        [row.template_id, templateColumns(body).template_id],
        [row.template_version, templateColumns(body).template_version],
        [row.status, review?.body.decision ?? 'submitted'],
        [row.reviewer_id, review?.author_id],
        [row.review_comment, review?.body.comment || null],
      )
    );
  },
};

const defect: Evidence<DefectRow & Sources> = {
  noun: 'defect',
  when: onTopic('defect'),
  row: `select *, ${sourcesSql('defect', 'defectEvent')}, ${listedSql('defect', 'l.date')}
    from defects owner ${OF_SUBJECT}`,
  all: inProject('defects'),
  agrees(row) {
    const [raised] = bodiesOf<DefectWrite>(row.writes, 'defect');
    if (!raised) return false;
    const steps = bodiesOf<DefectEventWrite>(row.writes, 'defectEvent').map(({ body }) => body);
    // A restore can leave steps in any order, so nothing here depends on one.
    const reached = steps.reduce<DefectState>((state, step) => defectAfterResent(state, step, []), {
      status: 'open',
      reopenCount: 0,
    });
    const assignments = [{ dueDate: null, ...raised.body }, ...steps];
    return (
      isSameJson(row.content, defectContentOf(raised.body)) &&
      hasAsset(row, raised.body.assetId) &&
      row.listed &&
      (!row.assignee_id || assignments.some(({ assigneeId }) => assigneeId === row.assignee_id)) &&
      assignments.some(({ dueDate }) => dueDate === row.due_date) &&
      allEqual(
        [row.reference, raised.reference],
        [row.author_id, raised.author_id],
        [row.received_at, raised.received_at],
        [row.severity, raised.body.severity],
        [row.status, reached.status],
        [row.reopen_count, reached.reopenCount],
      )
    );
  },
};

type Columns = Record<string, unknown>;

/** For a table that repeats some of each write of one type. */
const copyOf = <Body extends { id: string }>(
  noun: string,
  type: WriteType,
  table: string,
  pairsOf: (copy: Columns, body: Body, write: WriteRow) => [unknown, unknown][],
): Evidence<Columns & { write: WriteRow }> => ({
  noun,
  when: onTopic(type),
  row: `select *, (select to_json(writes) from ${atEntry('writes')}) as write from ${atEntry(table)}`,
  all: inProject(table),
  agrees({ write, ...copy }) {
    const body = JSON.parse(write.body) as Body;
    return allEqual([copy.id, body.id], ...pairsOf(copy, body, write));
  },
});

export const derivedEvidence: Evidence[] = [
  record,
  defect,
  copyOf<ReviewWrite>('review', 'review', 'reviews', (copy, body, write) => [
    [copy.record_id, write.owner_id],
    [copy.revision, body.revision],
    [copy.decision, body.decision],
    [copy.comment, body.comment || null],
  ]),
  copyOf<DefectEventWrite>('defect step', 'defectEvent', 'defect_events', (copy, body, write) => [
    [copy.defect_id, write.owner_id],
    [copy.action, body.action],
    [copy.assignee_id, body.assigneeId],
    [copy.applied, write.conflict === null],
  ]),
  copyOf<ClockEventWrite>('clock event', 'clockEvent', 'clock_events', (copy, body, write) => [
    [copy.user_id, write.author_id],
    [copy.type, body.type],
    [Date.parse(String(copy.at)), Date.parse(body.at)],
  ]),
];
