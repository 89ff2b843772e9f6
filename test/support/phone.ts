import type { Device } from '~/device/types';
import { countOutbox } from '~/services/outbox/delivery';
import { selectRows } from '~/services/records/filters';
import { createSession, type Session, type SessionOptions } from '~/services/session/session';
import { createLink } from '../fake/link';
import { createHardware, startProcess, type AppProcess } from './device';
import { drainPromises } from './manual-clock';
import type { TestServer } from './server';
import type { Platform } from './storage';

export type Phone = ReturnType<typeof createPhone>;

interface Fittings extends Pick<SessionOptions, 'hashPassword'> {
  wrapDevice?(device: Device): Device;
}

/** Runs the app's real services on in-memory hardware. */
export function createPhone(
  server: Pick<TestServer, 'url' | 'clock' | 'connect'>,
  platform: Platform = 'ios',
  { wrapDevice = (device) => device, hashPassword }: Fittings = {},
) {
  const hardware = createHardware(server.clock, platform);
  const link = createLink(server.clock);
  let process: AppProcess = startProcess(hardware);
  let session: Session;

  const phone = {
    hardware,
    disk: hardware.disk,
    link,
    get session() {
      return session;
    },
    get alive() {
      return process.isAlive();
    },
    get phase() {
      return session.state.getState().phase;
    },
    /** The signed-in user's workspace. */
    get app() {
      const state = session.state.getState();
      if (!('workspace' in state)) throw new Error(`The app is ${state.phase}`);
      return state.workspace;
    },
    get status() {
      return phone.app.sync.status.getState();
    },
    get counts() {
      return countOutbox(phone.app.outbox.items());
    },

    /** Starts the app, killing it first if it is running. It does not wait for the first sync. */
    async start() {
      process.kill();
      const { whileAlive } = (process = startProcess(hardware));
      const device = wrapDevice(process.device);
      session = createSession({
        device,
        hashPassword,
        settings: { serverUrl: server.url, allowHttp: true },
        createApi: () => whileAlive(link.carry(server.connect(device))),
      });
      await session.start();
    },
    async launch() {
      await phone.start();
      await phone.settle();
    },
    kill: () => process.kill(),
    killAtWrite: (nth: number, onKill: () => void) => process.killAtWrite(nth, onKill),

    /** Kills the app in place of the nth write of `action`. False if it made fewer writes. */
    async killDuring(nth: number, action: () => Promise<unknown>) {
      process.killAtWrite(nth);
      await Promise.race([action().then(phone.settle), process.died]);
      return !hardware.disk.cancelPlan();
    },

    /** Waits until the app has nothing to do but wait. */
    async settle() {
      await drainPromises();
      if ('workspace' in session.state.getState()) await phone.app.sync.idle();
      await drainPromises();
    },
    async signIn({ email, password }: { email: string; password: string }) {
      await session.signIn(email, password);
      await phone.settle();
    },
    bringToFront: () => process.foreground.emit(true),
    tellNetwork: (connected: boolean) => process.network.emit((hardware.connected = connected)),

    /** A sync such as any trigger starts. Unlike Sync now, it leaves refused work alone. */
    async sync() {
      phone.bringToFront();
      await phone.settle();
    },
    async setOnline(online: boolean) {
      phone.tellNetwork((link.up = online));
      await phone.settle();
    },

    /** What the Records tab lists. */
    async rows(projectId: string) {
      const list = phone.app.listOf(projectId);
      await drainPromises();
      return selectRows(list.getState(), () => true);
    },
  };
  return phone;
}
