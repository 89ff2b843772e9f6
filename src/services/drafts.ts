import {
  fieldsOf,
  recordTitle,
  submitDefectDraft,
  submitDefectEventDraft,
  submitRecordDraft,
  templateOf,
  type Checked,
  type Problem,
  type Write,
} from '@toeboard/domain';
import { Failure } from '~/api/failure';
import type { Draft, QueuedWrite, Subject } from '~/models/outbox';
import type { Context } from './context';
import { newId, nowIso } from './ids';

export type Drafts = ReturnType<typeof createDrafts>;

function titledSubject(draft: Draft): Subject {
  if (draft.type === 'defect') return { ...draft.subject, title: draft.value.title.trim() };
  if (draft.type === 'record')
    return { ...draft.subject, title: recordTitle(draft.value, draft.subject) };
  return draft.subject;
}

/** The one path from a draft to the queue, for records, defects and steps on a defect. */
export function createDrafts({ device, outbox, cache }: Context, onQueued: () => void) {
  // A form that is opened and left untouched leaves nothing behind.
  const untouched = new Map<string, Draft>();
  const endedEdits = new Set<string>();

  async function toWrite(draft: Draft): Promise<Checked<Write>> {
    const now = nowIso(device);
    const as = <Body>(checked: Checked<Body>, write: (body: Body) => Write): Checked<Write> =>
      checked.ok ? { ok: true, value: write(checked.value) } : checked;
    if (draft.type === 'defect')
      return as(submitDefectDraft(draft.value), (body) => ({ type: 'defect', body }));
    if (draft.type === 'defectEvent')
      return as(submitDefectEventDraft(draft.value, now), (body) => ({
        type: 'defectEvent',
        body,
      }));
    const fields = fieldsOf(draft.value.kind, templateOf(await cache.templates.all(), draft.value));
    if (!fields) throw new Failure('unknown_template');
    return as(submitRecordDraft(draft.value, fields, now), (body) => ({ type: 'record', body }));
  }

  /** Removes the draft and queues its write, if any, in one storage write and only once. */
  async function end(draft: Draft, write: Write | null) {
    await outbox.change(
      [titledSubject(draft)],
      ({ writes }) =>
        endedEdits.has(draft.editId)
          ? null
          : { draft: null, writes: write ? [...writes, outbox.queued(write)] : writes },
      () => endedEdits.add(draft.editId),
    );
    untouched.delete(draft.subject.id);
  }

  return {
    /** Holds a new draft in memory until its first save. */
    begin<Type extends Draft['type']>(start: Omit<Draft<Type>, 'editId'>): Draft<Type> {
      const draft = { ...start, editId: newId(device) } as Draft<Type>;
      untouched.set(draft.subject.id, draft as Draft);
      return draft;
    },

    /** The draft of this type for a record's or a defect's id. */
    find<Type extends Draft['type']>(type: Type, subjectId: string): Draft<Type> | null {
      const draft = outbox.items().get(subjectId)?.draft ?? untouched.get(subjectId);
      return draft?.type === type ? (draft as Draft<Type>) : null;
    },

    /** Once this resolves, the draft survives a kill. After Submit or Discard it does nothing. */
    save: (draft: Draft) =>
      outbox.change([titledSubject(draft)], () =>
        endedEdits.has(draft.editId) ? null : { draft },
      ),

    /** What would block Submit now. */
    async problemsOf(draft: Draft): Promise<Problem[]> {
      const checked = await toWrite(draft);
      return checked.ok ? [] : checked.problems;
    },

    /** Resolves with what blocks the draft, or with nothing once it is safely queued. */
    async submit(draft: Draft): Promise<Problem[]> {
      const checked = await toWrite(draft);
      if (!checked.ok) return checked.problems;
      await end(draft, checked.value);
      onQueued();
      return [];
    },

    discard: (draft: Draft) => end(draft, null),

    /** Queues a write that needs no draft. `isRepeat` spots a second tap. */
    async queue(subject: Subject, write: Write, isRepeat: (queued: QueuedWrite) => boolean) {
      await outbox.change([subject], ({ writes }) =>
        writes.some(isRepeat) ? null : { writes: [...writes, outbox.queued(write)] },
      );
      onQueued();
    },
  };
}
