import { expect, test } from 'vitest';
import { syncCondition } from '~/components/sync/sync-condition';

const WELL = {
  running: false,
  connected: true,
  trouble: null,
  historyProgress: null,
  wrongClock: false,
};
const DONE = { pending: 0, attention: 0, caughtUp: true };

test.each([
  [{}, {}, 'synced'],
  // A routine poll must not make the banner flicker.
  [{ running: true }, {}, 'synced'],
  [{ running: true }, { caughtUp: false }, 'syncing'],
  [{}, { pending: 1 }, 'waiting'],
  [{ historyProgress: 0 }, {}, 'history'],
  [{ trouble: 'internal' }, {}, 'failed'],
  [{ trouble: 'unreachable' }, {}, 'offline'],
  [{ trouble: 'unreachable', onWifi: true }, {}, 'portal'],
  [{ trouble: 'unexpected_reply', connected: false }, {}, 'offline'],
  [{ trouble: 'signed_out', connected: false }, {}, 'offline'],
  [{ connected: false }, { attention: 1 }, 'attention'],
  [{ trouble: 'signed_out', wrongClock: true }, { attention: 1 }, 'password'],
  [{ trouble: 'not_saved', connected: false }, { attention: 1 }, 'storage'],
])('with %o and %o the banner says %s', (status, work, condition) => {
  expect(syncCondition({ ...WELL, ...status }, { ...DONE, ...work })).toBe(condition);
});
