import { randomUUID } from 'node:crypto';
import { createSettingsToken } from '../../../src/notices/settings';
import { open, staff, type Row } from '../rules';
import { tableRows } from '../table-rows';

const project = ({ projectId }) => ({ params: { id: projectId } });
const link = async ({ server, wendy }) => ({
  token: await createSettingsToken(server.services, wendy),
});
const hours = staff('sight', 'module', 'supervisor');

export const rows: Row[] = [
  ['GET /admin/projects/:id/dashboard', staff('sight'), project],
  ['GET /admin/projects/:id/cross-checks', staff('sight'), project],
  ['GET /admin/projects/:id/timesheet', hours, project],
  [
    'GET /admin/templates/:id/questions/:key',
    // Every project of an organisation shares its templates.
    { ...staff('organisation'), ignores: ['params.id'] },
    ({ template }) => ({ params: { id: template.id, key: 'safe' } }),
  ],
  [
    'POST /admin/shift-corrections',
    staff('organisation', 'member', 'module', 'supervisor'),
    async ({ wendy, punch, projectId }) => {
      const { id: shiftId } = await wendy.write('clockEvent', punch());
      const shift = { projectId, userId: wendy.id, shiftId, followsId: null };
      return { body: { id: randomUUID(), ...shift, times: null, reason: 'Pressed by mistake' } };
    },
  ],
  ...['timesheets', 'weekly-hours'].flatMap((name) => tableRows(name, hours)),

  ['GET /admin/mail-settings', staff()],
  ['PUT /admin/mail-settings', staff(), () => ({ body: { wanted: ['recordReturned'] } })],
  ['GET /mail/settings', open, async (w) => ({ query: await link(w) })],
  ['GET /mail/unsubscribe', open, async (w) => ({ query: await link(w) })],
  [
    'POST /mail/settings',
    open,
    async (w) => ({ query: await link(w), body: { recordReturned: 'on' } }),
  ],
  [
    'POST /mail/unsubscribe',
    open,
    async (w) => ({ query: { ...(await link(w)), kind: 'digest' } }),
  ],
];
