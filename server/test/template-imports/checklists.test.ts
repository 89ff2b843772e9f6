import { describe, expect, test } from 'vitest';
import { read, sketch } from './support';
import { workbookOf } from './workbook';

const paste = (text: string, options = {}) => read(text, { pasted: true, ...options });

describe('a pasted list', () => {
  test.each([
    ['colons', 'Access:\nLadder tied\nGate shuts\nPlatform:\nBoards sound'],
    [
      'Markdown',
      '## Access\n- [ ] Ladder tied\n- [x] Gate shuts\n\n## **Platform**\n* Boards sound',
    ],
    [
      'Word’s bullets',
      'Access\r\n\uf0b7\tLadder tied\r\n•\tGate shuts\r\nPlatform\r\n☐ Boards sound',
    ],
    ['numbers', '1. Access\n1.1 Ladder tied\n1.2 Gate shuts\n2. Platform\n2.1 Boards sound'],
    ['letters', '1) Access\n(a) Ladder tied\nb. Gate shuts\n2) Platform\na) Boards sound'],
    [
      'answers to ring',
      'Access:\nLadder tied Yes / No / N/A\nGate shuts (Y/N)\nPlatform:\nBoards sound ☐ Yes ☐ No',
    ],
  ])('with %s reads the same', async (_name, text) => {
    const list = await paste(text);
    expect(sketch(list)).toEqual([
      '[Access] Ladder tied: yesNoNa*',
      'Gate shuts: yesNoNa*',
      '[Platform] Boards sound: yesNoNa*',
    ]);
    expect(list.lost).toEqual([]);
  });

  test('gets its title and types from its wording', async () => {
    const list = await paste(`Tower check
      Site: ______ Date: ______
      Inspector:
      CHECKS
      Photo ID checked
      2.5 m clearance kept
      Is the signature on the tag?
      How many lifts?
      Wind speed [number]
      Ground [Dry / Wet / N/A]
      Castors Pass/Fail
      Photos
      Comments
      Inspector’s signature: ..........`);
    expect(list.title).toBe('Tower check');
    expect(sketch(list)).toEqual([
      'Site: text',
      'Date: date',
      'Inspector: text',
      '[CHECKS] Photo ID checked: yesNoNa*',
      '2.5 m clearance kept: yesNoNa*',
      'Is the signature on the tag?: yesNoNa*',
      'How many lifts?: number',
      'Wind speed: number',
      'Ground: choice*',
      'Castors: choice*',
      'Photos: photo',
      'Comments: text',
      'Inspector’s signature: signature',
    ]);
    expect(list.fields[8].options).toEqual(['Dry', 'Wet', 'N/A']);
    expect(list.fields[9].failOn).toEqual(['Fail']);
  });

  test('fails on No, or on Yes where it asks about a fault, and never in a form', async () => {
    const text =
      'Do the brakes work?\n\nAny oil leaks?\nAny spills cleaned up?\nAre there any spill kits?';
    const list = await paste(text);
    expect(list.fields.map(({ failOn }) => failOn.join())).toEqual(['no', 'yes', 'no', 'no']);
    expect(list.lost).toEqual(['3 fails_on_yes']);
    expect((await paste(text, { kind: 'form' })).fields.flatMap(({ failOn }) => failOn)).toEqual(
      [],
    );
  });

  test('ties a follow-up only to the question just above, and otherwise requires nothing', async () => {
    const list = await paste(
      'Is it tied? *\nIf no, why not? *\nIf no to any of these, give details *',
    );
    expect(list.fields.slice(1)).toEqual([
      expect.objectContaining({
        type: 'text',
        required: true,
        showIf: { key: 'q1', test: 'oneOf', options: ['no'] },
      }),
      { key: 'q3', label: 'If no to any of these, give details', type: 'text', required: false },
    ]);
    expect(list.lost).toEqual(['2 condition_guessed', '3 condition_dropped']);
  });

  test('tells a heading from a blank with the same words', async () => {
    const list = await paste('Weather:\nAccess:\n- Ladder tied\nWeather:\n- Wind [number]');
    expect(sketch(list)).toEqual([
      'Weather: text',
      '[Access] Ladder tied: yesNoNa*',
      '[Weather] Wind: number',
    ]);
  });

  test('of cells is read as a checklist', async () => {
    const list = await paste('Question\tType\nDepth, in metres\tNumber');
    expect([list.format, ...sketch(list)]).toEqual(['checklist', 'Depth, in metres: number']);
  });
});

