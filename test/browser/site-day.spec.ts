import { expect, type Phone } from './support';
import {
  addLine,
  button,
  fillTrenchInspection,
  openTile,
  option,
  shown,
  sign,
  signPad,
  startTemplate,
  textbox,
} from './support/filling';
import { siteRow, test, TIDES } from './support/new-site';

async function clock({ page }: Phone, way: 'in' | 'out') {
  await openTile(page, 'Clock');
  await button(page, `Clock ${way}`).click();
  await expect(shown(page, new RegExp(`^Clocked ${way} at`))).toBeVisible();
  await button(page, 'Back').click();
}

async function addPhoto(phone: Phone) {
  await phone.takePhoto(button(phone.page, 'Take photo'));
  await expect(button(phone.page, 'Photo 1 of 1')).toBeVisible();
}

async function checkPump(phone: Phone, tag: string, leaks: 'Yes' | 'No') {
  const { page } = phone;
  await openTile(page, 'Asset check');
  await phone.scan(tag);
  await option(page, 'Are the hoses sound?', 'Yes').click();
  await option(page, 'Are the guards fitted?', 'Yes').click();
  await sign(page, 'Operator’s signature');
  await option(page, 'Any fuel leaks?', leaks).click();
}

const submit = ({ page }: Phone) => button(page, 'Submit').click();

test(
  'a whole site day, captured offline on a project never opened before, arrives complete',
  { tag: '@field' },
  async ({ syncedPhone, site, server }) => {
    test.slow();
    const standby = await site.addAsset('P-2', 'Standby pump');
    const [worker, supervisor] = await Promise.all([
      syncedPhone('worker'),
      syncedPhone('supervisor'),
    ]);

    async function workersDay({ page }: Phone) {
      await checkPump(worker, site.pump.tag, 'Yes');
      await button(page.getByRole('alertdialog'), 'Raise defect').click();
      await page.getByRole('heading', { name: 'New defect' }).waitFor();
      await addPhoto(worker);
      await button(page, 'Raise defect').click();
      await submit(worker);

      await fillTrenchInspection(page);
      await addPhoto(worker);
      await submit(worker);
    }

    async function supervisorsDay({ page }: Phone) {
      await startTemplate(page, TIDES);
      await button(page, 'Pick from roster').click();
      await button(page, 'Pick everyone').click();
      await button(page, 'Done').click();
      await button(page, 'Collect 2 signatures').click();
      await signPad(page, 'Next person');
      await expect(button(page, 'Done')).toBeVisible();
      await signPad(page);
      await submit(supervisor);

      await checkPump(supervisor, standby.tag, 'No');
      await submit(supervisor);

      await openTile(page, 'Daywork');
      await textbox(page, 'Description of work').fill('Clear storm debris');
      await addLine(page, 'Labour 1', { Trade: 'Labourer', 'Total hours': '6' });
      await sign(page, 'Supervisor’s signature');
      await submit(supervisor);

      await openTile(page, 'Diary');
      await button(page, 'Open today’s diary').click();
      await option(page, 'Weather', 'Wind').click();
      await button(page, /who clocked in$/).click();
      await button(page, /checked that day$/).click();
      await addPhoto(supervisor);
      await submit(supervisor);
    }

    async function shift(phone: Phone, work: (phone: Phone) => Promise<void>, items: number) {
      await phone.setAirplaneMode(true);
      await siteRow(phone).click();
      await clock(phone, 'in');
      await work(phone);
      await clock(phone, 'out');
      await phone.restart();
      await expect(button(phone.page, new RegExp(`${items} items pending`))).toBeVisible();
    }

    await Promise.all([shift(worker, workersDay, 5), shift(supervisor, supervisorsDay, 6)]);
    expect(await site.records()).toEqual([]);
    for (const phone of [worker, supervisor]) {
      await phone.setAirplaneMode(false);
      await expect(button(phone.page, /pending/)).toBeHidden();
    }

    const [byWorker, bySupervisor] = [site.worker, site.supervisor].map(({ id }) => ({
      author_id: id,
    }));
    expect(await site.records()).toMatchObject([
      { ...byWorker, kind: 'assetCheck', assetId: site.pump.id, answers: { leaks: 'yes' } },
      { ...byWorker, kind: 'inspection', answers: { place: 'North outfall', depth: 2.4 } },
      { ...bySupervisor, kind: 'briefing', attendees: [{}, {}] },
      { ...bySupervisor, kind: 'assetCheck', assetId: standby.id, answers: { leaks: 'no' } },
      { ...bySupervisor, kind: 'daywork', lines: [{ label: 'Labourer', qty: 6 }] },
      {
        ...bySupervisor,
        kind: 'diary',
        answers: { labourCount: 1, plantOnSite: 'Standby pump (P-2)' },
      },
    ]);
    expect(await site.defects()).toMatchObject([{ ...byWorker, assetId: site.pump.id }]);
    expect(await site.uploadedFiles()).toEqual([
      ...Array(3).fill('photo'),
      ...Array(6).fill('signature'),
    ]);
    expect(
      await server.rows(
        'select user_id, type, outside_fence from clock_events where project_id = $1 order by position',
        [site.projectId],
      ),
    ).toEqual(
      [site.worker, site.supervisor].flatMap(({ id }) =>
        ['in', 'out'].map((type) => ({ user_id: id, type, outside_fence: false })),
      ),
    );
  },
);
