// Times exports on the production build, and a phone's polls meanwhile. See docs/exports.md.
import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { sha256Hex } from '@toeboard/domain';
import getPort from 'get-port';
import sharp from 'sharp';
import { updateListings } from '../../src/listings/follow';
import { startServer } from '../harness';

const times = (count: number, make) => Array.from({ length: count }, (_, index) => make(index));

/** Projects of 10,000 and 100,000 records with 40 answers, and one of 201 with 300 photos. */
async function fill({ app, pool, setUp }) {
  const by = { orgId: (await setUp.createOrganisation({ name: 'Acme' })).id, id: null };
  const login = { email: 'sam@acme.example', password: randomUUID() };
  const { id: userId } = await setUp.addPerson(by, { ...login, name: 'Sam', role: 'supervisor' });
  const typeOf = (index: number) => ['yesNoNa', 'yesNoNa', 'number', 'text'][index % 4];
  const fields = times(41, (index) => ({
    key: `q${index}`,
    label: `Question ${index}`,
    type: index === 40 ? 'photo' : typeOf(index),
    required: false,
  }));
  const template = await setUp.publishTemplate(by, { kind: 'inspection', title: 'Walk', fields });
  const { accessToken } = (
    await app.inject({ method: 'POST', url: '/auth/login', payload: login })
  ).json();
  const post = async (url: string, payload) => {
    const reply = await app.inject({
      method: 'POST',
      url,
      payload,
      headers: { authorization: `Bearer ${accessToken}` },
    });
    if (reply.statusCode !== 200) throw new Error(reply.body);
  };
  async function addProject(code: string) {
    const { id } = await setUp.createProject(by, {
      code,
      name: code,
      siteLat: 53,
      siteLng: -2,
      timeZone: 'Europe/London',
    });
    await setUp.setMember(by, { projectId: id, userId });
    return id;
  }
  let made = 0;
  function record(projectId: string, media = []) {
    const at = new Date(Date.now() - (made += 1) * 300_000).toISOString();
    const values = {
      yesNoNa: 'yes',
      number: made % 977,
      text: `Checked bay ${made} and found it in good order`,
    };
    const answers = Object.fromEntries(
      fields.map(({ key, type }) => [key, values[type] ?? media.map(({ id }) => id)]),
    );
    return {
      id: randomUUID(),
      projectId,
      kind: 'inspection',
      templateId: template.id,
      templateVersion: 1,
      createdAt: at,
      updatedAt: at,
      answers,
      media,
    };
  }

  const [small, large, pictured] = [
    await addProject('small'),
    await addProject('large'),
    await addProject('pictured'),
  ];
  for (const projectId of [...times(50, () => small), ...times(500, () => large)]) {
    await post(
      '/records',
      times(200, () => record(projectId)),
    );
  }
  const noise = { type: 'gaussian' as const, mean: 128, sigma: 9 };
  const photo = await sharp({
    create: { width: 1600, height: 1200, channels: 3, background: 'grey', noise },
  })
    .jpeg()
    .toBuffer();
  const file = { kind: 'photo', mime: 'image/jpeg', bytes: photo.length, sha256: sha256Hex(photo) };
  const albums = times(201, (index) =>
    record(
      pictured,
      times(index ? 1 : 100, () => ({ ...file, id: randomUUID() })),
    ),
  );
  for (const album of albums) {
    await post('/records', album);
    for (const { id } of album.media) {
      const form = new FormData();
      Object.entries({ id, ownerId: album.id, file: new Blob([photo]) }).forEach((part) =>
        form.append(...part),
      );
      await post('/media', form);
    }
  }
  await updateListings(pool, by.orgId);
  await pool.query('vacuum analyze');

  const poller = { email: 'wendy@acme.example', password: randomUUID() };
  const { id } = await setUp.addPerson(by, { ...poller, name: 'Wendy', role: 'worker' });
  await setUp.setMember(by, { projectId: pictured, userId: id });
  const heavy = {
    'XLSX, 10,000': [`/projects/${small}/records.xlsx`],
    [`PDF, 100 photos of ${photo.length >> 10} kB`]: [`/records/${albums[0].id}/pdf`],
    'Audit pack, 201 records': [`/projects/${pictured}/audit-pack.zip`],
  };
  const jobs = {
    Idle: [],
    'CSV, 10,000': [`/projects/${small}/records.csv`],
    'CSV, 100,000': [`/projects/${large}/records.csv`],
    ...heavy,
    'Those three at once': Object.values(heavy).flat(),
  };
  return { login, poller, jobs };
}

