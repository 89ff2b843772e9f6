import {
  captureRefusal,
  dayInZone,
  draftOfRecord,
  mayEditRecord,
  mayReviewRecord,
  recordTitle,
  reviewRefusal,
  reviewWriteSchema,
  templateOf,
  type Answers,
  type Project,
  type RecordKind,
  type ReviewWrite,
  type Template,
} from '@toeboard/domain';
import { Failure } from '~/api/failure';
import type { Draft } from '~/models/outbox';
import type { Context } from '../context';
import type { Drafts } from '../drafts';
import { newId, nowIso } from '../ids';
import { rowsFrom } from './digests';
import { lookUp } from './lookup';
import type { RecordView } from './view';

export interface RecordStart {
  project: Project;
  /** A template, or one of the two kinds that have none. */
  from: Template | 'diary' | 'daywork';
  date?: string;
  assetId?: string;
  answers?: Answers;
}

export function createRecords(context: Context, drafts: Drafts) {
  const { device, cache, outbox, api, authorise } = context;

  const subjectOf = async (record: RecordView) => ({
    id: record.id,
    projectId: record.projectId,
    kind: record.kind,
    title: recordTitle(record, templateOf(await cache.templates.all(), record)),
  });

  function start({ project, from, date, assetId, answers = {} }: RecordStart): Draft<'record'> {
    const template = typeof from === 'string' ? undefined : from;
    const kind: RecordKind = typeof from === 'string' ? from : from.kind;
    const refusal = captureRefusal(cache.accessTo(project.id), kind);
    if (refusal) throw new Failure(refusal);
    const createdAt = nowIso(device);
    const identity = { id: newId(device), projectId: project.id, kind };
    return drafts.begin<'record'>({
      type: 'record',
      subject: { ...identity, title: template?.title ?? '' },
      value: {
        ...identity,
        templateId: template?.id,
        templateVersion: template?.version,
        createdAt,
        date: date ?? dayInZone(createdAt, project.timeZone),
        assetId,
        answers,
        attendees: [],
        lines: [],
        media: [],
      },
    });
  }

  async function findDiary(projectId: string, date: string) {
    const summaries = await rowsFrom(cache.project(projectId), date);
    const unsent = [...outbox.items().values()].find(
      ({ kind, draft, writes, ...item }) =>
        kind === 'diary' &&
        item.projectId === projectId &&
        ((draft?.type === 'record' && draft.value.date === date) ||
          writes.some((write) => write.type === 'record' && write.body.date === date)),
    );
    return (
      unsent ??
      summaries.find(
        (each) => each.kind === 'diary' && each.date === date && each.authorId === cache.user().id,
      )
    )?.id;
  }

  const begunDiaries = new Map<string, string>();

  return {
    start,

    /** The id of the user's diary for a day, begun if there is none. It may be a draft or submitted. */
    async openDiary(project: Project, date: string): Promise<string> {
      const existing = await findDiary(project.id, date);
      if (existing) return existing;
      const day = `${project.id} ${date}`;
      const earlier = drafts.find('record', begunDiaries.get(day) ?? '');
      const begun =
        earlier?.value.date === date ? earlier : start({ project, from: 'diary', date });
      begunDiaries.set(day, begun.subject.id);
      return begun.subject.id;
    },

    /** Opens a returned record for its author, or resumes the edit already begun. */
    async amend(record: RecordView): Promise<Draft<'record'>> {
      if (!mayEditRecord(cache.accessTo(record.projectId), record)) throw new Failure('not_author');
      const subject = await subjectOf(record);
      const saved = outbox.items().get(record.id)?.draft;
      if (saved?.type === 'record') return saved;
      return drafts.begin<'record'>({ type: 'record', subject, value: draftOfRecord(record) });
    },

    async review(record: RecordView, verdict: Pick<ReviewWrite, 'decision' | 'comment'>) {
      const access = cache.accessTo(record.projectId);
      if (!mayReviewRecord(access, record))
        throw new Failure(reviewRefusal(access, record.kind) ?? 'review_stale');
      const { revision } = record;
      const body = reviewWriteSchema.parse({
        ...verdict,
        id: newId(device),
        recordId: record.id,
        revision,
        at: nowIso(device),
      });
      await drafts.queue(
        await subjectOf(record),
        { type: 'review', body },
        (queued) =>
          queued.type === 'review' &&
          queued.body.revision === revision &&
          queued.state !== 'refused',
      );
    },

    /** Null for a record that is unknown here, or still a draft. */
    get: async (projectId: string, id: string) => {
      const draft = drafts.find('record', id);
      // Finding that the history lacks it would take reading all of it.
      if (draft && !draft.value.baseRevision) return null;
      return (await lookUp(context, projectId, id)).record(id);
    },

    /** An earlier version, from the server. */
    fetchRevision: (recordId: string, revision: string) =>
      authorise((token) => api.recordCopy(token, recordId, revision)),
  };
}
