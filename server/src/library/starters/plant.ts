import type { Field } from '@toeboard/domain';
import {
  check,
  choice,
  CRITICAL,
  fact,
  fault,
  OPTIONAL,
  photos,
  reading,
  section,
  text,
  vital,
  when,
  whenFailed,
  type StarterPlan,
} from '../questions';

/** How every check ends. `secured` asks whether a failed asset is out of everyone's reach. */
export const verdict = (secured: string) =>
  section(
    'Outcome',
    vital('safe', 'Is it safe to use?', {
      weight: 0,
      guidance: 'If a critical item failed, or you are in doubt, answer No.',
    }),
    whenFailed(
      'safe',
      check('secured', secured, { weight: 0 }),
      text('told', 'Who have you told?'),
    ),
    photos,
  );

export const examined = vital(
  'examined',
  'Is its thorough examination or periodic inspection in date?',
);

type Machine = Pick<StarterPlan, 'key' | 'summary'> & {
  assetType: string;
  stopped: (Field | Field[])[];
  running: (Field | Field[])[];
};

const machineCheck = ({ stopped, running, ...machine }: Machine): StarterPlan => ({
  ...machine,
  kind: 'assetCheck',
  title: `${machine.assetType} pre-use check`,
  timing:
    'Usually before each shift, and when the operator changes. You choose how long a check lasts.',
  review: 'Hold it beside the maker’s handbook for your machines, and add what that asks for.',
  fields: [
    ...section(
      'Walk round, switched off',
      ...stopped,
      vital('hydraulics', 'Are hoses and rams sound, with no leaks?', {
        guidance:
          'Look, but never feel for a leak. Oil under pressure goes through gloves and skin.',
      }),
      check('fluids', 'Are fluid levels right, with no drips underneath?'),
    ),
    ...section(
      'Switched on, in a clear area',
      ...running,
      fault('warnings', 'Any warning lights or odd noises?'),
      reading('hours', 'Hour meter', { ...OPTIONAL, min: 0 }),
    ),
    ...verdict('Is it parked safely, with the key out?'),
  ],
});

const wheels = vital('wheels', 'Are the tyres, wheels and nuts, or the tracks, sound?', {
  guidance: 'Look for cuts, bulges, low pressure and nuts that have moved.',
});
const steps = check('steps', 'Are steps and handholds clean and secure?');
const seatBelt = vital('seatBelt', 'Is the seat belt undamaged, and does it latch?');
const view = check('view', 'Do the glass, mirrors and cameras give a clear view?', CRITICAL);
const signals = check('signals', 'Do the horn, lights, beacons and alarms work?');
const brakes = vital('brakes', 'Do the brakes stop it, and does the parking brake hold?', {
  guidance: 'Try them at walking pace on level ground, unloaded.',
});
const steering = vital('steering', 'Does it steer smoothly from lock to lock?');

export const excavator = machineCheck({
  key: 'excavator',
  assetType: 'Excavator',
  summary: 'Tracks, boom, quick hitch and controls, with more to check if it will lift.',
  stopped: [
    wheels,
    vital('boom', 'Are the boom, arm and bucket uncracked, with every pin retained?'),
    choice('hitch', 'Which quick hitch is fitted?', {
      options: ['Fully automatic', 'Manual or semi-automatic', 'None'],
    }),
    when(
      'hitch',
      ['Manual or semi-automatic'],
      vital('hitchPin', 'Is the safety pin in, and clipped?'),
    ),
    vital('cab', 'Is the cab or roll-over frame undamaged?'),
    steps,
    seatBelt,
  ],
  running: [
    vital('isolator', 'Does the safety lever cut out the controls?'),
    vital('controls', 'Do dig, slew and travel all work, and stop when released?'),
    when(
      'hitch',
      ['Fully automatic', 'Manual or semi-automatic'],
      vital('hitchLocked', 'Is the attachment locked on?', {
        guidance: 'With everyone clear, shake it low down and push it against the ground.',
      }),
    ),
    view,
    signals,
    fact('lifting', 'Will it lift slung loads today?'),
    when(
      'lifting',
      ['yes'],
      vital('liftingPoint', 'Is the lifting point sound, and the load chart in the cab?'),
      check('overload', 'Does the overload warning work?', CRITICAL),
      examined,
    ),
  ],
});

export const dumper = machineCheck({
  key: 'dumper',
  assetType: 'Dumper',
  summary: 'Brakes, steering, roll bar and skip, and the hitch if it will tow.',
  stopped: [
    wheels,
    vital('rollBar', 'Is the roll bar up and pinned, or the cab undamaged?'),
    vital('skip', 'Are the skip, centre joint and their pins sound?', {
      guidance: 'Never reach under a raised skip unless it is propped.',
    }),
    steps,
    seatBelt,
    fact('towing', 'Will it tow today?'),
    when('towing', ['yes'], vital('towHitch', 'Is the proper tow pin in, and clipped?')),
  ],
  running: [
    brakes,
    steering,
    check('tipping', 'Does the skip tip and return smoothly?'),
    view,
    signals,
  ],
});

export const telehandler = machineCheck({
  key: 'telehandler',
  assetType: 'Telehandler',
  summary: 'Tyres, boom, attachment, load indicator and all-round view.',
  stopped: [
    examined,
    vital('wheels', 'Are tyres sound and at the right pressure, with nuts tight?', {
      guidance: 'One soft tyre can tip the machine when the boom is up.',
    }),
    vital('boom', 'Are the boom, carriage and forks free of cracks and bends?'),
    vital('attachment', 'Is the attachment locked to the carriage?'),
    vital('loadChart', 'Is the load chart for this attachment in the cab?'),
    vital('cab', 'Are the cab, its roof guard and the boom-side window intact?', {
      guidance: 'That window keeps you from leaning under the boom.',
    }),
    seatBelt,
  ],
  running: [
    vital('indicator', 'Does the load indicator pass its test?'),
    vital('controls', 'Does the boom lift, extend and tilt, and hold still?'),
    brakes,
    steering,
    check('stabilisers', 'Do the stabilisers and level gauge work?', CRITICAL),
    view,
    signals,
  ],
});

export const accessPlatform = machineCheck({
  key: 'access-platform',
  assetType: 'Access platform',
  summary: 'For scissor and boom lifts, with emergency lowering and the rescue plan.',
  stopped: [
    choice('type', 'Type', { options: ['Scissor or mast', 'Boom'] }),
    examined,
    wheels,
    vital('structure', 'Is the lifting structure uncracked, with every pin retained?'),
    vital('platform', 'Are the floor and rails sound, and does the gate latch?'),
    when('type', ['Boom'], vital('anchors', 'Are the harness anchor points sound?')),
    check('plate', 'Can you read its load and wind limits?'),
  ],
  running: [
    vital('controls', 'Do the ground and platform controls all work?', {
      guidance: 'Try the ground controls first, with nobody on the platform.',
    }),
    vital('stops', 'Does each emergency stop work?'),
    vital('lowering', 'Does the emergency lowering work?'),
    check('rescuer', 'Will someone on the ground know how to lower it?'),
    check('brakes', 'Do the brakes and steering work?', CRITICAL),
    check('cutOuts', 'Do the tilt alarm and limit switches work?', CRITICAL),
    check('stabilisers', 'Do the outriggers or pothole guards deploy?', CRITICAL),
    when('type', ['Boom'], check('crushGuard', 'Does the anti-crush device work?', CRITICAL)),
  ],
});
