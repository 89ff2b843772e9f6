import {
  accessOf,
  crewClockRefusal,
  recordKindSchema,
  visibleRecordKinds,
  weekOf,
} from '@toeboard/domain';
import { FINDING_DAYS, lastDays, type ReplyOf, type reportEndpoints } from '@toeboard/domain/admin';
import sql from 'sql-template-tag';
import type { Handlers } from '../admin/handlers';
import { selectItems } from '../database/lists';
import { uncompiled } from '../database/transactions';
import { DONE } from '../http/routes';
import { updateListings } from '../listings/follow';
import { readWantedMail, saveWantedMail } from '../notices/settings';
import { found } from '../refusal';
import { correctShift } from '../timesheets/operations';
import { readTimesheet } from '../timesheets/week';
import { crossCheck } from './cross-checks';
import { readDashboard } from './dashboard';
import { questionSql } from './questions';
import { openSite } from './site';

export const reportHandlers: Handlers<typeof reportEndpoints> = (services) => {
  const { pool } = services;
  return {
    async getDashboard({ caller, params }) {
      const site = await openSite(services, caller, params.id);
      const kinds = caller.oversees
        ? recordKindSchema.options
        : visibleRecordKinds(accessOf(caller.user, { grants: [] }));
      await updateListings(pool, site.orgId);
      return uncompiled(pool, (db) => readDashboard(db, site, kinds));
    },

    async getQuestion({ by, params }) {
      const select = sql`select ${questionSql(by.orgId, params.id, params.key)} as item`;
      const [question] = await selectItems<ReplyOf<'getQuestion'> | null>(pool, select);
      return found(question ?? undefined);
    },

    async getTimesheet({ caller, params, query }) {
      const site = await openSite(services, caller, params.id, crewClockRefusal);
      const span = query.onSite ? lastDays(2, site.today) : weekOf(query.week ?? site.today);
      return uncompiled(pool, (db) => readTimesheet(db, site, span));
    },

    async correctShift({ by, caller, body }) {
      await correctShift(services, by, caller.user.id, body);
      return DONE;
    },

    async listFindings({ caller, params, query }) {
      const site = await openSite(services, caller, params.id);
      const span = lastDays(FINDING_DAYS, query.to ?? site.today);
      await updateListings(pool, site.orgId);
      const { findings } = await uncompiled(pool, (db) => crossCheck(db, site, span));
      return { ...span, findings };
    },

    getMailSettings: async ({ caller }) => ({ wanted: await readWantedMail(pool, caller.user) }),

    async setMailSettings({ caller, body }) {
      await saveWantedMail(pool, caller.user, body.wanted);
      return DONE;
    },
  };
};
