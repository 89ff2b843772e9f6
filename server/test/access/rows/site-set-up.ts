import { randomUUID } from 'node:crypto';
import { admins, staff, type Row } from '../rules';

const owners = admins('organisation');

const template = (w) => ({ params: w.template });
const asset = (w) => ({ params: w.asset });
const document = (w) => ({ params: w.document });
const inProject = ({ projectId }) => ({ query: { projectId } });
const details = () => ({ tag: `T${randomUUID()}`, name: 'Dumper', type: 'Dumper' });
const place = () => ({ folder: `F${randomUUID()}`, name: 'Plan.txt' });
const aDocument = async (w) => ({ params: await w.addDocument('Text', place()) });

async function aTemplate({ server, by, ada, template: { kind, title, fields } }) {
  const params = await server.setUp.publishTemplate(by, { kind, title, fields });
  const { revision, draft } = await ada.call('getTemplate', { params });
  return { params, body: { revision, draft: { ...draft, title: 'Deep trench' } } };
}

export const rows: Row[] = [
  ['GET /admin/templates', admins()],
  ['POST /admin/templates', admins(), () => ({ body: { kind: 'form', title: 'New' } })],
  ['GET /admin/templates/:id', owners, template],
  ['GET /admin/templates/:id/versions/:version', owners, template],
  ['PUT /admin/templates/:id/draft', owners, aTemplate],
  ['POST /admin/templates/:id/discard', owners, aTemplate],
  ['POST /admin/templates/:id/publish', owners, aTemplate],
  ['POST /admin/templates/:id/withdraw', owners, aTemplate],
  [
    'POST /admin/templates/:id/duplicate',
    owners,
    (w) => ({ ...template(w), body: { title: 'B' } }),
  ],

  ['GET /admin/assets', admins(), inProject],
  ['GET /admin/assets', admins(), (w) => ({ query: { ids: w.asset.id } })],
  ['GET /admin/asset-types', admins()],
  ['POST /admin/assets', owners, ({ projectId }) => ({ body: { ...details(), projectId } })],
  ['GET /admin/assets/:id', owners, asset],
  ['GET /admin/assets/:id/history', owners, asset],
  ['PUT /admin/assets/:id', owners, async (w) => ({ params: await w.addAsset(), body: details() })],
  ['POST /admin/assets/:id/retire', owners, async (w) => ({ params: await w.addAsset() })],
  ['POST /admin/assets/:id/restore', owners, async (w) => ({ params: await w.addAsset() })],
  [
    'POST /admin/assets/:id/move',
    owners,
    async (w) => ({ params: await w.addAsset(), body: { projectId: (await w.addProject()).id } }),
  ],

  ['GET /admin/projects/:projectId/documents', owners, (w) => ({ params: w })],
  [
    'POST /admin/projects/:projectId/documents',
    owners,
    (w) => ({ params: w, query: place(), file: 'Text' }),
  ],
  [
    'POST /admin/projects/:projectId/folders/move',
    owners,
    async (w) => {
      const [from, to] = [place(), place()];
      await w.addDocument('Text', from);
      return { params: w, body: { from: from.folder, to: to.folder } };
    },
  ],
  ['PUT /admin/documents/:id', owners, async (w) => ({ ...(await aDocument(w)), body: place() })],
  ['POST /admin/documents/:id/withdraw', owners, aDocument],
  ['GET /admin/documents/:id/revisions', owners, document],
  [
    'POST /admin/documents/:id/revisions',
    owners,
    async (w) => ({ ...(await aDocument(w)), file: 'Text' }),
  ],
  ['GET /admin/documents/:id/revisions/:revision/file', owners, document],

  ['GET /admin/records', staff(), ({ wendy }) => ({ query: { authorId: wendy.id } })],
  ['GET /admin/records', staff('sight'), inProject],
  ['GET /admin/records/:id', staff('sight', 'module'), ({ record }) => ({ params: record })],
  ['GET /admin/defects', staff('module')],
  ['GET /admin/defects', staff('module', 'sight'), inProject],
  ['GET /admin/defects/:id', staff('sight', 'module'), ({ raised }) => ({ params: raised })],
];
