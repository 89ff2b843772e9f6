import { photoOf } from '../../../../dev/demo/scenes';
import { SIGNATURE, type Stop } from '../visitor';

export const forms: Stop[] = [
  [
    'templates',
    'forms.picker.questions',
    async ({ arrive, open }) => {
      await arrive('worker');
      await open('capture.tile.form');
    },
  ],
  ['no template matches', 'forms.noMatch.message', ({ search }) => search('zzz')],
  [
    'form',
    'Which scaffold?',
    async ({ tap, open, type, search, see }) => {
      await search('Scaffold inspection');
      await open('Scaffold inspection');
      await type('Which scaffold?', 'East elevation');
      await tap('Seven-day inspection');
      await see('forms.save.saved');
    },
  ],
  ['form with problems', 'forms.problemCount', ({ tap }) => tap('forms.submit')],
  [
    'ambiguous number',
    'forms.number.which',
    async ({ type, scrollTo }) => {
      await type('Number of lifts', '1.500');
      await scrollTo('Number of lifts');
    },
  ],
  [
    'failed item',
    'forms.remark.note',
    async ({ tap, type, answer, scrollTo }) => {
      await type('Number of lifts', '4');
      await tap('Use with restrictions');
      await answer('Are guardrails', 'terms.answer.no');
      await scrollTo('Are guardrails');
    },
  ],
  ['calendar', 'common.calendar.nextYear', ({ open }) => open('Next inspection due')],
  [
    'permissions denied',
    'forms.denied.location.title',
    async ({ deny, tap }) => {
      await tap('common.today');
      await deny('camera');
      await deny('location');
      await tap('forms.media.takePhoto', 'forms.location.add');
    },
  ],
  [
    'photo and location',
    'forms.media.photoOf',
    async ({ allow, tap, photograph, see }) => {
      await allow('camera');
      await allow('location');
      await tap('forms.location.add');
      await see('forms.location.accuracy');
      await photograph('scaffold');
    },
  ],
  [
    'signature too small',
    'forms.signature.tooSmall',
    async ({ tap, open }) => {
      await open('forms.signature.add');
      await tap('forms.done');
    },
  ],
  ['signature pad', 'forms.signature.here', ({ draw }) => draw('forms.signature.pad', SIGNATURE)],
  [
    'signed',
    'forms.signature.again',
    async ({ tap, scrollTo }) => {
      await tap('forms.done');
      await scrollTo('forms.signature.again');
    },
  ],
  [
    'remove signature',
    'forms.remove.signature.title',
    ({ tap }) => tap('forms.remove.signature.confirm'),
  ],
  [
    'delete draft',
    'forms.remove.draft.title',
    ({ tap }) => tap('common.cancel', 'forms.remove.draft.confirm'),
  ],
  [
    'photo lost',
    'capture.photo.lost',
    async ({ page, restart, tap }) => {
      await Promise.all([
        page.waitForEvent('filechooser'),
        tap('common.cancel', 'forms.media.takePhoto'),
      ]);
      await restart();
    },
  ],
  [
    'photo recovered',
    'capture.photo.recovered',
    async ({ page, restart, change, tap }) => {
      await tap('capture.photo.open');
      await Promise.all([page.waitForEvent('filechooser'), tap('forms.media.takePhoto')]);
      const photo = await photoOf('missingToeboard');
      await change({ pendingPhoto: `data:image/jpeg;base64,${photo.toString('base64')}` });
      await restart();
    },
  ],
  [
    'resume draft',
    'forms.resume.title',
    async ({ open, search }) => {
      await open('capture.tile.form');
      await search('Scaffold inspection');
      await open('Scaffold inspection');
    },
  ],
  [
    'form with sections',
    'The job',
    async ({ tap, open, search }) => {
      await tap('common.cancel');
      await search('Manhole entry');
      await open('Manhole entry');
      await tap('forms.time.now', 'Survey');
    },
  ],
  [
    'failed reading',
    'forms.failed',
    async ({ type, see, scrollTo }) => {
      await type('Oxygen, in %', '18,5');
      await see('forms.save.saved');
      await scrollTo('Oxygen, in');
    },
  ],
  [
    'leave unsaved',
    'forms.leave.title',
    async ({ tap, type, fillStorage }) => {
      await fillStorage();
      await type('Which manhole?', 'MH4');
      await tap('common.back');
    },
  ],
  ['not saved', 'errors.not_saved', ({ tap }) => tap('forms.leave.stay')],
  ['draft gone', 'forms.gone.title', ({ page }) => page.goto('/fill/gone')],
  ['not allowed', 'forms.notAllowed', ({ page }) => page.goto('/diary')],
];
