import {
  builtInFields,
  hasRemark,
  shownFields,
  type Field,
  type RecordWrite,
  type Template,
} from '@toeboard/domain';
import { statement, type Db } from '../database/statements';
import type { ExportedRecord } from './record-rows';
import type { Share } from './selection';
import type { Column } from './table';
import { answerWords, counted, kindWords } from './words';

const NOT_ASKED = '(not asked)';

/** A template's version, or the fixed questions of a diary or a daywork, whose id is their kind. */
type Version = Pick<Template, 'id' | 'title' | 'fields'> & { version: number | null };

const selectVersions = statement<Version>(`
  select id, version, title, fields from template_versions where id = any ($1)
  order by first_value(searchable(title)) over (partition by id order by version desc), id, version desc`);

const nameOf = (id: string, version: number | null | undefined) => `${id} ${version ?? ''}`;

/** Every version, newest first, of each set of questions that these records answer. */
export async function readVersions(db: Db, shares: Share[]) {
  const kinds = new Set(shares.flatMap((share) => share.kinds));
  const builtIn = (['diary', 'daywork'] as const)
    .filter((kind) => kinds.has(kind))
    .map((id) => ({ id, version: null, title: kindWords[id], fields: builtInFields[id] }));
  const published = await selectVersions(
    db,
    shares.flatMap((share) => share.templateIds),
  );
  const versions: Version[] = [...published, ...builtIn];
  const byName = new Map(versions.map((each) => [nameOf(each.id, each.version), each]));
  const versionOf = ({ templateId, kind, templateVersion }: RecordWrite) =>
    byName.get(nameOf(templateId ?? kind, templateVersion));
  return { versions, versionOf };
}

export type Answered = ExportedRecord & {
  asked: Version | undefined;
  /** The questions that its answers led to, unless they led to all. */
  shown: Set<Field> | null;
};

export function asAnswered(record: ExportedRecord, asked: Version | undefined): Answered {
  const fields = asked?.fields ?? [];
  const shown = shownFields(fields, record.content.answers);
  return Object.assign(record, {
    asked,
    shown: shown.length < fields.length ? new Set(shown) : null,
  });
}

interface Question {
  newest: Field;
  /** Names its template, where the list has more than one. */
  group: string;
  askedAs: Map<Version | undefined, Field>;
  /** Each wording, with the last version that used it. */
  wordings: Map<string, Version>;
}

function questionsOf(versions: Version[]) {
  const groups = new Map(versions.toReversed().map(({ id, title }) => [id, title]));
  const questions = new Map<string, Question>();
  for (const version of versions) {
    for (const field of version.fields) {
      const name = `${version.id} ${field.key}`;
      const group = groups.size > 1 ? `${groups.get(version.id)}: ` : '';
      const question: Question = questions.get(name) ?? {
        newest: field,
        group,
        askedAs: new Map(),
        wordings: new Map(),
      };
      questions.set(name, question);
      question.askedAs.set(version, field);
      if (!question.wordings.has(field.label)) question.wordings.set(field.label, version);
    }
  }
  return [...questions.values()];
}

// Rewording can turn a question round, so an answer never stands under the new words alone.
function titleOf({ group, newest, wordings }: Question) {
  const earlier = [...wordings]
    .slice(1)
    .map(([label, { version }]) => ` (up to v${version}: ${label})`);
  return group + newest.label + earlier.join('');
}

function cellTypeOf({ type, withTime }: Field) {
  if (type !== 'date') return undefined;
  return withTime ? 'time' : 'day';
}

/** Few items have one, so they share a column, a line each. */
export function remarkLines({ asked, content: { remarks } }: Answered) {
  if (!remarks) return null;
  const lines = (asked?.fields ?? []).flatMap(({ key, label }) => {
    const remark = remarks[key];
    if (!hasRemark(remark)) return [];
    const photos = remark.photos?.length && `(${counted(remark.photos.length, 'photo')})`;
    return [`[${label}]`, remark.note, photos].filter(Boolean).join(' ');
  });
  return lines.join('\n');
}

export const questionColumns = (versions: Version[]) =>
  questionsOf(versions).map((question): Column<Answered> => ({
    title: titleOf(question),
    type: cellTypeOf(question.newest),
    value({ asked, shown, content }) {
      const field = question.askedAs.get(asked);
      if (!field || (shown && !shown.has(field))) return NOT_ASKED;
      return answerWords(field, content.answers[field.key]);
    },
  }));
