import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Backend } from '../services';
import { admit, bearerOf, sharingQueries, tokenReader, type Caller } from './callers';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that have a guard. */
    caller: Caller;
  }
}

export type Guards = ReturnType<typeof createGuards>;

/** `onRequest` hooks, so that no body is read from someone who is not signed in. */
export function createGuards(app: FastifyInstance, backend: Backend) {
  app.decorateRequest('caller');
  const readToken = sharingQueries(backend, tokenReader());
  const guard = (handover: boolean) => async (request: FastifyRequest) => {
    const secret = bearerOf(request);
    request.caller = await admit(backend, secret, await readToken(secret), { handover });
  };
  return { signedIn: guard(false), signedInOrHandingOver: guard(true) };
}
