import { createPasswordLink } from '../../../src/auth/password-links';
import { PASSWORD } from '../../support';
import { open, type Row } from '../rules';

async function linkToken({ server, addPerson }) {
  const link = await createPasswordLink(server.services, (await addPerson()).id, 3_600_000);
  return { token: new URL(link).searchParams.get('token') };
}

async function login({ addPerson }) {
  const { email } = await addPerson({ role: 'supervisor', password: PASSWORD });
  return { body: { email, password: PASSWORD } };
}

export const rows: Row[] = [
  ['GET /health/live', open],
  ['GET /health/ready', open],
  ['GET /openapi.json', open],
  ['GET /', open],
  ['GET /console', open],
  ['GET /console/*', open, () => ({ params: { '*': 'people' } })],
  [
    'POST /auth/login',
    open,
    ({ wendy: { email, device } }) => ({ body: { email, password: PASSWORD, device } }),
  ],
  ['POST /admin/session', open, login],
  ['POST /auth/refresh', open, ({ wendy }) => ({ body: { refreshToken: wendy.refreshToken } })],
  ['POST /auth/logout', open, () => ({ body: { refreshToken: 'ended long ago' } })],
  ['POST /auth/forgot', open, ({ wendy }) => ({ body: { email: wendy.email } })],
  [
    'POST /auth/reset',
    open,
    async (w) => ({ body: { ...(await linkToken(w)), password: PASSWORD } }),
  ],
  ['GET /auth/password', open, async (w) => ({ query: await linkToken(w) })],
  [
    'POST /auth/password',
    open,
    async (w) => ({ query: await linkToken(w), body: { password: PASSWORD, repeat: PASSWORD } }),
  ],
];
