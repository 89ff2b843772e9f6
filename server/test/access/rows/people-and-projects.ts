import { randomUUID } from 'node:crypto';
import { moduleSchema, sha256OfText } from '@toeboard/domain';
import { asShown } from '@toeboard/domain/admin';
import { invitation, newEmail } from '../../admin/support';
import { SITE } from '../../support';
import { admins, staff, type Row } from '../rules';

const owners = admins('organisation');

const project = ({ projectId }) => ({ params: { id: projectId } });
const aPerson = (body: object) => async (w) => ({ params: await w.addPerson(), body });

async function aMember({ addPerson, join, projectId }) {
  const person = await addPerson();
  await join(person);
  return { params: { projectId, userId: person.id } };
}

/** A phone that holds a clock event for a project which its user is not on. */
async function aStrandedPhone({ server, addPerson, punch }) {
  const params = { userId: (await addPerson()).id, id: randomUUID() };
  const { at: queuedAt, ...event } = punch('clockEvent');
  const write = { ...event, kind: 'clock', hash: sha256OfText(event.id), files: 0, queuedAt };
  await server.pool.query(
    'insert into devices (user_id, id, held, held_reported_at) values ($1, $2, $3, now())',
    [params.userId, params.id, { drafts: 0, writes: [write] }],
  );
  return { params, body: { decision: 'take', writes: [asShown(write)] } };
}

const aPhone = async (w) => ({ params: (await aStrandedPhone(w)).params });

const importOf = (subject: string, text: () => string) => (w) => ({
  params: { subject },
  query: { projectId: w.projectId },
  file: text(),
});
const people = importOf('people', () => `Name,Email\nIan,${newEmail()}`);
const assets = importOf('assets', () => `Tag,Name,Type\n${randomUUID()},Dumper,Dumper`);

export const rows: Row[] = [
  ['GET /admin/session', staff()],
  ['PUT /admin/session/language', staff(), () => ({ body: { language: 'en' } })],
  ['DELETE /admin/session', staff()],

  ['GET /admin/organisation', staff()],
  ['PUT /admin/organisation', admins(), () => ({ body: { name: 'Acme', address: '' } })],
  [
    'PUT /admin/organisation/modules',
    admins(),
    () => ({ body: { modules: moduleSchema.options } }),
  ],
  [
    'GET /admin/organisation/logo',
    {
      ...staff(),
      except: {
        'another organisation’s admin': 'not_found',
        'another organisation’s supervisor, by cookie': 'not_found',
      },
    },
  ],
  ['PUT /admin/organisation/logo', admins(), ({ file }) => ({ file: file.content })],
  ['DELETE /admin/organisation/logo', admins()],

  ['GET /admin/people', admins()],
  ['GET /admin/people', admins(), ({ projectId }) => ({ query: { projectId, search: 'Wendy' } })],
  [
    'POST /admin/people',
    owners,
    ({ projectId }) => ({ body: invitation({ memberships: [{ projectId, grants: [] }] }) }),
  ],
  ['GET /admin/people/:id', owners, ({ wendy }) => ({ params: wendy })],
  ['PATCH /admin/people/:id', owners, aPerson({ name: 'Gwen' })],
  ['POST /admin/people/:id/link', owners, aPerson({ delivery: 'link' })],
  ['POST /admin/people/:id/reset', owners, aPerson({ delivery: 'mail' })],
  ['GET /admin/people/:id/signings', owners, async (w) => ({ params: await w.addPerson() })],
  ['GET /admin/people/:id/export', owners, async (w) => ({ params: await w.addPerson() })],
  [
    'POST /admin/people/:id/anonymise',
    owners,
    async (w) => ({ params: await w.addPerson({ active: false }), body: {} }),
  ],
  ['GET /admin/visitors', admins(), () => ({ query: { name: 'Vera' } })],
  ['POST /admin/visitors/anonymise', admins(), () => ({ body: { name: 'Vera' } })],

  ['GET /admin/devices', admins(), ({ wendy }) => ({ query: { userId: wendy.id } })],
  ['GET /admin/people/:userId/devices/:id', owners, aPhone],
  ['POST /admin/people/:userId/devices/:id/sign-out', owners, aPhone],
  ['POST /admin/people/:userId/devices/:id/decisions', owners, aStrandedPhone],

  ['GET /admin/projects', admins()],
  [
    'POST /admin/projects',
    admins(),
    () => ({ body: { ...SITE, code: `N${randomUUID()}`, name: 'New', geofenceM: 100 } }),
  ],
  ['GET /admin/projects/:id', owners, project],
  ['PATCH /admin/projects/:id', owners, (w) => ({ ...project(w), body: { name: 'Renamed' } })],
  ['GET /admin/projects/:id/roster', staff('sight'), project],
  [
    'PUT /admin/projects/:projectId/members/:userId',
    owners,
    async (w) => ({ ...(await aMember(w)), body: { grants: ['approve'] } }),
  ],
  [
    'DELETE /admin/projects/:projectId/members/:userId',
    { ...owners, ignores: ['params.userId'] },
    aMember,
  ],

  ['POST /admin/imports/:subject/preview', owners, people],
  ['POST /admin/imports/:subject', owners, people],
  ['POST /admin/imports/:subject', owners, assets],

  ['GET /admin/audit', admins()],
  ['GET /admin/audit', admins(), ({ projectId }) => ({ query: { projectId } })],
  ['GET /admin/audit', admins(), ({ wendy }) => ({ query: { actorId: wendy.id } })],
  ['GET /admin/audit', admins(), ({ wendy }) => ({ query: { subjectId: wendy.id } })],
];
