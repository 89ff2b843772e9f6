import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { setParagraph } from '../../src/pdfs/layout/paragraphs';
import { company, fileOf, idsOf, photo, serverForFile, signature, times } from '../support';
import { readPdf } from './reading';
import { download, submit, submitBriefing, submitDaywork } from './support';

const server = await serverForFile();

async function pdfOf(who, { id }, list = 'records') {
  const content = await download(who, `/${list}/${id}/pdf`);
  const pdf = await readPdf(content);
  pdf.pages.forEach(({ footer, overflows, images }, index) => {
    expect(footer).toContain(`Page ${index + 1} of ${pdf.pages.length}`);
    expect([overflows, ...images.filter(({ clear }) => !clear)]).toEqual([false]);
  });
  return pdf;
}

const inOrder = (...texts: string[]) => new RegExp(texts.join('.*'));

test('a record shows its logo, who, when and where, failed items first, and its history', async () => {
  const { by, wendy, sam, inspection, review, defect } = await company(server);
  await server.setUp.setLogo(by, (await photo('png')).content);
  const [shot, signed] = [await photo('webp'), signature()];
  const answers = { safe: 'no', depth: 0, photos: [shot.id], signed: signed.id };
  const where = { lat: 53.48, lng: -2.24, accuracyM: 8, submittedAt: '2026-07-01T23:30:00Z' };
  const record = await submit(wendy, inspection(answers, where), [shot, signed]);
  await wendy.write('defect', defect({ sourceRecordId: record.id }));
  await sam.write('review', review(record, 'returned', 'Shore it first'));

  const { text, images, signatures, pages } = await pdfOf(wendy, record);
  expect(text).toMatch(
    inOrder(
      'Acme Build',
      'Inspection #1',
      'Trench',
      'Mill Street',
      'Wendy',
      '53.48000 N, 2.24000 W',
      '2 Jul 2026, 00:30',
      'Failed items Safe\\? No',
      '#2 Loose board',
      'Answers',
      'Depth 0',
      'Notes Not answered',
      'Returned Sam Shore it first',
    ),
  );
  expect([images.length, signatures]).toEqual([2, 1]);
  expect(pages[0].footer).toContain(`Revision ${record.revision.slice(0, 12)}`);
});

test('a 5,000-character note, 60 lines and 10 photos all appear, and none is split', async () => {
  const site = await company(server);
  const description = `${times(640, (index) => `word${index}`).join(' ')}\n${'x'.repeat(300)}`;
  const lines = times(60, (index) => ({
    type: 'labour',
    label: `Trade ${index}`,
    operatives: `Gang ${index}`,
    qty: 0.1,
    unit: 'h',
  }));
  const photos = await Promise.all(times(10, () => photo()));
  const record = await submitDaywork(site, lines, { description }, photos);
  await site.sam.write('review', site.review(record));

  const { text, pages, images } = await pdfOf(site.sam, record);
  expect(text.replace(/\s/g, '')).toContain(description.replace(/\s/g, ''));
  for (const { label, operatives } of lines) {
    expect(pages.find(({ body }) => body.includes(`${label} ${operatives} 0.1 h`)).body).toContain(
      'Item Quantity Unit',
    );
  }
  expect(text).toMatch(inOrder('Total labour 6 h', 'Sign-off', 'Photo 10', 'Self-approved'));
  expect(images).toHaveLength(10);
});

test('photos stand upright in all eight orientations', async () => {
  const { wendy, withPhotos } = await company(server);
  const wide = () => sharp({ create: { width: 40, height: 20, channels: 3, background: 'teal' } });
  const shots = await Promise.all(
    times(8, async (index) =>
      fileOf(
        await wide()
          .withMetadata({ orientation: index + 1 })
          .jpeg()
          .toBuffer(),
      ),
    ),
  );
  const { images } = await pdfOf(wendy, await submit(wendy, withPhotos(shots), shots));
  expect(images.map(({ width, height }) => width > height)).toEqual(times(8, (index) => index < 4));
});

test('a photo that is awaited, broken, lost or changed is labelled, and the rest prints', async () => {
  const { wendy, inspection } = await company(server);
  const [good, lost, changed, awaited] = await Promise.all(times(4, () => photo()));
  const shots = [
    good,
    lost,
    changed,
    { ...awaited, content: null },
    fileOf(Buffer.from('ffd8ff00', 'hex')),
  ];
  const scrawl = signature()
    .content.toString()
    .replace(/ d="[^"]+"/, ` d="LM1..2 ${'9'.repeat(400)} .L"`);
  const odd = fileOf(Buffer.from(scrawl), 'signature', 'image/svg+xml');
  const record = await submit(wendy, inspection({ photos: idsOf(shots), signed: odd.id }), [
    ...shots,
    odd,
  ]);
  const pathOf = async (file) =>
    join(server.folder, (await wendy.upload(record.id, file)).json().remoteKey);
  await rm(await pathOf(lost));
  await writeFile(await pathOf(changed), good.content);

  const { text, images } = await pdfOf(wendy, record);
  expect(text).toMatch(
    inOrder(
      'could not be read Photo 2',
      'could not be read Photo 3',
      'not uploaded yet Photo 4',
      'could not be read Photo 5',
    ),
  );
  expect(images).toHaveLength(1);
});

