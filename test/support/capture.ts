import { signatureFor, startableTemplates, type Answers } from '@toeboard/domain';
import type { Draft } from '~/models/outbox';
import { withPhoto } from '~/services/media/photos';
import type { Phone } from './phone';

// What people do on the screens, through the same services, on the phone's first project.

export const SCRAWL = [[0, 30, 60, 90].map((x) => [x, x % 60] as const)];

export const projectOf = (phone: Phone) => phone.app.cache.setup.getState().projects![0]!;

export const edited = <Edited extends Draft>(draft: Edited, changes: object): Edited => ({
  ...draft,
  value: { ...draft.value, ...changes },
});

export const answered = (draft: Draft<'record'>, answers: Answers) =>
  edited(draft, { answers: { ...draft.value.answers, ...answers } });

export async function startRecord(phone: Phone, kind, more = {}) {
  const [template] = startableTemplates(await phone.app.cache.templates.all(), [kind]);
  return phone.app.records.start({ project: projectOf(phone), from: template ?? kind, ...more });
}

export const startInspection = (phone: Phone, answers: Answers = {}) =>
  startRecord(phone, 'inspection', { answers: { secure: 'yes', ...answers } });

export async function withPhotos<Edited extends Draft>(phone: Phone, draft: Edited, count: number) {
  const fieldKey = draft.type === 'record' ? 'photos' : null;
  const onPhoto = (photo) => phone.app.drafts.save((draft = withPhoto(draft, fieldKey, photo)));
  for (let taken = 0; taken < count; taken++) {
    await phone.app.photos.add({ draft, source: 'camera', fieldKey, room: 1, onPhoto });
  }
  return draft;
}

export async function signed(phone, draft, fields) {
  const drawn = await phone.app.media.keepSignature(SCRAWL);
  const signature = signatureFor(draft.value, fields, 'signature', drawn);
  const media = [...draft.value.media, signature];
  return answered(edited(draft, { media }), { signature: signature.id });
}

/** Resolves with the id of the record or defect. */
export async function submit(phone: Phone, draft: Draft) {
  const problems = await phone.app.drafts.submit(draft);
  if (problems.length > 0) throw new Error(`Submit was blocked: ${JSON.stringify(problems)}`);
  return draft.subject.id;
}

export const inspect = async (phone: Phone, { photos = 0, ...answers } = {}) =>
  submit(phone, await withPhotos(phone, await startInspection(phone, answers), photos));

export async function raiseDefect(phone: Phone, { photos = 0, ...details } = {}) {
  const draft = phone.app.defects.start(projectOf(phone).id, { title: 'Loose toe board' });
  return submit(phone, await withPhotos(phone, edited(draft, details), photos));
}

export async function writeDiary(phone: Phone, notes: string, date = '2027-03-01') {
  const id = await phone.app.records.openDiary(projectOf(phone), date);
  const draft = phone.app.drafts.find('record', id)!;
  return submit(phone, answered(draft, { weather: 'Rain', labourCount: '12', notes }));
}

export const punch = (phone: Phone, type: 'in' | 'out') =>
  phone.app.clock.punch(type, projectOf(phone).id);

export const recordOn = (phone: Phone, id: string) =>
  phone.app.records.get(projectOf(phone).id, id);
export const defectOn = (phone: Phone, id: string) =>
  phone.app.defects.get(projectOf(phone).id, id);

export const shiftsOn = async ({ app }: Phone) =>
  app.clock.shiftsOf(await app.cache.ownClockEvents.all(), app.outbox.items());

export const review = async (phone: Phone, id: string, decision, comment?: string) =>
  phone.app.records.review((await recordOn(phone, id))!, { decision, comment });

export const mend = async (phone: Phone, id: string, answers: Answers) =>
  submit(phone, answered(await phone.app.records.amend((await recordOn(phone, id))!), answers));

export const stepDefect = async (phone: Phone, id: string, action, assignment = {}) =>
  phone.app.defects.takeStep((await defectOn(phone, id))!, action, assignment);

/** The bytes that a screen would show for a photo or signature. */
export const bytesOn = async (phone: Phone, media) =>
  Buffer.from(phone.disk.files.get(await phone.app.media.uri(projectOf(phone).id, media))!);

export async function syncInTurn(...phones: Phone[]) {
  for (const phone of phones) await phone.sync();
}
