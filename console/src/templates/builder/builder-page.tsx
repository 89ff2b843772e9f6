import { joinDetails } from '@toeboard/domain';
import { mdiHistory, mdiSendOutline, mdiTrashCanOutline } from '@mdi/js';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { TemplateDetail } from '@toeboard/domain/admin';
import { useState } from 'react';
import { flushSync } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { call } from '../../api/client';
import { readOf } from '../../api/queries';
import { useIdParam } from '../../lib/use-id-param';
import { Button } from '../../ui/button';
import { openDialog } from '../../ui/dialog-host';
import { FieldError } from '../../ui/field';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Page } from '../../ui/page';
import { toastFailure } from '../../ui/toast';
import { BesidePreview } from '../preview/phone-preview';
import { TemplateMenu, TemplatePills } from '../template-row';
import { VersionsDialog } from '../versions-dialog';
import { DiscardDraftDialog } from './discard-draft-dialog';
import { createEditor, draftOf } from './editor';
import { Palette } from './palette';
import { NO_PROBLEMS, problemsOf } from './problems';
import { PublishDialog } from './publish-dialog';
import { QuestionList } from './question-list';
import { TemplateFields } from './template-fields';

function Builder({ template }: { template: TemplateDetail }) {
  const { t } = useTranslation();
  const [editor] = useState(() => createEditor(template));
  const { outline, saved, selected, checked } = useStore(editor.store);
  const { id, kind, version } = template;
  const draft = draftOf(outline);
  const problems = checked ? problemsOf(kind, outline) : NO_PROBLEMS;
  const changed = template.hasDraft || outline !== saved;

  const saveThenAsk = useMutation({
    async mutationFn() {
      await editor.save();
      return version === null ? null : call('getTemplateVersion', { params: { id, version } });
    },
    onSuccess: (latest) =>
      openDialog(
        <PublishDialog kind={kind} latest={latest} draft={draft} publish={editor.publish} />,
      ),
    onError: toastFailure,
  });

  function tryToPublish() {
    const { count, ofQuestions } = problemsOf(kind, outline);
    if (count === 0) return saveThenAsk.mutate();
    const first = outline.questions[ofQuestions.findIndex(Boolean)];
    flushSync(() => editor.store.setState({ checked: true, selected: first?.key ?? null }));
    document.querySelector<HTMLElement>('[aria-invalid=true]')?.focus();
  }

  return (
    <Page
      parent={{ to: '/templates', label: t('templates.title') }}
      title={outline.title.trim() || t('templates.untitled')}
      pills={<TemplatePills template={template} />}
      description={joinDetails(
        t(`terms.kind.${kind}`),
        version !== null && t('templates.versionNumber', { version }),
        t('templates.questionCount', { count: draft.fields.length }),
      )}
      actions={
        <>
          {version !== null && (
            <Button
              icon={mdiHistory}
              onClick={() => openDialog(<VersionsDialog template={template} />)}
            >
              {t('templates.versions.title')}
            </Button>
          )}
          <Button
            variant="primary"
            icon={mdiSendOutline}
            busy={saveThenAsk.isPending}
            disabled={!changed && template.status === 'published'}
            onClick={tryToPublish}
          >
            {t('builder.publish.open')}
          </Button>
          <TemplateMenu
            template={template}
            more={[
              changed && {
                label: t(`builder.${version === null ? 'delete' : 'discard'}.confirm`),
                icon: mdiTrashCanOutline,
                destructive: true,
                run: () => openDialog(<DiscardDraftDialog editor={editor} version={version} />),
              },
            ]}
          />
        </>
      }
    >
      <BesidePreview kind={kind} draft={draft} selected={selected}>
        {problems.count > 0 && <Notice tone="destructive">{t('builder.notReady')}</Notice>}
        <TemplateFields
          kind={kind}
          outline={outline}
          faults={problems.ofTemplate}
          onChange={editor.change}
        />
        <section aria-label={t('templates.questions')}>
          <h2 className="mb-1.5 font-semibold">{t('templates.questions')}</h2>
          {outline.questions.length === 0 ? (
            <p className="rounded-2xl border border-dashed border-input p-8 text-center text-muted-foreground">
              {t(kind === 'briefing' ? 'builder.noBriefingQuestions' : 'builder.noQuestions')}
            </p>
          ) : (
            <QuestionList
              editor={editor}
              questions={outline.questions}
              fields={draft.fields}
              selected={selected}
              faults={problems.ofQuestions}
            />
          )}
          <FieldError message={problems.ofTemplate.fields} />
        </section>
        <Palette editor={editor} />
      </BesidePreview>
    </Page>
  );
}

export default function BuilderPage() {
  // Editing must start from the server's draft, never from a remembered one.
  const query = useQuery({ ...readOf('getTemplate', { params: { id: useIdParam() } }), gcTime: 0 });
  return <Loaded query={query}>{(template) => <Builder template={template} />}</Loaded>;
}
