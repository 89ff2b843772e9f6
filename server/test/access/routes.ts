import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { fileURLToPath } from 'node:url';
import { storableText } from '@toeboard/domain';
import { UPLOAD_TYPE } from '@toeboard/domain/admin';
import type { RouteOptions } from 'fastify';
import { serverForFile } from '../support';

/** What a caller gives to a route. A `body` is JSON, a `file` is the raw body, and a `form` is multipart. */
export interface Request {
  params?: object;
  query?: object;
  body?: unknown;
  file?: string | Buffer;
  form?: Record<string, string | Blob>;
}

/** A server for one test file, and all that it registered, under names such as `GET /media/:id`. */
export async function serverWithRoutes(options = {}) {
  const routes = new Map<string, RouteOptions>();
  const watch = ({ fastify }) =>
    fastify.addHook('onRoute', (route) => {
      for (const method of [route.method].flat()) routes.set(`${method} ${route.url}`, route);
    });
  subscribe('fastify.initialization', watch);
  // Any folder with an index.html turns the console's routes on.
  const consoleDir = fileURLToPath(new URL('../../../console', import.meta.url));
  const server = await serverForFile({ ...options, settings: { consoleDir } });
  unsubscribe('fastify.initialization', watch);
  return { server, routes };
}

const PARAMETER = /:(\w+)|\*/g;

export const parametersOf = (route: string) =>
  [...route.matchAll(PARAMETER)].map(([, key = '*']) => key);

const escaped = (value: unknown) =>
  encodeURIComponent(storableText(typeof value === 'object' ? JSON.stringify(value) : `${value}`));

function contentOf({ body, file, form }: Request) {
  if (file !== undefined) return { payload: file, type: UPLOAD_TYPE };
  if (body !== undefined) return { payload: JSON.stringify(body), type: 'application/json' };
  if (!form) return {};
  const payload = new FormData();
  for (const [name, value] of Object.entries(form)) {
    payload.append(name, value instanceof Blob ? value : decodeURIComponent(escaped(value)));
  }
  return { payload };
}

/** The request as HTTP, for `inject` or `fetch`. A list in the query repeats its key. */
export function messageFor(route: string, request: Request, headers = {}) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(PARAMETER, (_match, key = '*') => escaped(request.params[key]));
  const query = Object.entries(request.query ?? {})
    .flatMap(([key, values]) => [values ?? []].flat().map((value) => `${key}=${escaped(value)}`))
    .join('&');
  const { payload, type } = contentOf(request);
  return {
    method,
    url: query ? `${path}?${query}` : path,
    headers: { ...(type && { 'content-type': type }), ...headers },
    payload,
  };
}
