import { zodResolver } from '@hookform/resolvers/zod';
import { mdiPencilOutline } from '@mdi/js';
import { personDetailsSchema, type Person } from '@toeboard/domain/admin';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { FormDialog } from '../ui/form-dialog';
import { toast } from '../ui/toast';
import { PersonFields } from './person-fields';

export function EditPersonDialog({ person: { id, name, email, role, admin } }: { person: Person }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(personDetailsSchema),
    defaultValues: { name, email, role, admin },
  });
  return (
    <FormDialog
      form={form}
      wide
      icon={mdiPencilOutline}
      title={t('common.editName', { name })}
      description={t('people.editLead')}
      submitLabel={t('common.save')}
      action={(body) => call('updatePerson', { params: { id }, body })}
      onDone={() => toast(t('common.saved'))}
    >
      <PersonFields />
    </FormDialog>
  );
}
