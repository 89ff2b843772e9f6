import { admins, type Row } from '../rules';

const order = (publish: boolean) => () => ({
  body: {
    publish,
    picks: [{ key: 'dumper', title: 'Dumper', assetType: 'Tipper', copiesSeen: 9_999 }],
  },
});

export const rows: Row[] = [
  ['GET /admin/library', admins()],
  ['POST /admin/library/copies', admins(), order(false)],
  ['POST /admin/library/copies', admins(), order(true)],
  [
    'POST /admin/template-imports/preview',
    admins(),
    () => ({ query: { kind: 'form' }, file: 'Question,Type\nIs it safe?,Yes/No' }),
  ],
  [
    'POST /admin/template-imports',
    admins(),
    ({ template: { kind, title, fields, content, assetType } }) => ({
      body: { kind, draft: { title, fields, content, assetType } },
    }),
  ],
];
