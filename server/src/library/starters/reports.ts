import {
  check,
  choice,
  CRITICAL,
  fact,
  fault,
  moment,
  OPTIONAL,
  photos,
  reading,
  section,
  signature,
  text,
  ticks,
  vital,
  when,
  type StarterPlan,
} from '../questions';

// Each particular of a report is always asked and required, so a clean report shows them all too.

const opening = (whatToDescribe: string, reasons: string[]) =>
  section(
    'The report',
    text('madeFor', 'Who is this inspection made for?', { guidance: 'The company or person.' }),
    text('madeForAddress', 'Their address'),
    text('place', 'Place inspected', { guidance: 'The site, and where on it.' }),
    text('inspected', 'What was inspected?', { guidance: whatToDescribe }),
    moment('inspectedAt', 'Date and time of the inspection'),
    choice('reason', 'Reason for the inspection', { options: reasons }),
  );

const closing = (verb: 'use' | 'enter', actions: string[], positions: string[]) => [
  ...section(
    'Findings',
    choice('risks', 'Risks found', {
      options: ['None', 'One or more'],
      guidance: 'Anything that could harm someone, including each item that failed above.',
    }),
    when('risks', ['One or more'], text('riskDetails', 'What are the risks, and where?')),
    choice('action', 'Action taken', { options: ['None', 'Action was taken'] }),
    when(
      'action',
      ['Action was taken'],
      ticks('actions', 'What was done?', {
        options: ['Put right on the spot', ...actions, 'Person in charge told', 'Something else'],
      }),
    ),
    when(
      'actions',
      ['Put right on the spot', 'Something else'],
      text('actionDetails', 'Describe what was done'),
    ),
    choice('furtherAction', 'Further action', { options: ['None needed', 'Needed'] }),
    when('furtherAction', ['Needed'], text('furtherDetails', 'What, by whom and by when?')),
    choice('result', 'Result', {
      options: [`Safe to ${verb}`, 'Safe within limits', `Do not ${verb}`],
      failOn: [`Do not ${verb}`],
      critical: true,
      weight: 0,
      guidance: 'If a critical item failed, keep people out and tell the person in charge now.',
    }),
    when('result', ['Safe within limits'], text('limits', 'What are the limits?')),
    photos,
  ),
  ...section(
    'Inspector',
    text('inspectorName', 'Inspector’s name'),
    choice('inspectorPosition', 'Inspector’s position', {
      options: [...positions, 'Site manager', 'Site supervisor', 'Another position'],
    }),
    when('inspectorPosition', ['Another position'], text('otherPosition', 'Which position?')),
    signature('signature', 'Inspector’s signature'),
  ),
];

const SAVE_TYPING =
  'If reports are always made for the same company, turn the first two questions into choices to save typing.';

export const scaffold: StarterPlan = {
  key: 'scaffold',
  kind: 'inspection',
  title: 'Scaffold inspection report',
  summary: 'From the base to the top lift, with the particulars of a formal report.',
  timing:
    'Before first use, after alteration or bad weather, and at an interval that you choose. Seven days is usual in the UK, and before each shift in the US.',
  review: `Decide who is competent to inspect. Add what your scaffold designs and system makers ask for. ${SAVE_TYPING}`,
  taggedAs: 'Scaffold',
  fields: [
    ...opening('Its type, tag number, elevations and lifts, and any loading bay or stair.', [
      'Routine',
      'Before first use',
      'After alteration',
      'After bad weather or an impact',
    ]),
    ...section(
      'Structure',
      vital('base', 'Is every standard firmly supported?', {
        guidance: 'Look for missing base plates or sole boards, soft ground and digging nearby.',
      }),
      vital('frame', 'Is the frame plumb, tight and undamaged?', {
        guidance: 'Standards, ledgers, transoms and fittings.',
      }),
      vital('bracing', 'Is all the bracing in place?'),
      check('ties', 'Are all ties or rakers in place and tight?', {
        ...CRITICAL,
        guidance: 'Count them against the design or handover. Other trades take them out.',
      }),
      fact('sheeted', 'Does it carry sheeting, netting or banners?'),
      when('sheeted', ['yes'], vital('windLoad', 'Was it designed for them, and are they secure?')),
    ),
    ...section(
      'Platforms',
      vital('boards', 'Are working platforms fully boarded and sound?', {
        guidance: 'No splits, traps, long overhangs or boards that could lift in the wind.',
      }),
      vital('guardrails', 'Does every open edge have top and middle guardrails?'),
      check('toeboards', 'Are toeboards fitted, with brick guards where needed?'),
      check('loads', 'Are platforms tidy and within their load limit?', CRITICAL),
      fact('loadingBay', 'Is there a loading bay?'),
      when(
        'loadingBay',
        ['yes'],
        vital('bayGate', 'Does its gate protect the edge, open and shut?'),
      ),
    ),
    ...section(
      'Access and surroundings',
      check('access', 'Are ladders or stairs secure, with openings gated?', CRITICAL),
      check('unfinished', 'Are unfinished parts blocked off and signed?'),
      check('below', 'Are people below protected from falling objects?'),
      check('clearance', 'Is it safe from vehicles and overhead lines?', CRITICAL),
    ),
    ...closing(
      'use',
      ['Access closed off', 'Tag changed', 'Scaffolder called'],
      ['Scaffolder', 'Scaffold inspector'],
    ),
  ],
};

