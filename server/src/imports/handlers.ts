import { limits } from '@toeboard/domain';
import type { importEndpoints } from '@toeboard/domain/admin';
import pLimit from 'p-limit';
import type { Call, Handlers } from '../admin/handlers';
import { readWhole } from '../http/body-memory';
import { readEntries } from './layout';
import { assetRegister, peopleRegister } from './registers';
import { runImport } from './run';

/** A whole table is held in memory while it is judged. */
export const inTurn = pLimit(1);

export const importHandlers: Handlers<typeof importEndpoints> = (services) => {
  const handler =
    (commit: boolean) =>
    async ({
      caller,
      params: { subject },
      query: options,
      body: upload,
      reply,
    }: Call<keyof typeof importEndpoints>) => {
      const file = await readWhole(reply, upload(limits.importBytes, 'import_too_large'));
      const job = { admin: caller.user, options, commit };
      return inTurn(async () => {
        const table = await readEntries(subject, file, options);
        return subject === 'people'
          ? runImport(services, { ...job, register: peopleRegister }, table)
          : runImport(services, { ...job, register: assetRegister }, table);
      });
    };

  return { previewImport: handler(false), commitImport: handler(true) };
};
