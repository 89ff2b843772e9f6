import { REQUEST_TIMEOUT_MS, statusOf, type WriteBody } from '@toeboard/domain';
import type { ApiClient } from '~/api/client';
import { Failure, type FailureCode } from '~/api/failure';
import type { Time } from '~/device/types';

const codeOfStatus = {
  401: 'token_expired',
  403: 'not_member',
  409: 'record_changed',
  500: 'internal',
} as const;

export interface Call {
  method: keyof ApiClient;
  args: unknown[];
  atMs: number;
}

export type Fault =
  | { answer: keyof typeof codeOfStatus }
  | { fail: FailureCode }
  /** `after` loses only the reply: the server has acted. */
  | { drop: 'before' | 'after' }
  /** Past 20 s the caller gives up, and the request still arrives. */
  | { delayMs: number }
  /** Runs while the request is on its way. */
  | { meanwhile(): unknown };

interface Scope {
  on?: keyof ApiClient;
  when?(call: Call): boolean;
  times?: number;
}

export const naming = (id: string) => (call: Call) => JSON.stringify(call.args).includes(id);

/** The way between one phone and a server, fake or real, and all that can go wrong on it. */
export function createLink(time: Time) {
  let rules: (Scope & { fault: Fault; times: number })[] = [];
  const wait = (delayMs: number) => new Promise<void>((resolve) => time.after(delayMs, resolve));

  async function misbehave(fault: Fault, { method, args }: Call, deliver: () => Promise<unknown>) {
    if ('fail' in fault) throw new Failure(fault.fail);
    if ('meanwhile' in fault) return Promise.resolve(fault.meanwhile()).then(deliver);
    if ('answer' in fault) {
      const code = codeOfStatus[fault.answer];
      // The server refuses the items of a list one by one.
      if (method !== 'send' || ![403, 409].includes(fault.answer)) throw new Failure(code);
      return (args[2] as WriteBody[]).map(({ id }) => ({ id, status: statusOf(code), code }));
    }
    if ('delayMs' in fault) {
      const reply = wait(fault.delayMs).then(deliver);
      if (fault.delayMs < REQUEST_TIMEOUT_MS) return reply;
      reply.catch(() => undefined);
      await wait(REQUEST_TIMEOUT_MS);
    } else if (fault.drop === 'after') await deliver().catch(() => undefined);
    throw new Failure('unreachable');
  }

  const link = {
    up: true,
    /** Every call that the phone tried. */
    calls: [] as Call[],
    callsTo: (method: keyof ApiClient) => link.calls.filter((call) => call.method === method),

    /** The first rule that fits a call decides. */
    tell(fault: Fault, scope: Scope = {}) {
      rules.push({ times: Infinity, ...scope, fault });
    },
    heal() {
      rules = [];
    },

    carry(api: ApiClient): ApiClient {
      const methods = Object.entries(api).map(([method, deliver]) => [
        method,
        async (...args: unknown[]) => {
          const call = { method: method as keyof ApiClient, args, atMs: time.now() };
          link.calls.push(call);
          if (!link.up) throw new Failure('unreachable');
          const rule = rules.find(
            ({ on = method, when, times }) => times > 0 && on === method && (when?.(call) ?? true),
          );
          if (!rule) return deliver(...args);
          rule.times--;
          return misbehave(rule.fault, call, () => deliver(...args));
        },
      ]);
      return Object.fromEntries(methods);
    },
  };
  return link;
}
