import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { wordsIn } from './words';

const MOST_TAGS = 20;

/** Accept-Language, best first. Only a route that writes for people asks, so sync never pays for it. */
export const acceptedTags = (request: FastifyRequest) =>
  new Negotiator(request).languages().slice(0, MOST_TAGS);

export const wordsOf = (request: FastifyRequest) => wordsIn(...acceptedTags(request));
