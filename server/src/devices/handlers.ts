import { asShown, type deviceEndpoints, type ShownWrite } from '@toeboard/domain/admin';
import type { Handlers } from '../admin/handlers';
import { statement } from '../database/statements';
import { decideHandover } from '../handover/operations';
import { changeSetUp, type Actor } from '../journal/set-up-change';
import { Refusal } from '../refusal';
import { listDevices, readDevice, type DeviceKey } from './inventory';

const endSignInsOn = statement(`
  with handovers as (
    delete from bearer_tokens where user_id = $1 and device_id = $2 and purpose = 'handover')
  update sessions set ended = true where user_id = $1 and device_id = $2`);

const keyOf = (write: ShownWrite) => JSON.stringify(asShown(write));

export const deviceHandlers: Handlers<typeof deviceEndpoints> = (services) => {
  const read = (by: Actor, device: DeviceKey) => readDevice(services, by.orgId, device);

  return {
    listDevices: ({ by, query }) => listDevices(services, by.orgId, query),
    getDevice: ({ by, params }) => read(by, params),

    async signDeviceOut({ by, params }) {
      const { userId, id } = await read(by, params);
      await changeSetUp(services, by, [], async ({ db, log }) => {
        await endSignInsOn(db, userId, id);
        log(by.orgId, 'person.deviceSignedOut', userId, params);
      });
      return read(by, params);
    },

    async decideHandover({ by, params, body: { decision, writes } }) {
      const { held } = await read(by, params);
      const stranded = new Set(held.filter((item) => item.stranded).map(keyOf));
      if (writes.some((write) => !stranded.has(keyOf(write)))) throw new Refusal('not_stranded');
      const decisions = writes.map(({ hash }) => ({ hash, decision }));
      await decideHandover(services, by, params.userId, decisions, writes);
      return read(by, params);
    },
  };
};
