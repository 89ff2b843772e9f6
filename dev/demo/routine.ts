import { randomUUID } from 'node:crypto';
import { checkTemplatesFor, type Asset, type DraftAttendee } from '@toeboard/domain';
import { chanceFrom, nth, type Chance } from './chance';
import type { FieldWork } from './field-work';
import type { Person, Site } from './found-company';
import type { Scene } from './scenes';
import { WORKING_DAYS, type Story } from './timeline';

const METRE_IN_DEGREES = 1 / 111_000;

export const somewhereOn = ({ project }: Site, { between }: Chance, metresNorth = 0) => ({
  lat: project.siteLat + (between(-40, 40) + metresNorth) * METRE_IN_DEGREES,
  lng: project.siteLng + between(-60, 60) * METRE_IN_DEGREES,
  accuracyM: between(4, 18),
});

/** On the day that `forgetsOn` names, the person does not clock out. */
export async function* shifts(
  work: FieldWork,
  site: Site,
  person: Person,
  forgetsOn?: number,
): Story {
  const chance = chanceFrom(`shifts ${person.name}`);
  const deviceId = randomUUID();
  let sequence = 0;
  function punch(type: 'in' | 'out') {
    // Now and then someone has no fix, or remembers only at the tram stop.
    const luck = chance.between(1, 30);
    const position = luck > 1 && somewhereOn(site, chance, luck === 2 ? 850 : 0);
    sequence += 1;
    const event = { id: randomUUID(), projectId: site.project.id, type, at: work.now() };
    return work.send(person, 'clockEvent', { ...event, ...position, deviceId, sequence });
  }
  for (let day = WORKING_DAYS; day > 0; day -= 1) {
    yield [day, 7, chance.between(5, 29)];
    await punch('in');
    yield [day, person.role === 'supervisor' ? 17 : 16, chance.between(30, 55)];
    if (day !== forgetsOn) await punch('out');
  }
}

export async function* diaries(work: FieldWork, site: Site, reviewer: Person): Story {
  const { pick, between } = chanceFrom(`diaries ${site.project.code}`);
  for (const [index, notes] of site.progress.entries()) {
    const day = site.progress.length - index;
    yield [day, 17, between(0, 15)];
    const diary = await work.submit(site, site.supervisor, 'diary', {
      answers: {
        weather: pick(['Cloudy', 'Cloudy', 'Rain', 'Sunny', 'Wind']),
        labourCount: String(site.crew.length + between(1, 9)),
        plantOnSite: site.plant.map(({ name }) => name).join(', '),
        notes,
        photos: await work.photoIds(...scenesFor(notes)),
      },
    });
    if (day <= 2) continue;
    yield [day - 1, 9, between(0, 50)];
    await work.approve(reviewer, diary);
  }
}

const sceneOfWords: [RegExp, Scene][] = [
  [/reinforcement/i, 'rebar'],
  [/brickwork/i, 'brickwork'],
  [/trench|strip footings|precast/i, 'trench'],
  [/scaffold/i, 'scaffold'],
  [/excavator/i, 'excavator'],
  [/dumper/i, 'dumper'],
];

const scenesFor = (text: string) =>
  sceneOfWords.filter(([words]) => words.test(text)).map(([, scene]) => scene);

async function* checksOf(work: FieldWork, site: Site, asset: Asset, turn: number): Story {
  const [template] = checkTemplatesFor(Object.values(site.templates), asset);
  if (!template) return;
  for (let day = WORKING_DAYS - turn; day > 0; day -= 3) {
    yield [day, 7, 40 + turn * 4];
    const check = await work.submit(site, nth(site.crew, turn + 1), template, {
      assetId: asset.id,
      answers: { photos: await work.photoIds(...scenesFor(asset.type)) },
    });
    if (day === 1) return;
    yield [day, 10, 5 + turn];
    await work.approve(site.supervisor, check);
  }
}

export const plantChecks = (work: FieldWork, site: Site) =>
  site.plant.map((asset, turn) => checksOf(work, site, asset, turn));

export const signedBy = (work: FieldWork, present: DraftAttendee[]) =>
  present.map((attendee) => ({
    ...attendee,
    signatureMediaId: work.signature(attendee.name),
    signedAt: work.now(),
  }));

export async function* toolboxTalks(work: FieldWork, site: Site, reviewer: Person): Story {
  for (const [week, day] of [13, 8, 3].entries()) {
    yield [day, 8, 5];
    const visitors =
      week === 1 ? [{ name: 'Dennis Achebe', company: 'Northgate Scaffolding' }] : [];
    const present = [...site.crew.map(({ id, name }) => ({ userId: id, name })), ...visitors];
    const talk = await work.submit(site, site.supervisor, nth(site.topics, week), {
      attendees: signedBy(work, present),
    });
    if (day === 3) return;
    yield [day, 14, 20];
    await work.approve(reviewer, talk);
  }
}
