import type { Cast } from './paperwork';
import type { Story } from './timeline';

/** A failed air test, with the questions that it leads to, and notes and a photo on its items. */
export async function* manhole({ work, site, timeline, liam, sarah }: Cast): Story {
  yield [2, 13, 20];
  const inspection = await work.submit(site, liam, site.templates.manhole, {
    answers: {
      manhole: 'MH4, at the canal end',
      testedAt: `${timeline.workingDay(2)}T13:10`,
      work: ['Survey', 'Benching'],
      oxygen: '18.2',
      sulphide: '0',
      retest: '30',
      barriers: 'no',
      signature: work.signature(liam.name),
    },
    remarks: {
      oxygen: { note: 'Normal at the cover, and low below 2 m. Nobody has gone in.' },
      barriers: {
        note: 'Only cones on the haul road side. Barriers are on their way.',
        photos: await work.photoIds('unfencedTrench'),
      },
    },
  });
  yield [2, 13, 45];
  await work.approve(sarah, inspection);
}
