import { mkdtemp } from 'node:fs/promises';
import path from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { test as base } from '../support';
import { expectAllSynced, openTab, syncInPlace } from '../support/browsing';
import { option, startTemplate as openForm } from '../support/filling';
import { signInOn } from '../support/phone';
import { thisRun } from '../support/server';
import {
  act,
  addQuestion,
  button,
  chooseFiles,
  confirm,
  DESK,
  dialog,
  expect,
  expectAccessible,
  fileOf,
  fill,
  goTo,
  link,
  row,
  rows,
  startTemplate,
  textbox,
  tick,
  watchForFaults,
} from './support';
import { createTrustingProfile } from './support/authority';
import { downloadFrom, readPdf } from './support/downloads';
import { startProduction } from './support/production';

const person = (name: string) => ({
  name,
  email: `${name.split(' ')[0].toLowerCase()}@fenwick.example`,
  password: crypto.randomUUID(),
});
const [admin, supervisor, worker] = ['Ada Fenwick', 'Bilal Shah', 'Cora Lind'].map(person);
const FORM = { kind: 'form', title: 'Permit to dig' };

const scratch = () => mkdtemp(path.join(thisRun().folder, 'production-'));

const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await startProduction(await scratch());
      try {
        await server.listening;
        await use(server);
      } finally {
        await server.close();
      }
    },
    { timeout: 120_000 },
  ],

  async office({ server, launchOptions, channel }, use) {
    const profile = await createTrustingProfile(await scratch(), server.root);
    const context = await chromium.launchPersistentContext(profile, {
      ...launchOptions,
      channel,
      viewport: DESK,
    });
    const faults = await watchForFaults(context);
    await use(await context.newPage());
    await context.close();
    expect(faults).toEqual([]);
  },
});

async function choosePassword(office: Page, address: string, password: string) {
  const page = await office.context().newPage();
  await page.goto(address);
  await fill(page, { 'New password': password, 'Type it again': password });
  await button(page, 'Save password').click();
  await expect(page.getByRole('heading')).toHaveText('Password saved');
  await page.close();
}

async function submitPermit(page: Page, where: string) {
  await openForm(page, FORM);
  await textbox(page, 'Where will you dig?').fill(where);
  await option(page, 'Are services marked?', 'Yes').click();
  await button(page, 'Submit').click();
  await expect(page.getByRole('tab', { name: 'Capture' })).toBeVisible();
}