test('an answer cannot borrow another record’s photo, and a photo that no answer names is shown', async () => {
  const { wendy, inspection, withPhotos } = await company(server);
  const [theirs, loose] = [await photo(), await photo()];
  await submit(wendy, withPhotos([theirs]), [theirs]);
  const record = await wendy.write(
    'record',
    inspection({ photos: [theirs.id] }, { media: undefined }),
  );
  await wendy.upload(record.id, loose);
  const { text, images } = await pdfOf(wendy, record);
  expect(text).toMatch(inOrder('Photo not uploaded yet', 'Other photos'));
  expect(images).toHaveLength(1);
});

test('a defect shows each step, with its note and photos', async () => {
  const { wendy, sam, defect, step } = await company(server);
  const raised = await submit(
    wendy,
    defect({ locationNote: 'Third lift' }),
    [await photo()],
    'defect',
  );
  await sam.write(
    'defectEvent',
    step(raised, 'assign', { assigneeId: wendy.id, dueDate: '2020-03-14' }),
  );
  await submit(
    wendy,
    step(raised, 'comment', { note: 'Boards ordered' }),
    [await photo()],
    'defectEvent',
  );
  const { text, images } = await pdfOf(sam, raised, 'defects');
  expect(text).toMatch(
    inOrder(
      'Defect #1',
      'Loose board',
      'No location',
      'Third lift',
      'To Wendy · Due 14 Mar 2020',
      'Boards ordered',
    ),
  );
  expect(text).toContain('Overdue');
  expect(images).toHaveLength(2);
});

describe('names in any script', () => {
  const names = [
    'Łukasz Żółć',
    'Nguyễn Thị Hằng',
    'Олександр Їжакевич',
    '王伟 陳大文',
    'कीर्ति शर्मा क्षत्रिय',
    'مُحَمَّد عبد الله السلام',
  ];

  /** Each line's runs, from left to right, where every character is one wide. */
  const linesOf = (text: string, width = 100) =>
    setParagraph(text, false, width, (run) => run.text.length).lines.map((runs) =>
      runs.map((run) => run.text.trim()).filter(Boolean),
    );

  function glyphsOf(word: string) {
    const [[{ face, text }]] = setParagraph(word, false, 100, () => 1).lines;
    return face.layout(text).glyphs.map(({ name, id }) => name ?? id);
  }

  test('print on a briefing, with no letter missing', async () => {
    const site = await company(server);
    const mixed =
      'Ask محمد علي (Gate 3), Иван, 王伟 or राम: gap ≤ 25 mm ✓ 👍🏽\nارتدِ الخوذة (PPE) في الموقع رقم ١٢٣ حتى الساعة 17:30، هل فهمت؟ ';
    const people = names.map((name) => ({ name, company: 'شركة البناء 24' }));
    const topic = `${mixed}${'يجب على جميع العمال ربط حزام الأمان قبل الصعود. '.repeat(3)}\n${'高处作业必须系好安全带，戴好安全帽。'.repeat(4)}\nऊँचाई पर काम करते समय सुरक्षा बेल्ट पहनें। श्री द्विवेदी, हिन्दी, ज़िंदगी, कृष्ण, ट्रक।`;
    const { text, signatures } = await pdfOf(
      site.sam,
      await submitBriefing(server, site, people, topic),
    );
    for (const name of [...names.slice(0, 4), 'الخوذة']) expect(text).toContain(name);
    expect(text).not.toContain('\ufffd');
    expect(signatures).toBe(names.length);
  });

  test('are shaped: Arabic letters join, and Devanagari forms conjuncts and moves its vowels', () => {
    expect(new Set([...glyphsOf('ههه'), ...glyphsOf('ه')]).size).toBe(4);
    expect(glyphsOf('क्षि')).toEqual([expect.stringMatching(/^uni093F/), 'uni0915094D0937']);
  });

  test('are ordered within a mixed line, with numbers and brackets the right way round', () => {
    expect(linesOf('Ask محمد علي or Иван')).toEqual([['Ask', 'علي', 'محمد', 'or Иван']]);
    expect(linesOf('باب (Gate B) رقم ١٢')).toEqual([['١', '٢', 'رقم', '(', 'Gate B', ')', 'باب']]);
    expect(linesOf('واحد اثنان ثلاثة', 10)).toEqual([['اثنان', 'واحد'], ['ثلاثة']]);
  });

  test('print in any jumble of letters, marks and controls', async () => {
    const blocks = [0x1, 0x300, 0x600, 0x680, 0x900, 0x2000, 0x4e00, 0xfe00, 0x1f3c0];
    const unit = fc
      .tuple(fc.constantFrom(...blocks), fc.array(fc.nat(127), { maxLength: 8 }))
      .map(([start, steps]) => String.fromCodePoint(...steps.map((step) => start + step)));
    const notes = fc.sample(unit, { seed: 6, numRuns: 600 }).join('');
    const { wendy, inspection } = await company(server);
    expect((await pdfOf(wendy, await submit(wendy, inspection({ notes })))).text).toContain(
      'History',
    );
  });

  test('show a mark for a letter that no font has', () => {
    expect(linesOf('aกb')).toEqual([['a\ufffdb']]);
  });
});
