import { setUp } from '@toeboard/server';
import { templatePlans } from '../../../../dev/demo/templates';
import { membershipOf } from '../../support/shell';
import type { Stop } from '../visitor';

export const plant: Stop[] = [
  [
    'due work',
    'readiness.due.title',
    async ({ page, server, arrive, see }) => {
      const { by } = await membershipOf(server, 'supervisor');
      const weekly = { ...templatePlans.Excavator, title: 'Excavator weekly check' };
      await setUp.publishTemplate(server.services, by, weekly);
      await arrive('supervisor');
      await page.goto('/due');
      await see('terms.assetStatus.doNotUse');
    },
  ],
  [
    'scanner',
    'assets.aim',
    async ({ tap, open }) => {
      await tap('common.back');
      await open('terms.kind.assetCheck');
    },
  ],
  ['near tag', 'assets.near.title', ({ scan }) => scan('012345')],
  ['unknown tag', 'assets.unknown.title', ({ scan }) => scan('HIRE-42')],
  [
    'add plant',
    'readiness.add.nameInvalid',
    ({ tap }) => tap('readiness.add.open', 'readiness.add.confirm'),
  ],
  [
    'do not use',
    'readiness.advice.doNotUse',
    async ({ scan, tap }) => {
      await tap('common.close');
      await scan('HD-114');
    },
  ],
  [
    'return to service',
    'readiness.return.title',
    async ({ tap, type }) => {
      await tap('readiness.return.action');
      await type('readiness.return.note', 'New pads. It holds on the ramp.');
    },
  ],
  ['back in service', 'readiness.advice.checkDue', ({ tap }) => tap('readiness.return.confirm')],
  [
    'asset check',
    'Are the tyres',
    async ({ tap, answer }) => {
      await tap('readiness.check');
      await answer('Are the tyres', 'terms.answer.yes');
    },
  ],
  [
    'defect prompt',
    'assets.failed.title',
    ({ answer }) => answer('Do the brakes', 'terms.answer.no'),
  ],
  ['critical item', 'readiness.criticalItem.title', ({ tap }) => tap('assets.failed.later')],
  ['defect from a check', 'defects.form.description', ({ tap }) => tap('assets.failed.raise')],
  [
    'scanner denied',
    'forms.denied.scanning.message',
    async ({ restart, deny, open }) => {
      await deny('camera');
      await restart();
      await open('terms.kind.assetCheck');
    },
  ],
  [
    'which check',
    'assets.whichCheck',
    async ({ tap, open, search }) => {
      await search('12345');
      await open('13-tonne tracked excavator');
      await tap('readiness.check');
    },
  ],
];
