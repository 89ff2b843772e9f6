import { randomUUID } from 'node:crypto';
import {
  CSRF_HEADER,
  endpoints,
  UPLOAD_TYPE,
  urlOf,
  type CallOf,
  type EndpointName,
  type ReplyOf,
} from '@toeboard/domain/admin';
import { expect } from 'vitest';
import type { TestServer } from '../harness';
import { company, PASSWORD, post } from '../support';

type Call<Name extends EndpointName> = CallOf<Name, unknown>;

export const codeOf = (reply) => (reply.statusCode === 200 ? 'ok' : reply.json().code);
export const pluck = (list, key: string) => list.map((item) => item[key]);

/** Calls the admin API by the names in the contract, with these headers. */
export function browserOf(server: TestServer, headers = {}) {
  const send = <Name extends EndpointName>(name: Name, call?: Call<Name>, more = {}) =>
    server.app.inject({
      method: endpoints[name].method,
      url: urlOf(name, call),
      payload: call?.body,
      headers: {
        ...headers,
        ...(endpoints[name].body === 'file' && { 'content-type': UPLOAD_TYPE }),
        ...more,
      },
    });

  async function call<Name extends EndpointName>(name: Name, given?: Call<Name>) {
    const reply = await send(name, given);
    expect(reply.statusCode, reply.body).toBe(200);
    return reply.json<ReplyOf<Name>>();
  }

  return {
    headers,
    send,
    call,
    tries: async <Name extends EndpointName>(name: Name, given?: Call<Name>) =>
      codeOf(await send(name, given)),
    /** Every item of a list, fetched in pages of two. */
    async list(name, query = {}, params?: object) {
      const items = [];
      let after;
      do {
        const page = await call(name, { params, query: { limit: 2, ...query, after } });
        items.push(...page.items);
        after = page.next;
      } while (after);
      return items;
    },
    get: (url: string) => server.app.inject({ url, headers }),
    post: (url: string, payload: object) =>
      server.app.inject({ method: 'POST', url, payload, headers }),
  };
}

export async function openConsole(server: TestServer, { email }, password = PASSWORD) {
  const reply = await browserOf(server).send('signIn', { body: { email, password } });
  expect(reply.statusCode, reply.body).toBe(200);
  const { user, csrfToken } = reply.json();
  const [cookie] = String(reply.headers['set-cookie']).split(';');
  return { ...user, ...browserOf(server, { cookie, [CSRF_HEADER]: csrfToken }) };
}

export const newEmail = () => `${randomUUID()}@acme.example`;

/** A company whose admin, Ada, is in the console and on no project. */
export async function office(server: TestServer) {
  const site = await company(server);
  async function appoint(name: string) {
    const person = { name, email: newEmail(), role: 'worker' as const, admin: true };
    await server.setUp.addPerson(site.by, { ...person, password: PASSWORD });
    return openConsole(server, person);
  }
  return { ...site, appoint, ada: await appoint('Ada') };
}

export const invitation = (more = {}) => ({
  name: 'Ivy',
  email: newEmail(),
  role: 'worker' as const,
  admin: false,
  memberships: [],
  delivery: 'link' as const,
  ...more,
});

export const useLink = async (server: TestServer, link: string, password = PASSWORD) =>
  codeOf(
    await post(server, '/auth/reset', { token: new URL(link).searchParams.get('token'), password }),
  );
