import { setUp } from '@toeboard/server';
import logins from '../../../../dev/logins.json' with { type: 'json' };
import { membershipOf } from '../../support/shell';
import type { Stop } from '../visitor';

/** Plants a fault in drawing the worker's avatar. */
function failOnInitials() {
  const { toUpperCase } = String.prototype;
  String.prototype.toUpperCase = function () {
    if (String(this) === 'TN') throw new Error('A planted fault');
    return toUpperCase.call(this);
  };
}

export const trouble: Stop[] = [
  [
    'offline',
    'sync.banner.pending',
    async ({ arrive, setAirplaneMode, tap, open, type, photograph, see }) => {
      await arrive('worker');
      await setAirplaneMode(true);
      await open('terms.kind.defect');
      await type('defects.form.name', 'Cracked kerb at gate 2');
      await tap('forms.saveDraft');
      await open('terms.kind.defect');
      await type('defects.form.name', 'Loose toeboard on the third lift');
      await photograph('missingToeboard');
      await see('forms.media.photoOf');
      await tap('defects.form.save');
    },
  ],
  ['sync log', 'sync.log.photos', ({ open }) => open('sync.banner.offline')],
  [
    'sign-out warning',
    'me.signOut.stay',
    ({ tap }) => tap('common.back', 'common.tab.me', 'me.signOut.action'),
  ],
  ['sync failure', 'errors.unreachable', ({ tap }) => tap('me.signOut.stay', 'sync.now')],
  [
    'wi-fi sign-in',
    'sync.banner.portal',
    async ({ page, setAirplaneMode }) => {
      await page.route('**/api/**', (route) =>
        route.fulfill({ contentType: 'text/html', body: '' }),
      );
      await setAirplaneMode(false);
    },
  ],
  [
    'password again',
    'auth.again.message',
    async ({ page, server, restart, open }) => {
      await server.rows('update sessions set ended = true');
      await page.unrouteAll();
      await restart();
      await open('sync.banner.password');
    },
  ],
  [
    'refused work',
    'sync.log.kept',
    async ({ server, tap, open, type, see }) => {
      const { by, ...member } = await membershipOf(server, 'worker');
      await setUp.removeMember(server.services, by, member);
      await type('auth.password', logins.worker.password);
      await tap('auth.again.submit');
      await see('projects.title');
      await open('sync.banner.attention');
    },
  ],
  ['draft on a project left behind', 'common.close', ({ open }) => open('sync.log.view')],
  [
    'crash',
    'common.crash.message',
    async ({ page, tap, open }) => {
      await tap('common.close', 'common.back');
      await open('Moss Lane');
      await page.evaluate(failOnInitials);
      await tap('common.tab.me');
    },
  ],
  [
    'blocked',
    'auth.blocked.held',
    async ({ server, restart }) => {
      const { by, userId } = await membershipOf(server, 'worker');
      await setUp.disablePerson(server.services, by, userId);
      await restart();
    },
  ],
  [
    'unreadable storage',
    'common.cannotStart',
    async ({ page, restart }) => {
      await page.addInitScript(() => {
        IDBDatabase.prototype.transaction = () => {
          throw new Error('The disk is not ready');
        };
      });
      await restart();
    },
  ],
];
