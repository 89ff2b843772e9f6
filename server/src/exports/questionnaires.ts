import {
  builtInFields,
  failedFields,
  hasRemark,
  shownFields,
  type Field,
  type RecordWrite,
  type Template,
} from '@toeboard/domain';
import { statement, type Db } from '../database/statements';
import type { Words } from '../locales/words';
import type { ExportedRecord } from './record-rows';
import type { Share } from './selection';
import type { Column } from './table';
import { answerWords, labelWords, photoWords } from './words';

/** A template's version, or the fixed questions of a diary or a daywork, whose id is their kind. */
type Version = Pick<Template, 'id' | 'title' | 'fields'> & {
  version: number | null;
  builtIn?: keyof typeof builtInFields;
};

const selectVersions = statement<Version>(`
  select id, version, title, fields from template_versions where id = any ($1)
  order by first_value(searchable(title)) over (partition by id order by version desc), id, version desc`);

const nameOf = (id: string, version: number | null | undefined) => `${id} ${version ?? ''}`;

/** Every version, newest first, of each set of questions that these records answer. */
export async function readVersions(db: Db, shares: Share[]) {
  const kinds = new Set(shares.flatMap((share) => share.kinds));
  const builtIn = (['diary', 'daywork'] as const)
    .filter((kind) => kinds.has(kind))
    .map((id) => ({ id, version: null, title: '', builtIn: id, fields: builtInFields[id] }));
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
  failed: Field[];
};

export function asAnswered(record: ExportedRecord, asked: Version | undefined): Answered {
  const fields = asked?.fields ?? [];
  const shown = shownFields(fields, record.content.answers);
  return Object.assign(record, {
    asked,
    shown: shown.length < fields.length ? new Set(shown) : null,
    failed: failedFields(fields, record.content.answers),
  });
}

interface Question {
  newest: Field;
  /** Its template's newest version, where the list has more than one template. */
  group: Version | undefined;
  askedAs: Map<Version | undefined, Field>;
  /** Each wording, with the last version that used it. */
  wordings: Map<string, Version>;
}

function questionsOf(versions: Version[]) {
  const groups = new Map(versions.toReversed().map((version) => [version.id, version]));
  const questions = new Map<string, Question>();
  for (const version of versions) {
    for (const field of version.fields) {
      const name = `${version.id} ${field.key}`;
      const group = groups.size > 1 ? groups.get(version.id) : undefined;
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
function titleOf(words: Words, { group, newest, wordings }: Question) {
  const earlier = [...wordings]
    .slice(1)
    .map(([label, { version }]) => words.t('cells.earlierWording', { version, label }));
  const title = [labelWords(words, newest), ...earlier].join(' ');
  if (!group) return title;
  return `${group.builtIn ? words.t(`terms.kind.${group.builtIn}`) : group.title}: ${title}`;
}

function cellTypeOf({ type, withTime }: Field) {
  if (type !== 'date') return undefined;
  return withTime ? 'time' : 'day';
}

/** Few items have one, so they share a column, a line each. */
export function remarkLines({ asked, content: { remarks } }: Answered, words: Words) {
  if (!remarks || !Object.values(remarks).some(hasRemark)) return null;
  const lines = (asked?.fields ?? []).flatMap(({ key, label }) => {
    const remark = remarks[key];
    if (!hasRemark(remark)) return [];
    const count = remark.photos?.length;
    const photos = count && `(${photoWords(words, count)})`;
    return [`[${label}]`, remark.note, photos].filter(Boolean).join(' ');
  });
  return lines.join('\n');
}

export const questionColumns = (versions: Version[]) =>
  questionsOf(versions).map((question): Column<Answered> => ({
    title: (words) => titleOf(words, question),
    type: cellTypeOf(question.newest),
    value({ asked, shown, content }, words) {
      const field = question.askedAs.get(asked);
      if (!field || (shown && !shown.has(field))) return words.plain.cells.notAsked;
      return answerWords(words, field, content.answers[field.key]);
    },
  }));
