import {
  button,
  card,
  confirm,
  dialog,
  expect,
  expectAccessible,
  fill,
  filterBy,
  goTo,
  row,
  rows,
  test,
  textbox,
} from './support';
import {
  downloadFrom,
  exportFrom,
  readCsv,
  readPack,
  readPdf,
  readXlsx,
  sha256,
} from './support/downloads';

test(
  'a quantity surveyor takes daywork lines into Excel, and a signed sheet as a PDF',
  { tag: '@office' },
  async ({ desk }) => {
    const page = await desk('supervisor', 'records');
    await filterBy(page, 'Project', 'Calico Wharf');
    await filterBy(page, 'Type', 'Daywork');
    await filterBy(page, 'Status', 'Approved');

    const workbook = await exportFrom(page, 'Daywork lines for Excel');
    expect(workbook.name).toBe('hl-214-daywork-lines.xlsx');
    const lines = await readXlsx(workbook.content);
    expect(new Set(lines.map((line) => line.Status))).toEqual(new Set(['Approved']));
    const sheet = lines.filter((line) => line['Instruction reference'] === 'SI-018');
    expect(sheet).toMatchObject([
      {
        Type: 'Labour',
        Quantity: 11,
        Unit: 'h',
        'Working day': expect.any(Date),
        'Signed by client': 'Yes',
      },
      { Type: 'Plant', Quantity: 5.5, 'Asset tag': '12345' },
      { Item: 'Type 1 sub-base', Quantity: 8, Unit: 't' },
    ]);

    await row(page, 'uncharted brick footing').click();
    const file = await downloadFrom(page, () => button(page, 'Download PDF').click());
    await expectAccessible(page);
    expect(file.name).toBe(`hl-214-daywork-${sheet[0].Reference}.pdf`);
    const pdf = await readPdf(file.content);
    expect(pdf.text).toMatch(
      /Harbourline.*SI-018.*Total labour 11 h.*Joanne Fielding.*Approved Helen Marsh/,
    );
    expect(pdf.pages[0].signatures).toBe(2);
    expect(pdf.images, 'the logo and two photos').toHaveLength(3);
  },
);

test(
  'a safety manager takes attendance, inspections and an audit pack',
  { tag: '@office' },
  async ({ desk, server }) => {
    const page = await desk('admin', 'records');
    await filterBy(page, 'Project', 'Calico Wharf');
    const attendance = await readXlsx(
      (await exportFrom(page, 'Briefing attendance for Excel')).content,
    );
    const [stored] = await server.rows(`
    select count(*)::integer as records, count(*) filter (where kind = 'inspection')::integer as inspections,
      sum(json_array_length(content::json -> 'attendees')) filter (where kind = 'briefing')::integer as attendees
    from records where project_id = (select id from projects where code = 'HL-214')`);
    expect(attendance).toHaveLength(stored.attendees);
    expect(attendance).toContainEqual(
      expect.objectContaining({
        Attendee: 'Tomasz Nowak',
        Visitor: 'No',
        'Signed at': expect.any(Date),
      }),
    );

    await filterBy(page, 'Type', 'Inspection');
    const inspections = readCsv((await exportFrom(page, 'Records as CSV')).content);
    expect(inspections).toHaveLength(stored.inspections);
    expect(inspections.find((each) => each.Status === 'Returned')).toMatchObject({
      'Failed items': '1',
      'Excavation inspection: Is water getting in?': 'Yes',
      'Scaffold inspection: Which scaffold?': '(not asked)',
    });

    await goTo(page, 'Audit pack');
    await page.getByRole('combobox', { name: 'Project' }).selectOption('Calico Wharf');
    await expect(card(page, 'What it will hold')).toContainText(`Records${stored.records}`);
    await button(page, 'Date').click();
    await button(page, 'Last 7 days').click();
    await expectAccessible(page);
    const pack = await downloadFrom(page, () => button(page, 'Download audit pack').click());
    const { files, manifest, trueManifest } = readPack(pack.content);
    expect(manifest).toBe(trueManifest);
    await expect(textbox(page, 'Fingerprint')).toHaveValue(sha256(manifest));
    await expectAccessible(page);

    const listed = [...readCsv(files['records.csv']), ...readCsv(files['defects.csv'])];
    const pdfs = Object.keys(files).filter((path) => path.endsWith('.pdf'));
    expect(pdfs.map((path) => /(\d+)\.pdf/.exec(path)[1])).toEqual(
      listed.map((each) => each.Reference),
    );
    expect((await readPdf(files[pdfs.at(-1)])).text).toContain(listed.at(-1).Title);
    expect(Object.keys(files).join()).toMatch(
      /timesheets\.csv.*\/files\/[\w-]+\.jpg.*journal\.csv/,
    );
  },
);

