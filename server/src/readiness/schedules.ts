import { assetTypeKey, schedulableKinds, type Schedule } from '@toeboard/domain';
import {
  templateScheduleSchema,
  typeScheduleSchema,
  type TemplateSchedule,
  type TypeSchedule,
} from '@toeboard/domain/admin';
import { bulkInsert, statement } from '../database/statements';
import { changeSetUp, type Actor, type SetUpScope } from '../journal/set-up-change';
import { found, parseOrRefuse } from '../refusal';
import type { Backend } from '../services';

interface Setting {
  asset_type?: string;
  project_id?: string;
  template_id?: string;
  valid_days: number | null;
}

export const selectSchedules = statement<Schedule & { projectId: string | null }>(`
  select asset_type as "assetType", project_id as "projectId", template_id as "templateId",
    valid_days as "validDays"
  from schedules where org_id = $1 order by position`);

const selectSchedulable = statement<{ id: string }>(
  'select id from template_versions where id = $1 and org_id = $2 and kind = any ($3) limit 1',
);

const insertSettings = bulkInsert('schedule_settings');

// Phones get their schedules with their projects.
const resendProjects = statement(
  'update projects set position = $2 where org_id = $1 and id = coalesce($3, id)',
);

async function store({ db, log, at }: SetUpScope, by: Actor, setting: Setting) {
  const action = setting.valid_days ? 'schedule.set' : 'schedule.ended';
  const position = log(by.orgId, action, setting.template_id ?? by.orgId, setting);
  await insertSettings(db, [{ ...setting, org_id: by.orgId, position, set_at: at }]);
  await resendProjects(db, by.orgId, position, setting.project_id);
}

export async function scheduleAssetType(backend: Backend, by: Actor, input: TypeSchedule) {
  const { assetType, validDays } = parseOrRefuse(typeScheduleSchema, input);
  const setting = { asset_type: assetTypeKey(assetType), valid_days: validDays };
  await changeSetUp(backend, by, [], (scope) => store(scope, by, setting));
}

export async function scheduleTemplate(backend: Backend, by: Actor, input: TemplateSchedule) {
  const { projectId, templateId, validDays } = parseOrRefuse(templateScheduleSchema, input);
  const setting = { project_id: projectId, template_id: templateId, valid_days: validDays };
  await changeSetUp(backend, by, [projectId], async (scope) => {
    found((await selectSchedulable(scope.db, templateId, by.orgId, schedulableKinds))[0]);
    await store(scope, by, setting);
  });
}
