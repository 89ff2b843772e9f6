import { photo, signature } from '../../support';
import { orInConsole, readers, writers, type Row } from '../rules';

async function fromTemplate({ server, by, inspection }, template, more) {
  const { id, kind } = await server.setUp.publishTemplate(by, { title: 'Daily', ...template });
  return { body: inspection({}, { kind, templateId: id, answers: {}, ...more }) };
}

function briefing(w) {
  const { id, media } = signature();
  const attendee = { userId: w.wendy.id, name: 'Wendy', signatureMediaId: id, signedAt: w.ago() };
  const topic = { kind: 'briefing', content: 'Clip on.', fields: [] };
  return fromTemplate(w, topic, { attendees: [attendee], media: [media] });
}

function assetCheck(w) {
  const check = { kind: 'assetCheck', assetType: 'Excavator', fields: w.template.fields.slice(1) };
  return fromTemplate(w, check, { assetId: w.asset.id });
}

function daywork({ diary, asset }) {
  const { id, media } = signature();
  const lines = [{ type: 'plant', label: 'Digger', qty: 2, unit: 'h', assetId: asset.id }];
  const answers = { description: 'Dig', signature: id };
  return { body: diary({ kind: 'daywork', answers, lines, media: [media] }) };
}

/** The last of these steps, on a new defect of Sam's that has been through the others. */
const lastStep =
  (...actions: string[]) =>
  async ({ sam, defect, step }) => {
    const raised = await sam.write('defect', defect({ assigneeId: sam.id }));
    const steps = actions.map((action) =>
      step(raised, action, { note: 'Seen', assigneeId: sam.id }),
    );
    const last = steps.pop();
    await sam.writeAll('defectEvent', steps);
    return { body: { ...last, followsEventId: steps.at(-1)?.id } };
  };

export const rows: Row[] = [
  ['GET /sync/pull', { takes: ['token'] }],
  [
    'POST /sync/held',
    { takes: ['token', 'handover'] },
    () => ({ body: { drafts: 0, writes: [] } }),
  ],

  ['POST /records', writers(), async (w) => ({ body: w.withPhotos([await photo()]) })],
  ['POST /records', writers(), assetCheck],
  ['POST /records', writers('supervisor'), briefing],
  ['POST /records', writers('supervisor'), daywork],
  ['POST /records', writers('supervisor'), ({ diary }) => ({ body: diary() })],
  [
    'POST /records',
    writers('author'),
    async ({ sam, inspection, edit }) => {
      const first = inspection();
      return { body: edit(first, (await sam.write('record', first)).revision, 'Mended') };
    },
  ],
  [
    'POST /reviews',
    orInConsole(writers('grant')),
    async (w) => ({ body: w.review(await w.wendy.write('record', w.inspection())) }),
  ],
  [
    'POST /defects',
    writers(),
    ({ defect, asset, record, wendy }) => ({
      body: defect({ assetId: asset.id, sourceRecordId: record.id, assigneeId: wendy.id }),
    }),
  ],
  ['POST /defect-events', orInConsole(writers()), lastStep('comment')],
  ['POST /defect-events', orInConsole(writers('assignee')), lastStep('start')],
  ['POST /defect-events', orInConsole(writers('supervisor')), lastStep('assign')],
  ['POST /defect-events', orInConsole(writers('grant')), lastStep('start', 'resolve', 'close')],
  ['POST /clock-events', writers(), ({ punch }) => ({ body: punch() })],

  [
    'POST /media',
    writers('author'),
    async ({ sam, withPhotos }) => {
      const file = await photo();
      const { id: ownerId } = await sam.write('record', withPhotos([file]));
      return { form: { id: file.id, ownerId, file: new Blob([file.content]) } };
    },
  ],
  ['GET /media/:id', readers, ({ file }) => ({ params: file })],
  ['GET /documents/:id/file', readers, ({ document }) => ({ params: document })],
  ['GET /records/:id/revisions/:revision', readers, ({ record }) => ({ params: record })],
];
