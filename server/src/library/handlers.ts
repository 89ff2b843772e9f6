import type { libraryEndpoints } from '@toeboard/domain/admin';
import type { Handlers } from '../admin/handlers';
import { selectTemplates } from '../templates/catalogue';
import { addStarters, readLibrary } from './operations';

export const libraryHandlers: Handlers<typeof libraryEndpoints> = (services) => ({
  listStarters: ({ by }) => readLibrary(services.pool, by.orgId),

  async addStarters({ by, body }) {
    const added = await addStarters(services, by, body);
    return (await selectTemplates(services.pool, by.orgId)).filter(({ id }) => added.has(id));
  },
});
