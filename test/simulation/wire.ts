import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import axios from 'axios';
import { MINUTE, SECOND } from '../support/manual-clock';
import type { Chance } from './chance';
import { overhear } from './checks/replies';
import type { World } from './world';

export interface Request {
  method: string;
  url: URL;
  headers: Record<string, string>;
  data?: string | FormData;
  signal: AbortSignal;
}

export interface Reply {
  status: number;
  body: Buffer;
}

/** What becomes of one request. */
interface Trip {
  /** When it reaches a server. The phone can hear only the first answer. */
  arrivalsMs: number[];
  /** How many copies arrive at the same moment. */
  copies: number;
  replyMs: number;
  /** What the phone hears in place of the reply, if there was one. Null breaks the connection. */
  heard(reply: Reply): Reply | null;
}

const page = (status: number) => () => ({ status, body: Buffer.from('<html>Not us</html>') });
const broken = (chance: Chance) =>
  chance.oneIn(2) ? { heard: () => null } : { replyMs: Infinity };

const faults: Record<string, (chance: Chance) => Partial<Trip>> = {
  'lost request': (chance) => ({ arrivalsMs: [], ...broken(chance) }),
  'lost reply': broken,
  'late request': (chance) => ({ arrivalsMs: [chance.between(5 * SECOND, 2 * MINUTE)] }),
  'late reply': (chance) => ({ replyMs: chance.between(5 * SECOND, 30 * SECOND) }),
  'request repeated later': (chance) => ({ arrivalsMs: [50, chance.between(100, 5 * MINUTE)] }),
  'request repeated at once': () => ({ copies: 2 }),
  'reply cut short': () => ({
    heard: ({ status, body }) => ({ status, body: body.subarray(0, body.length >> 1) }),
  }),
  'proxy error': (chance) => ({ heard: page(502), ...(chance.oneIn(2) && { arrivalsMs: [] }) }),
  'Wi-Fi sign-in page': (chance) => ({
    arrivalsMs: [],
    heard: page(chance.pick([200, 302, 401, 403, 511])),
  }),
  'no signal': () => ({ arrivalsMs: [], heard: () => null }),
};

const anyFault = (oneIn: number) => (chance: Chance) =>
  chance.oneIn(oneIn) ? chance.pick(Object.keys(faults)) : null;

/** Each kind of signal picks a request's fault, if any. */
const signals = {
  perfect: () => null,
  good: anyFault(16),
  poor: anyFault(2),
  portal: () => 'Wi-Fi sign-in page',
  none: () => 'no signal',
};

export type Signal = keyof typeof signals;

async function encode({ headers, data }: Request) {
  if (!(data instanceof FormData)) return { headers, body: data };
  const form = new Response(data);
  return {
    headers: { ...headers, 'Content-Type': form.headers.get('content-type') },
    body: Buffer.from(await form.arrayBuffer()),
  };
}

async function callServer({ stage }: World, serverUrl: string, request: Request): Promise<Reply> {
  const { method, url } = request;
  const { headers, body } = await encode(request);
  const options = { method, headers, agent: stage.agent };
  const call = httpRequest(serverUrl + url.pathname + url.search, options).end(body);
  const [response] = await once(call, 'response');
  const chunks = [];
  await once(
    response.on('data', (chunk) => chunks.push(chunk)),
    'end',
  );
  return { status: response.statusCode, body: Buffer.concat(chunks) };
}

/**
 * The way from one phone's HTTP client to the servers. A request travels on the simulated clock,
 * which stands still while a server answers. So the seed alone decides the order of everything.
 */
export function createWire(world: World, name: string, chance: Chance) {
  const { clock, stage, ledger } = world;

  async function arrive(request: Request, copies: number, stray: boolean) {
    const first = chance.between(0, stage.urls.length - 1);
    const calls = Array.from({ length: copies }, (_, copy) =>
      callServer(world, stage.urls[(first + copy) % stage.urls.length], request),
    );
    // Which copy a server takes first is not ours to decide, so they are sorted by outcome.
    const answers = (await Promise.all(calls))
      .map((reply) => ({ reply, gist: overhear(world, request, reply, stray) }))
      .sort((a, b) => a.gist.localeCompare(b.gist));
    for (const { gist } of answers) world.trace(`${name} ${gist}`);
    return answers[0].reply;
  }

  function plan(): Trip {
    const fault = signals[wire.signal](chance);
    const lagMs = () => (wire.signal === 'perfect' ? 10 : chance.between(20, 600));
    world.count('traffic', 'requests');
    if (fault) world.count('faults', fault);
    if (fault) world.trace(`${name} meets: ${fault}`);
    const usual = { arrivalsMs: [lagMs()], copies: 1, replyMs: lagMs(), heard: (reply) => reply };
    return { ...usual, ...(fault && faults[fault](chance)) };
  }

  const carry = (request: Request) =>
    new Promise<Reply>((resolve, reject) => {
      const { arrivalsMs, copies, replyMs, heard } = plan();
      const restoresBefore = ledger.restores.length;
      const fail = () => reject(new Error('Network request failed'));
      request.signal.addEventListener('abort', fail);
      function answer(reply?: Reply) {
        if (replyMs === Infinity) return;
        const result = heard(reply);
        clock.after(replyMs, () => (result ? resolve(result) : fail()));
      }
      if (arrivalsMs.length === 0) answer();
      for (const [index, delayMs] of arrivalsMs.entries()) {
        clock.after(delayMs, async () => {
          const reply = await arrive(request, copies, ledger.restores.length > restoresBefore);
          if (index === 0) answer(reply);
        });
      }
    });

  const wire = {
    signal: 'perfect' as Signal,

    /** For axios, in place of the phone's XMLHttpRequest. */
    async adapter(config) {
      const { method, data, signal } = config;
      const url = new URL(axios.getUri(config));
      const reply = await carry({ method, url, data, signal, headers: config.headers.toJSON() });
      return { status: reply.status, data: reply.body.toString(), headers: {}, config };
    },

    /** For the phone's downloader. */
    async fetch(url: string, { headers, signal }) {
      const { status, body } = await carry({ method: 'get', url: new URL(url), headers, signal });
      return { status, body: [body] };
    },
  };
  return wire;
}
