import type { z } from 'zod';
import { apiKeyEndpoints } from './api-keys';
import { assetEndpoints } from './assets';
import { auditEndpoints } from './audit';
import { auditPackEndpoints } from './audit-pack';
import { deviceEndpoints } from './devices';
import { documentEndpoints } from './documents';
import { fieldWorkEndpoints } from './field-work';
import { importEndpoints } from './imports';
import { libraryEndpoints } from './library';
import { organisationEndpoints } from './organisation';
import { peopleEndpoints } from './people';
import { privacyEndpoints } from './privacy';
import { projectEndpoints } from './projects';
import { queryString, type QueryValues } from './queries';
import { readinessEndpoints } from './readiness';
import { reportEndpoints } from './reports';
import { sessionEndpoints } from './session';
import { templateImportEndpoints } from './template-imports';
import { templateEndpoints } from './templates';

/** The whole admin API. The server's routes and the console's client both come from it. */
export const endpoints = {
  ...sessionEndpoints,
  ...organisationEndpoints,
  ...peopleEndpoints,
  ...privacyEndpoints,
  ...projectEndpoints,
  ...templateEndpoints,
  ...libraryEndpoints,
  ...templateImportEndpoints,
  ...assetEndpoints,
  ...documentEndpoints,
  ...importEndpoints,
  ...fieldWorkEndpoints,
  ...deviceEndpoints,
  ...auditEndpoints,
  ...auditPackEndpoints,
  ...apiKeyEndpoints,
  ...reportEndpoints,
  ...readinessEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;

type Parsed<Name extends EndpointName, Part extends string> =
  Endpoints[Name] extends Record<Part, infer Schema extends z.ZodType> ? z.output<Schema> : never;

export type ParamsOf<Name extends EndpointName> = Parsed<Name, 'params'>;
export type QueryOf<Name extends EndpointName> = Parsed<Name, 'query'>;
export type BodyOf<Name extends EndpointName> = Parsed<Name, 'body'>;
export type ReplyOf<Name extends EndpointName> = Parsed<Name, 'reply'>;

/** The parts of a call that go in its address. */
export type AddressOf<Name extends EndpointName> = (Endpoints[Name] extends { params: object }
  ? { params: ParamsOf<Name> }
  : { params?: undefined }) &
  (Endpoints[Name] extends { query: object } ? { query?: QueryOf<Name> } : { query?: undefined });

/** All that a caller gives. `File` is its own type for an upload. */
export type CallOf<Name extends EndpointName, File = never> = AddressOf<Name> &
  (Endpoints[Name] extends { body: infer Body }
    ? { body: Body extends z.ZodType ? z.input<Body> : File }
    : { body?: undefined });

export function urlOf<Name extends EndpointName>(name: Name, address?: AddressOf<Name>): string {
  const { params = {}, query = {} } = (address ?? {}) as Record<string, QueryValues | undefined>;
  const path = endpoints[name].path.replace(/:(\w+)/g, (_match, key: string) =>
    encodeURIComponent(String(params[key])),
  );
  const search = queryString(query);
  return search ? `${path}?${search}` : path;
}
