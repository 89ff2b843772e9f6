import {
  check,
  choice,
  CRITICAL,
  fact,
  fault,
  moment,
  OPTIONAL,
  photos,
  position,
  reading,
  section,
  signature,
  text,
  ticks,
  vital,
  when,
  whenFailed,
  type StarterPlan,
} from '../questions';

export const nearMiss: StarterPlan = {
  key: 'near-miss',
  kind: 'form',
  title: 'Near miss report',
  summary: 'What nearly went wrong, in a minute, with no blame asked for.',
  timing: 'As soon as the place has been made safe.',
  review:
    'Say where your accident reports go, since this form is not one. Everyone on a project can read its records, and each shows its author.',
  fields: [
    ...section(
      'What happened',
      text('what', 'What happened, or nearly did?', {
        guidance:
          'Give the facts, and leave names out. If anyone was hurt, get first aid and tell your supervisor: that needs an accident report.',
      }),
      moment('when', 'When?'),
      text('where', 'Where on the site?'),
      ticks('involved', 'What did it involve?', {
        options: [
          'A fall from height',
          'A falling object',
          'Plant or a vehicle',
          'A lift or a load',
          'A cable or pipe',
          'A collapse',
          'A slip or trip',
          'Fire, fumes or a spill',
          'A tool',
          'Something else',
        ],
      }),
      choice('potential', 'How bad could it have been?', {
        options: ['Damage only', 'A minor injury', 'A serious injury', 'A death'],
      }),
      when(
        'potential',
        ['A serious injury', 'A death'],
        check('managerTold', 'Have you told the site manager?', {
          weight: 0,
          guidance: 'Go or phone now. This report may not be read at once.',
        }),
      ),
    ),
    ...section(
      'Making it safe',
      fault('stillThere', 'Is the danger still there?', { weight: 0 }),
      whenFailed('stillThere', text('keptAway', 'What is keeping people away from it?')),
      when('stillThere', ['no'], text('done', 'What was done about it?', OPTIONAL)),
      text('idea', 'What would stop it happening again?', OPTIONAL),
      photos,
      position('position', 'Position'),
    ),
  ],
};

export const hotWork: StarterPlan = {
  key: 'hot-work',
  kind: 'form',
  title: 'Hot work checklist',
  summary: 'Precautions before any flame or spark, then the fire watch afterwards.',
  timing: 'One for each job, place and shift.',
  review:
    'Your insurer and your client may set the distance to clear, the fire watch and the later check. Here they are 11 metres, 60 minutes and two hours. It goes with your permit, and does not replace it.',
  fields: [
    ...section(
      'The job',
      text('job', 'What is the work, and exactly where?'),
      ticks('method', 'Method', {
        options: [
          'Arc welding',
          'Gas cutting or welding',
          'Grinding',
          'Gas torch',
          'Heat gun',
          'Bitumen boiler',
        ],
      }),
      text('operative', 'Who will do it?'),
      text('watcher', 'Who will keep the fire watch?'),
      vital('permitted', 'Has the person in charge permitted it?', {
        guidance: 'Ask first whether it could be done cold, or somewhere safer.',
      }),
    ),
    ...section(
      'Before starting',
      vital('cleared', 'Is all that can burn within 11 metres (35 feet) moved or covered?'),
      check('gaps', 'Are gaps, ducts and drains covered against sparks?', CRITICAL),
      check('farSide', 'Is it clear behind the wall and below the floor?', {
        ...CRITICAL,
        guidance: 'Metal carries heat to the other side. Look for insulation and timber in voids.',
      }),
      vital('vapour', 'Is the area free of flammable vapour and dust?', {
        guidance: 'Never heat a drum, tank or pipe until it has been proved clean and vented.',
      }),
      vital('extinguishers', 'Are two suitable extinguishers within reach?'),
      check('fumes', 'Are fumes drawn off, and people nearby screened?'),
      when(
        'method',
        ['Gas cutting or welding', 'Gas torch', 'Bitumen boiler'],
        vital('cylinders', 'Are cylinders upright and secure, and hoses leak-tested?'),
      ),
      when(
        'method',
        ['Gas cutting or welding'],
        vital('arrestors', 'Are flashback arrestors fitted?'),
      ),
      when(
        'method',
        ['Arc welding'],
        vital('leads', 'Are the leads sound, with the return clamped close by?'),
      ),
      fact('detectors', 'Have any fire detectors been covered or isolated?'),
      choice('decision', 'Is the work going ahead?', {
        options: ['Yes', 'No'],
        guidance:
          'Only if nothing above fails. If it is, save this as a draft and finish it afterwards.',
      }),
      when('decision', ['No'], text('whyNot', 'What has to change first?')),
    ),
    ...section(
      'Afterwards',
      when(
        'decision',
        ['Yes'],
        moment('finishedAt', 'When did the hot work stop?'),
        reading('watch', 'Unbroken fire watch after that, in minutes', {
          ...CRITICAL,
          min: 0,
          passMin: 60,
        }),
        moment('lastLookAt', 'When was the last check?', {
          guidance: 'Keep coming back until at least two hours after the work stopped.',
        }),
        vital('cold', 'Is everything cold, including above, below and behind?'),
        check('removed', 'Have cylinders and hot waste been taken away?'),
      ),
      when('detectors', ['yes'], vital('detectorsBack', 'Are the fire detectors working again?')),
      photos,
      signature('signature', 'Your signature'),
    ),
  ],
};
