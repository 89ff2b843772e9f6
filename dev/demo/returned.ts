import { HOURS_UNIT } from '@toeboard/domain';
import { nth } from './chance';
import type { Cast } from './paperwork';
import { signedBy } from './routine';
import type { Story } from './timeline';

/** Records of the other kinds that still wait for their authors to mend them. */
export async function* returned({ work, site, sarah, helen, marcus, priya }: Cast): Story {
  yield [3, 7, 55];
  const check = await work.submit(site, marcus, site.templates.Telehandler, {
    assetId: nth(site.plant, 2).id,
    answers: { indicator: 'na' },
  });
  yield [3, 8, 40];
  await work.sendBack(sarah, check, 'This machine does have a load indicator. Please test it.');

  yield [3, 10, 15];
  const report = await work.submit(site, marcus, site.templates.nearMiss, {
    answers: { what: 'A scaffold fitting fell from the loading bay. Nobody was below.' },
  });
  yield [3, 11, 5];
  await work.sendBack(sarah, report, 'Which bay was it, and has the area below been fenced off?');

  yield [2, 9, 45];
  const talk = await work.submit(site, helen, nth(site.topics, 3), {
    attendees: signedBy(work, [{ userId: priya.id, name: priya.name }]),
  });
  yield [2, 12, 20];
  await work.sendBack(sarah, talk, 'Tomasz and Liam are digging today too. They need to sign.');

  yield [2, 17, 20];
  const diary = await work.submit(site, helen, 'diary', {
    answers: { weather: 'Rain', labourCount: '2', notes: 'Walked the site with the client.' },
  });
  const sheet = await work.submit(site, helen, 'daywork', {
    answers: {
      description: 'Set out the client’s revised substation base.',
      signature: work.signature(helen.name),
    },
    lines: [
      {
        type: 'labour',
        label: 'Site engineer',
        qty: '2.5',
        unit: HOURS_UNIT,
        operatives: priya.name,
      },
    ],
  });
  yield [1, 8, 0];
  await work.sendBack(sarah, diary, 'The count should be everyone on site, not just the visitors.');
  await work.sendBack(sarah, sheet, 'The client will not pay this without an instruction number.');
}
