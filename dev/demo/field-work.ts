import { hash, randomUUID } from 'node:crypto';
import {
  dayInZone,
  describeProblems,
  fieldsOf,
  submitRecordDraft,
  type Answers,
  type Markup,
  type Media,
  type RecordDraft,
  type ReviewWrite,
  type Template,
  type WriteBody,
  type WriteType,
} from '@toeboard/domain';
import { createAttacher, createWriters, receiveMedia, type FileBackend } from '@toeboard/server';
import { TIME_ZONE, type Person, type Site } from './found-company';
import { signatureOf } from './handwriting';
import { markupOf, photoOf, type Scene } from './scenes';

export type FieldWork = ReturnType<typeof createFieldWork>;

type Form = Template | 'diary' | 'daywork';

export interface Submitted {
  author: Person;
  template: Template | null;
  draft: RecordDraft;
  revision: string;
}

/** Every yes/no item answered so that it passes. */
const allPassing = (template: Template | null): Answers =>
  Object.fromEntries(
    (template?.fields ?? [])
      .filter(({ type }) => type === 'yesNoNa')
      .map(({ key, failOn }) => [key, failOn?.includes('yes') ? 'no' : 'yes']),
  );

/** Does what people's phones would do, through the server's own write pipeline. */
export function createFieldWork(backend: FileBackend) {
  const writers = createWriters(backend, (error) => {
    throw error;
  });
  const kept = new Map<string, { media: Media; content: Buffer }>();
  const now = () => new Date(backend.time.now()).toISOString();

  function keep(kind: Media['kind'], mime: Media['mime'], content: Buffer, markup?: Markup): Media {
    const sha256 = hash('sha256', content);
    const media = {
      id: randomUUID(),
      kind,
      mime,
      bytes: content.length,
      sha256,
      capturedAt: now(),
      markup,
    };
    kept.set(media.id, { media, content });
    return media;
  }

  const photos = (scenes: Scene[] = []) =>
    Promise.all(
      scenes.map(async (scene) =>
        keep('photo', 'image/jpeg', await photoOf(scene), markupOf(scene)),
      ),
    );

  async function send<Type extends WriteType>(user: Person, type: Type, body: WriteBody<Type>) {
    const author = { user, handingOver: false };
    const [result] = await writers[type](author, [body], now());
    if (!result?.revision) throw new Error(`A demo ${type} was refused: ${result?.message}`);
    const ownerId = 'defectId' in body ? body.defectId : body.id;
    for (const { media, content } of (result.missingMedia ?? []).flatMap(
      (id) => kept.get(id) ?? [],
    )) {
      const file = await receiveMedia(backend.files, [content]);
      await createAttacher(backend)({ author, id: media.id, ownerId, file });
    }
    return result.revision;
  }

  async function submitDraft(record: Omit<Submitted, 'revision'>): Promise<Submitted> {
    const { author, template, draft } = record;
    // Submitting leaves out the files that the answers do not use.
    const media = [...kept.values()].map((file) => file.media);
    const checked = submitRecordDraft(
      { ...draft, media },
      fieldsOf(draft.kind, template) ?? [],
      now(),
    );
    if (!checked.ok)
      throw new Error(`A demo record is not valid: ${describeProblems(checked.problems)}`);
    return { ...record, revision: await send(author, 'record', checked.value) };
  }

  const review = (
    by: Person,
    record: Submitted,
    verdict: Pick<ReviewWrite, 'decision' | 'comment'>,
  ) =>
    send(by, 'review', {
      id: randomUUID(),
      recordId: record.draft.id,
      revision: record.revision,
      at: now(),
      ...verdict,
    });

  return {
    now,
    send,
    photos,
    photoIds: async (...scenes: Scene[]) => (await photos(scenes)).map(({ id }) => id),
    signature: (name: string) => keep('signature', 'image/svg+xml', signatureOf(name)).id,

    submit(site: Site, author: Person, form: Form, filled: Partial<RecordDraft>) {
      const template = typeof form === 'string' ? null : form;
      const draft: RecordDraft = {
        id: randomUUID(),
        projectId: site.project.id,
        kind: typeof form === 'string' ? form : form.kind,
        templateId: template?.id,
        templateVersion: template?.version,
        createdAt: now(),
        date: dayInZone(now(), TIME_ZONE),
        attendees: [],
        lines: [],
        media: [],
        ...filled,
        answers: { ...allPassing(template), ...filled.answers },
      };
      return submitDraft({ author, template, draft });
    },

    amend: ({ draft, revision, ...record }: Submitted, answers: Answers) =>
      submitDraft({
        ...record,
        draft: { ...draft, baseRevision: revision, answers: { ...draft.answers, ...answers } },
      }),
    approve: (by: Person, record: Submitted) => review(by, record, { decision: 'approved' }),
    sendBack: (by: Person, record: Submitted, comment: string) =>
      review(by, record, { decision: 'returned', comment }),
  };
}
