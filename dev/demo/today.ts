import { randomUUID } from 'node:crypto';
import { chanceFrom, nth } from './chance';
import type { Cast } from './paperwork';
import { signedBy, somewhereOn } from './routine';
import type { Story } from './timeline';

/** The start of today's shift. It leaves the two test logins clocked out, with no diary. */
export async function* today({ work, site, helen, liam, priya, marcus }: Cast): Story {
  const clockIn = (person: Cast['liam']) =>
    work.send(person, 'clockEvent', {
      id: randomUUID(),
      projectId: site.project.id,
      type: 'in',
      at: work.now(),
      ...somewhereOn(site, chanceFrom(person.name)),
    });

  for (const [turn, person] of [liam, priya].entries()) {
    yield [0, 7, 5 + turn * 7];
    await clockIn(person);
  }
  yield [0, 7, 20];
  const talk = await work.submit(site, helen, nth(site.topics, 1), {
    attendees: signedBy(
      work,
      [liam, priya].map(({ id, name }) => ({ userId: id, name })),
    ),
  });
  // He comes after the talk, for the cross-checks to find.
  yield [0, 7, 38];
  await clockIn(marcus);
  yield [0, 7, 45];
  const check = await work.submit(site, liam, site.templates.Excavator, {
    assetId: nth(site.plant, 0).id,
  });
  yield [0, 7, 55];
  for (const record of [talk, check]) await work.approve(helen, record);
}
