import { zodResolver } from '@hookform/resolvers/zod';
import { mdiIncognito } from '@mdi/js';
import { visitorSchema, type VisitorRecords } from '@toeboard/domain/admin';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { Button } from '../ui/button';
import { openDialog } from '../ui/dialog-host';
import { FormDialog } from '../ui/form-dialog';
import { TextField } from '../ui/form-fields';
import { Notice } from '../ui/notice';
import { AnonymiseDialog } from './anonymise-dialog';
import { useVisitWords } from './use-visit-words';

function AnonymiseVisitorDialog({ name, total, records }: VisitorRecords & { name: string }) {
  const { t } = useTranslation();
  const wordsFor = useVisitWords();
  return (
    <AnonymiseDialog
      who="visitor"
      name={name}
      pledges={total > 1 ? [t('privacy.visitor.samePerson')] : []}
      action={() => call('anonymiseVisitor', { body: { name } })}
    >
      <Notice title={t('privacy.visitor.found', { count: total })}>
        <ul>
          {records.map((record) => (
            <li key={record.id}>{wordsFor(record)}</li>
          ))}
          {total > records.length && (
            <li>{t('common.andMore', { count: total - records.length })}</li>
          )}
        </ul>
      </Notice>
    </AnonymiseDialog>
  );
}

function FindVisitorDialog({ missed = '' }: { missed?: string }) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(visitorSchema), defaultValues: { name: missed } });
  return (
    <FormDialog
      form={form}
      icon={mdiIncognito}
      title={t('privacy.visitor.open')}
      description={t('privacy.visitor.lead')}
      submitLabel={t('privacy.visitor.find')}
      action={(query) => call('findVisitor', { query })}
      onDone={(found, { name }) =>
        openDialog(
          found.total > 0 ? (
            <AnonymiseVisitorDialog name={name} {...found} />
          ) : (
            <FindVisitorDialog missed={name} />
          ),
        )
      }
    >
      {missed && (
        <Notice tone="destructive">{t('privacy.visitor.missed', { name: missed })}</Notice>
      )}
      <TextField
        control={form.control}
        name="name"
        label={t('people.fullName')}
        hint={t('privacy.visitor.nameHint')}
      />
    </FormDialog>
  );
}

export function AnonymiseVisitorButton() {
  const { t } = useTranslation();
  return (
    <Button icon={mdiIncognito} onClick={() => openDialog(<FindVisitorDialog />)}>
      {t('privacy.visitor.open')}
    </Button>
  );
}
