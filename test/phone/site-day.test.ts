import { builtInFields } from '@toeboard/domain';
import { expect, test } from 'vitest';
import { onBothServers } from '../support/both-servers';
import {
  bytesOn,
  defectOn,
  edited,
  inspect,
  projectOf,
  punch,
  raiseDefect,
  recordOn,
  review,
  SCRAWL,
  signed,
  startRecord,
  submit,
  withPhotos,
  writeDiary,
} from '../support/capture';
import { HOUR, MINUTE } from '../support/manual-clock';
import { field } from '../support/site';

onBothServers((newSite) => {
  test('a whole site day, captured offline by a worker and a supervisor, arrives complete', async () => {
    const site = await newSite();
    const worker = await site.phoneOf(site.worker, 'android');
    const supervisor = await site.phoneOf(site.supervisor, 'ios');
    const { admin, projectId } = site;
    const { id: assetId } = await admin.addAsset({
      projectId,
      tag: 'EX-01',
      name: 'Digger',
      type: 'Excavator',
    });
    const leaks = field('leaks', 'yesNoNa', { failOn: ['yes'] });
    await admin.publishTemplate({
      kind: 'assetCheck',
      title: 'Pre-use',
      assetType: 'Excavator',
      fields: [leaks],
    });
    await admin.publishTemplate({
      kind: 'briefing',
      title: 'Dust',
      content: 'Wear a mask.',
      fields: [],
    });
    await admin.publishTemplate({
      kind: 'form',
      title: 'Permit to dig',
      fields: [field('depth', 'number'), field('until', 'date'), field('where', 'location')],
    });
    for (const phone of [worker, supervisor]) {
      await phone.sync();
      await phone.setOnline(false);
      await punch(phone, 'in');
    }

    const attendees = [
      { userId: site.worker.id, name: site.worker.name },
      { name: '李明', company: 'Crane Hire' },
    ];
    const signatures = await Promise.all(
      attendees.map(() => supervisor.app.media.keepSignature(SCRAWL)),
    );
    const briefing = edited(await startRecord(supervisor, 'briefing'), {
      media: signatures,
      attendees: attendees.map((each, i) => ({
        ...each,
        signatureMediaId: signatures[i].id,
        signedAt: site.clock.iso(),
      })),
    });
    await submit(supervisor, briefing);
    const check = await startRecord(worker, 'assetCheck', { assetId, answers: { leaks: 'yes' } });
    await raiseDefect(worker, {
      photos: 2,
      assetId,
      sourceRecordId: check.subject.id,
      sourceFieldKey: 'leaks',
    });
    await submit(worker, check);
    await site.clock.advance(4 * HOUR + 7 * MINUTE);
    await worker.launch();
    const answers = {
      depth: '1,5',
      until: '2027-03-14',
      where: (await worker.app.locate()).position,
    };
    await submit(worker, await startRecord(worker, 'form', { answers }));
    await inspect(worker, { photos: 3, notes: 'Zażółć\n\0 \ud83d 🚧' });
    const daywork = edited(
      await startRecord(supervisor, 'daywork', { answers: { description: 'Dig out' } }),
      {
        lines: [
          { type: 'labour', label: 'Groundworker', qty: '7,5', unit: 'h', operatives: 'Nowak' },
          { type: 'plant', label: 'Digger', qty: '4', unit: 'h', assetId },
          { type: 'material', label: 'Type 1', qty: '2.25', unit: 't' },
        ],
      },
    );
    await submit(
      supervisor,
      await signed(supervisor, await withPhotos(supervisor, daywork, 1), builtInFields.daywork),
    );
    await review(supervisor, await writeDiary(supervisor, 'Rain stopped play'), 'approved');

    const viewOf = (phone, { id, kind }) => (kind === 'defect' ? defectOn : recordOn)(phone, id);
    const captured = [];
    for (const phone of [worker, supervisor]) {
      await punch(phone, 'out');
      for (const row of await phone.rows(projectId))
        captured.push([phone, row, await viewOf(phone, row)]);
    }
    for (const phone of [worker, supervisor]) {
      await phone.setOnline(true);
      expect([...phone.app.outbox.items().values()]).toEqual([]);
    }

    const office = await site.phoneOf(site.supervisor);
    expect(await office.rows(projectId)).toHaveLength(7);
    const contentOf = ({ status, title, answers, attendees, lines, media, assetId }) => ({
      status,
      title,
      answers,
      attendees,
      lines,
      media,
      assetId: assetId ?? null,
    });
    for (const [phone, row, view] of captured) {
      expect(contentOf(await viewOf(office, row))).toEqual(contentOf(view));
      for (const media of view.media)
        expect(await bytesOn(office, media)).toEqual(await bytesOn(phone, media));
    }
    const cached = office.app.cache.project(projectId);
    expect(await cached.clockEvents.all()).toHaveLength(4);
    expect(await cached.assets.all()).toMatchObject([{ lastCheckAt: check.value.createdAt }]);
    expect(await office.app.clock.headCount(projectOf(office), '2027-03-01')).toBe(2);
  });
});
