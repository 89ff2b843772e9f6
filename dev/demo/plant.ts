import { randomUUID } from 'node:crypto';
import { shiftDay } from '@toeboard/domain';
import { setUp, type FileBackend } from '@toeboard/server';
import { nth } from './chance';
import type { Cast } from './paperwork';
import { WORKING_DAYS, type Story } from './timeline';

const VALID_DAYS = { Excavator: 1, Dumper: 1, Telehandler: 3 };

async function* schedules(backend: FileBackend, { site, timeline }: Cast): Story {
  const { by, project, templates } = site;
  yield [WORKING_DAYS + 1, 9, 0];
  for (const [assetType, validDays] of Object.entries(VALID_DAYS))
    await setUp.scheduleAssetType(backend, by, { assetType, validDays });
  for (const { id: templateId } of [templates.scaffold, templates.safetyWalk])
    await setUp.scheduleTemplate(backend, by, { projectId: project.id, templateId, validDays: 7 });
  const { id, tag, name, type } = nth(site.plant, 2);
  const certificateExpiresOn = shiftDay(timeline.today, 9);
  await setUp.updateAsset(backend, by, id, { tag, name, type, certificateExpiresOn });
}

async function* returnedToService({ work, site, marcus, sarah }: Cast): Story {
  const assetId = nth(site.plant, 2).id;
  yield [9, 7, 50];
  const { draft } = await work.submit(site, marcus, site.templates.Telehandler, {
    assetId,
    answers: { indicator: 'no' },
  });
  yield [8, 11, 20];
  await work.send(sarah, 'serviceReturn', {
    id: randomUUID(),
    projectId: site.project.id,
    assetId,
    at: work.now(),
    note: 'The fitter replaced the boom angle sensor. Tested with a one-tonne pallet.',
    clears: [{ recordId: draft.id, fieldKey: 'indicator' }],
  });
}

async function* hiredAndOutOfUse({ work, site, priya }: Cast): Story {
  const assetId = randomUUID();
  yield [2, 9, 30];
  await work.send(priya, 'siteAsset', {
    id: assetId,
    projectId: site.project.id,
    at: work.now(),
    tag: 'HD-114',
    name: 'Hired high-tip skip loader',
    type: 'Dumper',
  });
  await work.submit(site, priya, site.templates.Dumper, { assetId });
  yield [1, 7, 55];
  await work.submit(site, priya, site.templates.Dumper, { assetId, answers: { brakes: 'no' } });
}

export const plant = (backend: FileBackend, cast: Cast) => [
  schedules(backend, cast),
  returnedToService(cast),
  hiredAndOutOfUse(cast),
];
