import type { TemplatePlan } from './templates';

const topic = (title: string, ...points: string[]): TemplatePlan => ({
  kind: 'briefing',
  title,
  fields: [],
  content: points.join('\n\n'),
});

export const topicPlans = [
  topic(
    'Working at height',
    'Falls kill more people on building sites than anything else, and many are from no higher than a ceiling.',
    'Read the tag before you step on a scaffold. If there is no tag, or it is more than seven days old, stay off.',
    'Never move a guardrail, a toeboard or a tie. If one is in your way, ask for a scaffolder.',
    'Keep platforms clear, and close the loading bay gate as soon as the load has landed.',
    'Ask the crew: where could someone, or something, fall from today?',
  ),
  topic(
    'People and plant',
    'A driver cannot see you beside the tracks, behind the counterweight or in front of a full skip.',
    'Keep to the green walkways, and cross only at the marked points.',
    'Before you go near a machine, catch the driver’s eye. Wait for a thumbs up and for the bucket to be on the ground.',
    'Nothing reverses without a marshal. Drivers: belt on, beacon on, and keys out when you leave.',
    'Ask the crew: which deliveries are due today, and where will they turn?',
  ),
  topic(
    'Silica dust',
    'Cutting concrete, brick or stone makes dust too fine to see. It scars your lungs, and the damage does not heal.',
    'Use water or on-tool extraction for every cut, even a quick one.',
    'Wear the FFP3 mask that you were face-fitted for. It seals only on clean-shaven skin.',
    'Never sweep dry. Damp down, or use an M-class vacuum.',
    'Ask the crew: who is cutting today, and who will be working downwind?',
  ),
  topic(
    'Buried services',
    'Nobody breaks ground without a permit to dig. Drawings are a guide, and cables are often shallower than shown.',
    'Scan and mark the area first, and scan again as you go down.',
    'Within half a metre of a marked service, dig by hand with insulated tools.',
    'Treat every service as live. If you damage one, even slightly, get everyone clear and tell your supervisor.',
  ),
];
