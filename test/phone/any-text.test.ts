import { builtInFields, limits } from '@toeboard/domain';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import {
  defectOn,
  edited,
  inspect,
  raiseDefect,
  recordOn,
  review,
  SCRAWL,
  signed,
  startRecord,
  submit,
  syncInTurn,
} from '../support/capture';
import { startRealServer } from '../support/real-server';
import { openSite } from '../support/site';

const server = await startRealServer();
afterAll(server.close);
const site = await openSite(await server.addOrganisation());
await site.admin.publishTemplate({
  kind: 'briefing',
  title: 'Edges',
  content: 'Clip on.',
  fields: [],
});
const [writer, reader] = [
  await site.phoneOf(site.supervisor),
  await site.phoneOf(site.worker, 'android'),
];

const { nameCharacters: NAME, labelCharacters: LABEL, textCharacters: TEXT } = limits;

/** Every field that takes typing, filled by a function of its greatest length. */
const filledBy = (text: (most: number) => string) => ({
  inspection: { answers: { notes: text(TEXT) }, reviewComment: text(TEXT) },
  diary: { answers: { notes: text(TEXT), plantOnSite: text(TEXT) } },
  briefing: { attendees: [{ name: text(NAME), company: text(NAME) }] },
  daywork: {
    answers: {
      description: text(TEXT),
      instructionRef: text(TEXT),
      clientName: text(TEXT),
      clientCompany: text(TEXT),
    },
    lines: [{ label: text(NAME), unit: text(NAME), operatives: text(LABEL) }],
  },
  defect: { title: text(NAME), locationNote: text(LABEL), events: [{ note: text(TEXT) }] },
});

let year = 2000;

async function capture({ inspection, diary, briefing, daywork, defect }) {
  const {
    events: [comment],
    ...raised
  } = defect;
  const mark = await writer.app.media.keepSignature(SCRAWL);
  const attendees = [
    { ...briefing.attendees[0], signatureMediaId: mark.id, signedAt: site.clock.iso() },
  ];
  const lines = [{ ...daywork.lines[0], type: 'labour', qty: '1,5' }];
  const sheet = edited(await startRecord(writer, 'daywork', daywork), { lines });
  const day = {
    date: `${year++}-01-01`,
    answers: { ...diary.answers, weather: 'Rain', labourCount: '0' },
  };
  const ids = {
    inspection: await inspect(writer, inspection.answers),
    diary: await submit(writer, await startRecord(writer, 'diary', day)),
    briefing: await submit(
      writer,
      edited(await startRecord(writer, 'briefing'), { attendees, media: [mark] }),
    ),
    daywork: await submit(writer, await signed(writer, sheet, builtInFields.daywork)),
    defect: await raiseDefect(writer, raised),
  };
  await review(writer, ids.inspection, 'returned', inspection.reviewComment);
  const step = writer.app.defects.beginStep(await defectOn(writer, ids.defect), 'comment');
  await submit(writer, edited(step, comment));
  return ids;
}

// UTF-8 cannot hold half a surrogate pair, nor PostgreSQL a NUL, so each becomes U+FFFD on Submit.
const asSubmitted = (typed: string) =>
  Buffer.from(typed).toString().replaceAll('\0', '\ufffd').trim();

/** Types it offline, restarts the app, syncs, and reads it on both phones. */
async function expectToSync(typed: (most: number) => string) {
  await writer.setOnline(false);
  const ids = await capture(filledBy(typed));
  async function expectShownOn(phone) {
    for (const [name, fields] of Object.entries(filledBy((most) => asSubmitted(typed(most))))) {
      expect(await (name === 'defect' ? defectOn : recordOn)(phone, ids[name])).toMatchObject(
        fields,
      );
    }
  }
  await writer.launch();
  await expectShownOn(writer);
  await writer.setOnline(true);
  await syncInTurn(writer, reader);
  expect(writer.app.outbox.items().size).toBe(0);
  await expectShownOn(writer);
  await expectShownOn(reader);
}

const samples = {
  'NUL and other controls': 'a\0\u0001\u001b[2J\u007f\u0085\r\n\t\u2028b',
  'lone surrogates': '\udc00a\ud83d',
  emoji: '👷🏿‍♀️🏴󠁧󠁢󠁷󠁬󠁳󠁿🦺x',
  'right-to-left text': '\u202eسقالة פיגום\u200f (12) \u2066',
  'letters that normalising would change': 'e\u0301é\ufb2c\ufdfaİß脚手架\uffff\ufeff',
  'JSON, SQL, HTML and formulas': `=1+1 "},{\\u0000\\ '); $1 %s %I <b>&amp;`,
};

test.each(Object.entries(samples))(
  '%s syncs from every field, at its greatest length',
  (_name, sample) => expectToSync((most) => sample.padEnd(most, sample)),
);

test('so does any mixture of them, with any other characters', async () => {
  const unit = fc.oneof(
    fc.constantFrom(...Object.values(samples).join('').split('')),
    fc.nat(0x10ffff).map((point) => String.fromCodePoint(point)),
  );
  const texts = fc.string({ unit, minLength: 1, maxLength: NAME / 2, size: 'max' });
  await fc.assert(
    fc.asyncProperty(
      texts.filter((text) => text.trim() !== ''),
      (text) => expectToSync(() => text),
    ),
    { seed: 5, numRuns: 6 },
  );
});
