import { documentRefusal } from '@toeboard/domain';
import { sendFile } from '../files/send-file';
import { fileRouteSchema, type Routes } from '../http/routes';
import { checkViewAccess } from '../projects/view-access';
import { found } from '../refusal';
import { selectDownload } from './sql';

export const documentRoutes: Routes = (app, { pool, files }, guards) => {
  app.get(
    '/documents/:id/file',
    {
      onRequest: guards.orInConsole(guards.signedIn),
      compress: false,
      schema: fileRouteSchema('Download a document’s current revision'),
    },
    async ({ caller, params }, reply) => {
      const document = found((await selectDownload(pool, params.id))[0]);
      await checkViewAccess(pool, caller, document.project_id, documentRefusal);
      return sendFile(reply, files, document);
    },
  );
};