const REPORT_USAGE =
  'data:text/javascript,process.on("message",()=>process.send(process.resourceUsage()))';

/** Each measurement has a process of its own, so that the peak memory is its own. */
async function measure({ databaseUrl, folder, mail }, { login, poller }, paths: string[]) {
  const port = await getPort({ host: '127.0.0.1' });
  const child = fork(new URL('../../dist/main.js', import.meta.url), {
    execArgv: ['--import', REPORT_USAGE],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    env: {
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: `${port}`,
      PUBLIC_URL: 'https://toeboard.example',
      TRUSTED_PROXY: 'loopback',
      FILES_DIR: folder,
      SMTP_URL: mail.url,
      MAIL_FROM: 'toeboard@acme.example',
    },
  });
  const usage = async () => child.send('usage') && (await once(child, 'message'))[0];
  async function call(path: string, token = '', body?: object) {
    const headers = {
      authorization: `Bearer ${token}`,
      'x-forwarded-proto': 'https',
      'content-type': 'application/json',
    };
    const reply = await fetch(`http://127.0.0.1:${port}${path}`, {
      headers,
      ...(body && { method: 'POST', body: JSON.stringify(body) }),
    });
    if (!reply.ok) throw new Error(await reply.text());
    return reply;
  }
  const tokenOf = async (who) => (await (await call('/auth/login', '', who)).json()).accessToken;
  try {
    while (child.exitCode === null && !(await call('/health/ready').catch(() => null)))
      await sleep(200);
    const [desk, phone] = [await tokenOf(login), await tokenOf(poller)];
    let page = { cursor: '', more: true };
    const poll = async () =>
      (page = await (
        await call(`/sync/pull${page.cursor && `?since=${encodeURIComponent(page.cursor)}`}`, phone)
      ).json());
    for (let turn = 0; page.more || turn < 50; turn++) await poll();

    const [before, start, polls] = [await usage(), performance.now(), []];
    let [bytes, end] = [0, 0];
    const read = async (path: string) => {
      for await (const chunk of (await call(path, desk)).body) bytes += chunk.length;
    };
    async function keepPolling() {
      while (!end) {
        const asked = performance.now();
        await poll();
        polls.push(performance.now() - asked);
        await sleep(20);
      }
    }
    const work = paths.length > 0 ? Promise.all(paths.map(read)) : sleep(5_000);
    await Promise.all([work.finally(() => (end = performance.now())), keepPolling()]);
    const after = await usage();
    const cpuOf = ({ userCPUTime, systemCPUTime }) => (userCPUTime + systemCPUTime) / 1e6;
    polls.sort((a, b) => a - b);
    return {
      seconds: ((end - start) / 1000).toFixed(1),
      'CPU seconds': (cpuOf(after) - cpuOf(before)).toFixed(1),
      MB: (bytes / 2 ** 20).toFixed(1),
      'peak MB': after.maxRSS >> 10,
      'poll ms: median, p99': [0.5, 0.99]
        .map((share) => Math.round(polls[Math.floor(polls.length * share)]))
        .join(', '),
    };
  } finally {
    child.kill('SIGKILL');
  }
}

const server = await startServer();
try {
  const { jobs, ...people } = await fill(server);
  const results = {};
  for (const [name, paths] of Object.entries(jobs))
    results[name] = await measure(server, people, paths);
  console.table(results);
} finally {
  await server.close();
}
