import type { User } from '@toeboard/domain';
import type { sessionEndpoints } from '@toeboard/domain/admin';
import type { Handlers } from '../admin/handlers';
import { DONE } from '../http/routes';
import { chosenLocale, saveLocale } from '../mail/locale';
import { visibleProjects } from '../projects/visible';
import { csrfTokenOf, writeCookie } from './console-cookie';
import { closeConsoleSession, openConsoleSession, sessionSecretOf } from './console-sessions';

export const sessionHandlers: Handlers<typeof sessionEndpoints> = (services) => {
  const describe = async (user: User, secret: string) => ({
    user,
    csrfToken: csrfTokenOf(secret),
    projects: await visibleProjects(services.pool, user),
  });

  return {
    async signIn({ body, request, reply }) {
      const { user, secret } = await openConsoleSession(services, body);
      await saveLocale(services.pool, user.id, chosenLocale(request, body));
      writeCookie(reply, services.settings, secret);
      return describe(user, secret);
    },

    getSession: ({ caller, request }) => describe(caller.user, sessionSecretOf(request, services)),

    async setLanguage({ caller, body, request }) {
      await saveLocale(services.pool, caller.user.id, chosenLocale(request, body));
      return DONE;
    },

    async signOut({ request, reply }) {
      await closeConsoleSession(services, sessionSecretOf(request, services));
      writeCookie(reply, services.settings, null);
      return DONE;
    },
  };
};
