import { limits } from '@toeboard/domain';
import type { templateImportEndpoints } from '@toeboard/domain/admin';
import type { Handlers } from '../admin/handlers';
import { readWhole } from '../http/body-memory';
import { inTurn } from '../imports/handlers';
import { wordsOf } from '../locales/request';
import { readTemplate } from '../templates/catalogue';
import { startDraft } from '../templates/drafts';
import { readTemplateFile } from './read';

export const templateImportHandlers: Handlers<typeof templateImportEndpoints> = (services) => ({
  async previewTemplateImport({ query: options, body: upload, request, reply }) {
    const content = options.pasted
      ? upload(limits.importedTemplateBytes, 'template_too_large')
      : upload(limits.importBytes, 'import_too_large');
    const file = await readWhole(reply, content);
    return inTurn(() => readTemplateFile(file, options, wordsOf(request)));
  },

  importTemplate: async ({ by, body }) =>
    readTemplate(services.pool, by.orgId, await startDraft(services, by, body)),
});
