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
import type { Words } from '../locales/words';
import { ANSWER_SHARES, answerRow, answerRows, type Form } from './answers';
import type { Cell, Row, Section } from './layout/sheet';
import {
  assetWords,
  factsSection,
  historySection,
  joinDetails,
  onSite,
  photoRows,
  say,
  section,
  standingBadges,
  statusTones,
  whereabouts,
  type Setting,
} from './parts';
import type { Printout } from './print';

const answersSection = (heading: string, form: Form, fields: Field[]) =>
  section(
    heading,
    ANSWER_SHARES,
    fields.flatMap((field) => answerRows(form, field)),
  );

function defectsSection({ t }: Words, defects: DefectRow[]) {
  const rows = defects.map(({ reference, title, severity, status }) => ({
    cells: [
      say(`#${reference}`, 'strong'),
      say(title),
      say(t(`terms.severity.${severity}`)),
      say(t(`terms.status.${status}`)),
    ],
  }));
  return section(t('pdf.record.defects'), [12, 56, 15, 17], rows, [
    t('columns.reference'),
    t('terms.kind.defect'),
    t('columns.severity'),
    t('columns.status'),
  ]);
}

function attendeesSection(form: Form) {
  const { record } = form;
  const { t } = form.words;
  const rows = (record.attendees ?? []).map(
    ({ name, userId, company, signedAt, signatureMediaId }, index): Row => ({
      cells: [
        [{ text: `${index + 1}`, tone: 'neutral' }],
        [
          ...say(name, 'strong'),
          ...say(joinDetails(!userId && t('columns.visitor'), company), 'detail'),
        ],
        say(onSite(form, signedAt)),
        [{ picture: signatureMediaId, as: 'smallSignature' }],
      ],
    }),
  );
  return section(t('pdf.attendees.heading', { total: rows.length }), [7, 38, 26, 29], rows, [
    t('pdf.attendees.number'),
    t('columns.name'),
    t('cells.signed'),
    t('pdf.attendees.signature'),
  ]);
}

function linesSection({ t, reading }: Words, lines: DayworkLine[]) {
  const amount = (qty: number, unit: string): Cell[] => [
    [{ text: reading(qty), style: 'strong', align: 'right' }],
    say(unit),
  ];
  const rows = dayworkLineSchema.shape.type.options
    .flatMap((type) => lines.filter((line) => line.type === type))
    .map(({ type, label, operatives, qty, unit }): Row => ({
      cells: [
        [{ text: t(`terms.line.${type}`), tone: 'neutral' }],
        [...say(label), ...say(operatives, 'detail')],
        ...amount(qty, unit),
      ],
    }));
  const hours = dayworkTotals(lines);
  const totals = (['labourHours', 'plantHours'] as const)
    .filter((total) => hours[total] > 0)
    .map((total): Row => ({
      cells: [[], say(t(`pdf.daywork.${total}`), 'strong'), ...amount(hours[total], HOURS_UNIT)],
      tone: 'primary',
    }));
  const titles = [
    t('columns.type'),
    t('columns.item'),
    { text: t('columns.quantity'), align: 'right' as const },
    t('columns.unit'),
  ];
  return section(t('pdf.daywork.lines'), [18, 54, 16, 12], [...rows, ...totals], titles);
}

/** The signatures come straight after the lines that they vouch for, and the photos after them. */
function dayworkSections(form: Form): Section[] {
  const { record, fields } = form;
  const { t } = form.words;
  const signOff = fields.findIndex(({ type }) => type === 'signature');
  const photos = fields.filter(({ type }) => type === 'photo');
  return [
    answersSection(
      t('pdf.record.details'),
      form,
      fields.slice(0, signOff).filter((field) => !photos.includes(field)),
    ),
    linesSection(form.words, record.lines ?? []),
    answersSection(t('pdf.daywork.signOff'), form, fields.slice(signOff)),
    answersSection(
      t('pdf.daywork.evidence'),
      form,
      photos.filter(({ key }) => isAnswered(record.answers[key])),
    ),
  ];
}

function contentSections(form: Form, topic: string | null | undefined): Section[] {
  const { record, fields } = form;
  const { t } = form.words;
  // A client that lists no files may upload photos that no answer names.
  const named = new Set(filesUsedBy(record, fields).map(({ id }) => id));
  const others = (record.media ?? []).filter(({ id, kind }) => kind === 'photo' && !named.has(id));
  return [
    section(t('pdf.record.topic'), [1], topic ? [{ cells: [say(topic)] }] : []),
    ...(record.kind === 'daywork'
      ? dayworkSections(form)
      : shownSections(fields, record.answers).map((part) =>
          answersSection(
            part.title ?? (record.templateId ? t('pdf.record.answers') : t('pdf.record.details')),
            form,
            part.fields,
          ),
        )),
    attendeesSection(form),
    section(t('pdf.record.otherPhotos'), [1], photoRows(others, form)),
  ];
}

function historyRows(form: Form) {
  const { record } = form;
  const { t } = form.words;
  function wordsFor({ action, actorId }: HistoryEntry, index: number) {
    if (action === 'submitted' && index > 0) return t('pdf.history.resubmitted');
    return action === 'approved' && actorId === record.authorId
      ? t('pdf.history.selfApproved')
      : t(`terms.status.${action}`);
  }
  return record.history.map((entry, index): Row => ({
    cells: [
      say(onSite(form, entry.at)),
      [{ text: wordsFor(entry, index), style: 'strong', tone: statusTones[entry.action] }],
      say(entry.actorName),
      say(entry.comment),
    ],
  }));
}

export function recordPrintout(
  { record, template, asset, defects }: RecordDetail,
  { words, timeZone }: Setting,
): Printout {
  const { t } = words;
  const form = { record, fields: fieldsOf(record.kind, template) ?? [], words, timeZone };
  const failed = failedFields(form.fields, record.answers);
  const score = scoreOf(form.fields, record.answers);
  const failedRows = failed.map((field) => answerRow(form, field));
  const failure = {
    text: t('pdf.record.failed', { count: failed.length }),
    tone: 'destructive' as const,
  };
  return {
    owner: { recordId: record.id },
    reference: `${t(`terms.kind.${record.kind}`)} #${record.reference}`,
    revision: record.revision,
    title:
      template?.title ??
      (record.kind === 'diary' ? t('pdf.record.diary') : t('pdf.record.daywork')),
    badges: [...(failed.length > 0 ? [failure] : []), ...standingBadges(words, record)],
    sections: [
      factsSection([
        [
          t(record.kind === 'briefing' ? 'pdf.record.givenBy' : 'columns.submittedBy'),
          record.authorName,
        ],
        [t('columns.workingDay'), words.day(record.date)],
        [t('pdf.location'), whereabouts(words, record)],
        [t('terms.status.submitted'), onSite(form, record.submittedAt)],
        [t('pdf.received'), onSite(form, record.receivedAt)],
        [
          t('pdf.record.template'),
          template && t('pdf.record.version', { version: template.version }),
        ],
        [
          t('pdf.record.score'),
          score && t('pdf.record.points', { ...score, count: score.possible }),
        ],
        [t('columns.asset'), assetWords(asset)],
      ]),
      {
        ...section('', ANSWER_SHARES, failedRows),
        heading: { ...failure, text: t('columns.failedItems') },
      },
      defectsSection(words, defects),
      ...contentSections(form, template?.content),
      historySection(words, historyRows(form)),
    ],
  };
}
