import { mailKindSchema, type User } from '@toeboard/domain';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { sendPage, servePlainPages } from '../http/plain-page';
import { OPEN_BODY_BYTES, type Routes } from '../http/routes';
import {
  ownerOfSettingsToken,
  readWantedMail,
  saveWantedMail,
  SETTINGS_PATH,
  stopMail,
  UNSUBSCRIBE_PATH,
} from './settings';
import { settingsPage } from './settings-page';

const linkSchema = z.object({ token: z.string().catch('') });
const schema = { hide: true, querystring: linkSchema };
const formSchema = z.partialRecord(mailKindSchema, z.literal('on'));
const oneKindSchema = linkSchema.extend({ kind: mailKindSchema });

/** The page at the foot of every mail. Mail scanners open links, so a GET changes nothing. */
export const mailSettingsRoutes: Routes = (app, services) => {
  const { pool } = services;
  servePlainPages(app, 'mail');
  // A mail program's one-click request may be multipart. Its address says all that matters.
  app.addContentTypeParser('multipart/form-data', { parseAs: 'buffer' }, (_request, _body, done) =>
    done(null),
  );

  async function show(
    reply: FastifyReply,
    token: string,
    change?: (user: User) => Promise<unknown>,
  ) {
    const user = await ownerOfSettingsToken(services, token);
    await change?.(user);
    const page = settingsPage(user, await readWantedMail(pool, user), token, Boolean(change));
    return sendPage(reply, page);
  }

  for (const path of [SETTINGS_PATH, UNSUBSCRIBE_PATH]) {
    app.get(path, { schema }, ({ query }, reply) => show(reply, query.token));
  }

  app.post(
    SETTINGS_PATH,
    { bodyLimit: OPEN_BODY_BYTES, schema: { ...schema, body: formSchema } },
    ({ query, body }, reply) => {
      const wanted = mailKindSchema.options.filter((kind) => body[kind]);
      return show(reply, query.token, (user) => saveWantedMail(pool, user, wanted));
    },
  );

  app.post(
    UNSUBSCRIBE_PATH,
    { bodyLimit: OPEN_BODY_BYTES, schema: { ...schema, querystring: oneKindSchema } },
    ({ query }, reply) => show(reply, query.token, (user) => stopMail(pool, user, query.kind)),
  );
};
