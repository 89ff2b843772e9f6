import { zodResolver } from '@hookform/resolvers/zod';
import type { Person } from '@toeboard/domain/admin';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { GrantsField, joiningSchema } from '../projects/grants';
import { sectionIcons } from '../shell/sections';
import { FormDialog } from '../ui/form-dialog';
import { ChecklistField } from '../ui/form-fields';
import type { Option } from '../ui/inputs';
import { toast } from '../ui/toast';

export function JoinProjectsDialog({ person, projects }: { person: Person; projects: Option[] }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(joiningSchema),
    defaultValues: { ids: [], grants: [] },
  });
  return (
    <FormDialog
      form={form}
      icon={sectionIcons.projects}
      title={t('people.join.title', { name: person.name })}
      description={t('projects.members.addLead')}
      submitLabel={t('common.add')}
      action={async ({ ids, grants }) => {
        for (const projectId of ids) {
          await call('setMember', { params: { projectId, userId: person.id }, body: { grants } });
        }
      }}
      onDone={() => toast(t('common.saved'))}
    >
      <ChecklistField
        control={form.control}
        name="ids"
        label={t('projects.title')}
        options={projects}
      />
      {person.role === 'supervisor' && <GrantsField />}
    </FormDialog>
  );
}
