import type {
  BodyOf,
  EndpointName,
  Endpoints,
  ParamsOf,
  QueryOf,
  ReplyOf,
} from '@toeboard/domain/admin';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Caller } from '../auth/callers';
import type { Actor } from '../journal/set-up-change';
import type { Services } from '../services';
import type { Upload } from './uploads';

/** A request that has passed its endpoint's guard and schemas. */
export interface Call<Name extends EndpointName> {
  params: ParamsOf<Name>;
  query: QueryOf<Name>;
  body: Endpoints[Name] extends { body: 'file' } ? Upload : BodyOf<Name>;
  caller: Caller;
  by: Actor;
  request: FastifyRequest;
  reply: FastifyReply;
}

type Answer<Name extends EndpointName> = Endpoints[Name] extends { reply: 'file' }
  ? unknown
  : ReplyOf<Name>;

/** A handler for each endpoint in one part of the table. */
export type Handlers<Table> = (services: Services) => {
  [Name in keyof Table & EndpointName]: (call: Call<Name>) => Promise<Answer<Name>>;
};
