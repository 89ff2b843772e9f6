import { SIGNATURE, type Stop } from '../visitor';

export const crew: Stop[] = [
  [
    'topics',
    'forms.picker.readingTime',
    async ({ arrive, open }) => {
      await arrive('supervisor');
      await open('terms.kind.briefing');
    },
  ],
  [
    'briefing',
    'briefing.whoIsHere',
    ({ page }) => page.getByRole('button', { name: / min / }).first().click(),
  ],
  [
    'roster',
    'briefing.roster',
    async ({ tap, open }) => {
      await tap('briefing.fromRoster');
      await open('Helen Marsh', 'Liam Brennan');
    },
  ],
  [
    'visitor',
    'forms.problem.required',
    ({ tap }) => tap('forms.done', 'briefing.addVisitor', 'briefing.add'),
  ],
  [
    'signing round',
    'briefing.statement',
    async ({ tap, draw }) => {
      await tap('common.close', 'briefing.collect');
      await draw('forms.signature.pad', SIGNATURE);
    },
  ],
  [
    'attendees',
    'briefing.notSigned',
    async ({ tap, see, scrollTo }) => {
      await tap('briefing.nextPerson');
      await see('forms.done');
      await tap('briefing.skip');
      await scrollTo('briefing.attendees');
    },
  ],
  [
    'remove attendee',
    'forms.remove.attendee.title',
    ({ page }) => page.getByRole('button', { name: 'Helen Marsh' }).click(),
  ],
  [
    'unsigned attendees',
    'briefing.unsigned.title',
    ({ tap }) => tap('common.cancel', 'forms.submit'),
  ],
  [
    'roll call not begun',
    'rollCall.intro',
    async ({ tap, open, see }) => {
      await tap('briefing.unsigned.confirm');
      await open('terms.kind.clock');
      await tap('clock.in');
      await see('common.syncState.synced');
      await open('rollCall.title');
    },
  ],
  [
    'add to roll call',
    'rollCall.add.where',
    ({ tap }) => tap('rollCall.start', 'rollCall.add.open'),
  ],
  [
    'roll call',
    'rollCall.tally',
    async ({ tap, open, type }) => {
      await type('rollCall.add.name', 'Skip lorry driver');
      await tap('rollCall.notHere', 'rollCall.add.confirm');
      await open('Sarah Okafor');
    },
  ],
  ['finish early', 'rollCall.finishEarly.title', ({ tap }) => tap('rollCall.finish')],
  ['roll call finished', 'rollCall.finished', ({ tap }) => tap('rollCall.finishEarly.confirm')],
  ['roll call again', 'rollCall.again.title', ({ tap }) => tap('rollCall.start')],
];
