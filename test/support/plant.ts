import { dayInZone, readinessOf } from '@toeboard/domain';
import { addedPlant, withAddedPlant, withOwnWork } from '~/services/plant/view';
import type { Phone } from './phone';
import { field } from './site';

/** A dumper, and a daily check of it whose brakes are critical. */
export async function addDumper({ admin, projectId }) {
  await admin.scheduleAssetType({ assetType: 'Dumper', validDays: 1 });
  return {
    dumper: await admin.addAsset({ projectId, tag: 'D-1', name: 'Dumper', type: 'Dumper' }),
    template: await admin.publishTemplate({
      kind: 'assetCheck',
      title: 'Dumper check',
      assetType: 'Dumper',
      fields: [
        field('brakes', 'yesNoNa', { critical: true }),
        field('mirror', 'yesNoNa'),
        field('photos', 'photo'),
      ],
    }),
  };
}

/** A project's assets as the phone's screens show them. */
export async function plantOn(phone: Phone, projectId: string, nowMs: number) {
  const { cache, outbox, listOf } = phone.app;
  const [cached, templates] = [
    await cache.project(projectId).assets.all(),
    await cache.templates.all(),
  ];
  await phone.rows(projectId);
  const project = cache.projectOf(projectId);
  if (!project) return [];
  const [items, rows] = [outbox.items(), listOf(projectId).getState().local];
  const assets = withAddedPlant(cached, addedPlant(items, projectId));
  const outlook = { ...project, today: dayInZone(nowMs, project.timeZone) };
  return withOwnWork(assets, {
    projectId,
    items,
    rows,
    templates,
    userName: cache.user().name,
  }).map((asset) => ({
    ...asset,
    ...readinessOf(asset, outlook),
  }));
}
