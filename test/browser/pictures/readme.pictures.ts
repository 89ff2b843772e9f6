import { card, test } from '../console/support';
import { visitorWith } from '../tour/visitor';
import { savePicture } from './save-picture';

test('the README', async ({ phone, desk, server }) => {
  const worker = visitorWith(await phone({ viewport: { width: 390, height: 800 } }), server, 'en');
  const shoot = (page = worker.page) => page.screenshot({ animations: 'disabled' });

  await worker.arrive('worker');
  const capture = await shoot();
  await worker.open('terms.kind.assetCheck');
  await worker.see('assets.aim');
  await worker.scan('HD-114');
  await worker.see('readiness.advice.doNotUse');

  const office = await desk('supervisor');
  await card(office, 'Due and out of use').getByRole('link').nth(1).waitFor();
  await office.mouse.move(0, 0);
  await savePicture('toeboard', [capture, await shoot(), await shoot(office)]);
});
