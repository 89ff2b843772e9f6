import {
  idSchema,
  limits,
  positionSchema,
  type Position,
  type RecordWrite,
} from '@toeboard/domain';
import { nameHash, type Sought } from './names';
import type { Work, WorkOf } from './work';

// Where a person's details stand in a write. Everywhere else, names are looked up by id.

const OPERATIVE = /[^\s,;][^\n,;]*/g;
const NO_POSITION = { lat: undefined, lng: undefined, accuracyM: undefined };

/** Every text in a record that `partsOf` could take for a name. */
export const namesIn = ({ attendees, lines, answers = {} }: Partial<RecordWrite>) => [
  ...(attendees ?? []).map(({ name }) => name),
  ...(lines ?? []).flatMap(({ operatives }) => operatives?.match(OPERATIVE) ?? []),
  ...Object.values(answers).filter((answer) => typeof answer === 'string'),
];

type Revision = Pick<WorkOf<'record'>, 'body' | 'fields' | 'author_id' | 'startedAtMs'>;

export function partsOf(person: Sought, { body, fields, author_id, startedAtMs }: Revision) {
  const isAuthor = author_id === person.id;
  const hashes = isAuthor || startedAtMs <= person.begun_at.getTime() ? person.name_hashes : [];
  const isName = (text: unknown) =>
    typeof text === 'string' && hashes.includes(nameHash(person.org_id, text));

  const attendees = (body.attendees ?? []).filter(({ userId, name }) =>
    userId ? userId === person.id : isName(name),
  );
  const lines = (body.lines ?? []).filter((line) =>
    line.operatives?.match(OPERATIVE)?.some(isName),
  );
  const named = fields.filter(({ key, type }) => type === 'text' && isName(body.answers[key]));
  const isClient = body.kind === 'daywork' && isName(body.answers.clientName);
  // Only a daywork says who signed what. On any other form, each signature may be its author's.
  const signed = fields.filter(
    ({ key, type }) =>
      type === 'signature' &&
      (body.kind === 'daywork' && key === 'clientSignature' ? isClient : isAuthor),
  );
  const signedIn = attendees.map(({ signatureMediaId }) => signatureMediaId);
  const signatureIds = signedIn.concat(
    signed.flatMap(({ key }) => idSchema.safeParse(body.answers[key]).data ?? []),
  );
  return {
    isAuthor,
    isClient,
    isName,
    isNamed: attendees.length + lines.length + named.length > 0,
    attendees,
    lines,
    named,
    signatureIds,
    /** Less those of a form that several people sign. */
    sureSignatureIds: body.kind !== 'daywork' && signed.length > 1 ? signedIn : signatureIds,
  };
}

export function concerns(person: Sought, work: Work) {
  if (work.author_id === person.id) return true;
  if (work.type === 'record') return partsOf(person, work).isNamed;
  if (work.type === 'correction') return work.body.userId === person.id;
  return 'assigneeId' in work.body && work.body.assigneeId === person.id;
}

// Left blank, the answer would hide the questions that follow from it.
const blurred = ({ lat, lng }: Position) => ({
  lat: Math.round(lat),
  lng: Math.round(lng),
  accuracyM: 80_000,
});

function anonymisedRecord(person: Sought, label: string, work: Revision): RecordWrite {
  const { body } = work;
  const own = partsOf(person, work);
  const answers = { ...body.answers };
  for (const { key } of own.named) answers[key] = label;
  for (const [key, answer] of own.isAuthor ? Object.entries(answers) : []) {
    const position = positionSchema.safeParse(answer).data;
    if (position) answers[key] = blurred(position);
  }
  if (own.isClient) delete answers.clientCompany;

  function relabel(operatives: string, mark = label): string {
    const text = operatives.replace(OPERATIVE, (name) => (own.isName(name) ? mark : name));
    // Phones would refuse a whole page for one text that had outgrown its limit.
    return text.length > limits.labelCharacters ? relabel(operatives, '*') : text;
  }

  return {
    ...body,
    ...(own.isAuthor && NO_POSITION),
    answers,
    attendees: body.attendees?.map((each) =>
      own.attendees.includes(each) ? { ...each, name: label, company: undefined } : each,
    ),
    lines: body.lines?.map((each) =>
      each.operatives ? { ...each, operatives: relabel(each.operatives) } : each,
    ),
    media: body.media?.map((each) =>
      own.signatureIds.includes(each.id) ? { ...each, erased: true } : each,
    ),
  };
}

export function anonymisedBody(person: Sought, label: string, work: Work): Work['body'] {
  if (work.type === 'record') return anonymisedRecord(person, label, work);
  return work.author_id === person.id ? { ...work.body, ...NO_POSITION } : work.body;
}
