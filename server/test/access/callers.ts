import { office, openConsole } from '../admin/support';
import { company, signIn } from '../support';
import type { Credential, Need } from './rules';
import type { World } from './world';

export interface Caller {
  shows?: Credential;
  /** The answer wherever that credential is taken. */
  barred?: string;
  /** The same, on all but reads. */
  barredFromChanges?: string;
  /** The answer on a route that needs each of these. */
  lacks?: Partial<Record<Need, string>>;
  outside?: keyof World['secrets'];
  /** Makes the world so, and gives the caller's headers. */
  enter(world: World): Promise<object> | object;
}

const bearer = (token: string) => ({ authorization: `Bearer ${token}` });

const headersFor = {
  token: async (_world, person) => bearer(person.accessToken),
  cookie: async ({ server }, person) => (await openConsole(server, person)).headers,
};

const changeSam =
  (changes: object) =>
  ({ server, by, sam }) =>
    server.setUp.updatePerson(by, sam.id, changes);

const NON_MEMBER = { lacks: { sight: 'not_member', member: 'not_member' }, outside: 'project' };
const WORKER = { supervisor: 'supervisor_only', grant: 'supervisor_only' };
const STRANGER = {
  lacks: { organisation: 'not_found', sight: 'not_found', member: 'not_member' },
  outside: 'organisation',
};

/** What can become of Sam after he has signed in. Each is tried on a phone and in the console. */
const supervisors = {
  'a supervisor with grants': {},
  'a supervisor without grants': {
    lacks: { grant: 'grant_missing' },
    after: ({ join, sam }) => join(sam),
  },
  'a disabled account': { barred: 'account_disabled', after: changeSam({ active: false }) },
  'someone whose password was reset': {
    barred: 'signed_out',
    after: ({ ada, sam }) => ada.call('resetPassword', { params: sam, body: { delivery: 'link' } }),
  },
  'a member of another project only': {
    ...NON_MEMBER,
    after: async ({ sam, join, leave, addProject }) => {
      await join(sam, (await addProject()).id);
      await leave(sam);
    },
  },
  'a member of an archived project': {
    ...NON_MEMBER,
    after: ({ server, by, projectId }) =>
      server.setUp.updateProject(by, projectId, { archived: true }),
  },
  'someone whose modules are off': {
    lacks: { module: 'module_off' },
    after: ({ server, by }) => server.setUp.setModules(by, []),
  },
  'another organisation’s supervisor': {
    ...STRANGER,
    who: async ({ server }) => (await company(server)).sam,
  },
};

const supervisorsWith = (shows: keyof typeof headersFor) =>
  Object.entries(supervisors).map(([name, { after, who = ({ sam }) => sam, ...traits }]) => [
    `${name}, by ${shows}`,
    {
      ...traits,
      shows,
      lacks: { admin: 'admin_only', ...traits.lacks },
      async enter(world) {
        const headers = await headersFor[shows](world, await who(world));
        await after?.(world);
        return headers;
      },
    },
  ]);

const newKey = async (admin) => admin.call('createApiKey', { body: { name: 'Payroll' } });

const keyAfter = (end?: (world: World, key: { id: string }) => Promise<unknown>): Caller => ({
  shows: 'key',
  barred: end && 'key_ended',
  async enter(world) {
    const key = await newKey(world.ada);
    await end?.(world, key);
    return bearer(key.secret);
  },
});

const replaceAda = (changes: object) => async (world: World) => {
  await changeSam({ admin: true })(world);
  await world.server.setUp.updatePerson(world.by, world.ada.id, changes);
};

export const callers: Record<string, Caller> = {
  ...Object.fromEntries([...supervisorsWith('token'), ...supervisorsWith('cookie')]),
  nobody: { outside: 'project', enter: () => ({}) },
  'a refresh token': { enter: ({ sam }) => bearer(sam.refreshToken) },
  'a cookie’s secret as a token': { enter: ({ ada }) => bearer(ada.headers.cookie.split('=')[1]) },
  'a token as a cookie': {
    shows: 'cookie',
    barred: 'signed_out',
    enter: ({ ada, sam }) => ({ cookie: ada.headers.cookie.replace(/=.*/, `=${sam.accessToken}`) }),
  },
  'someone who has signed out': {
    shows: 'token',
    barred: 'signed_out',
    enter: ({ sam }) => sam.post('/auth/logout', sam).then(() => bearer(sam.accessToken)),
  },
  'a handover token': {
    shows: 'handover',
    lacks: { member: 'account_disabled' },
    outside: 'project',
    async enter(world) {
      await changeSam({ active: false })(world);
      return bearer((await world.sam.get('/sync/pull')).json().handover.token);
    },
  },
  'a worker': {
    shows: 'token',
    lacks: { ...WORKER, admin: 'admin_only', author: 'not_author', assignee: 'not_assignee' },
    enter: ({ wendy }) => bearer(wendy.accessToken),
  },
  'a worker with grants': {
    shows: 'token',
    lacks: { ...WORKER, admin: 'admin_only' },
    enter: (world) =>
      changeSam({ role: 'worker' })(world).then(() => bearer(world.sam.accessToken)),
  },
  'a worker who was just an admin': {
    shows: 'cookie',
    barred: 'no_console_access',
    async enter(world) {
      await changeSam({ admin: true })(world);
      await world.server.setUp.updatePerson(world.by, world.ada.id, { admin: false });
      return world.ada.headers;
    },
  },
  'an admin': { shows: 'cookie', lacks: { member: 'not_member' }, enter: ({ ada }) => ada.headers },
  'an admin’s cookie without its CSRF token': {
    shows: 'cookie',
    barredFromChanges: 'csrf_failed',
    enter: ({ ada }) => ({ cookie: ada.headers.cookie }),
  },
  'an admin’s phone': {
    ...NON_MEMBER,
    shows: 'token',
    enter: async ({ server, ada }) => bearer((await signIn(server, ada.email)).accessToken),
  },
  'an API key': keyAfter(),
  'a revoked API key': keyAfter(({ ada }, key) => ada.call('revokeApiKey', { params: key })),
  'the API key of a disabled admin': keyAfter(replaceAda({ active: false })),
  'the API key of a former admin': keyAfter(replaceAda({ admin: false })),
  'another organisation’s API key': {
    ...STRANGER,
    shows: 'key',
    async enter({ server }) {
      const headers = bearer((await newKey((await office(server)).ada)).secret);
      // Its first use is noted, whatever the answer.
      await server.app.inject({ url: '/projects', headers });
      return headers;
    },
  },
  'another organisation’s admin': {
    ...STRANGER,
    shows: 'cookie',
    enter: async ({ server }) => (await office(server)).ada.headers,
  },
};
