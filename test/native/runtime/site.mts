import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import type { TestServer } from '../../../server/test/harness';

const field = (key, label, type, more = {}) => ({ key, label, type, required: true, ...more });

/** One supervisor on one project. */
export async function setUpSite({ url, setUp, pool }: TestServer) {
  const by = { id: null, orgId: (await setUp.createOrganisation({ name: 'Harbourline' })).id };
  const position = { latitude: 53.4084, longitude: -2.9916 };
  const { id: projectId } = await setUp.createProject(by, {
    code: 'QW-01',
    name: 'Quay Wall',
    siteLat: position.latitude,
    siteLng: position.longitude,
    timeZone: 'Europe/London',
  });
  const login = { email: 'supervisor@site.example', password: randomUUID() };
  const { id: userId } = await setUp.addPerson(by, {
    name: 'Sarah Okafor',
    role: 'supervisor',
    ...login,
  });
  await setUp.setMember(by, { projectId, userId });

  await setUp.publishTemplate(by, {
    kind: 'inspection',
    title: 'Trench support',
    fields: [
      field('level', 'Level in metres', 'number', { min: -6, max: 6 }),
      field('photos', 'Photos', 'photo'),
      field('signed', 'Inspector', 'signature'),
    ],
  });
  await setUp.publishTemplate(by, {
    kind: 'assetCheck',
    title: 'Pump check',
    assetType: 'Pump',
    fields: [field('hoses', 'Are the hoses sound?', 'yesNoNa')],
  });
  await setUp.addAsset(by, { projectId, tag: '70412', name: 'Six-inch pump', type: 'Pump' });
  const drawing = Buffer.concat([Buffer.from('%PDF-'), randomBytes(3000)]);
  await setUp.addDocument(by, {
    projectId,
    folder: 'Drawings',
    name: 'Plan [rev B].pdf',
    mime: 'application/pdf',
    content: Readable.from([drawing]),
  });

  const rows = async (sql) => JSON.stringify((await pool.query(sql)).rows);
  return { url, login, position, drawing, rows };
}
