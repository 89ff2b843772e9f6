import { HOURS_UNIT, shiftDay } from '@toeboard/domain';
import { chanceFrom, nth } from './chance';
import type { FieldWork } from './field-work';
import type { Person, Site } from './found-company';
import { somewhereOn } from './routine';
import type { Story, Timeline } from './timeline';

/** The main site, and the people whose stories are told on it. */
export interface Cast extends Record<
  'tomasz' | 'sarah' | 'helen' | 'liam' | 'priya' | 'marcus',
  Person
> {
  work: FieldWork;
  site: Site;
  timeline: Timeline;
}

async function* scaffoldInspections({ work, site, timeline, tomasz, sarah }: Cast): Story {
  const inspect = (day: number, scaffold: string, photos: string[]) =>
    work.submit(site, tomasz, site.templates.scaffold, {
      answers: {
        scaffold,
        reason: 'Seven-day inspection',
        lifts: '4',
        nextDue: shiftDay(timeline.workingDay(day), 7),
        photos,
        position: somewhereOn(site, chanceFrom(scaffold)),
        result: 'Safe to use',
        signature: work.signature(tomasz.name),
      },
    });

  yield [12, 8, 30];
  const first = await inspect(12, 'East elevation', []);
  yield [12, 11, 10];
  await work.sendBack(sarah, first, 'Please add a photo of the top lift with the tag in view.');
  yield [12, 13, 5];
  const mended = await work.amend(first, {
    photos: await work.photoIds('scaffold'),
    signature: work.signature(tomasz.name),
  });
  yield [12, 15, 40];
  await work.approve(sarah, mended);

  yield [7, 8, 25];
  const second = await inspect(7, 'Stair core tower', await work.photoIds('scaffold'));
  yield [7, 10, 45];
  await work.approve(sarah, second);
  // An edit from a phone that had not seen the approval, which leaves a conflict copy.
  yield [7, 12, 15];
  await work.amend(second, { lifts: '5', signature: work.signature(tomasz.name) });

  yield [1, 8, 35];
  await inspect(1, 'Canal side', await work.photoIds('scaffold', 'brickwork'));
}

async function* safetyWalks({ work, site, sarah, helen }: Cast): Story {
  yield [14, 11, 0];
  const walk = await work.submit(site, sarah, site.templates.oldSafetyWalk, {
    answers: { actions: 'Order two more bins for the loading bay.' },
  });
  yield [13, 9, 15];
  await work.approve(helen, walk);

  yield [4, 11, 0];
  await work.submit(site, sarah, site.templates.safetyWalk, {
    answers: {
      routes: 'no',
      dust: 'na',
      actions: 'Move the timber off the walkway at gate 2, and mark out a laydown area.',
      photos: await work.photoIds('blockedRoute'),
    },
  });
}

async function* forms({ work, site, tomasz, sarah, priya, marcus }: Cast): Story {
  yield [10, 9, 20];
  const permit = await work.submit(site, marcus, site.templates.hotWorks, {
    answers: {
      work: 'Welding balcony brackets, level 2, east elevation',
      method: 'Welding',
      fireWatch: '60',
      signature: work.signature(marcus.name),
    },
  });
  yield [10, 9, 35];
  await work.approve(sarah, permit);

  yield [3, 14, 10];
  await work.submit(site, priya, site.templates.nearMiss, {
    answers: {
      what: 'The dumper reversed over the crossing at gate 2 with no marshal while I was setting out.',
      action: 'Stopped the driver and told Sarah.',
      photos: await work.photoIds('dumper'),
    },
  });

  yield [2, 8, 10];
  const trench = await work.submit(site, tomasz, site.templates.excavation, {
    answers: { where: 'Drain run MH4 to MH5', depth: '1.8', water: 'yes' },
  });
  yield [2, 10, 30];
  await work.sendBack(
    sarah,
    trench,
    'Add a photo of where the water is getting in, so that I can size a pump.',
  );
}

async function* dayworks({ work, site, sarah, helen, tomasz, liam }: Cast): Story {
  const excavator = nth(site.plant, 0);
  const operatives = `${tomasz.name}, ${liam.name}`;
  const gang = (hours: number) => [
    {
      type: 'labour' as const,
      label: 'Groundworker',
      qty: String(hours * 2),
      unit: HOURS_UNIT,
      operatives,
    },
    {
      type: 'plant' as const,
      label: excavator.name,
      qty: String(hours),
      unit: HOURS_UNIT,
      assetId: excavator.id,
    },
  ];

  yield [9, 16, 10];
  const sheet = await work.submit(site, sarah, 'daywork', {
    answers: {
      description:
        'Broke out an uncharted brick footing across the drain run at MH3, and made up the level.',
      instructionRef: 'SI-018',
      photos: await work.photoIds('trench', 'excavator'),
      signature: work.signature(sarah.name),
      clientName: 'Joanne Fielding',
      clientCompany: 'Calico Wharf Developments',
      clientSignature: work.signature('Joanne Fielding'),
    },
    lines: [...gang(5.5), { type: 'material', label: 'Type 1 sub-base', qty: '8', unit: 't' }],
  });
  yield [8, 9, 40];
  await work.approve(helen, sheet);

  yield [2, 16, 5];
  await work.submit(site, sarah, 'daywork', {
    answers: {
      description: 'Moved the temporary water main clear of the new substation base.',
      instructionRef: 'SI-021',
      signature: work.signature(sarah.name),
    },
    lines: [...gang(3), { type: 'material', label: '32 mm water pipe', qty: '25', unit: 'm' }],
  });
}

export const paperwork = (cast: Cast) =>
  [scaffoldInspections, safetyWalks, forms, dayworks].map((story) => story(cast));
