import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createPool, createServer, diskFileStore, migrate } from '@toeboard/server';
import { execa } from 'execa';
import { expect, onTestFinished, test } from 'vitest';
import { namedDatabase, throwawayDatabase } from '../../dev/database';
import {
  bytesOn,
  defectOn,
  inspect,
  mend,
  punch,
  raiseDefect,
  recordOn,
  review,
  stepDefect,
  syncInTurn,
} from '../support/capture';
import { addHistory } from '../support/history';
import { DAY, HOUR, manualClock, SECOND } from '../support/manual-clock';
import { addOrganisation } from '../support/real-server';
import { openSite } from '../support/site';

/** A server that an operator can stop, back up and restore, with the tools that they would use. */
async function hostServer() {
  const [database, folder] = [
    await throwawayDatabase(),
    await mkdtemp(join(tmpdir(), 'toeboard-')),
  ];
  const [files, savedFiles, dump] = ['files', 'saved', 'dump'].map((name) => join(folder, name));
  const clock = manualClock();
  const services = {
    time: clock,
    mailer: { send: async () => undefined },
    settings: { publicUrl: 'https://toeboard.example', logLevel: 'error' },
  };
  let app;

  async function start(port = 0) {
    Object.assign(services, { pool: createPool(database.url, 4), files: diskFileStore(files) });
    await migrate(services.pool);
    app = await createServer(services);
    return app.listen({ host: '127.0.0.1', port });
  }
  const stop = () => app.close().then(() => services.pool.ended || services.pool.end());
  onTestFinished(() =>
    stop().then(() => Promise.all([database.drop(), rm(folder, { recursive: true })])),
  );
  const url = await start();
  const env = {
    DATABASE_URL: database.url,
    PUBLIC_URL: services.settings.publicUrl,
    FILES_DIR: files,
    SMTP_URL: 'smtp://mail.example',
    MAIL_FROM: 'no-reply@toeboard.example',
    TRUSTED_PROXY: 'loopback',
  };

  async function restore() {
    await stop();
    await rm(files, { recursive: true });
    await cp(savedFiles, files, { recursive: true });
    await database.drop();
    await namedDatabase(new URL(database.url).pathname.slice(1));
    await execa('pg_restore', ['--exit-on-error', '--dbname', database.url, dump]);
    await execa('tsx', ['server/src/operate.ts', 'after-restore'], { env, preferLocal: true });
    await start(Number(new URL(url).port));
  }

  return {
    ...(await addOrganisation(services, url)),
    async backUp() {
      await execa('pg_dump', ['--format=custom', '--file', dump, '--dbname', database.url]);
      await cp(files, savedFiles, { recursive: true });
      return restore;
    },
  };
}

test('after pg_restore, phones bring back four weeks of work exactly as it was', async () => {
  const site = await openSite(await hostServer());
  const [worker, supervisor] = [
    await site.phoneOf(site.worker),
    await site.phoneOf(site.supervisor),
  ];
  async function exchange() {
    await syncInTurn(worker, supervisor, worker, supervisor);
    site.clock.skip(SECOND);
  }
  const ids = [await inspect(worker, { photos: 1 })];
  await exchange();
  const restore = await site.backUp();

  while (ids.length < 6) ids.push(await inspect(worker, { photos: 2 }));
  const defectId = await raiseDefect(supervisor, { photos: 1, assigneeId: site.worker.id });
  worker.hardware.clockErrorMs = -HOUR;
  await punch(worker, 'in');
  await exchange();
  worker.hardware.clockErrorMs = 0;
  await review(supervisor, ids[0], 'approved');
  await review(supervisor, ids[1], 'returned', 'Which bay?');
  await stepDefect(worker, defectId, 'start');
  await stepDefect(worker, defectId, 'resolve');
  await exchange();
  await mend(worker, ids[1], { notes: 'Bay 4' });
  await stepDefect(supervisor, defectId, 'close');
  await exchange();

  /** Everything that a new phone is given, down to the bytes of each photo. */
  async function everything() {
    const phone = await site.phoneOf(site.supervisor);
    const items = [await defectOn(phone, defectId)];
    for (const id of ids) items.push(await recordOn(phone, id));
    const photos = await Promise.all(
      items.flatMap(({ media }) => media.map((each) => bytesOn(phone, each))),
    );
    return {
      items,
      photos,
      punches: await phone.app.cache.project(site.projectId).clockEvents.all(),
    };
  }
  const before = await everything();
  expect(before.photos).toHaveLength(12);
  expect(before.items[2].history[1].comment).toBe('Which bay?');

  site.clock.skip(29 * DAY);
  await exchange();
  await worker.launch();
  await restore();
  await addHistory(site, 60);

  // The worker is first, so the edit arrives before the Return that asked for it.
  for (const [phone, { password }] of [
    [worker, site.worker],
    [supervisor, site.supervisor],
  ]) {
    await phone.sync();
    expect(phone.status.trouble).toBe('signed_out');
    await phone.session.confirmPassword(password);
    await phone.settle();
  }
  await exchange();

  expect(await everything()).toEqual(before);
  for (const phone of [worker, supervisor]) {
    expect(phone.app.outbox.items().size).toBe(0);
    const references = (await phone.rows(site.projectId)).map(({ reference }) => reference);
    expect(new Set(references).size).toBe(67);
  }
});
