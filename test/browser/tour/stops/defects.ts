import type { Stop } from '../visitor';

export const defects: Stop[] = [
  [
    'new defect',
    'forms.media.photoOf',
    async ({ arrive, tap, open, type, photograph, see }) => {
      await arrive('supervisor');
      await open('terms.kind.defect');
      await type('defects.form.name', 'Toeboard missing on the third lift');
      await photograph('missingToeboard');
      await see('forms.media.photoOf');
      await tap('terms.severity.high');
    },
  ],
  ['remove photo', 'forms.remove.photo.title', ({ tap }) => tap('forms.media.removePhoto')],
  [
    'markup',
    'forms.markup.how.arrow',
    async ({ tap, draw }) => {
      await tap('common.cancel', 'forms.media.photoOf', 'forms.markup.open');
      await draw('forms.markup.surface', [
        [0.25, 0.2],
        [0.35, 0.4],
        [0.5, 0.66],
      ]);
    },
  ],
  ['photo viewer', 'forms.markup.original', ({ tap }) => tap('forms.done')],
  [
    'assignee',
    'Liam Brennan',
    async ({ tap, open }) => {
      await tap('common.close');
      await open('defects.assignment.assignee');
    },
  ],
  [
    'due date',
    'defects.assignment.inAWeek',
    async ({ tap, open }) => {
      await open('defects.assignment.you');
      await tap('common.tomorrow');
    },
  ],
  [
    'defect',
    'defects.next.yours.start',
    async ({ tap, open, see }) => {
      await tap('defects.form.save');
      await open('capture.forYou.myDefects');
      await see('common.syncState.synced');
    },
  ],
  ['reassign', 'defects.assignment.save', ({ tap }) => tap('defects.action.reassign')],
  [
    'proof of the fix',
    'forms.media.removePhoto',
    async ({ tap, type, photograph }) => {
      await tap('common.close', 'defects.action.start', 'defects.action.resolve');
      await type('defects.step.resolve.note', 'New board, clipped at both ends.');
      await photograph('scaffold');
    },
  ],
  ['resolved defect', 'defects.next.yours.close', ({ tap }) => tap('defects.step.resolve.send')],
  [
    'timeline',
    'terms.defectEvent.close',
    async ({ tap, see, scrollTo }) => {
      await tap('defects.action.close');
      await see('terms.defectEvent.close');
      await scrollTo('defects.detail.timeline');
    },
  ],
];
