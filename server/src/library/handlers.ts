import type { libraryEndpoints } from '@toeboard/domain/admin';
import type { Handlers } from '../admin/handlers';
import { wordsOf } from '../locales/request';
import { selectTemplates } from '../templates/catalogue';
import { addStarters, readLibrary } from './operations';

export const libraryHandlers: Handlers<typeof libraryEndpoints> = (services) => ({
  listStarters: ({ by, request }) =>
    readLibrary(services.pool, by.orgId, wordsOf(request).language),

  async addStarters({ by, body, request }) {
    const added = await addStarters(services, by, body, wordsOf(request).language);
    return (await selectTemplates(services.pool, by.orgId)).filter(({ id }) => added.has(id));
  },
});
