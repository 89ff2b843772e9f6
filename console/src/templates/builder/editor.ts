import { limits } from '@toeboard/domain';
import type { TemplateDetail, TemplateDraft } from '@toeboard/domain/admin';
import pLimit from 'p-limit';
import { createStore } from 'zustand';
import { call } from '../../api/client';
import { readOf } from '../../api/queries';
import { queryClient } from '../../api/query-client';
import { i18n } from '../../lib/i18n';
import { toast, toastRefusal } from '../../ui/toast';
import { moved, removed, restored } from './arrange';
import { fieldsOfQuestions, questionsOf, type Question } from './questions';

export interface Outline extends Omit<TemplateDraft, 'fields'> {
  questions: Question[];
}

interface EditorState {
  outline: Outline;
  /** What the server holds, and the revision that names it. */
  saved: Outline;
  revision: string;
  failure: unknown;
  selected: string | null;
  /** Publishing has been tried, so what is missing is now pointed out. */
  checked: boolean;
  /** Deleted questions that can be put back, the latest last. */
  deleted: { question: Question; before: Question[] }[];
}

export const draftOf = ({ questions, ...rest }: Outline): TemplateDraft => ({
  ...rest,
  fields: fieldsOfQuestions(questions),
});

function stateOf({ draft: { fields, ...rest }, revision }: TemplateDetail): EditorState {
  const outline = { ...rest, questions: questionsOf(fields) };
  return {
    outline,
    saved: outline,
    revision,
    failure: null,
    selected: null,
    checked: false,
    deleted: [],
  };
}

export type Editor = ReturnType<typeof createEditor>;

export function createEditor(template: TemplateDetail) {
  const params = { id: template.id };
  const store = createStore(() => stateOf(template));
  const { getState, setState } = store;
  const inTurn = pLimit(1);

  const questions = () => getState().outline.questions;
  const change = (changes: Partial<Outline>) =>
    setState({ outline: { ...getState().outline, ...changes } });
  const load = (latest: TemplateDetail) => setState(stateOf(latest));
  const seen = () => ({ params, body: { revision: getState().revision } });

  function insert(question: Question, index: number) {
    if (questions().length >= limits.templateFields) return;
    change({ questions: questions().toSpliced(index, 0, question) });
    setState({ selected: question.key });
  }

  const save = () =>
    inTurn(async () => {
      const { outline, saved, revision } = getState();
      if (outline === saved) return;
      try {
        const stored = await call('saveDraft', {
          params,
          body: { revision, draft: draftOf(outline) },
        });
        setState({ saved: outline, revision: stored.revision, failure: null });
        queryClient.setQueryData(readOf('getTemplate', { params }).queryKey, stored);
      } catch (failure) {
        setState({ failure });
        throw failure;
      }
    });

  return {
    store,
    change,
    insert,
    save,
    select: (selected: string | null) => setState({ selected }),
    edit: (key: string, changes: Partial<Question>) =>
      change({
        questions: questions().map((each) => (each.key === key ? { ...each, ...changes } : each)),
      }),
    move(from: number, to: number) {
      if (from === to || !questions()[to]) return;
      const arranged = moved(questions(), from, to);
      if (arranged) change({ questions: arranged });
      else toastRefusal(i18n.t('builder.condition.keepsOrder'));
    },
    remove(question: Question) {
      const before = questions();
      change({ questions: removed(before, question) });
      setState({ deleted: [...getState().deleted, { question, before }] });
      const count = before.filter(({ rule }) => rule?.key === question.key).length;
      if (count > 0) toast(i18n.t('builder.condition.freed', { count }));
    },
    undoRemove() {
      const last = getState().deleted.at(-1);
      if (!last) return;
      change({ questions: restored(questions(), last.question, last.before) });
      setState({ selected: last.question.key, deleted: getState().deleted.slice(0, -1) });
    },
    async publish() {
      await save();
      load(await call('publishTemplate', seen()));
    },
    discard: () =>
      inTurn(async () => {
        await call('discardDraft', seen());
        setState({ saved: getState().outline });
      }),
    reload: async () => load(await call('getTemplate', { params })),
    /** Saves over what someone else has saved. */
    async overwrite() {
      setState({ revision: (await call('getTemplate', { params })).revision });
      await save();
    },
  };
}
