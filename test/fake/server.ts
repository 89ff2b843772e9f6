import { randomUUID } from 'node:crypto';
import {
  arrivalOf,
  documentRefusal,
  limits,
  loginSchema,
  sha256Hex,
  viewRefusal,
} from '@toeboard/domain';
import type { ApiClient } from '~/api/client';
import { failAs, Failure } from '~/api/failure';
import type { Device } from '~/device/types';
import { nowIso } from '~/services/ids';
import { DAY, manualClock, MINUTE, type ManualClock } from '../support/manual-clock';
import type { TestServer } from '../support/server';
import { fakeAdmin } from './admin';
import { pull } from './pull';
import {
  accessTo,
  emptyTables,
  findRecord,
  journal,
  latestReceipt,
  userOf,
  type Tables,
} from './tables';
import { admit, copyOf, receive, refuse, type Caller } from './writes';

const LIFE_MS = { access: 15 * MINUTE, refresh: 90 * DAY, handover: 30 * DAY };

function fakeClient(tables: Tables, clock: ManualClock, device: Device): ApiClient {
  function issue(purpose: keyof typeof LIFE_MS, userId: string, parent?: string) {
    const token = randomUUID();
    tables.tokens.set(token, { purpose, userId, parent, untilMs: clock.now() + LIFE_MS[purpose] });
    return token;
  }

  function activeUser(userId: string) {
    const user = userOf(tables, userId);
    if (user.active) return user;
    throw new Failure('account_disabled', {
      handover: { token: issue('handover', userId), userId },
    });
  }

  function liveToken(secret: string, ...purposes: string[]) {
    const token = tables.tokens.get(secret);
    return token && token.untilMs > clock.now() && purposes.includes(token.purpose) ? token : null;
  }

  function callerOf(secret: string, alsoGood = 'access'): Caller {
    const token = liveToken(secret, 'access', alsoGood) ?? refuse('token_expired');
    if (token.parent && !tables.tokens.has(token.parent)) refuse('signed_out');
    const handingOver = token.purpose === 'handover';
    const user = handingOver ? userOf(tables, token.userId) : activeUser(token.userId);
    return { tables, user, handingOver, arrival: arrivalOf(nowIso(device), clock.now()) };
  }

  const hiddenFrom = ({ user }: Caller, { projectId, kind }) =>
    viewRefusal(accessTo(tables, user, projectId), kind);

  return {
    ping: async () => undefined,
    forgot: async () => undefined,
    async login(login) {
      const { email, password } = loginSchema.safeParse(login).data ?? refuse('invalid');
      const account = [...tables.users.values()].find((each) => each.email === email);
      if (account?.password !== password) refuse('wrong_credentials');
      const user = activeUser(account.id);
      const refreshToken = issue('refresh', user.id);
      return { user, refreshToken, accessToken: issue('access', user.id, refreshToken) };
    },
    async refresh(secret) {
      const token = liveToken(secret, 'refresh') ?? refuse('signed_out');
      token.untilMs = clock.now() + LIFE_MS.refresh;
      return issue('access', activeUser(token.userId).id, secret);
    },
    logout: async (secret) => void tables.tokens.delete(secret),

    pull: async (token, query) => pull(tables, callerOf(token).user, query, clock.iso()),
    async send(token, type, bodies) {
      const caller = callerOf(token, 'handover');
      if (bodies.length > limits.listItems) refuse('list_too_long');
      return JSON.parse(JSON.stringify(bodies)).map((body) => receive(caller, type, body));
    },
    async upload(token, { media: { id }, name }) {
      const content = await device.files.read(name).catch(failAs('file_missing'));
      const caller = callerOf(token, 'handover');
      const media = tables.media.get(id) ?? refuse('predecessor_missing');
      admit(caller, media.hash, hiddenFrom(caller, media.owner));
      if (media.authorId !== caller.user.id) refuse('not_author');
      if (sha256Hex(content) !== media.sha256) refuse('file_mismatch');
      if (!media.content) journal(tables);
      media.content = content;
      return { remoteKey: id, receipt: (media.receipt ??= latestReceipt(tables)) };
    },
    async download(token, { of, id, name, signal, onProgress }) {
      const caller = callerOf(token);
      const file = of === 'media' ? tables.media.get(id) : tables.documents.get(id);
      if (!file?.content) refuse(of === 'media' ? 'not_uploaded' : 'not_found');
      const hidden =
        'owner' in file
          ? hiddenFrom(caller, file.owner)
          : documentRefusal(accessTo(tables, caller.user, file.projectId));
      // A phone's downloader gives a status and no code.
      if (hidden) throw new Failure('unexpected_reply');
      if (signal?.aborted) throw new Failure('unreachable');
      await device.files.write(name, file.content).catch(failAs('unreachable'));
      onProgress?.(file.content.length);
    },
    async recordCopy(token, recordId, revision) {
      const caller = callerOf(token);
      const record = findRecord(tables, recordId) ?? refuse('not_found');
      const refusal = hiddenFrom(caller, record);
      if (refusal) refuse(refusal);
      const lost = tables.writes.get(`${record.authorId} ${revision}`)?.code;
      if (lost && record.authorId !== caller.user.id) refuse('not_author');
      return copyOf(tables, record.authorId, revision) || refuse('not_found');
    },
    async reportHeld(token, { writes }) {
      const { user } = callerOf(token, 'handover');
      const decisions = writes.flatMap(({ hash }) => {
        const decision = tables.decisions.get(`${user.id} ${hash}`);
        return decision ? { hash, decision } : [];
      });
      return { decisions };
    },
  };
}

/** The server with its tables in memory. `createLink` makes it delay, drop or refuse. */
export function fakeServer(): TestServer & { tables: Tables } {
  const clock = manualClock();
  const tables = emptyTables();
  return {
    clock,
    tables,
    url: 'https://toeboard.example',
    connect: (device) => fakeClient(tables, clock, device),
    admin: fakeAdmin(tables, clock),
    async backUp() {
      const backup = structuredClone(tables);
      return async () => void Object.assign(tables, structuredClone(backup));
    },
  };
}
