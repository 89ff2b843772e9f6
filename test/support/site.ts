import { randomUUID } from 'node:crypto';
import { fakeServer } from '../fake/server';
import { ON_SITE } from './device';
import { createPhone } from './phone';
import type { TestServer } from './server';
import type { Platform } from './storage';

export const field = (key: string, type: string, more = {}) => ({
  key,
  label: key,
  type,
  required: false,
  ...more,
});

export type Site = Awaited<ReturnType<typeof openSite>>;

/** A project with a worker, a supervisor who has both grants, and an inspection to fill in. */
export async function openSite<Server extends TestServer = ReturnType<typeof fakeServer>>(
  server: Server = fakeServer(),
) {
  const { admin } = server;
  const addProject = (code: string) =>
    admin.createProject({
      code,
      name: `Site ${code}`,
      siteLat: ON_SITE.lat,
      siteLng: ON_SITE.lng,
      timeZone: 'Europe/London',
    });
  const project = await addProject('A');
  const projectId = project.id;

  async function addPerson(name: string, role: 'worker' | 'supervisor', grants = []) {
    const login = { email: `${randomUUID()}@site.example`, password: randomUUID() };
    const { id } = await admin.addPerson({ name, role, ...login });
    await admin.setMember({ projectId, userId: id, grants });
    return { id, name, ...login };
  }

  return {
    ...server,
    project,
    projectId,
    addProject,
    addPerson,
    worker: await addPerson('Tomasz Nowak', 'worker'),
    supervisor: await addPerson('Sarah Okafor', 'supervisor', ['approve', 'closeDefect']),
    inspection: await admin.publishTemplate({
      kind: 'inspection',
      title: 'Scaffold',
      fields: [
        field('secure', 'yesNoNa', { required: true }),
        field('notes', 'text'),
        field('photos', 'photo'),
        field('signature', 'signature'),
      ],
    }),

    /** A new phone with this person signed in and synced. */
    async phoneOf(person: { email: string; password: string }, platform?: Platform) {
      const phone = createPhone(server, platform);
      await phone.launch();
      await phone.signIn(person);
      return phone;
    },
  };
}
