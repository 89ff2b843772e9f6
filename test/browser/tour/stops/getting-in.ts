import type { Stop } from '../visitor';

export const gettingIn: Stop[] = [
  ['sign-in', 'auth.signIn.title'],
  ['language', 'preferences.language.templates', ({ tap }) => tap('preferences.language.current')],
  [
    'sign-in left empty',
    'auth.passwordMissing',
    ({ tap }) => tap('common.close', 'auth.signIn.submit'),
  ],
  ['sign-in refused', 'errors.account_disabled', ({ signIn }) => signIn('disabled')],
  ['forgot password', 'auth.forgot.intro', ({ tap }) => tap('auth.signIn.forgot')],
  ['reset link sent', 'auth.forgot.sentTitle', ({ tap }) => tap('auth.forgot.submit')],
  [
    'no projects',
    'projects.none',
    async ({ signIn, tap }) => {
      await tap('auth.forgot.done');
      await signIn('unassigned');
    },
  ],
  [
    'projects loading',
    'common.loading',
    async ({ page, signIn, tap }) => {
      await tap('me.signOut.action');
      await page.route('**/sync/pull*', () => undefined);
      await signIn('worker');
    },
  ],
  ['projects not loaded', 'projects.notLoaded', ({ setAirplaneMode }) => setAirplaneMode(true)],
  [
    'projects',
    'sync.banner.synced',
    async ({ page, setAirplaneMode }) => {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await setAirplaneMode(false);
    },
  ],
  ['capture', 'capture.forYou.title', ({ open }) => open('Calico Wharf')],
  ['me', 'preferences.title', ({ tap }) => tap('common.tab.me')],
  ['text size', 'preferences.textSize.sample', ({ open }) => open('preferences.textSize.title')],
  [
    'theme',
    'preferences.theme.dark',
    async ({ tap, open }) => {
      await tap('common.close');
      await open('preferences.theme.title');
    },
  ],
  [
    'sign-in with a server to change',
    'auth.server.change',
    async ({ restart, change, tap, see }) => {
      await tap('common.close', 'me.signOut.action');
      await see('auth.signIn.title');
      await change({ asksForServer: true });
      await restart();
    },
  ],
  ['server address', 'auth.server.title', ({ open }) => open('auth.server.change')],
  [
    'server address refused',
    'errors.bad_address',
    async ({ tap, type }) => {
      await type('auth.server.address', '');
      await tap('auth.server.submit');
    },
  ],
];