describe('a checklist', () => {
  const HEADER = 'Section,Question,Type,Required,Critical,Min,Pass max';
  const CLEAN = `${HEADER}\nTrench,"Sides, ends sound?",Yes/No,Yes,Yes,,\n,Depth,Number,No,,0.5,4\n`;

  test.each([
    ['nothing odd', CLEAN],
    ['a byte-order mark and empty rows', `\ufeff${CLEAN.replaceAll('\n', '\r\n,,\r\n')}`],
    ['a title and a repeated header', `Trench checks,,\n\n${CLEAN}${HEADER}`],
    [
      'semicolons and decimal commas',
      `sep=;\n${HEADER.replaceAll(',', ';')}\nTrench;Sides, ends sound?;Y/N;TRUE;x;;\nTrench;Depth;numeric;FALSE;;0,5;4`,
    ],
    [
      'other headers in another order',
      'Ref\tMANDATORY\tCheck item\tCategory\tMinimum\tpass_max\tSafety critical\n1\t1\tSides, ends sound?\tTrench\t\t\t✓\n2\t0\tDepth\t\t.5\t4.0\t',
    ],
  ])('with %s reads the same', async (_name, text) => {
    const { fields, lost, title } = await read(text);
    expect(fields).toEqual([
      {
        key: 'q1',
        section: 'Trench',
        label: 'Sides, ends sound?',
        type: 'yesNoNa',
        required: true,
        failOn: ['no'],
        critical: true,
      },
      { key: 'q2', label: 'Depth', type: 'number', required: false, min: 0.5, passMax: 4 },
    ]);
    expect(lost).toEqual([]);
    expect(['', 'Trench checks']).toContain(title);
  });

  test('laid out for paper gives its blanks, headings and items', async () => {
    const paper = await read(
      await workbookOf({
        Cover: 'Acme Build\nEdition 4',
        Checks: `Weekly tower check
          Site: ¦ ¦ Date:
          Form 12 ¦ ¦ Edition 4
          No ¦ Item ¦ Yes ¦ No ¦ N/A ¦ Comments
          Base
          1 ¦ Castors locked ¦ ☐ ¦ ☐ ¦ ☐
          2 ¦ Ground firm↵and level ¦ ☐ ¦ ☐ ¦ ☐
            ¦ Platform
          3 ¦ Trapdoor shuts ¦ ☐ ¦ ☐ ¦ ☐
          4 ¦ #NAME?
          5
          Name: ¦ Signature:`,
      }),
    );
    expect(paper).toMatchObject({
      title: 'Weekly tower check',
      layout: { sheet: 'Checks', headerRow: 4 },
    });
    expect(sketch(paper)).toEqual([
      'Site: text',
      'Date: date',
      '[Base] Castors locked: yesNoNa*',
      'Ground firm and level: yesNoNa*',
      '[Platform] Trapdoor shuts: yesNoNa*',
      'Name: text',
      'Signature: signature',
    ]);
    expect(paper.lost).toEqual(['3 above_header', '10 spoilt_value']);
  });

  test('whose headings repeat the header has a section for each', async () => {
    const text = 'Base,Yes,No\nCastors locked,,\nGround firm,,\nPlatform,Yes,No\nTrapdoor shuts,,';
    expect((await read(text)).fields.map(({ section }) => section)).toEqual([
      'Base',
      undefined,
      'Platform',
    ]);
  });

  test('with a Section column takes no item for a heading', async () => {
    const text = 'Section,Item\nCab,Seat belt\n,ROPS\n,Mirrors:\n,Horn';
    expect((await read(text)).fields.map(({ label }) => label)).toEqual([
      'Seat belt',
      'ROPS',
      'Mirrors',
      'Horn',
    ]);
  });

  test('with no header keeps its first row, and its commas', async () => {
    const { fields } = await read(
      'Are ladders, steps and towers sound?\nIs the gate shut?\nDescription',
    );
    expect(fields.map(({ label }) => label)).toEqual([
      'Are ladders, steps and towers sound?',
      'Is the gate shut?',
      'Description',
    ]);
  });

  test.each([
    ['on the left', 'No,Item\n1,Access\n1.1,Ladder tied\n2,Welfare\n2.1,Toilets clean'],
    [
      'on the right, with commas',
      'Item;No\nAccess;1\nLadder tied;1,1\nWelfare;2\nToilets clean;2,1',
    ],
  ])('finds headings by item numbers %s', async (_name, text) => {
    expect(sketch(await read(text))).toEqual([
      '[Access] Ladder tied: yesNoNa*',
      '[Welfare] Toilets clean: yesNoNa*',
    ]);
  });

  test('keeps one section whole, however it is spelt', async () => {
    const { fields } = await read('Section,Item\nCab,Seat\nCAB,Horn\nCab.,Glass');
    expect(fields.flatMap(({ section }) => section ?? [])).toEqual(['Cab']);
  });

  test.each([
    ['1 500', 1500],
    ['１２,５', 12.5],
    ['1.500', undefined],
    ['1,500', undefined],
    ['#N/A', undefined],
  ])('reads the limit %s as %s, and guesses nothing', async (cell, max) => {
    const { fields, lost } = await read(`Question;Type;Max\nLoad;Number;${cell}`);
    expect([fields[0].max, lost]).toEqual([max, max ? [] : ['2 bad_number']]);
  });

  test('with no questions does not take its guidance for them', async () => {
    expect((await read('Type,Required,Guidance\nYes/No,Yes,Kick each one')).fields).toEqual([]);
  });

  test('takes options however they are parted', async () => {
    const lists = ['Good↵Worn, usable↵N/A', 'Good; Worn, usable; N/A', 'Good / Worn, usable / N/A'];
    const rows = lists.map((options) => `Tyres ¦ ${options} ¦ worn, usable`);
    const { fields } = await read(
      await workbookOf({ A: ['Question ¦ Options ¦ Fails on', ...rows].join('\n') }),
    );
    expect(fields).toMatchObject(
      lists.map(() => ({ options: ['Good', 'Worn, usable', 'N/A'], failOn: ['Worn, usable'] })),
    );
  });

  test('names the row of everything that is not carried over', async () => {
    const { fields, lost } = await read(
      [
        'Question,Type,Required,Min,Max,Fails on,Critical,Show if,Owner',
        'Sketch,Drawing,,,,,,,Dave',
        '',
        'Load,Number,,0,"1,500"',
        'Depth,Number,,9,1',
        'Colour,Dropdown',
        'Tied?,,Sometimes,,,Maybe',
        'Notes,Text,,,,,Yes',
        'Gas reading,Number,Yes,,,,,Depth over 2',
        ',Text,Yes',
        'Tyres, wheels,,,,,,,,Ann',
        'x'.repeat(1_001),
      ].join('\n'),
    );
    expect(lost).toEqual([
      '2 unknown_type',
      '2 unused_column',
      '4 bad_number',
      '5 bad_range',
      '6 no_options',
      '7 required_unclear',
      '7 unknown_failing_answer',
      '8 cannot_fail',
      '9 condition_dropped',
      '10 no_question',
      '11 extra_cells',
      '12 shortened',
    ]);
    expect(fields.filter(({ required }) => required)).toEqual([]);
  });

  test('in another language is read once its header and columns are given', async () => {
    const options = { headerRow: 1, columns: ['guidance', 'question'], encoding: 'windows-1252' };
    const file = Buffer.from(
      'Hinweis;Frage\nAlle Ebenen von oben bis unten prüfen;Geländer fest?',
      'latin1',
    );
    expect((await read(file, options)).fields).toMatchObject([
      { label: 'Geländer fest?', guidance: 'Alle Ebenen von oben bis unten prüfen' },
    ]);
  });
});
