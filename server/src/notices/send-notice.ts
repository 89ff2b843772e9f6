import {
  localDateOfDay,
  mayView,
  needsFixing,
  recordTitle,
  type Answers,
  type Defect,
  type RecordKind,
} from '@toeboard/domain';
import { audienceRefusal } from '@toeboard/domain/admin';
import { statement, type Db } from '../database/statements';
import { nameSql } from '../people/sql';
import type { Services } from '../services';
import type { Letter } from './letter';
import { noticeSchema, type Notice } from './queue';
import { findReader, sendLetter, type Reader } from './reader';

type Write = (db: Db, reader: Reader, position: number) => Promise<Letter | null>;

const ofWrite = (table: string) => `${nameSql('w.author_id')} as "actorName"
  from writes w join ${table} e on e.id = w.owner_id where w.project_id = $1 and w.position = $2`;

type DefectNews = Pick<Defect, 'id' | 'reference' | 'status' | 'assigneeId' | 'dueDate'> & {
  content: Pick<Defect, 'title' | 'severity' | 'locationNote'>;
  assigneeName: string | null;
  assetName: string | null;
  note: string | null;
  actorName: string;
};

const selectDefect = statement<DefectNews>(`
  select e.id, e.reference, e.status, e.content::json, to_json(e.due_date) as "dueDate",
    e.assignee_id as "assigneeId", ${nameSql('e.assignee_id')} as "assigneeName",
    (select name || ' (' || tag || ')' from assets where id = e.asset_id) as "assetName",
    w.body::json ->> 'note' as note, ${ofWrite('defects')}`);

interface ReturnNews {
  id: string;
  reference: number;
  kind: RecordKind;
  date: string;
  answers: Answers;
  template: { title: string } | null;
  comment: string;
  actorName: string;
}

// Once the author has mended it, the mail would only mislead.
const selectReturn = statement<ReturnNews>(`
  select e.id, e.reference, e.kind, to_json(e.date) as date, e.review_comment as comment,
    e.content::json -> 'answers' as answers,
    (select json_build_object('title', title) from template_versions
      where id = e.template_id and version = e.template_version) as template,
    ${ofWrite('records')} and e.status = 'returned' and e.revision = w.body::json ->> 'revision'`);

const dayInWords = (day: string) =>
  localDateOfDay(day).toLocaleDateString('en-GB', { dateStyle: 'full' });

const capitalised = (word: string) => word.charAt(0).toUpperCase() + word.slice(1);

const nextStep = ({ user, consoleLink }: Reader, what: 'defect' | 'record', id: string) =>
  audienceRefusal(user, 'staff')
    ? 'Open Toeboard on your phone. It is under “For you” on the Capture tab.'
    : { label: `Open the ${what}`, href: consoleLink(`${what}s/${id}`) };

function aboutDefect(reader: Reader, { content, ...defect }: DefectNews) {
  return {
    heading: content.title,
    urgent: content.severity === 'critical',
    quote: defect.note,
    facts: {
      Defect: `#${defect.reference}`,
      Severity: capitalised(content.severity),
      Where: content.locationNote,
      Asset: defect.assetName,
      'Assigned to':
        defect.assigneeId === reader.user.id ? 'You' : (defect.assigneeName ?? 'Nobody yet'),
      Due: defect.dueDate && dayInWords(defect.dueDate),
    },
    next: nextStep(reader, 'defect', defect.id),
  };
}

const writers: Record<Notice['kinds'][number], Write> = {
  async criticalDefect(db, reader, position) {
    const [defect] = await selectDefect(db, reader.site.id, position);
    if (!defect) return null;
    const since = needsFixing(defect.status) ? '' : ` It has since been ${defect.status}.`;
    return {
      subject: `Critical defect at ${reader.site.name}: ${defect.content.title}`,
      lead: `${defect.actorName} raised a critical defect.${since}`,
      ...aboutDefect(reader, defect),
    };
  },

  async defectAssigned(db, reader, position) {
    const [defect] = await selectDefect(db, reader.site.id, position);
    if (defect?.assigneeId !== reader.user.id || !needsFixing(defect.status)) return null;
    return {
      subject: `Assigned to you at ${reader.site.name}: ${defect.content.title}`,
      lead: `${defect.actorName} assigned this defect to you.`,
      ...aboutDefect(reader, defect),
    };
  },

  async recordReturned(db, reader, position) {
    const [record] = await selectReturn(db, reader.site.id, position);
    if (!record || !mayView(reader.access, record.kind)) return null;
    const title = recordTitle(record, record.template) || capitalised(record.kind);
    return {
      subject: `Returned to you at ${reader.site.name}: ${title}`,
      heading: title,
      lead: `${record.actorName} returned this record. Edit it on your phone and submit it again.`,
      quote: record.comment,
      facts: { Record: `#${record.reference}`, Date: dayInWords(record.date) },
      next: nextStep(reader, 'record', record.id),
    };
  },
};

export async function mailNotice(services: Services, payload: unknown) {
  const { kinds, position, ...address } = noticeSchema.parse(payload);
  const reader = await findReader(services, address);
  const [kind] = reader?.wanted.flatMap((wanted) => kinds.filter((each) => each === wanted)) ?? [];
  if (!reader || !kind) return;
  const letter = await writers[kind](services.pool, reader, position);
  if (letter) await sendLetter(services, reader, kind, position, letter);
}
