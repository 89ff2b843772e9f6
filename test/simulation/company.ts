import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import type { FileBackend } from '@toeboard/server';
import { ON_SITE } from '../support/device';
import { adminOfNewOrganisation } from '../support/real-server';
import type { Admin } from '../support/server';
import { field } from '../support/site';
import { ALL_GRANTS, ALL_MODULES, type Rights } from './rights';

export type Company = Awaited<ReturnType<typeof foundCompany>>;
export type Person = Company['people'][number];

const crew = [
  { name: 'Sarah', role: 'supervisor', sites: [0, 1] },
  { name: 'Helen', role: 'supervisor', sites: [0] },
  { name: 'Tomasz', role: 'worker', sites: [0] },
  { name: 'Liam', role: 'worker', sites: [0, 1] },
  { name: 'Priya', role: 'worker', sites: [0] },
  { name: 'Marcus', role: 'worker', sites: [1] },
] as const;

/** Who uses each of the ten phones. Several people have two, and the last two are shared. */
export const phoneUsers = [
  ['Sarah'],
  ['Sarah'],
  ['Helen'],
  ['Tomasz'],
  ['Tomasz'],
  ['Liam'],
  ['Priya'],
  ['Marcus'],
  ['Liam', 'Priya'],
  ['Helen', 'Tomasz'],
];

const templateExtras = {
  form: {},
  inspection: {},
  briefing: { content: 'Clip on above two metres.' },
  assetCheck: { assetType: 'Dumper' },
};

/** Each version requires a question that no other has, so it validates only against itself. */
export const templateVersion = (kind: string, version: number) => ({
  kind,
  title: kind,
  ...templateExtras[kind],
  fields: [
    field(`secure${version}`, 'yesNoNa', { required: true }),
    field('brakes', 'yesNoNa', { critical: true }),
    field('action', 'text', {
      required: true,
      showIf: { key: `secure${version}`, test: 'failed' },
    }),
    field('notes', 'text'),
    field('photos', 'photo'),
    field('signature', 'signature'),
  ],
});

export const drawing = (text: string) => ({ mime: 'text/plain', content: [Buffer.from(text)] });

// The server reads the costs from the stored hash, so this needs no setting there.
const CHEAPEST = { memoryCost: 8, timeCost: 1 };

/** A phone walks its keys in order, so a replay needs the projects' random ids in the same order. */
async function createProjects(admin: Admin) {
  const site = { siteLat: ON_SITE.lat, siteLng: ON_SITE.lng, timeZone: 'Europe/London' };
  const create = async () =>
    (await admin.createProject({ ...site, code: randomUUID().slice(0, 8), name: 'Spare' })).id;
  let ids = [await create(), await create()];
  while (ids[0] > ids[1]) ids = [await create(), await create()];
  const projects = ids.map((id, index) => ({ id, name: `Site ${index + 1}` }));
  for (const { id, name } of projects) await admin.updateProject(id, { name });
  return projects;
}

export async function foundCompany(backend: FileBackend) {
  const admin = await adminOfNewOrganisation(backend);
  const projects = await createProjects(admin);
  const rights: Rights = { modules: [...ALL_MODULES], people: {} };
  const password = randomUUID();
  const people = [];
  for (const { name, role, sites } of crew) {
    const { id, email } = await admin.addPerson({ name, role, email: `${name}@site.example` });
    people.push({ id, name, email, password });
    rights.people[id] = { active: true, role, grants: {} };
    for (const { id: projectId } of sites.map((index) => projects[index])) {
      const grants = role === 'supervisor' ? [...ALL_GRANTS] : [];
      await admin.setMember({ projectId, userId: id, grants });
      rights.people[id].grants[projectId] = grants;
    }
  }
  await backend.pool.query('update users set password_hash = $1', [await hash(password, CHEAPEST)]);

  const templates = [];
  for (const kind of Object.keys(templateExtras)) {
    templates.push(await admin.publishTemplate(templateVersion(kind, 1)));
  }
  const assets = [];
  for (const { id: projectId, name } of projects) {
    assets.push(await admin.addAsset({ projectId, tag: name, name: 'Dumper', type: 'Dumper' }));
    await admin.addDocument({ projectId, folder: '', name: `${name} plan`, ...drawing(name) });
  }
  return { admin, projects, people, rights, templates, assets };
}
