import type { templateEndpoints } from '@toeboard/domain/admin';
import type { Handlers } from '../admin/handlers';
import { DONE } from '../http/routes';
import type { Actor } from '../journal/set-up-change';
import { found } from '../refusal';
import { readTemplate, selectTemplates, selectVersion } from './catalogue';
import { discardDraft, publishDraft, saveDraft, startDraft } from './drafts';
import { withdrawTemplate } from './operations';

export const templateHandlers: Handlers<typeof templateEndpoints> = (services) => {
  const { pool } = services;
  const read = (by: Actor, id: string) => readTemplate(pool, by.orgId, id);

  return {
    listTemplates: ({ by }) => selectTemplates(pool, by.orgId),
    getTemplate: ({ by, params }) => read(by, params.id),

    getTemplateVersion: async ({ by, params }) =>
      found((await selectVersion(pool, by.orgId, params.id, params.version))[0]).template,

    async createTemplate({ by, body: { kind, title } }) {
      const draft = { title, fields: [], content: null, assetType: null };
      return read(by, await startDraft(services, by, { kind, draft }));
    },

    async duplicateTemplate({ by, params, body: { title } }) {
      const { kind, draft } = await read(by, params.id);
      return read(by, await startDraft(services, by, { kind, draft: { ...draft, title } }));
    },

    saveDraft: ({ by, params, body }) =>
      saveDraft(services, by, { ...params, ...body }, body.draft),

    async publishTemplate({ by, params, body }) {
      await publishDraft(services, by, { ...params, ...body });
      return read(by, params.id);
    },

    async discardDraft({ by, params, body }) {
      await discardDraft(services, by, { ...params, ...body });
      return DONE;
    },

    async withdrawTemplate({ by, params }) {
      await withdrawTemplate(services, by, params.id);
      return read(by, params.id);
    },
  };
};
