import {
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

const nextStep = ({ user, words, consoleLink }: Reader, what: 'defect' | 'record', id: string) =>
  audienceRefusal(user, 'staff')
    ? words.t('mail.open.phone')
    : { label: words.t(`mail.open.${what}`), href: consoleLink(`${what}s/${id}`) };

function aboutDefect(
  reader: Reader,
  kind: 'criticalDefect' | 'defectAssigned',
  { content, ...defect }: DefectNews,
): Letter {
  const { t, fullDay } = reader.words;
  const assignee = defect.assigneeId === reader.user.id ? t('mail.you') : defect.assigneeName;
  return {
    subject: t(`mail.${kind}.subject`, { project: reader.site.name, title: content.title }),
    heading: content.title,
    lead: t(`mail.${kind}.lead`, { name: defect.actorName }),
    urgent: content.severity === 'critical',
    quote: defect.note,
    facts: [
      [t('terms.kind.defect'), `#${defect.reference}`],
      [t('columns.severity'), t(`terms.severity.${content.severity}`)],
      [t('columns.where'), content.locationNote],
      [t('columns.asset'), defect.assetName],
      [t('columns.assignedTo'), assignee ?? t('mail.nobody')],
      [t('columns.due'), defect.dueDate && fullDay(defect.dueDate)],
    ],
    next: nextStep(reader, 'defect', defect.id),
  };
}

const writers: Record<Notice['kinds'][number], Write> = {
  async criticalDefect(db, reader, position) {
    const [defect] = await selectDefect(db, reader.site.id, position);
    if (!defect) return null;
    const letter = aboutDefect(reader, 'criticalDefect', defect);
    const { status, actorName: name } = defect;
    return status === 'resolved' || status === 'closed'
      ? { ...letter, lead: reader.words.t(`mail.criticalDefect.${status}`, { name }) }
      : letter;
  },

  async defectAssigned(db, reader, position) {
    const [defect] = await selectDefect(db, reader.site.id, position);
    if (defect?.assigneeId !== reader.user.id || !needsFixing(defect.status)) return null;
    return aboutDefect(reader, 'defectAssigned', defect);
  },

  async recordReturned(db, reader, position) {
    const [record] = await selectReturn(db, reader.site.id, position);
    if (!record || !mayView(reader.access, record.kind)) return null;
    const { t, fullDay } = reader.words;
    const title = recordTitle(record, record.template) || t(`terms.kind.${record.kind}`);
    return {
      subject: t('mail.recordReturned.subject', { project: reader.site.name, title }),
      heading: title,
      lead: t('mail.recordReturned.lead', { name: record.actorName }),
      quote: record.comment,
      facts: [
        [t('mail.record'), `#${record.reference}`],
        [t('columns.date'), fullDay(record.date)],
      ],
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
