import {
  button,
  confirm,
  dialog,
  expect,
  expectAccessible,
  goTo,
  row,
  rows,
  test,
  tick,
} from './support';
import { holdWorkOnPhone } from './support/arrivals';

test('work from someone taken off a project is taken in or cleared, item by item', async ({
  desk,
  server,
}) => {
  const { projectId, writes, report } = await holdWorkOnPhone(server);

  const page = await desk('admin', `projects/${projectId}`);
  await button(page, 'Take Tomasz Nowak off Calico Wharf').click();
  await confirm(page, 'Take off project');
  await goTo(page, 'Devices');
  await expect(rows(page)).toHaveText([/Pixel 8.*2 unsent · 1 draft.*Needs your decision/]);
  await expectAccessible(page);
  await rows(page).click();

  await expect(row(page, 'Defect')).toContainText('Can only be cleared');
  await expectAccessible(page);
  await button(page, 'Take in').click();
  await confirm(page, 'Take work in');
  await expect(row(page, 'Inspection')).toContainText('To be taken in');
  await tick(page, /^Select Defect/).uncheck();
  await expect(button(page, 'Clear')).toBeDisabled();
  await tick(page, /^Select Defect/).check();
  await button(page, 'Clear').click();
  await expect(dialog(page)).toContainText(/Clear 1 item\?.*lost for good/);
  await confirm(page, 'Clear for good');
  expect(new Set((await (await report()).json()).decisions)).toEqual(
    new Set([
      { hash: writes[0].hash, decision: 'take' },
      { hash: writes[1].hash, decision: 'discard' },
    ]),
  );

  await button(page, 'Sign phone out').click();
  await confirm(page, 'Sign phone out');
  expect((await report()).status).toBe(401);
});
