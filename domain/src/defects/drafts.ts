import { checkedBy, countProblem, problemAt, textProblem, type Checked } from '../forms/problems';
import { limits } from '../limits';
import type { Media } from '../media';
import {
  defectEventWriteSchema,
  defectWriteSchema,
  type DefectEventWrite,
  type DefectWrite,
} from './schemas';

export interface DefectDraft extends DefectWrite {
  locationNote: string;
  media: Media[];
}

export interface DefectEventDraft extends Omit<DefectEventWrite, 'at'> {
  note: string;
  media: Media[];
}

const photoProblems = (media: readonly Media[]) =>
  problemAt('media', countProblem(media.length, limits.defectPhotos));

export function submitDefectDraft(draft: DefectDraft): Checked<DefectWrite> {
  const problems = [
    ...problemAt('title', textProblem(draft.title, limits.nameCharacters, true)),
    ...problemAt('locationNote', textProblem(draft.locationNote, limits.labelCharacters, false)),
    ...photoProblems(draft.media),
  ];
  if (problems.length > 0) return { ok: false, problems };
  const locationNote = draft.locationNote.trim() || undefined;
  const description = draft.description?.trim() || undefined;
  return checkedBy(defectWriteSchema, { ...draft, locationNote, description });
}

export function submitDefectEventDraft(
  draft: DefectEventDraft,
  now: string,
): Checked<DefectEventWrite> {
  const needsNote = draft.action === 'comment' && draft.media.length === 0;
  const problems = [
    ...problemAt('note', textProblem(draft.note, limits.textCharacters, needsNote)),
    ...photoProblems(draft.media),
  ];
  if (problems.length > 0) return { ok: false, problems };
  const note = draft.note.trim() || undefined;
  return checkedBy(defectEventWriteSchema, { ...draft, note, at: now });
}
