import { expect, test } from 'vitest';
import { minutes } from '../../src/durations';
import { photo, serverForFile } from '../support';
import { office, pluck } from './support';

const server = await serverForFile();
const site = await office(server);
const { ada, wendy, sam, projectId } = site;

server.skipTime(minutes(1));
const since = site.ago();
const file = await photo();
const record = await wendy.write('record', site.withPhotos([file]));
await wendy.upload(record.id, file);
await sam.write('review', site.review(record, 'returned', 'Again'));
const defect = await wendy.write('defect', site.defect());
await sam.write('defectEvent', site.step(defect, 'assign'));
await wendy.write('clockEvent', site.punch('out'));
await site.addDocument();
await ada.call('addAsset', { body: { projectId, tag: '007', name: 'Hoist', type: 'Hoist' } });
await ada.call('resendLink', { params: wendy, body: { delivery: 'link' } });
await ada.call('withdrawTemplate', { params: site.template });
await ada.call('updateProject', { params: { id: projectId }, body: { archived: true } });

const actionsFor = async (query) => pluck(await ada.list('listAudit', query), 'action');

test('the trail says who did what to what, newest first', async () => {
  const lines = (await ada.list('listAudit', { since })).map(
    ({ actorName, action, detail, subject }) =>
      [actorName, action, detail, subject.type, subject.name, subject.reference]
        .filter(Boolean)
        .join(' '),
  );
  expect(lines).toEqual([
    'Ada project.archived project Mill Street',
    'Ada template.withdrawn template Trench',
    'Ada person.linkHandedOver person Wendy',
    'Ada asset.added asset Hoist (007)',
    'document.added document Plan.txt',
    'Wendy clockEvent.accepted out clock',
    'Sam defectEvent.accepted assign defect Loose board 2',
    'Wendy defect.accepted defect Loose board 2',
    'Sam review.accepted returned inspection Trench 1',
    'Wendy media.uploaded photo inspection Trench 1',
    'Wendy record.accepted inspection Trench 1',
  ]);
});

test('its pages hold every entry of the organisation’s journals, once', async () => {
  const { rows } = await server.pool.query('select hash from journal_entries');
  expect(pluck(await ada.list('listAudit'), 'hash').sort()).toEqual(pluck(rows, 'hash').sort());
});

test.each([
  [{ actorId: sam.id }, ['defectEvent.accepted', 'review.accepted']],
  [{ subjectId: wendy.id }, ['person.linkHandedOver', 'member.set', 'person.added']],
  [{ projectId, actorId: ada.id }, ['asset.added']],
  [
    { topic: ['template', 'organisation', 'template'], before: since },
    ['template.published', 'organisation.created'],
  ],
])('it is filtered (%#)', async (query, actions) => {
  expect(await actionsFor(query)).toEqual(actions);
});
