import { kilobytes, limits, type Problem } from '@toeboard/domain';
import { useMemo } from 'react';
import { useWatch, type FieldPath, type FieldPathValue, type FieldValues } from 'react-hook-form';
import { useStore } from 'zustand';
import { i18n } from '~/lib/i18n';
import type { Editing } from './editing';
import type { DraftEditor } from './use-draft-editor';

const wordsForProblem = (problem: Problem) =>
  i18n.t(`forms.problem.${problem.code}`, {
    limit: 'limit' in problem ? problem.limit : 0,
    recordSize: kilobytes(limits.recordBytes),
  });

/** What Submit found wrong at this path, and the ref for the view that Submit scrolls to. */
export function useProblem({ problems, anchors }: Editing, path: string) {
  const problem = useStore(problems, (shown) => shown.get(path));
  const anchor = useMemo(() => anchors.refFor(path), [anchors, path]);
  return { problem, error: problem && wordsForProblem(problem), anchor };
}

/** One value of a draft. A change renders only the components that use this path. */
export function useDraftField<Values extends FieldValues, Name extends FieldPath<Values>>(
  editor: DraftEditor<Values>,
  name: Name,
) {
  const { control, setValue } = editor.form;
  return {
    ...useProblem(editor, name),
    value: useWatch({ control, name, exact: true }),
    onChange: (value: FieldPathValue<Values, Name>) => setValue(name, value),
  };
}
