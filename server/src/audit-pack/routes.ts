import { fileNameOf } from '@toeboard/domain';
import { byId, packQuerySchema, type PackProgress } from '@toeboard/domain/admin';
import { exportOptions, periodWords, sendAttachment, whileAwaited } from '../exports/attachment';
import type { Routes } from '../http/routes';
import { wordsOf } from '../locales/request';
import { wordsIn } from '../locales/words';
import { findLetterhead } from '../pdfs/print';
import { packEntries } from './entries';
import { progressReporter } from './progress';
import { openScope } from './scope';
import { zipWithManifest } from './zip';

export const auditPackRoutes: Routes = (app, services, guards) => {
  app.get(
    '/projects/:id/audit-pack.zip',
    {
      ...exportOptions(guards),
      schema: {
        summary: 'Download a period’s PDFs, lists, original files and journal, with a manifest',
        tags: ['exports'],
        params: byId,
        querystring: packQuerySchema,
      },
    },
    async (request, reply) => {
      const { caller, params } = request;
      const { progressId, locale, ...period } = request.query;
      const words = locale ? wordsIn(locale) : wordsOf(request);
      const scope = await openScope(services, caller, { ...period, projectId: params.id });
      const site = await findLetterhead(services.pool, params.id, words);
      const signal = whileAwaited(reply);
      const report = progressReporter(services, caller.user.id, progressId);

      async function* reported() {
        const { entries, tally } = packEntries(services, scope, site, signal);
        const { chunks, manifestHash } = zipWithManifest(
          entries,
          new Date(services.time.now()),
          signal,
        );
        let outcome: PackProgress = { stage: 'stopped' };
        try {
          for await (const chunk of chunks) {
            await report({ stage: 'packing', done: tally.done, total: scope.count });
            yield chunk;
          }
          outcome = {
            stage: 'sent',
            manifestHash: await manifestHash,
            filesMissing: tally.missing.length,
          };
        } finally {
          await report(outcome);
        }
      }
      return sendAttachment(
        reply,
        fileNameOf(site.code, 'audit pack', ...periodWords(period)),
        'zip',
        reported(),
      );
    },
  );
};
