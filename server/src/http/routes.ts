import { idSchema } from '@toeboard/domain';
import { anyErrorBodySchema } from '@toeboard/domain/admin';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyReply,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Guards } from '../auth/guards';
import type { Services } from '../services';

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** One subject's routes. */
export type Routes = (app: App, services: Services, guards: Guards) => void;

export const replies = <Success extends z.ZodType>(success: Success) => ({
  200: success,
  '4xx': anyErrorBodySchema,
  '5xx': anyErrorBodySchema,
});

/** Tells OpenAPI that a route needs no token. */
export const NO_SIGN_IN = { security: [] };
export const COOKIE_ONLY = { security: [{ cookie: [] }] };

/** The most that is read from someone who is not signed in. */
export const OPEN_BODY_BYTES = 16 * 1024;

export const DONE = { ok: true } as const;

export const fileRouteSchema = (summary: string) => ({
  summary,
  description: 'Answers with the bytes. Honours If-None-Match, Range and If-Range.',
  params: z.object({ id: idSchema }),
});

/** Sends JSON that is already written, without checking it against the route's schema. */
export const sendJsonText = (reply: FastifyReply, json: string | Buffer, status = 200) =>
  reply.code(status).type('application/json; charset=utf-8').send(json);

/** A `validatorCompiler` for a route whose request schemas only describe it in OpenAPI. */
export const checkedByHandler = () => () => true;
