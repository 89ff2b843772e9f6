import { randomUUID } from 'node:crypto';
import { newEmail, openConsole } from '../admin/support';
import type { TestServer } from '../harness';
import { company, PASSWORD, photo } from '../support';

export type World = Awaited<ReturnType<typeof createWorld>>;

/** A company with an admin, Ada, and one of everything. No row may use these things up. */
export async function createWorld(server: TestServer, sameOrgAs?: { orgId: string }) {
  const site = await company(server, sameOrgAs);
  const { by, wendy, sam } = site;
  const addPerson = (more = {}) =>
    server.setUp.addPerson(by, { name: 'Ivy', email: newEmail(), role: 'worker', ...more });
  const ada = await openConsole(
    server,
    await addPerson({ name: 'Ada', admin: true, password: PASSWORD }),
  );

  const words = randomUUID();
  const file = await photo();
  const body = site.withPhotos([file]);
  const record = await wendy.write('record', site.edit(body, undefined, words));
  await wendy.upload(record.id, file);
  await ada.call('setLogo', { body: file.content });
  const things = {
    file,
    record,
    raised: await wendy.write('defect', site.defect({ title: words })),
    punched: await wendy.write('clockEvent', site.punch()),
    asset: await site.addAsset({ name: words }),
    document: await site.addDocument(words),
  };
  const ofProject = [words, site.projectId, ...Object.values(things).map(({ id }) => id)];
  const people = [wendy, sam, ada].flatMap(({ id, email }) => [id, email]);

  return {
    ...site,
    ...things,
    server,
    ada,
    addPerson,
    /** What no reply to an outsider may hold. */
    secrets: {
      project: ofProject,
      organisation: [...ofProject, ...people, by.orgId, site.template.id],
    },
  };
}
