import {
  dayInZone,
  daySchema,
  describeProblems,
  fieldsOf,
  isBuiltIn,
  recordProblems,
  withoutHidden,
  type RecordWrite,
} from '@toeboard/domain';
import { parseOrRefuse, Refusal } from '../refusal';
import type { TemplateOf } from '../templates/cache';
import type { Admitted } from '../writes/subject';
import type { RecordRow } from './sql';

type Incoming = Admitted<RecordWrite>;

export const assetIdsOf = ({ assetId, lines }: RecordWrite) => [
  assetId,
  ...(lines ?? []).map((line) => line.assetId),
];

export const attendeeIdsOf = ({ attendees }: RecordWrite) =>
  (attendees ?? []).map(({ userId }) => userId);

export const templateColumns = ({ kind, templateId, templateVersion }: RecordWrite) =>
  isBuiltIn(kind)
    ? { template_id: null, template_version: null }
    : { template_id: templateId ?? null, template_version: templateVersion ?? null };

export const workingDay = ({ body, standing }: Incoming, stored: RecordRow | undefined) =>
  body.date ??
  stored?.date ??
  parseOrRefuse(daySchema, dayInZone(body.createdAt, standing.timeZone));

/**
 * The record's content. A client that knows nothing of conditions answers hidden questions too.
 * Refusing that would strand its work, so those answers stay in the stored revision alone.
 */
export function checkedContent({ author, body }: Incoming, templateOf: TemplateOf) {
  const fields = fieldsOf(body.kind, templateOf(author.user.orgId, body));
  if (!fields) throw new Refusal('unknown_template');
  const problems = recordProblems(body, fields);
  if (problems.length > 0) throw new Refusal('invalid', describeProblems(problems));
  return withoutHidden(body, fields);
}

export function checkSameRecord({ author, body }: Incoming, stored: RecordRow, date: string) {
  if (stored.author_id !== author.user.id) {
    throw new Refusal(stored.project_id === body.projectId ? 'not_author' : 'id_taken');
  }
  const { template_id, template_version } = templateColumns(body);
  const kept = {
    project: stored.project_id === body.projectId,
    kind: stored.kind === body.kind,
    template: stored.template_id === template_id && stored.template_version === template_version,
    date: stored.kind !== 'diary' || stored.date === date,
  };
  const [changed] = Object.entries(kept).find(([, same]) => !same) ?? [];
  if (changed) throw new Refusal('invalid', `This record’s ${changed} cannot change.`);
}
