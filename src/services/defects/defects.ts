import {
  captureRefusal,
  defectActionRefusal,
  defectEventWriteSchema,
  type DefectAction,
  type DefectDraft,
  type DefectEventWrite,
} from '@toeboard/domain';
import { Failure } from '~/api/failure';
import type { Draft, Subject } from '~/models/outbox';
import type { Context } from '../context';
import type { Drafts } from '../drafts';
import { newId, nowIso } from '../ids';
import { lookUp } from '../records/lookup';
import type { DefectView } from './view';

export type DefectStart = Partial<
  Pick<
    DefectDraft,
    | 'title'
    | 'description'
    | 'media'
    | 'severity'
    | 'locationNote'
    | 'assetId'
    | 'sourceRecordId'
    | 'sourceFieldKey'
  >
>;

const subjectOf = ({ id, projectId, title }: Omit<Subject, 'kind'>): Subject => ({
  id,
  projectId,
  title,
  kind: 'defect',
});

export function createDefects(context: Context, drafts: Drafts) {
  const { device, cache } = context;

  function stepOn(defect: DefectView, action: DefectAction) {
    const refusal = defectActionRefusal(cache.accessTo(defect.projectId), defect, action);
    if (refusal) throw new Failure(refusal);
    // The queue keeps the user's own steps in order, but the count rests on their reopen too.
    const followsEventId = defect.events.findLast(
      ({ applied, action, actorId }) =>
        applied && action !== 'comment' && (action === 'reopen' || actorId !== cache.user().id),
    )?.id;
    const { id: defectId, reopenCount } = defect;
    return { id: newId(device), defectId, action, reopenCount, followsEventId };
  }

  return {
    start(projectId: string, filledIn: DefectStart = {}): Draft<'defect'> {
      const refusal = captureRefusal(cache.accessTo(projectId), 'defect');
      if (refusal) throw new Failure(refusal);
      const { title = '', severity = 'medium', locationNote = '', media = [] } = filledIn;
      const value = {
        ...filledIn,
        id: newId(device),
        projectId,
        createdAt: nowIso(device),
        title,
        severity,
        locationNote,
        media,
      };
      return drafts.begin<'defect'>({ type: 'defect', subject: subjectOf(value), value });
    },

    /** A step that carries a note or photos. Anything already drafted on this defect carries over. */
    beginStep(defect: DefectView, action: DefectAction): Draft<'defectEvent'> {
      const { note = '', media = [] } = drafts.find('defectEvent', defect.id)?.value ?? {};
      return drafts.begin<'defectEvent'>({
        type: 'defectEvent',
        subject: subjectOf(defect),
        value: { ...stepOn(defect, action), note, media },
      });
    },

    /** A step taken in one tap. */
    async takeStep(
      defect: DefectView,
      action: DefectAction,
      assignment: Pick<DefectEventWrite, 'assigneeId' | 'dueDate'> = {},
    ) {
      const body = defectEventWriteSchema.parse({
        ...stepOn(defect, action),
        ...assignment,
        at: nowIso(device),
      });
      const seen = new Set(defect.events.map(({ id }) => id));
      await drafts.queue(
        subjectOf(defect),
        { type: 'defectEvent', body },
        (queued) =>
          queued.type === 'defectEvent' &&
          !seen.has(queued.body.id) &&
          queued.body.action === action &&
          queued.body.assigneeId === body.assigneeId &&
          queued.body.dueDate === body.dueDate,
      );
    },

    /** Null for a defect that is unknown here, or still a draft. */
    get: async (projectId: string, id: string) => (await lookUp(context, projectId, id)).defect(id),
  };
}
