import { hash } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import type { Tampering } from '../simulation/handset';
import { runSeed } from '../simulation/run';
import { openStage } from '../simulation/stage';
import { MINUTE } from '../support/manual-clock';

const MOST_SEEDS = 30;

const stage = await openStage();
afterAll(() => stage.close());

const inApi = (changes): Tampering => ({ api: (api) => ({ ...api, ...changes(api) }) });
const inDevice = (changes): Tampering => ({ device: (real) => ({ ...real, ...changes(real) }) });

const inPages = (changes) =>
  inApi((api) => ({
    pull: (...call) => api.pull(...call).then((page) => ({ ...page, ...changes(page) })),
  }));

const inBodies = (changes) =>
  inApi((api) => ({
    send: (token, type, bodies) =>
      api.send(
        token,
        type,
        bodies.map((body) => ({ ...body, ...changes(body, type) })),
      ),
  }));

// Its name sorts last, so it runs after the triggers that would refuse it.
const inTrigger = (event: string, statement: string) => ({
  sql: `create function planted() returns trigger language plpgsql
          as $$ begin ${statement}; return new; end $$;
        create trigger zz_planted before ${event} for each row execute function planted()`,
});

function savesLate({ storage, files, time }) {
  const multiSet = async (rows) => {
    if (!rows[0][0].includes('/item/')) return storage.multiSet(rows);
    time.after(MINUTE, () => void storage.multiSet(rows).catch(() => undefined));
  };
  const move = async (from, to) => to.includes('/mirror/') || files.move(from, to);
  return { storage: { ...storage, multiSet }, files: { ...files, move } };
}

function renamesRetries() {
  const tries = new Map();
  return ({ id }, type) => {
    tries.set(id, (tries.get(id) ?? 0) + 1);
    const renamed = hash('md5', id + tries.get(id)).slice(0, 8) + id.slice(8);
    return type === 'clockEvent' && tries.get(id) > 1 && { id: renamed };
  };
}

function keepsFirstUsersToken(api) {
  let first;
  return {
    logout: async () => undefined,
    send: (token, ...rest) => api.send((first ??= token), ...rest),
  };
}

const bugs: [promise: number, bug: string, planting: Tampering & { sql?: string }][] = [
  [1, 'storage says "saved" before it writes', inDevice(savesLate)],
  [
    1,
    'a launch clears the photos of unsent work',
    inDevice(({ files }) => ({
      files: {
        ...files,
        list: async (folder) => {
          if (folder.endsWith('/own')) await files.removeFolder(folder);
          return files.list(folder);
        },
      },
    })),
  ],
  [
    2,
    'a failed upload counts as done',
    inApi((api) => ({
      upload: (...call) => api.upload(...call).catch(() => ({ remoteKey: '', receipt: '' })),
    })),
  ],
  [
    2,
    'the server notes the wrong key for a file',
    inTrigger('update on media', `new.remote_key = new.remote_key || 'x'`),
  ],
  [3, 'a retry gets a new id', inBodies(renamesRetries())],
  [3, 'the server forgets what it answered', inTrigger('insert on writes', 'new.reference = null')],
  [
    4,
    'the app gives up after two tries',
    inDevice(({ time }) => ({
      time: {
        ...time,
        after: (ms, run) => (ms >= 2 * MINUTE ? () => undefined : time.after(ms, run)),
      },
    })),
  ],
  [
    4,
    'the server refuses work for no good reason',
    inBodies((_, type) => type === 'defect' && { severity: 'dire' }),
  ],
  [5, 'a pull misses a change', inPages(({ records }) => ({ records: records.slice(0, 3) }))],
  [5, 'what has left a project stays on the phone', inPages(() => ({ removals: [] }))],
  [5, 'a change of access clears nothing', inPages(() => ({ resetProjectIds: [] }))],
  [
    6,
    'approving alters the content',
    inTrigger(
      'update on records',
      `if new.status = 'approved' then new.content = replace(new.content, '[mark', '[was'); end if`,
    ),
  ],
  [6, 'losing copies are dropped', inTrigger('update on records', `new.losing_revisions = '{}'`)],
  [7, 'a shared phone keeps its first user’s token', inApi(keepsFirstUsersToken)],
  [8, 'the phone ignores a restore', inPages(() => ({ restored: false }))],
  [8, 'resent work counts as new', inBodies(() => ({ voucher: undefined }))],
];

test.each(bugs)('the check of promise %i notices when %s', async (promise, _, { sql, ...bug }) => {
  const { pool } = stage.backend;
  await pool.query(`drop function if exists planted cascade; ${sql ?? ''}`);
  const broken = new Set();
  for (let seed = 1; seed <= MOST_SEEDS && !broken.has(promise); seed++) {
    for (const violation of (await runSeed(stage, seed, bug)).violations)
      broken.add(violation.promise);
  }
  expect([...broken]).toContain(promise);
});
