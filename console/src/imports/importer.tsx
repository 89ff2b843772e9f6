import { mdiFileTableOutline } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { limits, megabytes } from '@toeboard/domain';
import type { ImportSubject } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { Card, Fact, Facts } from '../ui/card';
import { FileButton, FileDrop } from '../ui/file-drop';
import { FailureNotice } from '../ui/notice';
import { Page } from '../ui/page';
import { FileImport } from './file-import';
import { storedFieldsOf } from './rows-card';
import { snapshotOf, TABLE_FILES } from './snapshot';

export function Importer({ subject }: { subject: ImportSubject }) {
  const { t } = useTranslation();
  const { mutate, data: chosen, error } = useMutation({ mutationFn: snapshotOf });
  const picking = {
    accept: TABLE_FILES,
    onFiles: ([file]: [File, ...File[]]) => mutate(file),
  };
  return (
    <Page
      parent={{ to: `/${subject}`, label: t(`${subject}.title`) }}
      title={t(`imports.${subject}.title`)}
      description={t('imports.lead')}
      actions={
        chosen && (
          <FileButton icon={mdiFileTableOutline} {...picking}>
            {t('imports.another')}
          </FileButton>
        )
      }
    >
      <FailureNotice error={error} />
      {chosen ? (
        <FileImport key={chosen.id} subject={subject} {...chosen} />
      ) : (
        <>
          <FileDrop
            {...picking}
            hint={t('imports.hint', {
              rows: limits.importRows,
              size: megabytes(limits.importBytes),
            })}
          />
          <Card title={t('imports.needs.title')} description={t('imports.needs.lead')}>
            <Facts>
              {storedFieldsOf(subject).map((field) => (
                <Fact key={field} label={t(`imports.field.${field}`)}>
                  {t(`imports.needs.${field}`)}
                </Fact>
              ))}
            </Facts>
          </Card>
        </>
      )}
    </Page>
  );
}
