import type { Reply, Request } from '../wire';
import type { World } from '../world';

const ID = /[0-9a-f-]{36,}/g;

function gistOfResult(world: World, { status, code, revision, reference, receipt }) {
  const { answers } = world.ledger;
  const answer = [status, code, reference, receipt].join();
  world.count('answers to writes', answers.has(revision) ? 'a repeat' : (code ?? 'accepted'));
  if (status >= 500) world.violate('crash', `A write was answered with ${code}`);
  if (revision && (answers.get(revision) ?? answer) !== answer)
    world.violate(3, `A write was answered ${answers.get(revision)}, and then ${answer}`);
  if (revision) answers.set(revision, answer);
  return code ?? `#${reference ?? ''}`;
}

const gistOfPage = (page: object) =>
  Object.entries(page)
    .filter(([, value]) => value === true || (Array.isArray(value) && value.length > 0))
    .map(([name, value]) => (value === true ? name : `${name}:${value.length}`));

/** Checks a server's reply, and gives its line of the trace, which holds none of the server's ids. */
export function overhear(
  world: World,
  { method, url }: Request,
  { status, body }: Reply,
  stray: boolean,
): string {
  const call = `${method} ${url.pathname.replace(ID, ':id')} ${status}`;
  if (status >= 500) world.violate('crash', call);
  if (call.includes(':id')) return call;
  const json = JSON.parse(body.toString());
  if (json.code) world.count('refused requests', json.code);
  if (stray && Array.isArray(json)) for (const each of json) world.ledger.strays.add(each.revision);
  if (Array.isArray(json) || json.remoteKey) world.ledger.currentCursors.clear();
  if (json.cursor && !json.more) world.ledger.currentCursors.add(json.cursor);
  const details = Array.isArray(json)
    ? json.map((result) => gistOfResult(world, result))
    : [json.code ?? '', ...gistOfPage(json)];
  return [call, ...details].filter(Boolean).join(' ');
}
