import { mediaIdsOfAnswer, type Answers } from '../forms/answers';
import { shownFields } from '../forms/conditions';
import type { Field } from '../forms/templates';
import type { Media } from '../media';
import type { DayworkLine, RecordWrite } from './schemas';

/** What the rules look at: a write, or a draft in which some numbers may still be text. */
export interface RecordContent extends Pick<
  RecordWrite,
  'kind' | 'date' | 'assetId' | 'remarks' | 'attendees' | 'media'
> {
  answers: Answers;
  lines?: (Omit<DayworkLine, 'qty'> & { qty: number | string })[] | null;
}

const holdsFiles = (field: Field): field is Field & { type: Media['kind'] } =>
  field.type === 'photo' || field.type === 'signature';

/** Every file that the answers, remarks and attendees point at. */
export function filesUsedBy(
  content: RecordContent,
  fields: readonly Field[],
): Pick<Media, 'id' | 'kind'>[] {
  const { answers, remarks, attendees } = content;
  const answered = fields
    .filter(holdsFiles)
    .flatMap((field) =>
      mediaIdsOfAnswer(field, answers[field.key]).map((id) => ({ id, kind: field.type })),
    );
  const remarked = (remarks ? fields : []).flatMap(({ key }) =>
    (remarks?.[key]?.photos ?? []).map((id) => ({ id, kind: 'photo' as const })),
  );
  const signedIn = (attendees ?? []).map(({ signatureMediaId }) => ({
    id: signatureMediaId,
    kind: 'signature' as const,
  }));
  return [...answered, ...remarked, ...signedIn];
}

/** The content less the answers, notes and files of hidden questions. With none, it is the same object. */
export function withoutHidden<Content extends RecordContent>(
  content: Content,
  fields: readonly Field[],
): Content {
  const { answers, remarks, media } = content;
  const asked = shownFields(fields, answers);
  if (asked.length === fields.length) return content;
  const shown = new Set(asked);
  const hidden = fields.filter(
    (field) => !shown.has(field) && (field.key in answers || remarks?.[field.key]),
  );
  if (hidden.length === 0) return content;
  const keys = new Set(hidden.map(({ key }) => key));
  const files = new Set(filesUsedBy({ ...content, attendees: [] }, hidden).map(({ id }) => id));
  const rest = <Value>(byKey: Record<string, Value>) =>
    Object.fromEntries(Object.entries(byKey).filter(([key]) => !keys.has(key)));
  return {
    ...content,
    answers: rest(answers),
    remarks: remarks && rest(remarks),
    media: media?.filter(({ id }) => !files.has(id)),
  };
}
