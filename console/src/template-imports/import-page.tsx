import { mdiArrowULeftTop } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { snapshotOf } from '../imports/snapshot';
import { useUnsavedWork } from '../lib/unsaved-work';
import { Button } from '../ui/button';
import { FailureNotice } from '../ui/notice';
import { Page } from '../ui/page';
import { toast } from '../ui/toast';
import { ImportPreview, type Source } from './import-preview';
import { SourceChooser } from './source-chooser';

const sourceOf = async (given: File | string): Promise<Source> =>
  typeof given === 'string'
    ? { ...(await snapshotOf(new File([given], ''))), isText: true }
    : { ...(await snapshotOf(given)), isText: /\.txt$/i.test(given.name) };

export default function ImportTemplatePage() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [list, setList] = useState('');
  const { mutate: choose, data: source, error, reset } = useMutation({ mutationFn: sourceOf });
  const release = useUnsavedWork(list.trim() !== '' || source !== undefined);

  function openDraft(id: string) {
    release();
    toast(t('templateImports.done'));
    void navigate(`/templates/${id}`);
  }
  return (
    <Page
      parent={{ to: '/templates', label: t('templates.title') }}
      title={t('templateImports.title')}
      description={t('templateImports.lead')}
      actions={
        source && (
          <Button icon={mdiArrowULeftTop} onClick={reset}>
            {t(source.file.name ? 'templateImports.again' : 'templateImports.editList')}
          </Button>
        )
      }
    >
      <FailureNotice error={error} />
      {source ? (
        <ImportPreview key={source.id} source={source} onDone={openDraft} />
      ) : (
        <SourceChooser list={list} onType={setList} onList={() => choose(list)} onFile={choose} />
      )}
    </Page>
  );
}
