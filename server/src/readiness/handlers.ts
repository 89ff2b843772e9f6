import { PLANT_SHOWN, type readinessEndpoints } from '@toeboard/domain/admin';
import type { Handlers } from '../admin/handlers';
import { uncompiled } from '../database/transactions';
import { DONE } from '../http/routes';
import { openSite } from '../reports/site';
import { openRegister } from './register';
import { scheduleAssetType, scheduleTemplate, selectSchedules } from './schedules';
import { filterPlant, readReadiness } from './site';

export const readinessHandlers: Handlers<typeof readinessEndpoints> = (services) => {
  const { pool } = services;
  return {
    async getReadiness({ caller, params, query }) {
      const site = await openSite(services, caller, params.id);
      const readiness = await uncompiled(pool, (db) => readReadiness(db, site));
      const plant = filterPlant(readiness.plant, query);
      return { ...readiness, plant: plant.slice(0, PLANT_SHOWN), matching: plant.length };
    },

    getCheckRegister: ({ caller, params, query }) =>
      openRegister(services, caller, params.id, query),

    listSchedules: ({ by }) => selectSchedules(pool, by.orgId),

    async scheduleAssetType({ by, body }) {
      await scheduleAssetType(services, by, body);
      return DONE;
    },

    async scheduleTemplate({ by, body }) {
      await scheduleTemplate(services, by, body);
      return DONE;
    },
  };
};
