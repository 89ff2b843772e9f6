import { zodResolver } from '@hookform/resolvers/zod';
import { DEFAULT_GEOFENCE_M, numberAsShown, numberAsTyped, readNumber } from '@toeboard/domain';
import { projectDetailsSchema, type ManagedProject } from '@toeboard/domain/admin';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { z } from 'zod';
import { call } from '../api/client';
import { i18n } from '../lib/i18n';
import { sectionIcons } from '../shell/sections';
import { FormDialog } from '../ui/form-dialog';
import { SelectField, TextField } from '../ui/form-fields';
import { toast } from '../ui/toast';
import { readPosition } from './read-position';

const pastedPosition = z.string().transform((text, context) => {
  const position = readPosition(text);
  if (!position) context.addIssue(i18n.t('projects.form.badPosition'));
  return position ?? z.NEVER;
});

const typedNumber = z.string().transform((text, context) => {
  const read = readNumber(text);
  if (read.kind === 'number') return read.value;
  context.addIssue(i18n.t('common.invalid.number'));
  return z.NEVER;
});

const formSchema = projectDetailsSchema
  .omit({ siteLat: true, siteLng: true })
  .extend({
    position: pastedPosition,
    geofenceM: typedNumber.pipe(projectDetailsSchema.shape.geofenceM),
  })
  .transform(({ position, ...details }) => ({
    ...details,
    siteLat: position.lat,
    siteLng: position.lng,
  }));

const zoneOptions = (current: string) =>
  [...new Set([...Intl.supportedValuesOf('timeZone'), current])].map((value) => ({
    value,
    label: value.replaceAll('_', ' '),
  }));

/** Edits a project or, without one, creates it. */
export function ProjectDialog({ project }: { project?: ManagedProject }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const timeZone = project?.timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: project?.name ?? '',
      code: project?.code ?? '',
      position: project
        ? [project.siteLat, project.siteLng]
            .map((degrees) => numberAsShown(degrees, '.'))
            .join(', ')
        : '',
      geofenceM: numberAsTyped(project?.geofenceM ?? DEFAULT_GEOFENCE_M),
      timeZone,
    },
  });
  const { control } = form;
  return (
    <FormDialog
      form={form}
      wide
      icon={sectionIcons.projects}
      title={project ? t('common.editName', { name: project.name }) : t('projects.add')}
      description={t('projects.form.lead')}
      submitLabel={t(project ? 'common.save' : 'projects.form.create')}
      action={(body) =>
        project
          ? call('updateProject', { params: { id: project.id }, body })
          : call('createProject', { body })
      }
      onDone={({ id }) => {
        toast(t(project ? 'common.saved' : 'projects.form.created'));
        if (!project) void navigate(`/projects/${id}`);
      }}
    >
      <div className="grid grid-cols-1 gap-4 sm:grid-cols-[2fr_1fr]">
        <TextField control={control} name="name" label={t('common.name')} />
        <TextField control={control} name="code" label={t('projects.code')} />
      </div>
      <TextField
        control={control}
        name="position"
        label={t('projects.position')}
        hint={t('projects.form.positionHint')}
      />
      <div className="grid grid-cols-1 gap-4 sm:grid-cols-2">
        <TextField
          control={control}
          name="geofenceM"
          inputMode="decimal"
          label={t('projects.form.geofence')}
          hint={t('projects.form.geofenceHint')}
        />
        <SelectField
          control={control}
          name="timeZone"
          label={t('projects.timeZone')}
          hint={t('projects.form.timeZoneHint')}
          options={zoneOptions(timeZone)}
        />
      </div>
    </FormDialog>
  );
}
