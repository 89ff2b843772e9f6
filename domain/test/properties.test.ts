import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  builtInFields,
  draftOfRecord,
  freeze,
  numberAsTyped,
  readNumber,
  recordProblems,
  signatureFor,
  submitDefectDraft,
  submitDefectEventDraft,
  submitRecordDraft,
  writeRoutes,
} from '../src';
import { draftOf, field, file, NOW } from './fixtures';

const RUNS = 400;
fc.configureGlobal({ seed: 20270301, numRuns: RUNS });

const mostly = (usual, ...odd) => fc.oneof({ arbitrary: usual, weight: 6 * odd.length }, ...odd);
const awkward = fc.constantFrom(
  'a',
  ' ',
  '\0',
  '\ud83d',
  '\udea7',
  '\n',
  '\u00a0',
  '\ufeff',
  '"',
  '\\',
  '架',
);
const text = mostly(
  fc.string({ unit: awkward, minLength: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(0, 200, 201, 1001, 20_000, 20_001).map((length) => `${'x'.repeat(length)} `),
);
const digits = fc.stringMatching(/^[-+−]?0{0,15}\d{0,9}[.,]?0{0,15}\d{0,16}$/);
const number = mostly(fc.stringMatching(/^\d{1,3}$/), digits, digits, text);
const day = mostly(fc.constant('2027-03-14'), fc.stringMatching(/^(\d{4}-0\d-[0-3]\d)?$/));
const position = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
  accuracyM: fc.constantFrom(8, null, undefined),
});

const [photo, signature, attendeeSignature] = [file(), file('signature'), file('signature')];
const media = [photo, attendeeSignature];
const typedInto = {
  text,
  number,
  date: day,
  location: position,
  yesNoNa: fc.constantFrom('yes', 'no', 'na'),
  choice: fc.constant('Rain'),
  photo: fc.constantFrom([], [photo.id]),
  signature: fc.constant(null),
};
const everyType = Object.keys(typedInto).map((type) => field(type, type, { options: ['Rain'] }));

const line = fc.record({
  type: fc.constant('labour'),
  label: text,
  qty: number,
  unit: text,
  operatives: text,
});
const attendee = fc
  .record({ name: text, company: fc.option(text) })
  .map((typed) => ({ ...typed, signatureMediaId: attendeeSignature.id, signedAt: NOW }));

/** Checks that the server would read the same write, and returns what it would read. */
function asReceived(type, body) {
  const { json, hash } = freeze(body);
  const received = writeRoutes[type].schema.parse(JSON.parse(JSON.stringify(body)));
  expect(freeze(received).hash).toBe(hash);
  // PostgreSQL stores neither NUL nor half a surrogate pair, which JSON writes as escapes.
  expect(json.replaceAll('\\\\', '')).not.toMatch(/\\u(0000|d[89a-f])/);
  return received;
}

/** Both outcomes must be common, or the property would prove little. */
function forEachSubmitted(drafts, submit, check) {
  let submitted = 0;
  fc.assert(
    fc.property(drafts, (draft) => {
      const checked = submit(draft);
      if (checked.ok) check(checked.value);
      else expect(checked.problems).not.toEqual([]);
      submitted += Number(checked.ok);
    }),
  );
  expect(Math.min(submitted, RUNS - submitted)).toBeGreaterThan(RUNS / 50);
}

test.each(['form', 'briefing', 'diary', 'daywork'])(
  'whatever is typed into a %s gives problems, or a write that the server accepts and that reopens unchanged',
  (kind) => {
    const fields = builtInFields[kind] ?? everyType;
    const answerTo = ({ key, type }) => [key, fc.option(typedInto[type], { freq: 10 })];
    const drafts = fc.record({
      date: day,
      answers: fc.record(Object.fromEntries(fields.map(answerTo))),
      lines: fc.array(line, { minLength: 1, maxLength: 2 }),
      attendees: fc.tuple(attendee),
    });

    function signAndSubmit(typed) {
      const draft = draftOf(kind, { ...typed, media });
      const signed = [...media, signatureFor(draft, fields, 'signature', signature)];
      const answers = { ...draft.answers, signature: signature.id };
      return submitRecordDraft({ ...draft, answers, media: signed }, fields, NOW);
    }

    forEachSubmitted(drafts, signAndSubmit, (write) => {
      const received = asReceived('record', write);
      expect(recordProblems(received, fields)).toEqual([]);
      const revision = freeze(received).hash;
      const again = submitRecordDraft(draftOfRecord({ ...received, revision }), fields, NOW);
      expect(again).toEqual({ ok: true, value: { ...received, baseRevision: revision } });
    });
  },
);

test('whatever is typed into a defect gives problems, or a write that the server accepts', () => {
  const { id, projectId, createdAt } = draftOf('defect');
  forEachSubmitted(
    fc.record({ title: text, locationNote: text, dueDate: fc.option(day) }),
    (typed) =>
      submitDefectDraft({ id, projectId, createdAt, severity: 'low', media: [], ...typed }),
    (write) => asReceived('defect', write),
  );
});

test('whatever is typed into a note gives problems, or a write that the server accepts', () => {
  const { id, projectId: defectId } = draftOf('defect');
  forEachSubmitted(
    fc.record({
      note: mostly(text, fc.constant(' ')),
      action: fc.constantFrom('comment', 'resolve'),
      media: fc.constantFrom([], [photo]),
    }),
    (typed) => submitDefectEventDraft({ id, defectId, ...typed }, NOW),
    (write) => asReceived('defectEvent', write),
  );
});

test('any number that can be typed is shown as text that reads back the same', () => {
  fc.assert(
    fc.property(digits, (typed) => {
      const read = readNumber(typed);
      fc.pre(read.kind === 'number');
      expect(readNumber(numberAsTyped(read.value))).toEqual(read);
    }),
    { examples: [['.000000000000001'], ['.123456789012345'], ['2.1250']] },
  );
});

test('a write’s hash does not depend on the order of its keys', () => {
  fc.assert(
    fc.property(fc.dictionary(fc.string(), fc.jsonValue()), (body) => {
      expect(freeze(Object.fromEntries(Object.entries(body).reverse()))).toEqual(freeze(body));
    }),
  );
});
