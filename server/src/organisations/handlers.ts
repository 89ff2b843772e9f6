import { limits } from '@toeboard/domain';
import type { Organisation, organisationEndpoints } from '@toeboard/domain/admin';
import type { Handlers } from '../admin/handlers';
import { statement } from '../database/statements';
import { sendFile } from '../files/send-file';
import { readWhole } from '../http/body-memory';
import type { Actor } from '../journal/set-up-change';
import { found } from '../refusal';
import { findLogo, setLogo } from './logo';
import { setModules, updateOrganisation } from './operations';

const selectOrganisation = statement<Organisation>(
  `select id, name, address, modules, logo ->> 'sha256' as logo from organisations where id = $1`,
);

export const organisationHandlers: Handlers<typeof organisationEndpoints> = (services) => {
  const { pool, files } = services;
  const read = async (by: Actor) => found((await selectOrganisation(pool, by.orgId))[0]);

  return {
    getOrganisation: ({ by }) => read(by),

    async updateOrganisation({ by, body }) {
      await updateOrganisation(services, by, body);
      return read(by);
    },

    async setModules({ by, body }) {
      await setModules(services, by, body.modules);
      return read(by);
    },

    async getLogo({ by, reply }) {
      const logo = found(await findLogo(pool, by.orgId));
      return sendFile(reply, files, { ...logo, name: 'logo.png', mime: 'image/png' });
    },

    async setLogo({ by, body: upload, reply }) {
      const image = await readWhole(reply, upload(limits.mediaBytes, 'logo_too_large'));
      await setLogo(services, by, image);
      return read(by);
    },

    async removeLogo({ by }) {
      await setLogo(services, by, null);
      return read(by);
    },
  };
};
