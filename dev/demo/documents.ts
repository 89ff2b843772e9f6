import { setUp, type FileBackend } from '@toeboard/server';
import type { Site } from './found-company';
import { sitePlanPdf, writtenPdf, type Section } from './pdfs';
import { photoOf } from './scenes';
import { WORKING_DAYS, type Story } from './timeline';

const methodStatement: Section[][] = [
  [
    [
      '1. Scope',
      'Laying 150 mm foul drainage between manholes MH1 and MH6, in trenches up to 2.4 m deep.',
    ],
    [
      '2. Before work starts',
      'The supervisor issues a permit to dig and briefs the gang on this statement.',
      'The route is scanned, and each service is marked and then exposed by hand.',
      'The driver completes the excavator’s pre-use check.',
    ],
    [
      '3. Sequence',
      'Fence off the length to be dug that day.',
      'Dig in 300 mm layers, scanning between them. Keep spoil 1.5 m back from the edge.',
      'Lower the trench box and secure a ladder before anyone goes in.',
      'Bed, lay and air-test the pipe, then backfill in layers as the box is drawn.',
    ],
  ],
  [
    [
      '4. Hazards and controls',
      'Collapse: nobody works outside the box. The trench is inspected before each shift and after heavy rain.',
      'Moving plant: nobody is in the trench while the bucket is over it.',
      'Falls: rigid barriers stand on every open side, with stop blocks wherever the dumper tips.',
    ],
    [
      '5. In an emergency',
      'Stop all plant and call 999. Do not go into a collapsed trench.',
      'Send someone to gate 2 to meet the emergency services.',
    ],
  ],
];

const siteRules: Section[] = [
  ['Hours', 'The site is open from 07:00 to 18:00 on weekdays. No noisy work starts before 08:00.'],
  [
    'What to wear',
    'A hard hat, boots, a high-visibility top, gloves and eye protection, everywhere past the cabins.',
  ],
  [
    'Getting about',
    'Come in by gate 1 and keep to the green walkways. Gate 2 is for vehicles only.',
  ],
  [
    'If the alarm sounds',
    'Make your work safe, leave by gate 1 and wait at the assembly point to be counted.',
  ],
  [
    'If it looks unsafe',
    'Stop and tell your supervisor. Nobody here is blamed for stopping a job.',
  ],
];

const MANHOLE_SCHEDULE = [
  'Manhole,Cover level (m),Invert level (m),Diameter (mm),Cover class',
  'MH1,36.45,35.25,1200,D400',
  'MH2,36.40,35.02,1200,D400',
  'MH3,36.38,34.80,1200,B125',
  'MH4,36.31,34.56,1350,B125',
  'MH5,36.22,34.31,1350,D400',
  'MH6,36.20,33.86,1500,D400',
].join('\r\n');

export async function* documents(backend: FileBackend, site: Site): Story {
  const add = (folder: string, name: string, file: { mime: string; content: Buffer[] }) =>
    setUp.addDocument(backend, site.by, { projectId: site.project.id, folder, name, ...file });

  yield [WORKING_DAYS + 1, 10, 0];
  await add('', 'Site rules.pdf', await writtenPdf(site, 'Site rules', [siteRules]));
  const plan = await add('Drawings', 'Site plan.pdf', await sitePlanPdf(site, 'A'));

  yield [11, 14, 30];
  const statement = await writtenPdf(site, 'Method statement: drainage', methodStatement);
  await add('Method statements', 'Drainage method statement.pdf', statement);
  await add('Drawings/Drainage', 'Manhole schedule.csv', {
    mime: 'text/csv',
    content: [Buffer.from(MANHOLE_SCHEDULE)],
  });
  await add('Safety', 'Scaffold edge protection.jpg', {
    mime: 'image/jpeg',
    content: [await photoOf('scaffold')],
  });

  yield [3, 15, 45];
  await setUp.reviseDocument(backend, site.by, plan.id, await sitePlanPdf(site, 'B'));
}
