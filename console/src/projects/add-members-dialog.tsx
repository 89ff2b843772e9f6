import { joinDetails } from '@toeboard/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { mdiAccountMultiplePlusOutline } from '@mdi/js';
import { isAnonymous, type ManagedProject } from '@toeboard/domain/admin';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { useEveryone } from '../people/use-everyone';
import { FormDialog } from '../ui/form-dialog';
import { ChecklistField } from '../ui/form-fields';
import { Loaded } from '../ui/loaded';
import { Notice } from '../ui/notice';
import { toast } from '../ui/toast';
import { GrantsField, joiningSchema } from './grants';

export function AddMembersDialog({
  project: { id: projectId, name },
}: {
  project: ManagedProject;
}) {
  const { t } = useTranslation();
  const query = useEveryone({ notOnProjectId: projectId });
  const candidates = (query.data ?? []).filter(
    (person) => person.status !== 'disabled' && !isAnonymous(person),
  );
  const form = useForm({
    resolver: zodResolver(joiningSchema),
    defaultValues: { ids: [], grants: [] },
  });
  const ids = useWatch({ control: form.control, name: 'ids' });
  const chosen = candidates.filter(({ id }) => ids.includes(id));
  return (
    <FormDialog
      form={form}
      icon={mdiAccountMultiplePlusOutline}
      title={t('projects.members.addTitle', { name })}
      description={t('projects.members.addLead')}
      submitLabel={t('common.add')}
      action={async ({ grants }) => {
        for (const { id: userId, role } of chosen) {
          await call('setMember', {
            params: { projectId, userId },
            body: { grants: role === 'supervisor' ? grants : [] },
          });
        }
        return chosen.length;
      }}
      onDone={(count) => toast(t('projects.members.added', { count }))}
    >
      <Loaded query={query}>
        {() =>
          candidates.length === 0 ? (
            <Notice>{t('projects.members.noCandidates')}</Notice>
          ) : (
            <ChecklistField
              control={form.control}
              name="ids"
              label={t('people.title')}
              options={candidates.map((person) => ({
                value: person.id,
                label: person.name,
                hint: joinDetails(t(`terms.role.${person.role}`), person.email),
              }))}
            />
          )
        }
      </Loaded>
      {chosen.some(({ role }) => role === 'supervisor') && <GrantsField />}
    </FormDialog>
  );
}
