import { hash } from 'node:crypto';
import { fieldsOf, isBuiltIn, templateOf } from '@toeboard/domain';
import { Failure } from '~/api/failure';
import { withPhoto } from '~/services/media/photos';
import { answered, edited, SCRAWL, signed, submit } from '../../support/capture';
import { ON_SITE } from '../../support/device';
import { CIRCLED } from '../checks/forms';
import { fileOn } from '../checks/phone-view';
import type { Handset } from '../handset';
import type { Need } from '../rights';

/** What each kind of record, and each step on a defect, asks of its author. */
export const needs: Record<string, Need> = {
  briefing: { supervisor: true },
  diary: { supervisor: true },
  daywork: { supervisor: true },
  assign: { supervisor: true },
  reopen: { supervisor: true },
  close: { grant: 'closeDefect' },
};

const answerTo = {
  text: () => 'As found',
  number: () => '12',
  yesNoNa: (_, chance) => chance.pick(['yes', 'no', 'na']),
  choice: ({ options }, chance) => chance.pick(options),
  date: () => '2027-03-14',
  location: () => ON_SITE,
};

const withMark = {
  defect: (draft, title) => edited(draft, { title }),
  defectEvent: (draft, note) => edited(draft, { note }),
  record: (draft, mark) =>
    answered(draft, { [draft.value.kind === 'daywork' ? 'description' : 'notes']: mark }),
};

function noteFiles(handset: Handset, { value }) {
  const { files } = handset.world.ledger;
  for (const { id } of value.media.filter((media) => !files.has(media.id))) {
    files.set(id, { handset, sha256: hash('sha256', fileOn(handset, id) ?? '') });
  }
  return value.media.map(({ id }) => id);
}

async function questionsOf({ app }: Handset, { value }) {
  const fields = fieldsOf(value.kind, templateOf(await app.cache.templates.all(), value));
  // A full iPhone can lose a template that it has shown. The form says so, until the next pull.
  if (!fields) throw new Failure('unknown_template');
  return fields;
}

async function completeRecord(handset: Handset, draft) {
  const { app, world } = handset;
  const { kind, answers, media, attendees } = draft.value;
  const fields = await questionsOf(handset, draft);
  for (const field of fields.filter(({ required, type }) => required && type in answerTo)) {
    const answer = answers[field.key] ?? answerTo[field.type](field, world.chance);
    draft = answered(draft, { [field.key]: answer });
  }
  // Every required question is answered above, so the draft keeps this one even while it is hidden.
  if (!isBuiltIn(kind))
    draft = edited(draft, { remarks: { ...draft.value.remarks, action: { note: 'Made safe' } } });
  if (kind === 'daywork') {
    draft = edited(draft, { lines: [{ type: 'labour', label: 'Joiner', qty: '7,5', unit: 'h' }] });
  }
  if (kind === 'briefing') {
    const signature = await app.media.keepSignature(SCRAWL);
    const visitor = { name: 'Ola', signatureMediaId: signature.id, signedAt: signature.capturedAt };
    draft = edited(draft, {
      attendees: [...attendees, visitor],
      media: [...media, signature],
    });
  }
  return draft;
}

async function signRecord(handset: Handset, draft) {
  const { answers, media } = draft.value;
  const fields = await questionsOf(handset, draft);
  const pad = fields.find(({ key }) => key === 'signature');
  if (!pad || !(pad.required || answers.signature || handset.world.chance.oneIn(6))) return draft;
  const unsigned = edited(draft, { media: media.filter(({ id }) => id !== answers.signature) });
  return signed(handset.phone, unsigned, fields);
}

/** Types into a draft and may add photos. It then submits it or, now and then, leaves it for later. */
export async function fillIn(handset: Handset, started) {
  const { app, phone, world } = handset;
  const { ledger, chance } = world;
  const { id, projectId, kind } = started.subject;
  const mark = ledger.newMark();
  let draft = withMark[started.type](started, mark);
  if (draft.type === 'record') draft = await completeRecord(handset, draft);

  const save = () =>
    ledger.changeDraft(handset, id, { mark, files: noteFiles(handset, draft) }, () =>
      app.drafts.save(draft),
    );
  await save();
  const fieldKey = draft.type === 'record' ? 'photos' : null;
  const asRemark = Boolean(draft.value.templateId) && chance.oneIn(2);
  await app.photos.add({
    draft,
    fieldKey,
    asRemark,
    source: chance.pick(['camera', 'gallery']),
    room: draft.value.media.length < 6 ? chance.pick([0, 0, 1, 3]) : 0,
    onPhoto(photo) {
      draft = withPhoto(draft, fieldKey, { ...photo, markup: CIRCLED }, asRemark);
      return save();
    },
  });
  if (chance.oneIn(6)) return;

  if (draft.type === 'record') draft = await signRecord(handset, draft);
  const need = needs[draft.value.action ?? kind];
  const files = noteFiles(handset, draft);
  const act = ledger.note(handset, { mark, type: draft.type, kind, projectId, need, files });
  await ledger.changeDraft(handset, id, { act }, () => submit(phone, draft));
  act.saved = true;
}

/** For what is done in one tap, with no draft. */
export async function tap(handset: Handset, details, press: () => Promise<unknown>) {
  const act = handset.world.ledger.note(handset, details);
  await press();
  act.saved = true;
}

/** Nothing is typed into some acts, so they are known by the time on their phone's clock. */
export const timeMark = ({ world, phone }: Handset) =>
  `"at":"${new Date(world.clock.now() + phone.hardware.clockErrorMs).toISOString()}"`;
