import { createHmac } from 'node:crypto';
import { fastifyCookie } from '@fastify/cookie';
import { CSRF_HEADER } from '@toeboard/domain/admin';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { sha256 } from '../hashing';
import { Refusal } from '../refusal';
import type { Settings } from '../services';

// Only a development server's address is plain HTTP.
const isSecure = ({ publicUrl }: Settings) => new URL(publicUrl).protocol === 'https:';

// The prefix stops a neighbouring subdomain from planting its own cookie.
export const SECURE_COOKIE = '__Host-toeboard';

const nameFor = (settings: Settings) => (isSecure(settings) ? SECURE_COOKIE : 'toeboard');

export const readCookie = ({ headers }: FastifyRequest, settings: Settings) =>
  fastifyCookie.parse(headers.cookie ?? '')[nameFor(settings)];

/** It lasts until the browser closes. Null removes it. */
export function writeCookie(reply: FastifyReply, settings: Settings, secret: string | null) {
  const cookie = fastifyCookie.serialize(nameFor(settings), secret ?? '', {
    path: '/',
    httpOnly: true,
    sameSite: 'strict',
    secure: isSecure(settings),
    ...(secret === null && { maxAge: 0 }),
  });
  reply.header('set-cookie', cookie);
}

export const csrfTokenOf = (secret: string) =>
  createHmac('sha256', secret).update('csrf').digest('base64url');

/** SameSite alone would trust every other site under the company's domain. */
export function checkCsrf({ method, headers }: FastifyRequest, secret: string) {
  if (method === 'GET' || method === 'HEAD') return;
  // Hashing both sides keeps the comparison's timing from telling anything.
  if (sha256(String(headers[CSRF_HEADER])) !== sha256(csrfTokenOf(secret))) {
    throw new Refusal('csrf_failed');
  }
}