test('a slow export shows that it is under way and can be cancelled, and a refusal is told', async ({
  desk,
}) => {
  const page = await desk('supervisor', 'defects');
  const choose = async () => {
    await button(page, 'Export').click();
    await page.getByRole('menuitem', { name: 'Defects for Excel' }).click();
  };
  await page.route('**/exports/**', () => undefined, { times: 1 });
  await choose();
  await goTo(page, 'Records');
  const tray = page.getByRole('complementary', { name: 'Downloads' });
  await expect(tray).toContainText('Being prepared');
  await rows(page).first().waitFor();
  await button(page, 'Export').click();
  await expectAccessible(page);
  await button(tray, 'Cancel Defects for Excel').click();
  await expect(tray).toBeHidden();

  await goTo(page, 'Defects');
  await page.getByRole('heading', { name: 'Defects' }).waitFor();
  const refusal = { status: 413, json: { code: 'workbook_too_large', message: '' } };
  await page.route('**/exports/**', (route) => route.fulfill(refusal), { times: 1 });
  await choose();
  await expect(page.getByRole('status')).toContainText('at most 1,000,000 cells');
  await page.context().setOffline(true);
  await choose();
  await expect(page.getByRole('status')).toContainText('could not be reached');
  await expectAccessible(page);
});

test('an audit pack’s progress outlasts a reload, and one that stops says so', async ({ desk }) => {
  const page = await desk('supervisor', 'pack?to=2001-01-01');
  await expect(page.getByRole('main')).toContainText('No records or defects belong to this period');
  let json: object = { stage: 'packing', done: 37, total: 120 };
  await page.route('**/admin/audit-packs/*', (route) => route.fulfill({ json }));
  await downloadFrom(page, () => button(page, 'Download audit pack').click());
  await page.reload();
  await expect(card(page, 'Your download')).toContainText('37 of 120 records and defects packed');
  await expectAccessible(page);
  json = { stage: 'stopped' };
  await expect(page.getByRole('alert')).toContainText('did not finish');

  const refusal = { status: 413, json: { code: 'pack_too_large', message: '' } };
  await page.route('**/audit-pack', (route) => route.fulfill(refusal));
  await button(page, 'Clear the dates').click();
  await expect(card(page, 'What it will hold')).toContainText('Choose a shorter period');
  await expectAccessible(page);
});

test('an admin makes a key, a tool reads with it, and revoking ends it', async ({
  desk,
  server,
}) => {
  const page = await desk('admin', 'keys');
  await page.getByText('No keys yet').waitFor();
  await expectAccessible(page);
  await button(page, 'New key').click();
  await fill(dialog(page), { 'Which tool is it for?': 'Payroll' });
  await expectAccessible(page);
  await confirm(page, 'Make key');
  const secret = await textbox(page, 'API key').inputValue();
  await expectAccessible(page);
  await confirm(page, 'Done');

  const read = () =>
    fetch(`${server.url}/exports/defects.csv`, { headers: { authorization: `Bearer ${secret}` } });
  expect(await (await read()).text()).toContain('Calico Wharf');
  await page.reload();
  await expect(row(page, 'Payroll')).toContainText(/just now.*Active/i);
  await expectAccessible(page);
  await button(page, 'Revoke Payroll').click();
  await confirm(page, 'Revoke key');
  await expect(row(page, 'Payroll')).toContainText('Revoked');
  expect((await read()).status).toBe(401);
  await page.goto('audit?topic=apiKey');
  await expect(rows(page).first()).toContainText('Helen Marsh revoked the API key for Payroll');
});
