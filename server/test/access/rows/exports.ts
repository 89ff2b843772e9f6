import { randomUUID } from 'node:crypto';
import { admins, readers, staff, type Row } from '../rules';
import { orByKey, tableRows } from '../table-rows';

const ofProject = ({ projectId }) => ({ params: { id: projectId } });

// An empty period, so that these rows make no PDFs.
const emptyPack = (world) => ({ ...ofProject(world), query: { to: '2001-01-01' } });

export const rows: Row[] = [
  ['GET /projects', orByKey({})],
  ['GET /exports/records.csv', orByKey({}), ({ wendy }) => ({ query: { authorId: wendy.id } })],
  ['GET /exports/defects.csv', orByKey({ needs: ['module'] })],
  ...['records', 'daywork-lines', 'attendance'].flatMap((name) =>
    tableRows(name, { needs: ['sight'] }),
  ),
  ...tableRows('defects', { needs: ['module', 'sight'] }),

  ['GET /records/:id/pdf', orByKey(readers), ({ record }) => ({ params: record })],
  ['GET /defects/:id/pdf', orByKey(readers), ({ raised }) => ({ params: raised })],

  ['GET /projects/:id/audit-pack.zip', orByKey({ needs: ['sight', 'supervisor'] }), emptyPack],
  ['GET /admin/projects/:id/audit-pack', staff('sight'), ofProject],
  [
    'GET /admin/audit-packs/:id',
    { ...staff(), ignores: ['params.id'] },
    () => ({ params: { id: randomUUID() } }),
  ],

  ['GET /admin/api-keys', admins()],
  ['POST /admin/api-keys', admins(), () => ({ body: { name: 'Payroll' } })],
  [
    'DELETE /admin/api-keys/:id',
    admins('organisation'),
    async ({ ada }) => ({ params: await ada.call('createApiKey', { body: { name: 'Old' } }) }),
  ],
];
