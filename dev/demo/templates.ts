import type { Field, FieldType } from '@toeboard/domain';
import type { setUp } from '@toeboard/server';

export type TemplatePlan = Parameters<typeof setUp.publishTemplate>[2];

const optional = (type: FieldType, key: string, label: string, more?: Partial<Field>): Field => ({
  key,
  label,
  type,
  required: false,
  ...more,
});
const required: typeof optional = (...field) => ({ ...optional(...field), required: true });
const check = (key: string, label: string) => required('yesNoNa', key, label);
const vital = (key: string, label: string) => required('yesNoNa', key, label, { critical: true });
const fault = (key: string, label: string) => required('yesNoNa', key, label, { failOn: ['yes'] });

const photos = optional('photo', 'photos', 'Photos');

const walkChecks = [
  check('hoarding', 'Are the hoarding and gates secure?'),
  check('routes', 'Are walkways clear and kept apart from plant?'),
  check('edges', 'Are all edges and openings protected?'),
  check('ppe', 'Is everyone wearing the right PPE?'),
  check('fire', 'Are fire points stocked and escape routes clear?'),
  check('welfare', 'Are the toilets and canteen clean, with hot water?'),
];
const walkEnding = [optional('text', 'actions', 'Actions agreed'), photos];

/** Superseded by `safetyWalk`, which drops one question and adds a required one. */
export const firstSafetyWalk: TemplatePlan = {
  kind: 'inspection',
  title: 'Weekly site safety walk',
  fields: [...walkChecks, check('noticeBoard', 'Is the notice board up to date?'), ...walkEnding],
};

const plantCheck = (assetType: string, fields: Field[]): TemplatePlan => ({
  kind: 'assetCheck',
  title: `${assetType} pre-use check`,
  assetType,
  fields: [...fields, fault('leaks', 'Any fuel, oil or hydraulic leaks?'), photos],
});

export const templatePlans = {
  scaffold: {
    kind: 'inspection',
    title: 'Scaffold inspection',
    fields: [
      required('text', 'scaffold', 'Which scaffold?'),
      optional('choice', 'reason', 'Reason for inspection', {
        options: [
          'Seven-day inspection',
          'Before first use',
          'After alteration',
          'After bad weather',
        ],
      }),
      optional('number', 'lifts', 'Number of lifts', { min: 1, max: 30 }),
      check('guardrails', 'Are guardrails and toeboards in place?'),
      optional('date', 'nextDue', 'Next inspection due'),
      photos,
      optional('location', 'position', 'Where are you?'),
      required('choice', 'result', 'Result', {
        options: ['Safe to use', 'Use with restrictions', 'Do not use'],
        failOn: ['Do not use'],
      }),
      optional('signature', 'signature', 'Inspector’s signature'),
    ],
  },
  safetyWalk: {
    ...firstSafetyWalk,
    fields: [
      ...walkChecks,
      check('dust', 'Is dust controlled wherever there is cutting?'),
      ...walkEnding,
    ],
  },
  excavation: {
    kind: 'inspection',
    title: 'Excavation inspection',
    fields: [
      required('text', 'where', 'Which excavation?'),
      required('number', 'depth', 'Depth in metres', { min: 0, max: 12 }),
      check('support', 'Are the sides supported or battered back?'),
      check('access', 'Is there a secured ladder within reach?'),
      check('spoil', 'Are spoil and plant kept back from the edge?'),
      fault('water', 'Is water getting in?'),
      photos,
    ],
  },
  manhole: {
    kind: 'inspection',
    title: 'Manhole entry inspection',
    fields: [
      required('text', 'manhole', 'Which manhole?', { section: 'The job' }),
      required('date', 'testedAt', 'When was the air tested?', { withTime: true }),
      optional('choice', 'work', 'What work will be done inside?', {
        multiple: true,
        options: ['Survey', 'Benching', 'Jetting', 'Cutting or grinding'],
      }),
      required('yesNoNa', 'extraction', 'Is dust extraction set up?', {
        showIf: { key: 'work', test: 'oneOf', options: ['Cutting or grinding'] },
      }),
      required('number', 'oxygen', 'Oxygen, in %', {
        section: 'Air',
        guidance: 'Lower the monitor to the bottom, and wait two minutes.',
        min: 0,
        max: 100,
        passMin: 19.5,
        passMax: 23.5,
        critical: true,
        weight: 3,
      }),
      required('number', 'sulphide', 'Hydrogen sulphide, in ppm', {
        min: 0,
        passMax: 5,
        critical: true,
        weight: 3,
      }),
      required('yesNoNa', 'fan', 'Is a fan running?', {
        showIf: { key: 'oxygen', test: 'failed' },
      }),
      required('number', 'retest', 'Minutes until the next test', {
        min: 1,
        showIf: { key: 'fan', test: 'oneOf', options: ['yes'] },
      }),
      required('yesNoNa', 'winch', 'Are the tripod and winch rigged?', {
        section: 'Access and rescue',
        critical: true,
      }),
      check('barriers', 'Is the opening fenced on all sides?'),
      required('signature', 'signature', 'Top person’s signature'),
    ],
  },
  hotWorks: {
    kind: 'form',
    title: 'Hot works permit',
    fields: [
      required('text', 'work', 'What is the work, and where?'),
      required('choice', 'method', 'Method', {
        options: ['Welding', 'Grinding or cutting', 'Gas torch', 'Soldering'],
      }),
      check('cleared', 'Has everything that can burn been moved or covered?'),
      check('extinguishers', 'Are two extinguishers at hand?'),
      required('number', 'fireWatch', 'Fire watch afterwards, in minutes', { min: 60, max: 240 }),
      required('signature', 'signature', 'Permit holder’s signature'),
    ],
  },
  nearMiss: {
    kind: 'form',
    title: 'Near miss report',
    fields: [
      required('text', 'what', 'What happened?'),
      optional('text', 'action', 'What did you do about it?'),
      photos,
    ],
  },
  Excavator: plantCheck('Excavator', [
    check('tracks', 'Are the tracks and rollers sound?'),
    vital('hitch', 'Is the quick hitch locked?'),
    check('vision', 'Are mirrors, cameras and glass clean?'),
    check('seatBelt', 'Do the seat belt and beacon work?'),
  ]),
  Dumper: plantCheck('Dumper', [
    check('tyres', 'Are the tyres and wheel nuts sound?'),
    vital('brakes', 'Do the brakes and steering work?'),
    check('rollBar', 'Is the roll bar up and pinned?'),
  ]),
  Telehandler: plantCheck('Telehandler', [
    check('forks', 'Are the forks and carriage free of cracks?'),
    vital('indicator', 'Does the load indicator work?'),
    check('alarm', 'Do the horn and reversing alarm work?'),
  ]),
} satisfies Record<string, TemplatePlan>;
