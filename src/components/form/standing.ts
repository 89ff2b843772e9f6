import {
  failedFields,
  isAnswered,
  scoreOf,
  shownFields,
  type Answers,
  type Field,
} from '@toeboard/domain';
import { useEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';
import { useDevice } from '~/providers/device';
import type { RecordEditor } from './kind-parts';

const TYPING_PAUSE_MS = 600;

const keysOf = (fields: readonly Field[]): ReadonlySet<string> =>
  new Set(fields.map(({ key }) => key));

function judge(fields: readonly Field[], answers: Answers) {
  const shown = shownFields(fields, answers);
  return {
    shown: keysOf(shown),
    answered: keysOf(shown.filter(({ key }) => isAnswered(answers[key]))),
    failed: keysOf(failedFields(fields, answers)),
    score: scoreOf(fields, answers)?.percent,
  };
}

function createStanding({ form }: RecordEditor, fields: readonly Field[]) {
  const judgeNow = () => judge(fields, form.getValues('answers'));
  const first = judgeNow();
  // `settled` holds the failed answers that are no longer being typed.
  const store = createStore(() => ({ ...first, settled: first.failed }));
  const withDefect = new Set<string>();
  return {
    ...store,
    noteDefect: (key: string) => void withDefect.add(key),
    pause() {
      const now = judgeNow();
      store.setState(({ settled }) => ({
        ...now,
        settled: new Set([...settled].filter((key) => now.failed.has(key))),
      }));
    },
    /** For when the person has moved on. Returns whether a new failure has no defect yet. */
    settle() {
      const [now, { settled }] = [judgeNow(), store.getState()];
      store.setState({ ...now, settled: now.failed });
      return [...now.failed].some((key) => !settled.has(key) && !withDefect.has(key));
    },
  };
}

export type Standing = ReturnType<typeof createStanding>;

/**
 * What follows from a form's answers. Typing is judged at a pause, so that a keystroke costs the
 * same in a long form, and a reading of 20.9 does not fail as 2 on the way.
 */
export function useStanding(editor: RecordEditor, fields: readonly Field[]): Standing {
  const { form } = editor;
  const { time } = useDevice();
  const [standing] = useState(() => createStanding(editor, fields));

  useEffect(() => {
    const typed = fields.filter(({ type }) => type === 'text' || type === 'number');
    const typedPaths = new Set(typed.map(({ key }) => `answers.${key}`));
    let cancelPause: (() => void) | undefined;
    const stopWatching = form.subscribe({
      formState: { values: true },
      callback({ name = 'answers' }) {
        if (!name.startsWith('answers')) return;
        cancelPause?.();
        if (typedPaths.has(name)) cancelPause = time.after(TYPING_PAUSE_MS, standing.pause);
        else standing.settle();
      },
    });
    return () => {
      stopWatching();
      cancelPause?.();
    };
  }, [form, fields, standing, time]);

  return standing;
}
