import { setUp } from '@toeboard/server';
import { photoOf } from '../../../../dev/demo/scenes';
import { membershipOf } from '../../support/shell';
import type { Stop } from '../visitor';

export const documents: Stop[] = [
  [
    'documents',
    'Drawings',
    async ({ arrive, tap }) => {
      await arrive('worker');
      await tap('common.tab.documents');
    },
  ],
  [
    'folder',
    'documents.offline.saved',
    async ({ tap, open, see }) => {
      await open('Method statements');
      await see('documents.top');
      await tap('documents.offline.save');
    },
  ],
  [
    'remove offline copy',
    'documents.offline.removeTitle',
    ({ tap }) => tap('documents.offline.remove'),
  ],
  [
    'document offline',
    'documents.viewer.offlineTitle',
    async ({ setAirplaneMode, tap, open, search }) => {
      await tap('common.cancel');
      await setAirplaneMode(true);
      await search('Site plan');
      await open('Site plan.pdf');
    },
  ],
  ['viewer', 'documents.viewer.page', ({ setAirplaneMode }) => setAirplaneMode(false)],
  [
    'other type of file',
    'documents.viewer.otherTypeTitle',
    async ({ tap, open, search }) => {
      await tap('common.back');
      await search('Manhole');
      await open('Manhole schedule.csv');
    },
  ],
  [
    'downloading',
    'documents.download.cancel',
    async ({ page, tap, open, search }) => {
      await page.route('**/documents/*/file*', () => undefined);
      await tap('common.back');
      await search('Site rules');
      await open('Site rules.pdf');
    },
  ],
  [
    'out of date',
    'documents.viewer.supersededMessage',
    async ({ server, tap, open, search }) => {
      const { by, projectId } = await membershipOf(server, 'worker');
      const name = 'Drainage method statement.pdf';
      const [{ id }] = await server.rows(
        'select id from documents where name = $1 and project_id = $2',
        [name, projectId],
      );
      await setUp.reviseDocument(server.services, by, id, {
        mime: 'image/jpeg',
        content: [await photoOf('trench')],
      });
      await tap('documents.download.cancel', 'common.tab.me', 'sync.now', 'common.tab.documents');
      await search(name);
      await open(name);
    },
  ],
];
