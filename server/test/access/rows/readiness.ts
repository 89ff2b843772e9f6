import { randomUUID } from 'node:crypto';
import { admins, orInConsole, readers, staff, writers, type Row } from '../rules';
import { orByKey, tableRows } from '../table-rows';

const act = ({ projectId, ago }) => ({ id: randomUUID(), projectId, at: ago() });

export const rows: Row[] = [
  [
    'POST /assets',
    writers(),
    (w) => ({ body: { ...act(w), tag: `H-${randomUUID()}`, name: 'Hired', type: 'Dumper' } }),
  ],
  [
    'POST /service-returns',
    orInConsole(writers('supervisor')),
    async (w) => {
      const assetId = w.asset.id;
      const { id: recordId } = await w.wendy.write('record', w.inspection({}, { assetId }));
      return {
        body: { ...act(w), assetId, note: 'Mended', clears: [{ recordId, fieldKey: 'safe' }] },
      };
    },
  ],

  [
    'GET /admin/projects/:id/readiness',
    staff('sight'),
    ({ projectId }) => ({ params: { id: projectId } }),
  ],
  ['GET /admin/assets/:id/register', staff('sight', 'module'), ({ asset }) => ({ params: asset })],
  ['GET /assets/:id/register.pdf', orByKey(readers), ({ asset }) => ({ params: asset })],
  ...tableRows('due-work', { needs: ['sight'] }),
  ...['plant-status', 'check-register'].flatMap((name) => tableRows(name, readers)),
  ['GET /exports/plant-status.csv', orByKey({ needs: ['module'] })],

  ['GET /admin/schedules', admins()],
  [
    'PUT /admin/schedules/asset-type',
    admins(),
    () => ({ body: { assetType: 'Dumper', validDays: 1 } }),
  ],
  [
    'PUT /admin/schedules/template',
    admins('organisation'),
    ({ projectId, template }) => ({ body: { projectId, templateId: template.id, validDays: 7 } }),
  ],
];
