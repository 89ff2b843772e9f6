import { callers } from './callers';
import { parametersOf, type Request } from './routes';
import type { Row } from './rules';
import type { World } from './world';

/** Every file in rows/ exports `rows`, and is found without being listed. */
export const table = Object.values(
  import.meta.glob<Row[]>('./rows/*.ts', { eager: true, import: 'rows' }),
).flat();

export const SIGN_OUT = 'DELETE /admin/session';

export const isRead = (route: string) => route.startsWith('GET ');

/** An error code, or `ok`. */
export function expectedAnswer([route, { takes, needs = [], except }]: Row, name: string) {
  const { shows, barred, barredFromChanges, lacks } = callers[name];
  if (except?.[name]) return except[name];
  if (!takes) return 'ok';
  if (!takes.includes(shows)) return takes.includes('token') ? 'token_expired' : 'signed_out';
  const refusals = [barred, !isRead(route) && barredFromChanges];
  return [...refusals, ...needs.map((need) => lacks?.[need])].find(Boolean) ?? 'ok';
}

export async function requestOf([route, , make]: Row, world: World): Promise<Request> {
  const request = (await make?.(world)) ?? {};
  const params = parametersOf(route).map((key) => [key, request.params[key]]);
  return { ...request, params: Object.fromEntries(params) };
}

/** Callers whose entry changes nothing, least trusted first. */
const RIGHTFUL = [
  'a supervisor with grants, by token',
  'a supervisor with grants, by cookie',
  'an admin',
];

export const rightfulCaller = (row: Row) =>
  RIGHTFUL.find((name) => expectedAnswer(row, name) === 'ok');

/** Gives the headers of someone whom a row lets in. Those who sign out get a sign-in of their own. */
export function rightfulHeaders(world: World) {
  const entered = {};
  return (row: Row) => {
    const name = rightfulCaller(row);
    const enter = () => callers[name].enter(world);
    return row[0] === SIGN_OUT ? enter() : (entered[name] ??= enter());
  };
}
