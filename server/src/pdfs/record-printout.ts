import {
  dayworkLineSchema,
  dayworkTotals,
  failedFields,
  fieldsOf,
  filesUsedBy,
  HOURS_UNIT,
  isAnswered,
  scoreOf,
  shownSections,
  type DayworkLine,
  type Field,
  type HistoryEntry,
} from '@toeboard/domain';
import type { DefectRow, RecordDetail } from '@toeboard/domain/admin';
import { counted, kindWords, lineWords, severityWords, statusWords } from '../exports/words';
import { ANSWER_SHARES, answerRow, answerRows, type Form } from './answers';
import type { Cell, Row, Section } from './layout/sheet';
import {
  assetWords,
  dayWords,
  factsSection,
  historySection,
  instantWords,
  joinDetails,
  photoRows,
  say,
  section,
  standingBadges,
  statusTones,
  whereabouts,
} from './parts';
import type { Printout } from './print';

const answersSection = (heading: string, form: Form, fields: Field[]) =>
  section(
    heading,
    ANSWER_SHARES,
    fields.flatMap((field) => answerRows(form, field)),
  );

function defectsSection(defects: DefectRow[]) {
  const rows = defects.map(({ reference, title, severity, status }) => ({
    cells: [
      say(`#${reference}`, 'strong'),
      say(title),
      say(severityWords[severity]),
      say(statusWords[status]),
    ],
  }));
  return section('Defects raised', [12, 56, 15, 17], rows, [
    'Reference',
    'Defect',
    'Severity',
    'Status',
  ]);
}

function attendeesSection({ record, timeZone }: Form) {
  const rows = (record.attendees ?? []).map(
    ({ name, userId, company, signedAt, signatureMediaId }, index): Row => ({
      cells: [
        [{ text: `${index + 1}`, tone: 'neutral' }],
        [...say(name, 'strong'), ...say(joinDetails(!userId && 'Visitor', company), 'detail')],
        say(instantWords(signedAt, timeZone)),
        [{ picture: signatureMediaId, as: 'smallSignature' }],
      ],
    }),
  );
  return section(`Attendees (${rows.length})`, [7, 41, 23, 29], rows, [
    'No.',
    'Name',
    'Signed',
    'Signature',
  ]);
}

const amount = (qty: number, unit: string): Cell[] => [
  [{ text: `${qty}`, style: 'strong', align: 'right' }],
  say(unit),
];

function linesSection(lines: DayworkLine[]) {
  const rows = dayworkLineSchema.shape.type.options
    .flatMap((type) => lines.filter((line) => line.type === type))
    .map(({ type, label, operatives, qty, unit }): Row => ({
      cells: [
        [{ text: lineWords[type], tone: 'neutral' }],
        [...say(label), ...say(operatives, 'detail')],
        ...amount(qty, unit),
      ],
    }));
  const { labourHours, plantHours } = dayworkTotals(lines);
  const totals = Object.entries({ 'Total labour': labourHours, 'Total plant': plantHours })
    .filter(([, hours]) => hours > 0)
    .map(([label, hours]): Row => ({
      cells: [[], say(label, 'strong'), ...amount(hours, HOURS_UNIT)],
      tone: 'primary',
    }));
  const titles = ['Type', 'Item', { text: 'Quantity', align: 'right' as const }, 'Unit'];
  return section('Labour, plant and materials', [14, 58, 16, 12], [...rows, ...totals], titles);
}

/** The signatures come straight after the lines that they vouch for, and the photos after them. */
function dayworkSections(form: Form): Section[] {
  const { record, fields } = form;
  const signOff = fields.findIndex(({ type }) => type === 'signature');
  const photos = fields.filter(({ type }) => type === 'photo');
  return [
    answersSection(
      'Details',
      form,
      fields.slice(0, signOff).filter((field) => !photos.includes(field)),
    ),
    linesSection(record.lines ?? []),
    answersSection('Sign-off', form, fields.slice(signOff)),
    answersSection(
      'Evidence',
      form,
      photos.filter(({ key }) => isAnswered(record.answers[key])),
    ),
  ];
}

function contentSections(form: Form, topic: string | null | undefined): Section[] {
  const { record, fields } = form;
  // A client that lists no files may upload photos that no answer names.
  const named = new Set(filesUsedBy(record, fields).map(({ id }) => id));
  const others = (record.media ?? []).filter(({ id, kind }) => kind === 'photo' && !named.has(id));
  return [
    section('What was briefed', [1], topic ? [{ cells: [say(topic)] }] : []),
    ...(record.kind === 'daywork'
      ? dayworkSections(form)
      : shownSections(fields, record.answers).map((part) =>
          answersSection(
            part.title ?? (record.templateId ? 'Answers' : 'Details'),
            form,
            part.fields,
          ),
        )),
    attendeesSection(form),
    section('Other photos', [1], photoRows(others, form.timeZone)),
  ];
}

function historyRows({ record, timeZone }: Form) {
  function wordsFor({ action, actorId }: HistoryEntry, index: number) {
    if (action === 'submitted' && index > 0) return 'Resubmitted';
    return action === 'approved' && actorId === record.authorId
      ? 'Self-approved'
      : statusWords[action];
  }
  return record.history.map((entry, index): Row => ({
    cells: [
      say(instantWords(entry.at, timeZone)),
      [{ text: wordsFor(entry, index), style: 'strong', tone: statusTones[entry.action] }],
      say(entry.actorName),
      say(entry.comment),
    ],
  }));
}

export function recordPrintout(
  { record, template, asset, defects }: RecordDetail,
  timeZone: string,
): Printout {
  const form = { record, fields: fieldsOf(record.kind, template) ?? [], timeZone };
  const failed = failedFields(form.fields, record.answers);
  const score = scoreOf(form.fields, record.answers);
  const failedRows = failed.map((field) => answerRow(form, field));
  const failure = { text: counted(failed.length, 'failed item'), tone: 'destructive' as const };
  return {
    owner: { recordId: record.id },
    reference: `${kindWords[record.kind]} #${record.reference}`,
    revision: record.revision,
    title: template?.title ?? (record.kind === 'diary' ? 'Site diary' : 'Daywork sheet'),
    badges: [...(failed.length > 0 ? [failure] : []), ...standingBadges(record)],
    sections: [
      factsSection({
        [record.kind === 'briefing' ? 'Given by' : 'Submitted by']: record.authorName,
        'Working day': dayWords(record.date),
        Location: whereabouts(record),
        Submitted: instantWords(record.submittedAt, timeZone),
        Received: instantWords(record.receivedAt, timeZone),
        Template: template && `Version ${template.version}`,
        Score:
          score && `${score.percent}% (${score.earned} of ${counted(score.possible, 'point')})`,
        Asset: assetWords(asset),
      }),
      { ...section('', ANSWER_SHARES, failedRows), heading: { ...failure, text: 'Failed items' } },
      defectsSection(defects),
      ...contentSections(form, template?.content),
      historySection(historyRows(form)),
    ],
  };
}
