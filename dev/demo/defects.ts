import { randomUUID } from 'node:crypto';
import {
  shiftDay,
  type DefectAction,
  type DefectEventWrite,
  type DefectWrite,
} from '@toeboard/domain';
import { chanceFrom, nth } from './chance';
import type { Person } from './found-company';
import type { Cast } from './paperwork';
import { somewhereOn } from './routine';
import type { Scene } from './scenes';
import type { Story } from './timeline';

type Details = Omit<DefectWrite, 'id' | 'projectId' | 'createdAt'> & { scenes?: Scene[] };
type Step = Pick<DefectEventWrite, 'note' | 'assigneeId' | 'dueDate'> & { scenes?: Scene[] };

/** Gives back a function that takes the defect's next step. */
async function raise({ work, site }: Cast, by: Person, { scenes, ...details }: Details) {
  const defectId = randomUUID();
  await work.send(by, 'defect', {
    id: defectId,
    projectId: site.project.id,
    createdAt: work.now(),
    media: await work.photos(scenes),
    ...somewhereOn(site, chanceFrom(details.title)),
    ...details,
  });
  let reopenCount = 0;
  return async (actor: Person, action: DefectAction, { scenes: proof, ...step }: Step = {}) => {
    const event = { id: randomUUID(), defectId, action, at: work.now(), reopenCount };
    await work.send(actor, 'defectEvent', { ...event, ...step, media: await work.photos(proof) });
    if (action === 'reopen') reopenCount += 1;
  };
}

async function* closedAfterReopening(cast: Cast): Story {
  const { timeline, sarah, priya, marcus } = cast;
  yield [11, 9, 50];
  const step = await raise(cast, priya, {
    title: 'Toeboard missing above the site entrance',
    severity: 'critical',
    locationNote: 'East elevation, third lift, middle bay',
    scenes: ['missingToeboard'],
  });
  yield [11, 9, 58];
  await step(sarah, 'assign', { assigneeId: marcus.id, dueDate: timeline.workingDay(11) });
  yield [11, 10, 10];
  await step(marcus, 'start', { note: 'Entrance closed. The scaffolder is on his way up.' });
  yield [11, 11, 0];
  await step(marcus, 'resolve', { note: 'Board is back in.' });
  yield [11, 11, 40];
  await step(sarah, 'reopen', { note: 'It is clipped at one end only.' });
  yield [11, 12, 5];
  await step(marcus, 'start');
  yield [11, 12, 30];
  await step(marcus, 'resolve', { note: 'Clipped at both ends.', scenes: ['scaffold'] });
  yield [11, 13, 15];
  await step(sarah, 'close', { note: 'Checked. The entrance is open again.' });
}

async function* resolvedFromFailedCheck(cast: Cast): Story {
  const { work, site, timeline, liam } = cast;
  const assetId = nth(site.plant, 0).id;
  yield [5, 7, 45];
  const check = await work.submit(site, liam, site.templates.Excavator, {
    assetId,
    answers: { leaks: 'yes', photos: await work.photoIds('oilLeak') },
  });
  const step = await raise(cast, liam, {
    title: 'Hydraulic leak at the boom ram',
    severity: 'high',
    locationNote: 'Parked by the wheel wash, with a drip tray under it',
    assetId,
    sourceRecordId: check.draft.id,
    sourceFieldKey: 'leaks',
    assigneeId: liam.id,
    dueDate: timeline.workingDay(4),
    scenes: ['oilLeak'],
  });
  yield [5, 8, 20];
  await step(liam, 'start', { note: 'Keys are in the office. The fitter comes tomorrow.' });
  yield [4, 13, 30];
  await step(liam, 'resolve', {
    note: 'New hose fitted. Dry after 20 minutes’ running.',
    scenes: ['excavator'],
  });
}

async function* overdueInProgress(cast: Cast): Story {
  const { timeline, sarah, tomasz } = cast;
  yield [4, 11, 10];
  const step = await raise(cast, sarah, {
    title: 'Timber stacked across the walkway',
    severity: 'medium',
    locationNote: 'Gate 2, beside the cabins',
    assigneeId: tomasz.id,
    dueDate: timeline.workingDay(2),
    scenes: ['blockedRoute'],
  });
  yield [3, 9, 0];
  await step(tomasz, 'start');
  yield [2, 15, 20];
  await step(tomasz, 'comment', {
    note: 'Half of it is moved. I need the telehandler for the rest.',
  });
}

async function* stillOpen(cast: Cast): Story {
  const { timeline, sarah, priya, tomasz } = cast;
  yield [2, 13, 40];
  await raise(cast, priya, {
    title: 'Hairline crack in the ground floor slab',
    severity: 'low',
    locationNote: 'Bin store, grid C4',
    scenes: ['crack'],
  });
  yield [1, 15, 10];
  await raise(cast, sarah, {
    title: 'Open trench has cones but no barrier',
    severity: 'high',
    locationNote: 'Drain run MH4 to MH5',
    assigneeId: tomasz.id,
    dueDate: shiftDay(timeline.today, 1),
    scenes: ['trench'],
  });
}

export const defects = (cast: Cast) =>
  [closedAfterReopening, resolvedFromFailedCheck, overdueInProgress, stillOpen].map((story) =>
    story(cast),
  );