const gas = (key: string, label: string, max: number, passMax: number) =>
  reading(key, label, { ...CRITICAL, min: 0, max, passMax });

export const excavation: StarterPlan = {
  key: 'excavation',
  kind: 'inspection',
  title: 'Excavation inspection report',
  summary: 'Sides, edges, services and air, with the particulars of a formal report.',
  timing:
    'Usually before each shift, and again after rain, a fall of ground or anything else that could weaken it. You choose the interval.',
  review: `Match the gas limits to your own risk assessment and monitors, and the support questions to your temporary works designs. ${SAVE_TYPING}`,
  taggedAs: 'Excavation',
  fields: [
    ...opening('The trench, pit or shaft, its length, and any support equipment in it.', [
      'Before the shift',
      'After rain, frost or flooding',
      'After a fall of ground or an impact',
      'After a change to the dig or its support',
    ]),
    ...section(
      'Sides',
      reading('depth', 'Greatest depth, in metres', {
        min: 0,
        max: 100,
        guidance: 'Inspect from outside. Nobody goes in until it has passed.',
      }),
      ticks('support', 'What keeps the sides up?', {
        options: ['Boxes, sheets or props', 'Sloped or stepped sides', 'Nothing'],
      }),
      when(
        'support',
        ['Boxes, sheets or props'],
        vital('supportSound', 'Is the support tight, undamaged and as designed?'),
      ),
      when(
        'support',
        ['Sloped or stepped sides'],
        vital('slope', 'Are the sides cut back as far as the design says?'),
      ),
      when(
        'support',
        ['Nothing'],
        vital('unsupported', 'Has a competent person found that it needs no support?', {
          guidance: 'A shallow trench can bury someone who is kneeling in it.',
        }),
      ),
      vital('stable', 'Is the ground free of cracks, bulges and fresh falls?'),
      fault('water', 'Is water seeping in or collecting?', CRITICAL),
      check('structures', 'Are nearby walls, roads and scaffolds still supported?', CRITICAL),
    ),
    ...section(
      'Edges and access',
      check('spoil', 'Are spoil, materials and plant kept back from the edge?', CRITICAL),
      check('barriers', 'Do rigid barriers stop people falling in?'),
      check('stopBlocks', 'Are there stop blocks where vehicles come close?'),
      vital('wayOut', 'Is there a secure way in and out, close to the work?'),
    ),
    ...section(
      'Services and air',
      check('permit', 'Does the permit to dig cover today’s work?'),
      check('services', 'Are services marked, and supported where exposed?', CRITICAL),
      fact('airRisk', 'Could the air in it be bad?', {
        guidance: 'Think of depth, sewers, gas mains, made ground, chalk and engine exhaust.',
      }),
      when(
        'airRisk',
        ['yes'],
        vital('airTested', 'Has the air been tested from outside?', {
          guidance: 'Lower a calibrated monitor to the bottom. Record what it shows, good or bad.',
        }),
      ),
      when(
        'airTested',
        ['Yes'],
        { ...gas('oxygen', 'Oxygen, in %', 100, 23.5), passMin: 19.5 },
        gas('flammable', 'Flammable gas, in % of the lower explosive limit', 100, 5),
        gas('hydrogenSulphide', 'Hydrogen sulphide, in ppm', 10_000, 5),
        gas('carbonMonoxide', 'Carbon monoxide, in ppm', 10_000, 20),
        text('monitor', 'Monitor’s serial number', OPTIONAL),
      ),
    ),
    ...closing(
      'enter',
      ['Everyone brought out', 'Fenced off', 'Designer or engineer called'],
      ['Groundworks supervisor', 'Site engineer'],
    ),
  ],
};
