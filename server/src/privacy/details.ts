import {
  idSchema,
  limits,
  positionSchema,
  signedContentHash,
  withoutHidden,
  type Field,
  type Position,
  type RecordWrite,
} from '@toeboard/domain';
import { sha256 } from '../hashing';
import { nameHash, type Sought } from './names';
import type { Work, WorkOf } from './work';

// Where a person's details stand in a write. Everywhere else, names are looked up by id.

const OPERATIVE = /[^\s,;][^\n,;]*/g;
const CLIENT_KEYS = ['clientName', 'clientSignature'];
const NO_POSITION = { lat: undefined, lng: undefined, accuracyM: undefined };

/** Every text in a record that `partsOf` could take for the name of someone who did not write it. */
export const namesIn = ({ attendees, lines, answers = {} }: Partial<RecordWrite>) => [
  ...(attendees ?? []).map(({ name }) => name),
  ...(lines ?? []).flatMap(({ operatives }) => operatives?.match(OPERATIVE) ?? []),
  ...[answers.clientName].filter((answer) => typeof answer === 'string'),
];

/** A later version of the template may give the same key to another signer. */
export const questionId = (templateId: RecordWrite['templateId'], { key, label }: Field) =>
  sha256([templateId, key, label].join()).slice(0, 16);

type Revision = Pick<WorkOf<'record'>, 'body' | 'fields' | 'author_id' | 'startedAtMs'>;

export function partsOf(person: Sought, { body, fields, author_id, startedAtMs }: Revision) {
  const isAuthor = author_id === person.id;
  const hashes = isAuthor || startedAtMs <= person.begun_at.getTime() ? person.name_hashes : [];
  const isName = (text: unknown) =>
    typeof text === 'string' && hashes.includes(nameHash(person.org_id, text));

  // A name alone does not show that a visitor or a client's representative is this person.
  const isGuest = (name: unknown) => isName(name) && (person.signings?.includes(body.id) ?? true);
  const isClient = body.kind === 'daywork' && isGuest(body.answers.clientName);

  function isTheirs(field: Field) {
    const { key, type } = field;
    if (body.kind === 'daywork' && CLIENT_KEYS.includes(key)) return isClient;
    if (!isAuthor) return false;
    if (type === 'text') return isName(body.answers[key]);
    // Only a daywork says who signed what.
    return body.kind === 'daywork' || person.signings?.includes(questionId(body.templateId, field));
  }

  const attendees = (body.attendees ?? []).filter(({ userId, name }) =>
    userId ? userId === person.id : isGuest(name),
  );
  const lines = (body.lines ?? []).filter((line) =>
    line.operatives?.match(OPERATIVE)?.some(isName),
  );
  const named = fields.filter((field) => field.type === 'text' && isTheirs(field));
  const signed = fields.filter((field) => field.type === 'signature' && isTheirs(field));
  const signatureIds = [
    ...attendees.map(({ signatureMediaId }) => signatureMediaId),
    ...signed.flatMap(({ key }) => idSchema.safeParse(body.answers[key]).data ?? []),
  ];
  return {
    isAuthor,
    isClient,
    isName,
    isNamed: attendees.length + lines.length + named.length > 0,
    attendees,
    lines,
    named,
    signatureIds,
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

/** Anonymising is no edit, so whoever else signed need not sign again if the record is returned. */
function stillSigned(body: RecordWrite, fields: Field[]): RecordWrite {
  const shown = withoutHidden(body, fields);
  const media = body.media?.map((file) => {
    const field =
      file.signs &&
      fields.find(({ key, type }) => type === 'signature' && shown.answers[key] === file.id);
    return field ? { ...file, signs: signedContentHash(shown, fields, field.key) } : file;
  });
  return { ...body, media };
}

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
  if (work.type === 'record')
    return stillSigned(anonymisedRecord(person, label, work), work.fields);
  return work.author_id === person.id ? { ...work.body, ...NO_POSITION } : work.body;
}
