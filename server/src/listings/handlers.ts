import type { fieldWorkEndpoints } from '@toeboard/domain/admin';
import type { Handlers } from '../admin/handlers';
import { readDefect, readRecord } from './details';
import { listDefects, listRecords } from './lists';

export const fieldWorkHandlers: Handlers<typeof fieldWorkEndpoints> = (services) => ({
  listRecords: ({ caller, query }) => listRecords(services, caller, query),
  listDefects: ({ caller, query }) => listDefects(services, caller, query),
  getRecord: ({ caller, params }) => readRecord(services.pool, caller, params.id),
  getDefect: ({ caller, params }) => readDefect(services.pool, caller, params.id),
});
