import {
  failedFields,
  isAnswered,
  scoreOf,
  shownFields,
  type Answers,
  type Field,
} from '@toeboard/domain';
import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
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

export type Standing = StoreApi<ReturnType<typeof judge>>;

/**
 * What follows from a form's answers. Typing is judged at a pause, so that a keystroke costs the
 * same in a long form, and a reading of 20.9 does not fail as 2 on the way.
 */
export function useStanding({ form }: RecordEditor, fields: readonly Field[]): Standing {
  const { time } = useDevice();
  const [standing] = useState(() => createStore(() => judge(fields, form.getValues('answers'))));

  useEffect(() => {
    const typed = fields.filter(({ type }) => type === 'text' || type === 'number');
    const typedPaths = new Set(typed.map(({ key }) => `answers.${key}`));
    const update = () => standing.setState(judge(fields, form.getValues('answers')));
    let cancelPause: (() => void) | undefined;
    const stopWatching = form.subscribe({
      formState: { values: true },
      callback({ name = 'answers' }) {
        if (!name.startsWith('answers')) return;
        cancelPause?.();
        if (typedPaths.has(name)) cancelPause = time.after(TYPING_PAUSE_MS, update);
        else update();
      },
    });
    return () => {
      stopWatching();
      cancelPause?.();
    };
  }, [form, fields, standing, time]);

  return standing;
}
