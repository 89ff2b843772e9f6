import { setTimeout as pause } from 'node:timers/promises';
import { limits, writeRoutes } from '@toeboard/domain';
import { expect, onTestFinished } from 'vitest';
import { company, fileOf, times } from '../../../server/test/support';
import { jpegBytes } from '../../support/device';
import { eventually } from './deployment';

const SENDERS = 8;

/** A crew that sends every kind of work without a break, and repeats each call until it is acknowledged. */
export async function startLoad(server) {
  const { wendy, sam, ...site } = await company(server);
  const ledger = [];
  const tally = { acknowledged: 0, failed: 0 };
  let state = 'running';
  onTestFinished(() => void (state = 'abandoned'));

  async function deliver(call) {
    while (state !== 'abandoned') {
      const reply = await call().catch(() => null);
      if (reply?.statusCode < 500) {
        expect(reply.statusCode, reply.body).toBe(200);
        tally.acknowledged += 1;
        return reply.json();
      }
      tally.failed += 1;
      await pause(50);
    }
    return {};
  }
  const write = (person, type, body) => deliver(() => person.post(writeRoutes[type].path, body));

  async function work() {
    while (state === 'running') {
      const file = fileOf(jpegBytes(100_000));
      const record = await write(wendy, 'record', site.withPhotos([file]));
      const upload = await deliver(() => wendy.upload(record.id, file));
      const review = await write(sam, 'review', site.review(record));
      const defect = await write(wendy, 'defect', site.defect());
      const step = await write(sam, 'defectEvent', site.step(defect, 'comment', { note: 'Seen' }));
      const punch = await write(wendy, 'clockEvent', site.punch());
      ledger.push({ file, replies: { record, upload, review, defect, step, punch } });
    }
  }
  const working = Promise.all(times(SENDERS, work));

  return {
    tally,
    /** Resolves once this many more calls have been acknowledged. */
    progress(calls = 60) {
      const wanted = tally.acknowledged + calls;
      return Promise.race([
        working,
        eventually(() => expect(tally.acknowledged).toBeGreaterThan(wanted)),
      ]);
    },

    /** Stops, and expects all that was acknowledged to be there exactly once. Gives the files' keys. */
    async finish(): Promise<string[]> {
      state = 'finishing';
      await working;
      const pages = await sam.pullPages();
      const pulled = (list: string, line) => pages.flatMap((page) => page[list].map(line)).sort();
      const told = (line) => ledger.map(({ replies }) => line(replies)).sort();
      expect(
        pulled('records', (r) => [r.id, r.reference, r.revision, r.status, r.history.length]),
      ).toEqual(told(({ record: r }) => [r.id, r.reference, r.revision, 'approved', 2]));
      expect(
        pulled('defects', (d) => [d.id, d.reference, ...d.events.map(({ id }) => id)]),
      ).toEqual(told(({ defect, step }) => [defect.id, defect.reference, step.id]));
      expect(pulled('clockEvents', ({ id }) => id)).toEqual(told(({ punch }) => punch.id));

      const receipts = ledger.flatMap(({ replies }) =>
        Object.values(replies).map((one) => one.receipt),
      );
      while (receipts.length > 0) {
        const query = {
          since: pages.at(-1).cursor,
          receipts: receipts.splice(0, limits.receiptsPerPull).join(),
        };
        expect((await sam.pull(query)).restored).toBe(false);
      }
      for (const { file } of ledger) {
        expect((await sam.get(`/media/${file.id}`)).rawPayload.equals(file.content)).toBe(true);
      }
      return told(({ upload }) => upload.remoteKey);
    },
  };
}
