import type { Stop } from '../visitor';

export const paperwork: Stop[] = [
  [
    'diary days',
    'diary.notStarted',
    async ({ arrive, open }) => {
      await arrive('supervisor');
      await open('terms.kind.diary');
    },
  ],
  [
    'diary',
    'forms.save.saved',
    async ({ tap, type }) => {
      await tap('diary.openToday', 'terms.weather.Cloudy');
      await type('terms.builtIn.labourCount', '14');
    },
  ],
  [
    'daywork',
    'daywork.workDate',
    async ({ tap, open, type }) => {
      await tap('forms.submit');
      await open('terms.kind.daywork');
      await type('terms.builtIn.description', 'Break out an uncharted footing at MH3.');
    },
  ],
  [
    'labour line',
    'daywork.labour.qtyHint',
    async ({ tap, type }) => {
      await tap('daywork.labour.add');
      await type('daywork.labour.label', 'Groundworker');
      await type('daywork.labour.qty', '7.5');
    },
  ],
  [
    'plant picker',
    'GEN-31',
    async ({ tap, search }) => {
      await tap('daywork.plant.add', 'daywork.plant.pick');
      await search('generator');
    },
  ],
  [
    'daywork totals',
    'daywork.totals',
    async ({ tap, open, type, scrollTo }) => {
      await open('60 kVA generator');
      await type('daywork.plant.qty', '4');
      await tap('daywork.material.add');
      await scrollTo('daywork.material.qty');
    },
  ],
  [
    'countersignature',
    'daywork.countersignatureHint',
    ({ scrollTo }) => scrollTo('daywork.countersignatureHint'),
  ],
  [
    'remove line',
    'forms.remove.line.title',
    ({ page }) => page.getByRole('group', { name: / 1$/ }).getByRole('button').first().click(),
  ],
];
