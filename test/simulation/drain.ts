import { MINUTE, SECOND } from '../support/manual-clock';
import { watch } from './checks/watch';
import type { World } from './world';

const POLL_MS = 30 * SECOND;
const LONGEST_BACKOFF_MS = 10 * MINUTE;
const MOST_WAITS = 20;

export async function journalLength({ stage }: World): Promise<string> {
  return (await stage.backend.pool.query('select sum(position) from journals')).rows[0].sum;
}

const conditionOf = ({ app, phone }) =>
  app && {
    ...phone.counts,
    phase: phone.phase,
    running: phone.status.running,
    trouble: phone.status.trouble,
    downloadFailed: Object.values(app.documents.state.getState().failures).some(Boolean),
  };

/**
 * Has each phone's nth user open the app, then only waits, until a whole wait changes nothing.
 * Nobody presses Sync now or Retry. They type their password if the app asks for it.
 */
export async function drain(world: World, turn: number) {
  const { handsets, clock } = world;
  const everything = async () =>
    JSON.stringify([await journalLength(world), handsets.map(conditionOf)]);

  for (let waits = 0; waits < MOST_WAITS; waits++) {
    const before = await everything();
    for (const handset of handsets) handset.attend(handset.users[turn % handset.users.length]);
    await clock.advance(SECOND);
    const conditions = handsets.map(conditionOf);
    const backingOff = conditions.some((c) => c?.trouble || c?.pending || c?.downloadFailed);
    clock.skip(backingOff ? LONGEST_BACKOFF_MS : POLL_MS);
    await clock.advance(5 * SECOND);
    await watch(world);
    const busy = handsets.some((handset) => !handset.free || conditionOf(handset)?.running);
    if (!busy && before === (await everything())) return;
  }
  world.violate(4, 'The phones never came to rest');
}
