import { hash } from 'node:crypto';
import type { ApiClient } from '~/api/client';
import { Failure } from '~/api/failure';
import { createHttpClient } from '~/api/http-client';
import type { Device } from '~/device/types';
import { createPhone } from '../support/phone';
import { platforms } from '../support/storage';
import { chanceOf } from './chance';
import type { Person } from './company';
import { createWire } from './wire';
import type { World } from './world';

/** Wraps a phone's services at each launch, which is how a test plants a bug in them. */
export interface Tampering {
  device?(device: Device): Device;
  api?(api: ApiClient): ApiClient;
}

export type Handset = ReturnType<typeof createHandset>;

// The wire takes each request to a server on loopback, so this name is never looked up.
const ADDRESS = 'https://toeboard.example';

/** A phone in someone's hand. */
export function createHandset(world: World, name: string, users: Person[], tampering: Tampering) {
  const chance = chanceOf(`${world.seed} ${name}`);
  const wire = createWire(world, name, chance);
  const { api: wrapApi = (api) => api, device: wrapDevice } = tampering;
  const connect = (device) => wrapApi(createHttpClient(ADDRESS, device, { adapter: wire.adapter }));
  const phone = createPhone({ url: ADDRESS, clock: world.clock, connect }, chance.pick(platforms), {
    wrapDevice,
    hashPassword: async (password, salt) => hash('sha256', salt + password),
  });
  Object.assign(phone.hardware, { randomBytes: chance.bytes, fetch: wire.fetch });
  let task: Promise<unknown> | null = null;

  const handset = {
    name,
    world,
    users,
    phone,
    wire,
    /** The open workspace, if the app is running and someone is signed in. */
    get app() {
      return phone.alive && ['signedIn', 'blocked'].includes(phone.phase) ? phone.app : null;
    },
    get person() {
      return users.find(({ id }) => id === handset.app?.cache.user().id);
    },
    /** The app is running, and its user is not in the middle of something. */
    get free() {
      return phone.alive && !task;
    },

    /** Starts something that may take time, or never end because the app is killed. */
    begin(work: () => Promise<unknown>) {
      const started = work()
        .catch((error) => {
          if (error instanceof Failure) world.trace(`${name} says: ${error.code}`);
          else world.violate('crash', `${name}: ${error.stack}`);
        })
        .finally(() => task === started && (task = null));
      task = started;
    },

    launch() {
      phone.disk.cancelPlan();
      handset.begin(phone.start);
    },

    passTo: ({ email, password }: Person) =>
      handset.begin(async () => {
        await phone.session.signOut();
        await phone.session.signIn(email, password);
      }),

    /** What anyone does on picking the phone up: open the app, and give the password if asked. */
    attend(person = handset.person ?? chance.pick(users)) {
      if (!phone.alive) handset.launch();
      else if (task) return;
      else if (handset.person !== person) handset.passTo(person);
      else if (phone.status.trouble === 'signed_out')
        handset.begin(() => phone.session.confirmPassword(person.password));
    },
  };
  return handset;
}
