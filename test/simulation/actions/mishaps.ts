import { DAY, HOUR, MINUTE, SECOND } from '../../support/manual-clock';
import type { Handset } from '../handset';
import type { Signal } from '../wire';
import { onlyIf, type Action, type Actions } from './action';

const ROOMY_BYTES = 8e9;

export function setSignal({ wire, phone }: Handset, signal: Signal) {
  wire.signal = signal;
  // The system knows nothing of a poor link or a sign-in page.
  if (phone.hardware.connected !== (signal !== 'none')) phone.tellNetwork(signal !== 'none');
}

export function mendPhone(handset: Handset) {
  handset.phone.disk.cancelPlan();
  handset.phone.disk.freeBytes = ROOMY_BYTES;
  setSignal(handset, 'perfect');
}

const afterAWhile = ({ world }: Handset, end: () => void) =>
  void world.clock.after(world.chance.between(10 * SECOND, 4 * MINUTE), end);

const spellOf = (signal: Signal, weight: number): Action => ({
  weight,
  run(handset) {
    setSignal(handset, signal);
    afterAWhile(handset, () => handset.wire.signal === signal && setSignal(handset, 'good'));
  },
});

const whileRunning = ({ phone }: Handset) => onlyIf(phone.alive);

/** Has one of the phone's next writes fail, whatever it is doing by then. */
function atSomeWrite({ world, phone, name }: Handset, fault: 'kill' | 'failure') {
  const nth = world.chance.between(1, world.chance.pick([6, 30]));
  const note = () => {
    world.count('faults', `${fault} at a write (${phone.hardware.platform})`);
    world.trace(`${name} meets: ${fault} at write ${phone.disk.usage.writes}`);
  };
  if (fault === 'kill') return phone.killAtWrite(nth, note);
  phone.disk.plan(nth, () => {
    note();
    throw new Error('No space left on device');
  });
}

/** What befalls phones, and how people carry on. */
export const mishaps: Actions = {
  'lose signal': spellOf('none', 4),
  'poor signal': spellOf('poor', 4),
  'join Wi-Fi with a sign-in page': spellOf('portal', 1.5),

  'kill the app': { weight: 1, targets: whileRunning, run: ({ phone }) => phone.kill() },
  'kill at a coming write': {
    weight: 6,
    targets: whileRunning,
    run: (handset) => atSomeWrite(handset, 'kill'),
  },
  'kill during a launch': {
    weight: 1,
    run(handset) {
      handset.launch();
      atSomeWrite(handset, 'kill');
    },
  },
  'fail a coming write': {
    weight: 3,
    targets: whileRunning,
    run: (handset) => atSomeWrite(handset, 'failure'),
  },
  'fill the disk': {
    weight: 1.5,
    run(handset) {
      const { disk } = handset.phone;
      disk.freeBytes = handset.world.chance.pick([0, 1100]);
      afterAWhile(handset, () => (disk.freeBytes = ROOMY_BYTES));
    },
  },
  'set the clock wrong': {
    weight: 2,
    run({ phone, world: { chance, clock } }) {
      const to1970 = chance.between(DAY, 300 * DAY) - clock.now();
      phone.hardware.clockErrorMs = chance.pick([to1970, -HOUR, 0, 7 * MINUTE, 365 * DAY]);
    },
  },
  'suspend every app past its token’s life': {
    weight: 0.7,
    run: ({ world }) => world.clock.skip(world.chance.between(16 * MINUTE, DAY)),
  },

  'pass a shared phone on': {
    weight: 3,
    targets: ({ free, users, person }) =>
      free && users.length > 1 ? users.filter((user) => user !== person) : [],
    run: (handset, person) => handset.passTo(person),
  },
  'sign out and in again': {
    weight: 1,
    targets: ({ free, person }) => (free && person ? [person] : []),
    run: (handset, person) => handset.passTo(person),
  },
};