test(
  'a company starts from nothing, in production',
  { tag: '@console' },
  async ({ server, office, phone, page: untrusting }) => {
    test.slow();

    await test.step('only a browser that trusts the test authority gets in', async () => {
      await expect(untrusting.goto(server.url)).rejects.toThrow('ERR_CERT_AUTHORITY_INVALID');
      const headers = (await office.goto(server.url))!.headers();
      expect(headers['strict-transport-security']).toContain('max-age=');
      expect(headers['content-security-policy']).toContain("script-src 'self';");
    });

    await test.step('create the organisation', async () => {
      const printed = await server.operate(
        'create-organisation',
        '--name=Fenwick Groundworks',
        `--admin-name=${admin.name}`,
        `--admin-email=${admin.email}`,
      );
      await choosePassword(office, /https:\S+/.exec(printed)![0], admin.password);
      await signInOn(office, admin);
      await expect(office.getByRole('heading', { name: '0 of 4 done' })).toBeVisible();
      expect(await office.context().cookies()).toMatchObject([{ secure: true, httpOnly: true }]);
      await expectAccessible(office);
    });

    await test.step('invite a supervisor and a worker', async () => {
      for (const [role, { name, email }] of Object.entries({
        Supervisor: supervisor,
        Worker: worker,
      })) {
        await button(office, 'Invite person').click();
        await fill(dialog(office), { 'Full name': name, Email: email });
        await office.getByRole('radio', { name: role }).check();
        await confirm(office, 'Invite');
      }
      expect((await server.mail.nextTo(supervisor.email)).links[0]).toContain(server.url);
    });

    await test.step('create a project', async () => {
      await button(office, 'New project').click();
      await fill(dialog(office), {
        Name: 'Ouse Bridge',
        Code: 'FG-1',
        'Site position': '53.9576, -1.0839',
      });
      await confirm(office, 'Create project');
      await button(office, 'Add members').click();
      for (const name of [supervisor.name, worker.name, 'Approve records'])
        await tick(office, name).check();
      await confirm(office, 'Add');
      await expect(rows(office)).toHaveCount(2);
    });

    await test.step('publish a template and a document', async () => {
      await goTo(office, 'Templates');
      await startTemplate(office, 'Form', FORM.title);
      await addQuestion(office, 'Text', 'Where will you dig?');
      await addQuestion(office, 'Yes/No', 'Are services marked?');
      await button(office, 'Publish').click();
      await confirm(office, 'Publish version 1');

      await goTo(office, 'Documents');
      await button(office, 'Upload files').click();
      await chooseFiles(
        office,
        'Choose files',
        fileOf('Site rules.txt', 'Hard hats at all times.'),
      );
      await confirm(office, 'Upload 1 file');
      await expect(row(office, 'Site rules.txt')).toBeVisible();
    });

    await test.step('import assets', async () => {
      await goTo(office, 'Assets');
      await link(office, 'Import').click();
      await chooseFiles(
        office,
        'Choose a file',
        fileOf('plant.csv', 'Tag,Name,Type\n007,Mini digger,Excavator\n008,Wacker,Compactor\n'),
      );
      await button(office, 'Add 2 assets').click();
      await link(office, 'View assets').click();
      await expect(rows(office)).toHaveText([/Mini digger.*007Ouse Bridge/, /Wacker.*008/]);
    });

    const site = await phone();
    await test.step('the worker sets a password from the mail, and submits the form', async () => {
      await choosePassword(
        office,
        (await server.mail.nextTo(worker.email)).links[0],
        worker.password,
      );
      await site.signIn(worker);
      await button(site.page, /^Ouse Bridge/).click();
      await openTab(site.page, 'Documents');
      await expect(site.page.getByText('Site rules.txt')).toBeVisible();
      await openTab(site.page, 'Capture');
      await submitPermit(site.page, 'North abutment');
      await expectAllSynced(site.page);
      await expect(async () => {
        await office.goto(`${server.url}/console/records`);
        await expect(rows(office)).toHaveText([/Permit to dig.*North abutment.*Cora Lind/], {
          timeout: 3_000,
        });
      }).toPass({ timeout: 30_000 });
    });

    await test.step('the admin turns a module off, and its tile goes', async () => {
      await expect(button(site.page, /^Clock/)).toBeVisible();
      await goTo(office, 'Organisation');
      await office.getByRole('switch', { name: 'Clock' }).click();
      await confirm(office, 'Turn off');
      await syncInPlace(site);
      await expect(button(site.page, /^Clock/)).toBeHidden();
      await expect(button(site.page, /^Inspection\/Form/)).toBeVisible();
      await expectAllSynced(site.page);
    });

    await test.step('the admin disables the worker, and takes their unsent work in', async () => {
      await site.setAirplaneMode(true);
      await submitPermit(site.page, 'South abutment');
      await goTo(office, 'People');
      await act(office, worker.name, 'Disable account');
      await confirm(office, 'Disable account');

      const reported = site.page.waitForResponse(
        (reply) => reply.url().endsWith('/sync/held') && reply.ok(),
      );
      await site.setAirplaneMode(false);
      await expect(site.page.getByText('1 unsynced item is kept')).toBeVisible();
      await reported;

      await goTo(office, 'Devices');
      await row(office, 'Needs your decision').click();
      await button(office, 'Take in').click();
      await confirm(office, 'Take work in');
      await button(site.page, 'Check again').click();
      await expect(site.page.getByText('No unsynced work is left')).toBeVisible();

      await goTo(office, 'Records');
      await expect(row(office, 'South abutment')).toContainText(/Cora Lind.*Taken in/);
      await expect(rows(office)).toHaveCount(2);
    });

    await test.step('the build’s own thread and fonts print that work', async () => {
      await row(office, 'South abutment').click();
      const { content } = await downloadFrom(office, () => button(office, 'Download PDF').click());
      expect((await readPdf(content)).text).toMatch(/Taken in by an admin.*South abutment/);
    });
  },
);
