import {
  limits,
  resendSchema,
  SENT_AT_HEADER,
  writeResultSchema,
  writeResultsSchema,
  writeRoutes,
  writeTypeSchema,
} from '@toeboard/domain';
import { anyErrorBodySchema } from '@toeboard/domain/admin';
import { z } from 'zod';
import { checkedByHandler, sendJsonText, type Routes } from '../http/routes';
import { createWriters } from './writers';

const failureSchema = z.union([writeResultSchema, anyErrorBodySchema]);

export const fieldWriteRoutes: Routes = (app, services, guards) => {
  const writers = createWriters(services, (err) => app.log.error({ err }, 'write failed'));
  const byToken = guards.signedInOrHandingOver;

  for (const type of writeTypeSchema.options) {
    const { path } = writeRoutes[type];
    const schema = z.object({ ...writeRoutes[type].schema.shape, ...resendSchema.shape });
    const alsoInConsole = ['review', 'defectEvent', 'serviceReturn'].includes(type);
    app.post(
      path,
      {
        onRequest: alsoInConsole ? guards.orInConsole(byToken) : byToken,
        // Each item is checked alone, so that a bad one fails alone.
        validatorCompiler: checkedByHandler,
        schema: {
          summary: `Send one ${type}, or a list`,
          headers: z.object({ [SENT_AT_HEADER]: z.string().optional() }),
          body: z.union([schema, z.array(schema).max(limits.listItems)]),
          response: {
            200: z.union([writeResultSchema, writeResultsSchema]),
            '4xx': failureSchema,
            '5xx': failureSchema,
          },
        },
      },
      async ({ caller, body, headers }, reply) => {
        const isList = Array.isArray(body);
        const results = await writers[type](
          caller,
          isList ? body : [body],
          headers[SENT_AT_HEADER],
        );
        const single = isList ? undefined : results[0];
        return sendJsonText(reply, JSON.stringify(single ?? results), single?.status);
      },
    );
  }
};
