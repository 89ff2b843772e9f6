import { hash, randomBytes, randomUUID } from 'node:crypto';
import type { Device } from '~/device/types';
import { createDisk, Killed } from './disk';
import { openFiles } from './files';
import type { ManualClock } from './manual-clock';
import { openStorage, type Platform } from './storage';

export const ON_SITE = { lat: 53.4084, lng: -2.9916 };

const never = () => new Promise<never>(() => undefined);

/** Starts as a JPEG does, and differs from every other. */
export const jpegBytes = (length = 600) =>
  Buffer.concat([Buffer.from([0xff, 0xd8, 0xff, 0xe0]), randomBytes(length - 4)]);

export type Hardware = ReturnType<typeof createHardware>;

/** A phone and its surroundings. Tests change these fields to make it misbehave. */
export const createHardware = (clock: ManualClock, platform: Platform) => ({
  clock,
  platform,
  disk: createDisk(),
  clockErrorMs: 0,
  connected: true,
  onWifi: false,
  locales: ['en-GB'],
  /** What downloads go through. */
  fetch,
  gps: ON_SITE as typeof ON_SITE | 'hangs' | 'stale' | 'servicesOff' | 'denied',
  camera: 'works' as 'works' | 'staysOpen' | 'cancelled' | 'denied',
  /** How many photos Android hands back after it killed the app behind the camera. */
  pendingPhotos: 0,
  randomBytes: randomBytes as Device['crypto']['randomBytes'],
});

function createSensors(hardware: Hardware, now: () => number) {
  const shots = (count: number) => Array.from({ length: count }, () => 'camera/original');
  return {
    camera: {
      requestPermission: async () => hardware.camera !== 'denied',
      async takePhoto() {
        if (hardware.camera === 'staysOpen') await never();
        return hardware.camera === 'cancelled' ? null : shots(1)[0]!;
      },
      pickPhotos: async (limit) => shots(limit),
      async pendingPhotos() {
        const uris = shots(hardware.pendingPhotos);
        hardware.pendingPhotos = 0;
        return uris;
      },
    },
    images: {
      open: async () => ({
        width: 4000,
        height: 3000,
        async saveJpeg() {
          const [name, bytes] = [`temporary/${randomUUID()}`, jpegBytes()];
          hardware.disk.write(bytes.length, () => hardware.disk.files.set(name, bytes));
          return name;
        },
        release() {},
      }),
    },
    location: {
      requestPermission: async () => hardware.gps !== 'denied',
      servicesEnabled: async () => hardware.gps !== 'servicesOff',
      async currentFix() {
        const { gps } = hardware;
        if (gps === 'hangs') await never();
        const takenAtMs = gps === 'stale' ? now() - 3_600_000 : now();
        const position = typeof gps === 'string' ? ON_SITE : gps;
        return { ...position, accuracyM: 8, takenAtMs, mocked: false };
      },
    },
  } satisfies Partial<Device>;
}

export type AppProcess = ReturnType<typeof startProcess>;

/** One run of the app. Once it is killed, none of its calls starts or returns, and no timer fires. */
export function startProcess(hardware: Hardware) {
  const { clock, disk } = hardware;
  const now = () => clock.now() + hardware.clockErrorMs;
  const life = new AbortController();
  const isAlive = () => !life.signal.aborted;

  function whileAlive<Service extends object>(service: Service): Service {
    const guarded = Object.entries(service).map(([name, method]) => [
      name,
      async (...args: unknown[]) => {
        if (!isAlive()) await never();
        return method(...args).finally(() => isAlive() || never());
      },
    ]);
    return Object.fromEntries(guarded);
  }

  function channel() {
    const listeners = new Set<(value: boolean) => void>();
    return {
      emit: (value: boolean) => isAlive() && listeners.forEach((listener) => listener(value)),
      subscribe(listener: (value: boolean) => void) {
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
    };
  }

  const [network, foreground] = [channel(), channel()];
  const { camera, images, location } = createSensors(hardware, now);
  const device: Device = {
    storage: whileAlive(openStorage(disk, hardware.platform)),
    files: whileAlive(openFiles(disk, hardware.fetch)),
    secrets: whileAlive<Device['secrets']>({
      get: async (key) => disk.secrets.get(key) ?? null,
      set: async (key, value) => disk.write(value.length, () => disk.secrets.set(key, value)),
      remove: async (key) => disk.write(0, () => disk.secrets.delete(key)),
    }),
    camera: whileAlive(camera),
    images: whileAlive({
      async open() {
        const image = await images.open();
        return { ...image, ...whileAlive({ saveJpeg: image.saveJpeg }) };
      },
    }),
    location: whileAlive(location),
    network: {
      subscribe(listener) {
        listener(hardware.connected, hardware.onWifi);
        return network.subscribe((connected) => listener(connected, hardware.onWifi));
      },
    },
    system: {
      deviceName: 'Test phone',
      locales: hardware.locales,
      subscribeToForeground: foreground.subscribe,
      openSettings: async () => undefined,
    },
    background: { schedule() {} },
    time: { now, after: (delayMs, run) => clock.after(delayMs, () => isAlive() && run()) },
    crypto: {
      randomBytes: hardware.randomBytes,
      sha256: async (bytes) => hash('sha256', bytes),
    },
  };

  return {
    device,
    network,
    foreground,
    whileAlive,
    isAlive,
    died: new Promise<void>((resolve) => life.signal.addEventListener('abort', () => resolve())),
    kill: () => life.abort(),
    killAtWrite: (nth: number, onKill?: () => void) =>
      disk.plan(nth, () => {
        life.abort();
        onKill?.();
        throw new Killed();
      }),
  };
}
