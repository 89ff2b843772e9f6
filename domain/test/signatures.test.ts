import { describe, expect, test } from 'vitest';
import {
  builtInFields,
  draftOfRecord,
  freeze,
  isSignature,
  isSignatureSvg,
  signatureFor,
  signatureSvg,
  submitRecordDraft,
} from '../src';
import { draftOf, field, file, NOW, problemsIn } from './fixtures';

const stroke = (path) => path.split(' ').map((point) => point.split(',').map(Number));
const SCRAWL = [stroke('-5,0 30.04,30 60,0'), stroke('70,5')];

test.each([
  ['an empty pad', [], false],
  ['a dot', [stroke('5,5')], false],
  ['two dots far apart', [stroke('0,0'), stroke('200,90')], false],
  ['a smudge', [stroke('0,0 9,9 0,0 9,9 0,0 9,9')], false],
  ['a scrawl', SCRAWL, true],
])('%s', (_, strokes, counts) => {
  expect(isSignature(strokes)).toBe(counts);
});

test('only the SVG that the pad writes is accepted', () => {
  const svg = signatureSvg(SCRAWL);
  const altered = [
    svg.replace('</svg>', '<script>1</script></svg>'),
    svg.replace('<path', '<path onload="1"'),
    `${svg}\n`,
    '',
  ];
  expect(isSignatureSvg(svg)).toBe(true);
  expect(altered.filter(isSignatureSvg)).toEqual([]);
});

const answering = (draft, answers) => ({ ...draft, answers: { ...draft.answers, ...answers } });

function signing(draft, fields, key) {
  const signature = signatureFor(draft, fields, key, file('signature'));
  return answering({ ...draft, media: [...draft.media, signature] }, { [key]: signature.id });
}

function reopened(draft, fields) {
  const { value } = submitRecordDraft(draft, fields, NOW);
  return draftOfRecord({ ...value, revision: freeze(value).hash });
}

describe('a signed daywork', () => {
  const fields = builtInFields.daywork;
  const line = { type: 'labour', label: 'Joiner', qty: '7,5', unit: 'h' };
  const draft = draftOf('daywork', { answers: { description: 'Dig' }, lines: [line] });
  const signed = signing(draft, fields, 'signature');
  const countersigned = signing(answering(signed, { clientName: 'Li' }), fields, 'clientSignature');
  const AGAIN = 'answers.signature sign_again';

  test.each([
    ['more hours', [AGAIN], { ...signed, lines: [{ ...line, qty: '8' }] }],
    ['another date', [AGAIN], { ...signed, date: '2027-03-02' }],
    ['another description', [AGAIN], answering(signed, { description: 'Dig more' })],
    ['the same hours, retyped', [], { ...signed, lines: [{ ...line, qty: '7.50' }] }],
    ['a countersignature', [], countersigned],
    ['no change after a Return', [], reopened(countersigned, fields)],
    [
      'an unnamed countersigner',
      ['answers.clientName required'],
      signing(signed, fields, 'clientSignature'),
    ],
    [
      'another countersigner',
      ['answers.clientSignature sign_again'],
      answering(countersigned, { clientName: 'Wu' }),
    ],
  ])('with %s gives %j', (_, problems, changed) => {
    expect(problemsIn(submitRecordDraft(changed, fields, NOW))).toEqual(problems);
  });
});

test('an inspection can be finished after signing, but not changed after Submit', () => {
  const fields = [field('note', 'text'), field('signature', 'signature')];
  const finished = answering(signing(draftOf('inspection'), fields, 'signature'), { note: 'Late' });
  const changed = answering(reopened(finished, fields), { note: 'Changed' });
  expect(problemsIn(submitRecordDraft(finished, fields, NOW))).toEqual([]);
  expect(problemsIn(submitRecordDraft(changed, fields, NOW))).toEqual([
    'answers.signature sign_again',
  ]);
});
