import {
  check,
  choice,
  CRITICAL,
  fault,
  OPTIONAL,
  photos,
  section,
  signature,
  text,
  ticks,
  vital,
  when,
  whenFailed,
  type StarterPlan,
} from '../questions';

export const ladder: StarterPlan = {
  key: 'ladder',
  kind: 'inspection',
  title: 'Ladder inspection',
  summary: 'A close look at one ladder or stepladder. It asks only what fits the type.',
  timing:
    'At an interval that you choose from the maker’s advice and how hard it is used, and after a drop. Users still look it over before each use.',
  review: 'Add the ladder grades that you allow on site, and how you mark a rejected ladder.',
  taggedAs: 'Ladder',
  fields: [
    ...section(
      'The ladder',
      text('ladder', 'Its number, and where it is kept'),
      choice('type', 'Type', {
        options: ['Single', 'Extension', 'Stepladder', 'Combination', 'Telescopic'],
      }),
      check('label', 'Can you read its label, and is it rated for site work?'),
    ),
    ...section(
      'Condition',
      vital('stiles', 'Are both stiles straight and sound?', {
        guidance: 'Sight along the side rails for bends, dents, cracks and rot.',
      }),
      vital('rungs', 'Is every rung or tread there, tight and unbent?'),
      vital('feet', 'Are all the feet sound, with grip left?'),
      check('fixings', 'Are rivets, welds and tie rods tight?', CRITICAL),
      fault('coated', 'Any mud, grease or paint that could hide damage or cause a slip?'),
      when(
        'type',
        ['Extension', 'Combination', 'Telescopic'],
        vital('locks', 'Do the sections slide freely and lock fully?'),
      ),
      when(
        'type',
        ['Stepladder', 'Combination'],
        vital('stays', 'Do the hinges and stays hold it open without wobble?'),
        check('platform', 'Is the platform sound, and does it sit flat?', CRITICAL),
      ),
    ),
    ...section(
      'Outcome',
      choice('result', 'Result', {
        options: ['Fit to use', 'Needs repair', 'Scrap it'],
        failOn: ['Needs repair', 'Scrap it'],
        critical: true,
        weight: 0,
      }),
      whenFailed('result', check('removed', 'Is it labelled, and put where nobody can use it?')),
      photos,
      signature('signature', 'Inspector’s signature'),
    ),
  ],
};

export const siteWalk: StarterPlan = {
  key: 'site-walk',
  kind: 'inspection',
  title: 'Site safety walk',
  summary: 'A scored walk round the whole site, which follows the work going on that day.',
  timing: 'Often weekly, and daily on a busy site. You choose the interval.',
  review: 'Add your site rules, your client’s conditions and any hazard peculiar to the site.',
  fields: [
    ...section(
      'Getting around',
      check('boundary', 'Do the fence and gates keep the public out?', CRITICAL),
      check('routes', 'Are people on foot kept apart from vehicles?', CRITICAL),
      check('walkways', 'Are walkways and stairs clear and lit?'),
      check('edges', 'Is every edge guarded, and every hole covered and marked?', CRITICAL),
      check('storage', 'Are materials stacked safely, and waste cleared?'),
    ),
    ...section(
      'The work',
      ticks('work', 'What is going on today?', {
        options: [
          'Work at height',
          'Digging',
          'Lifting',
          'Mobile plant',
          'Hot work',
          'Dusty or noisy work',
          'None of these',
        ],
        guidance: 'If you see someone in danger, stop the job first and record it afterwards.',
      }),
      when(
        'work',
        ['Work at height'],
        check('height', 'Is everyone at height protected from a fall?', CRITICAL),
        check('accessGear', 'Are scaffolds, towers and ladders inspected and in date?'),
      ),
      when(
        'work',
        ['Digging'],
        check('digging', 'Are excavations supported, fenced and inspected?', CRITICAL),
        check('services', 'Were services found and marked before digging?', CRITICAL),
      ),
      when(
        'work',
        ['Lifting'],
        check('lifting', 'Do lifts follow a plan, with nobody under the load?', CRITICAL),
      ),
      when(
        'work',
        ['Mobile plant'],
        check('plant', 'Are operators authorised and belted in, with checks done?'),
      ),
      when(
        'work',
        ['Hot work'],
        check('hotWork', 'Does hot work have a permit, extinguishers and a fire watch?', CRITICAL),
      ),
      when(
        'work',
        ['Dusty or noisy work'],
        check('dust', 'Is dust wetted or extracted, with fitted masks worn?'),
        check('noise', 'Are noise and vibration limited, with ears protected?'),
      ),
      check('method', 'Do people know their method statement, and follow it?', {
        guidance: 'Ask two people what could hurt them today, and what stops it.',
      }),
      check('ppe', 'Is everyone wearing the right protective equipment?'),
      check('tools', 'Are tools guarded, and leads undamaged and off the floor?'),
    ),
    ...section(
      'Emergencies and welfare',
      check('escape', 'Are escape routes clear and signed?', CRITICAL),
      check('firePoints', 'Are alarms and extinguishers in place?'),
      check('firstAid', 'Is a first aider on site, with a stocked kit?'),
      check('substances', 'Are fuel, gas and chemicals stored safely, with a spill kit?'),
      check('welfare', 'Are toilets and rest areas clean, with hot and drinking water?'),
    ),
    ...section(
      'Outcome',
      text('good', 'Good practice seen', OPTIONAL),
      text('actions', 'Actions agreed, and with whom', OPTIONAL),
      photos,
      signature('signature', 'Your signature'),
    ),
  ],
};
