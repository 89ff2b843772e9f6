import { sectionsOf, type Field, type RecordKind } from '@toeboard/domain';
import { Fragment, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { formatDay } from '~/lib/format';
import type { Draft } from '~/models/outbox';
import { useWorkspace } from '~/providers/workspace';
import { assetCheckParts } from '../assets/asset-check-parts';
import { briefingParts } from '../briefing/briefing-parts';
import { dayworkParts } from '../daywork/daywork-parts';
import { diaryParts } from '../diary/diary-parts';
import { DraftScreen } from '../drafts/draft-screen';
import type { Editing } from '../drafts/editing';
import { useDraftEditor } from '../drafts/use-draft-editor';
import { useProblem } from '../drafts/use-draft-field';
import { Notice } from '../ui/notice';
import { Batches } from './batches';
import { FormProgress } from './form-progress';
import type { KindParts, PartProps } from './kind-parts';
import { Question } from './question';
import { ReturnedNotice } from './returned-notice';
import { SectionHeading } from './section-heading';
import { useStanding } from './standing';
import { useLastQuestion } from './use-last-question';
import { useWordedFields } from './use-worded-fields';

const partsOfKind: Record<RecordKind, KindParts> = {
  form: {},
  inspection: {},
  briefing: briefingParts,
  diary: diaryParts,
  daywork: dayworkParts,
  assetCheck: assetCheckParts,
};

/** A problem with the record as a whole, which no one field can show. */
function RecordProblem({ editor, path }: { editor: Editing; path: string }) {
  const { error, anchor } = useProblem(editor, path);
  if (!error) return null;
  return (
    <View ref={anchor} collapsable={false}>
      <Notice tone="destructive" message={error} />
    </View>
  );
}

/** A problem that is in no field may be in what follows the last. */
function firstWithProblem(fields: readonly Field[], problems: ReadonlyMap<string, unknown>) {
  if (problems.size === 0) return undefined;
  const keys = new Set([...problems.keys()].map((path) => path.split('.')[1]));
  return fields.findIndex(({ key }, index) => keys.has(key) || index === fields.length - 1);
}

interface RecordFormProps extends Omit<PartProps, 'editor'> {
  draft: Draft<'record'>;
  fields: readonly Field[];
}

/** The one page on which every kind of record is filled in. */
export function RecordForm({ draft, template, ...props }: RecordFormProps) {
  const { t } = useTranslation();
  const { cache } = useWorkspace();
  const editor = useDraftEditor(draft);
  const { kind, date, projectId, baseRevision } = draft.value;
  const fields = useWordedFields(kind, props.fields);
  const standing = useStanding(editor, fields);
  const parts = partsOfKind[kind];
  const lastQuestion = useLastQuestion(editor, parts, standing);
  const firstAtFault = useStore(editor.problems, (problems) => firstWithProblem(fields, problems));
  const kindName = t(`terms.kind.${kind}`);
  // A briefing's topic is its first heading.
  const title = (kind !== 'briefing' && template?.title) || kindName;
  const context = kind === 'diary' ? formatDay(date) : cache.projectOf(projectId)?.name;

  const sections = useMemo(
    () => new Map(sectionsOf(fields).map((section) => [section.key, section])),
    [fields],
  );
  const renderField = useCallback(
    (field: Field) => {
      const section = sections.get(field.key);
      return (
        <Fragment key={field.key}>
          {section?.title ? <SectionHeading section={section} standing={standing} /> : null}
          <Question {...{ editor, field, fields, standing, parts }} />
        </Fragment>
      );
    },
    [editor, fields, sections, standing, parts],
  );

  return (
    <DraftScreen
      editor={editor}
      title={title}
      subtitle={title === kindName ? context : undefined}
      submittedTitle={t('forms.submitted', { kind: kindName })}
      progress={
        fields.length > 0 && (
          <FormProgress editor={editor} standing={standing} steps={parts.steps} />
        )
      }
      beforeSubmit={lastQuestion.ask}
    >
      {baseRevision ? <ReturnedNotice subject={draft.subject} /> : null}
      <RecordProblem editor={editor} path="answers" />
      <RecordProblem editor={editor} path="media" />
      {parts.Intro && <parts.Intro editor={editor} template={template} />}
      <Batches items={fields} render={renderField} pinned={firstAtFault} className="-mb-6">
        {parts.Outro && <parts.Outro editor={editor} template={template} />}
      </Batches>
      {lastQuestion.dialog}
    </DraftScreen>
  );
}
