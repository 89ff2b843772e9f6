import { zodResolver } from '@hookform/resolvers/zod';
import { mdiAccountPlusOutline } from '@mdi/js';
import { idSchema } from '@toeboard/domain';
import { grantsSchema, INVITATION_DAYS, invitationSchema } from '@toeboard/domain/admin';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { call } from '../api/client';
import { GrantsField } from '../projects/grants';
import { useProjectOptions } from '../projects/project-choices';
import { FormDialog } from '../ui/form-dialog';
import { ChecklistField } from '../ui/form-fields';
import { announceLink } from './link-dialog';
import { DeliveryField, PersonFields } from './person-fields';

const formSchema = invitationSchema
  .omit({ memberships: true })
  .extend({ projectIds: z.array(idSchema), grants: grantsSchema })
  .transform(({ projectIds, grants, ...person }) => ({
    ...person,
    memberships: projectIds.map((projectId) => ({
      projectId,
      grants: person.role === 'supervisor' ? grants : [],
    })),
  }));

export function InviteDialog({ projectId }: { projectId?: string }) {
  const { t } = useTranslation();
  const projects = useProjectOptions();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: '',
      email: '',
      role: 'worker',
      admin: false,
      delivery: 'mail',
      projectIds: projectId ? [projectId] : [],
      grants: [],
    },
  });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });
  return (
    <FormDialog
      form={form}
      wide
      icon={mdiAccountPlusOutline}
      title={t('people.invite.title')}
      description={t('people.invite.lead', { days: INVITATION_DAYS })}
      submitLabel={t('people.invite.confirm')}
      action={(body) => call('invitePerson', { body })}
      onDone={announceLink}
    >
      <PersonFields />
      {projects.length > 0 && (
        <div className="grid grid-cols-1 gap-4 sm:auto-cols-fr sm:grid-flow-col">
          <ChecklistField
            control={control}
            name="projectIds"
            label={t('projects.title')}
            options={projects}
          />
          {role === 'supervisor' && <GrantsField />}
        </div>
      )}
      <DeliveryField />
    </FormDialog>
  );
}
