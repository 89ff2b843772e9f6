import { fileNameOf } from '@toeboard/domain';
import { byId, registerQuerySchema } from '@toeboard/domain/admin';
import { exportOptions, sendAttachment, whileAwaited } from '../exports/attachment';
import { serveTable } from '../exports/table-routes';
import type { Routes } from '../http/routes';
import { wordsOf } from '../locales/request';
import { findLetterhead, print } from '../pdfs/print';
import { readinessExports } from './exports';
import { openRegister } from './register';
import { registerPrintout } from './register-printout';

export const readinessRoutes: Routes = (app, services, guards) => {
  for (const list of readinessExports) serveTable(app, services, guards, list);

  app.get(
    '/assets/:id/register.pdf',
    {
      ...exportOptions(guards),
      schema: {
        summary: 'Download an asset’s register of checks as a PDF',
        tags: ['exports'],
        params: byId,
        querystring: registerQuerySchema,
      },
    },
    async (request, reply) => {
      const { caller, params, query } = request;
      const register = await openRegister(services, caller, params.id, query);
      const { projectId, tag } = register.asset;
      const site = await findLetterhead(services.pool, projectId, wordsOf(request));
      const printout = registerPrintout(register, site);
      const content = await print(services, site, printout, whileAwaited(reply));
      return sendAttachment(reply, fileNameOf(site.code, 'register', tag), 'pdf', content);
    },
  );
};
