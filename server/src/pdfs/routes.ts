import { byId } from '@toeboard/domain/admin';
import { exportOptions, sendAttachment, whileAwaited } from '../exports/attachment';
import type { Routes } from '../http/routes';
import { wordsOf } from '../locales/request';
import { pdfOf } from './field-work';

export const pdfRoutes: Routes = (app, services, guards) => {
  for (const [type, makePdf] of Object.entries(pdfOf)) {
    app.get(
      `/${type}s/:id/pdf`,
      {
        ...exportOptions(guards),
        schema: { summary: `Download a ${type} as a PDF`, tags: ['exports'], params: byId },
      },
      async (request, reply) => {
        const { caller, params } = request;
        const [words, signal] = [wordsOf(request), whileAwaited(reply)];
        const { name, content } = await makePdf(services, caller, params.id, words, signal);
        return sendAttachment(reply, name, 'pdf', content);
      },
    );
  }
};
