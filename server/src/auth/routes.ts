import {
  doneSchema,
  forgotSchema,
  loginReplySchema,
  loginSchema,
  refreshReplySchema,
  refreshSchema,
  resetSchema,
} from '@toeboard/domain';
import type { z } from 'zod';
import { DONE, NO_SIGN_IN, OPEN_BODY_BYTES, replies, type Routes } from '../http/routes';
import { acceptedTags } from '../locales/request';
import { chosenLocale } from '../mail/locale';
import { setPasswordByLink } from './password-links';
import { askForResetMail } from './reset-mail';
import { refreshAccess, signIn, signOut } from './sessions';

const open = <Body extends z.ZodType, Reply extends z.ZodType>(
  summary: string,
  body: Body,
  reply: Reply,
) => ({
  bodyLimit: OPEN_BODY_BYTES,
  schema: { ...NO_SIGN_IN, summary, body, response: replies(reply) },
});

export const authRoutes: Routes = (app, services) => {
  app.post('/auth/login', open('Sign in', loginSchema, loginReplySchema), (request) =>
    signIn(services, request.body, chosenLocale(request, request.body)),
  );

  app.post(
    '/auth/refresh',
    open('Get a new access token', refreshSchema, refreshReplySchema),
    (request) =>
      refreshAccess(services, request.body.refreshToken, chosenLocale(request, request.body)),
  );

  app.post('/auth/logout', open('End a sign-in', refreshSchema, doneSchema), async ({ body }) => {
    await signOut(services, body.refreshToken);
    return DONE;
  });

  app.post(
    '/auth/forgot',
    open('Ask for a password link by mail', forgotSchema, doneSchema),
    async (request) => {
      await askForResetMail(services, request.body.email, acceptedTags(request));
      return DONE;
    },
  );

  app.post(
    '/auth/reset',
    open('Set a password with a link’s token', resetSchema, doneSchema),
    async ({ body }) => {
      await setPasswordByLink(services, body.token, body.password);
      return DONE;
    },
  );
};
