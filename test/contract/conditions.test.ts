import { expect, test } from 'vitest';
import { onBothServers } from '../support/both-servers';
import { bodiesFor, signIn } from '../support/caller';
import { field } from '../support/site';

onBothServers((newSite) => {
  test('a hidden question is not required, and what is sent for it is no part of the record', async () => {
    const site = await newSite();
    const inspection = await site.admin.publishTemplate({
      kind: 'inspection',
      title: 'Ladder',
      fields: [
        field('secure', 'yesNoNa'),
        field('action', 'text', { required: true, showIf: { key: 'secure', test: 'failed' } }),
      ],
    });
    const worker = await signIn(site, site.worker);
    const make = bodiesFor({ ...site, inspection });
    const statusOf = async (body) => (await worker.send('record', body)).status;
    expect(await statusOf(make.inspection({ answers: { secure: 'no' } }))).toBe(400);
    expect(await statusOf(make.inspection({ answers: { secure: 'yes' } }))).toBe(200);

    const marks = [{ shape: 'circle', x: 500, y: 300, radius: 80 }];
    const kept = { ...worker.newPhoto(), markup: { width: 1000, height: 750, marks } };
    const hidden = worker.newPhoto();
    const body = make.inspection({
      answers: { secure: 'yes', action: 'None' },
      remarks: { secure: { photos: [kept.id] }, action: { note: 'Old', photos: [hidden.id] } },
      media: [kept, hidden],
    });
    const { revision } = await worker.send('record', body);
    for (const photo of body.media) await worker.upload(photo, body.id);

    const { answers, remarks, media } = (await worker.pull()).records.find(
      ({ id }) => id === body.id,
    );
    expect({ answers, remarks, media }).toEqual({
      answers: { secure: 'yes' },
      remarks: { secure: { photos: [kept.id] } },
      media: [kept],
    });
    expect(await worker.download('media', kept.id)).toBe(kept.sha256);
    expect((await worker.api.recordCopy(worker.token, body.id, revision)).content).toEqual(body);
  });
});
