import type { Audience } from '@toeboard/domain/admin';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { admitByKey, KEY_PREFIX } from '../api-keys/admit';
import type { Services } from '../services';
import { admit, bearerOf, sharingQueries, tokenReader, type Caller } from './callers';
import { readCookie } from './console-cookie';
import { admitByCookie } from './console-sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that have a guard. */
    caller: Caller;
  }
}

export type Guards = ReturnType<typeof createGuards>;

/** `onRequest` hooks, so that no body is read from someone who is not signed in. */
export function createGuards(app: FastifyInstance, backend: Services) {
  app.decorateRequest('caller');
  const readToken = sharingQueries(backend, tokenReader());
  const guard = (handover: boolean) => async (request: FastifyRequest) => {
    const secret = bearerOf(request);
    request.caller = await admit(backend, secret, await readToken(secret), { handover });
  };
  const inConsole = (who: Audience) => async (request: FastifyRequest) => {
    request.caller = await admitByCookie(backend, request, who);
  };
  const orInConsole = (byToken: ReturnType<typeof guard>) => (request: FastifyRequest) => {
    const byCookie = !request.headers.authorization && readCookie(request, backend.settings);
    return (byCookie ? inConsole('staff') : byToken)(request);
  };
  const signedIn = guard(false);
  /** The only guard that takes an API key. */
  async function exporting(request: FastifyRequest) {
    if (!request.headers.authorization?.includes(KEY_PREFIX)) return orInConsole(signedIn)(request);
    request.caller = await admitByKey(backend, bearerOf(request));
  }
  return { signedIn, signedInOrHandingOver: guard(true), inConsole, orInConsole, exporting };
}
