import { Readable } from 'node:stream';
import { limits } from '@toeboard/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { serverForFile, signature, SITE } from '../support';
import { office, pluck } from './support';

const server = await serverForFile();

test('the organisation’s name and modules reach the phone', async () => {
  const { ada, wendy } = await office(server);
  const details = { name: 'Acme Ltd', address: '1 High Street\nLeeds' };
  expect(await ada.call('updateOrganisation', { body: details })).toMatchObject(details);
  await ada.call('setModules', { body: { modules: ['forms', 'forms', 'diary'] } });
  expect((await wendy.pull()).user).toMatchObject({
    orgName: 'Acme Ltd',
    modules: ['forms', 'diary'],
  });
});

test('a logo is drawn again as a small, upright PNG with no metadata', async () => {
  const { ada } = await office(server);
  const sideways = await sharp({
    create: { width: 2_000, height: 1_000, channels: 3, background: 'navy' },
  })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { logo } = await ada.call('setLogo', { body: sideways });
  const reply = await ada.send('getLogo', { query: { version: logo } });
  const { format, width, height, exif } = await sharp(reply.rawPayload).metadata();
  expect([format, width, height, exif]).toEqual(['png', 400, 800, undefined]);

  const refusalOf = (body) => ada.tries('setLogo', { body });
  const tooLarge = Buffer.alloc(limits.mediaBytes + 1);
  expect(await refusalOf(signature().content)).toBe('logo_unreadable');
  expect(await refusalOf(sideways.subarray(0, 1_000))).toBe('logo_unreadable');
  expect(await refusalOf(tooLarge)).toBe('logo_too_large');
  expect(await refusalOf(Readable.from([tooLarge]))).toBe('logo_too_large');
  expect((await ada.call('getOrganisation')).logo).toBe(logo);

  expect((await ada.call('removeLogo')).logo).toBeNull();
  expect(await ada.tries('getLogo')).toBe('not_found');
});

test('a project reaches its members’ phones, and leaves them while it is archived', async () => {
  const { ada, sam, leave } = await office(server);
  await leave(sam);
  const body = { ...SITE, code: 'AR-1', name: 'Abbey Road', geofenceM: 150 };
  const project = await ada.call('createProject', { body });
  expect(await ada.tries('createProject', { body })).toBe('code_taken');
  const member = { projectId: project.id, userId: sam.id };
  const onPhone = async () => (await sam.pull()).projects;

  await ada.call('setMember', { params: member, body: { grants: ['closeDefect'] } });
  await ada.call('updateProject', { params: project, body: { timeZone: 'Asia/Kathmandu' } });
  expect(await onPhone()).toMatchObject([
    { ...body, timeZone: 'Asia/Kathmandu', grants: ['closeDefect'] },
  ]);
  expect(pluck(await ada.call('getRoster', { params: project }), 'name')).toEqual(['Sam']);

  await ada.call('updateProject', { params: project, body: { archived: true } });
  expect(await onPhone()).toEqual([]);
  expect((await ada.call('listProjects'))[0]).toMatchObject({ archived: true, memberCount: 1 });
  await ada.call('updateProject', { params: project, body: { archived: false } });
  expect(await onPhone()).toHaveLength(1);
  await ada.call('removeMember', { params: member });
  expect(await onPhone()).toEqual([]);
});
