import { downloadFrom, readPdf } from './console/support/downloads';
import { expect, test } from './support';
import { goBack, openCard, syncInPlace } from './support/browsing';
import { button, openTile, textbox } from './support/filling';

test('a PDF is shared once the work has synced, and the phone says why when it cannot be', async ({
  phone,
}) => {
  const worker = await phone();
  const { page } = worker;
  const share = () => button(page, 'Share PDF').click();
  await worker.signIn('worker');
  await button(page, /Calico Wharf/).click();

  await page.route('**/defects', (route) => route.abort());
  await openTile(page, 'Defect');
  await textbox(page, 'Title').fill('Gate hinge sheared');
  await button(page, 'Raise defect').click();
  await openCard(page, 'Gate hinge sheared');
  await share();
  await expect(page.getByText('This has not synced yet')).toBeVisible();

  await page.unroute('**/defects');
  await syncInPlace(worker);
  await page.getByRole('heading', { name: /^Defect #\d+/ }).waitFor();
  const defect = await downloadFrom(page, share);
  expect(defect.name).toMatch(/^hl-214-defect-\d+\.pdf$/);
  expect((await readPdf(defect.content)).text).toMatch(/Gate hinge sheared.*Tomasz Nowak/);

  await goBack(page);
  await page.getByPlaceholder('Search records').fill('footing');
  await openCard(page, /^(?=.*Daywork).*uncharted brick footing/);
  await worker.setAirplaneMode(true);
  await share();
  await expect(page.getByText('The server makes the PDF')).toBeVisible();

  await worker.setAirplaneMode(false);
  await page.route('**/pdf', (route) => route.fulfill({ body: '<html>Site Wi-Fi</html>' }), {
    times: 1,
  });
  await share();
  await expect(page.getByText('Something other than your Toeboard server answered')).toBeVisible();
  expect((await readPdf((await downloadFrom(page, share)).content)).text).toContain('SI-018');
});
