import { expect, test } from 'vitest';
import { BACKGROUND_LIMIT_MS } from '~/services/session/background-sync';
import { createSession } from '~/services/session/session';
import { inspect, startInspection, withPhotos } from '../support/capture';
import { startProcess } from '../support/device';
import { SECOND } from '../support/manual-clock';
import { openSite } from '../support/site';

/** A phone whose app was closed on unsent work, and which the system now wakes with no screens. */
async function woken({ photos = 1, behindCamera = false, wrapDevice = (device) => device } = {}) {
  const site = await openSite();
  const phone = await site.phoneOf(site.worker);
  await phone.setOnline(false);
  for (let count = 0; count < 2; count++) await inspect(phone, { photos });
  if (behindCamera) {
    phone.hardware.camera = 'staysOpen';
    void withPhotos(phone, await startInspection(phone), 1);
    await phone.settle();
  }
  phone.kill();
  phone.link.up = phone.hardware.connected = true;

  const device = wrapDevice(startProcess(phone.hardware).device);
  const session = createSession({
    device,
    settings: { serverUrl: site.url, allowHttp: true },
    createApi: () => phone.link.carry(site.connect(device)),
  });
  return { site, phone, session };
}

test('screens that open during a background run share its engine', async () => {
  const { site, phone, session } = await woken();
  const workspaces = new Set();
  session.state.subscribe(({ workspace }) => workspaces.add(workspace));

  expect(await Promise.all([session.syncInBackground(), session.start()])).toContain(true);
  expect([workspaces.size, site.tables.records.size]).toEqual([1, 2]);
  expect(phone.link.callsTo('upload')).toHaveLength(2);
});

test.each(['the same process', 'a new process'])(
  'a photo lost behind the camera is still asked for when screens open after a run, in %s',
  async (where) => {
    const { phone, session } = await woken({ behindCamera: true });
    await session.syncInBackground();

    const app =
      where === 'a new process'
        ? await phone.launch().then(() => phone.app)
        : await session.start().then(() => session.state.getState().workspace);
    expect(app.photos.interrupted.getState().photo).toMatchObject({ recovered: false });
  },
);

test('a run on a slow link ends at its limit, and the next one sends the rest', async () => {
  const { site, phone, session } = await woken({ photos: 10 });
  phone.link.tell(
    { meanwhile: () => new Promise((go) => site.clock.after(BACKGROUND_LIMIT_MS + SECOND, go)) },
    { on: 'upload', times: 1 },
  );

  const run = session.syncInBackground();
  await site.clock.advance(BACKGROUND_LIMIT_MS);
  expect(await run).toBe(false);

  await site.clock.advance(SECOND);
  expect(await session.syncInBackground()).toBe(true);
  expect(phone.link.callsTo('upload')).toHaveLength(20);
});

test.each([
  ['secrets', 'get'],
  ['storage', 'multiGet'],
])('a run that finds %s locked signs nobody out and loses nothing', async (service, method) => {
  let locked = true;
  const { site, session } = await woken({
    wrapDevice: (device) => ({
      ...device,
      [service]: {
        ...device[service],
        [method]: (key) =>
          locked ? Promise.reject(new Error('Locked')) : device[service][method](key),
      },
    }),
  });
  expect(await session.syncInBackground()).toBe(false);

  locked = false;
  expect(await session.syncInBackground()).toBe(true);
  expect([session.state.getState().phase, site.tables.records.size]).toEqual(['signedIn', 2]);
});
