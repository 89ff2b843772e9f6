import { fieldsOf, templateOf, type Template } from '@toeboard/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { NothingYet } from '~/components/form/nothing-yet';
import { RecordForm } from '~/components/form/record-form';
import { EmptyState } from '~/components/ui/empty-state';
import { Header } from '~/components/ui/header';
import { Screen } from '~/components/ui/screen';
import { useWorkspace } from '~/providers/workspace';

function DraftForm({ id }: { id: string }) {
  const { t } = useTranslation();
  const { cache, drafts } = useWorkspace();
  const { items, status } = useStore(cache.templates.watch());
  const [draft] = useState(() => drafts.find('record', id));
  // A pull can reload the templates, and that must not close the form or render it all again.
  const [template, setTemplate] = useState<Template>();
  const found = draft && !template && templateOf(items, draft.value);
  if (found) setTemplate(found);

  const fields = draft && fieldsOf(draft.value.kind, template);
  if (fields) return <RecordForm draft={draft} fields={fields} template={template} />;
  return (
    <Screen header={<Header title={draft?.subject.title ?? t('terms.status.draft')} />}>
      {draft ? (
        <NothingYet
          status={status}
          title={t('forms.noTemplate.title')}
          message={t('forms.noTemplate.message')}
          onReload={cache.templates.reload}
        />
      ) : (
        <EmptyState
          drawing="clipboard"
          title={t('forms.gone.title')}
          message={t('forms.gone.message')}
        />
      )}
    </Screen>
  );
}

export default function Fill() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DraftForm key={id} id={id} />;
}
