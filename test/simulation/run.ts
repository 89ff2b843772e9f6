import { MINUTE, SECOND } from '../support/manual-clock';
import { mendPhone, mishaps, setSignal } from './actions/mishaps';
import { giveAccessBack, office, publishTemplates, takeBackup } from './actions/office';
import { work } from './actions/work';
import { checkDelivery } from './checks/delivery';
import { checkHoldings, checkPulled } from './checks/holdings';
import { checkRestores } from './checks/restores';
import { checkServer } from './checks/server';
import { lookAtServer, watch } from './checks/watch';
import { drain, journalLength } from './drain';
import type { Tampering } from './handset';
import type { Stage } from './stage';
import { createWorld, type World } from './world';

const STEPS = 140;
const STEPS_PER_SPOT_CHECK = 5;
const TURNS = [0, 1];
const REST_OF_SERVER = ['defects', 'clockEvents', 'assets', 'documents', 'templates', 'journal'];

async function signEveryoneIn(world: World) {
  for (const handset of world.handsets) handset.launch();
  await world.clock.advance(SECOND);
  for (const handset of world.handsets) {
    handset.attend();
    await world.clock.advance(2 * SECOND);
    setSignal(handset, 'good');
  }
}

async function act(world: World, { heading, name, targets = () => [true], run }) {
  for (const handset of world.chance.shuffled(world.handsets)) {
    const found = await targets(handset);
    if (found.length === 0) continue;
    world.count(heading, name);
    world.trace(`${handset.name} (${handset.person?.name ?? 'nobody'}): ${name}`);
    await run(handset, world.chance.pick(found));
    if (heading === 'office') world.ledger.currentCursors.clear();
    return true;
  }
  return false;
}

/** A later change of access reloads a project, which would hide whatever its pulls had got wrong. */
async function spotCheck(world: World, step: number) {
  const caughtUp = world.handsets.filter(({ app, phone }) => {
    const { cursor, furthest } = app?.cache.position.getState() ?? {};
    return world.ledger.currentCursors.has(cursor) && !furthest && !phone.status.trouble;
  });
  if (caughtUp.length === 0) return;
  world.count('compared', 'phones amid the faults');
  await checkPulled(caughtUp[step % caughtUp.length], await lookAtServer(world, REST_OF_SERVER));
}

async function storm(world: World) {
  const { chance, clock, handsets } = world;
  // A seed that leaves some actions out and dwells on others reaches states that an even mix cannot.
  const mix = Object.entries({ work, mishaps, office }).flatMap(([heading, table]) =>
    Object.entries(table).map(([name, action]) => {
      return { ...action, heading, name, weight: action.weight * chance.pick([0, 1, 1, 1, 1, 4]) };
    }),
  );
  for (let step = 0; step < STEPS; step++) {
    if (!(await act(world, chance.weighted(mix)))) continue;
    for (const handset of handsets) if (chance.oneIn(5)) handset.attend();
    await clock.advance(chance.between(1, chance.pick([300, 3 * SECOND, 12 * SECOND])));
    await watch(world);
    if (step % STEPS_PER_SPOT_CHECK === 0) await spotCheck(world, step);
  }
}

async function heal(world: World) {
  world.trace('The faults stop');
  world.handsets.forEach(mendPhone);
  await publishTemplates(world);
  // Otherwise the phones must show what is refused, and hold only what is still theirs to see.
  if (world.chance.oneIn(2)) await giveAccessBack(world);
  for (const { phone, launch } of world.handsets) if (!phone.alive) launch();
  // Requests that are still on their way arrive.
  world.clock.skip(5 * MINUTE);

  // One person's work may wait for another's, who gets the shared phone only afterwards.
  // The first gets it back too, since signing in can turn up a write that iOS had said it failed.
  for (
    let turn = 0, quietTurns = 0;
    quietTurns < TURNS.length - 1 || turn <= TURNS.length;
    turn++
  ) {
    const before = await journalLength(world);
    await drain(world, turn);
    quietTurns = before === (await journalLength(world)) ? quietTurns + 1 : 0;
    if (world.report.violations.length > 0 && turn >= 2 * TURNS.length) return;
  }
}

async function compare(world: World) {
  const server = await lookAtServer(world, REST_OF_SERVER);
  await checkServer(world, server);
  checkRestores(world, server);
  for (const handset of world.handsets) {
    const current = handset.users.filter((user) => user === handset.person);
    for (const person of new Set([...current, ...handset.users])) {
      handset.attend(person);
      await world.clock.advance(SECOND);
      await watch(world);
      if (handset.person === person) {
        checkDelivery(handset, server);
        await checkHoldings(handset, server);
      } else if (world.ledger.rights.people[person.id].active) {
        world.violate(4, `${person.name} cannot sign in on ${handset.name}`);
      }
    }
  }
}

/** Runs one seed. The same seed gives the same trace, on any stage with as many servers. */
export async function runSeed(stage: Stage, seed: number, tampering: Tampering = {}) {
  const world = createWorld(stage, await stage.rewind(), seed, tampering);
  try {
    await signEveryoneIn(world);
    await takeBackup(world);
    await watch(world);
    await storm(world);
    await heal(world);
    await compare(world);
  } catch (error) {
    world.violate('crash', error.stack);
  }
  for (const { phone } of world.handsets) phone.kill();
  return world.report;
}
