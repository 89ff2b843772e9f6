import { pickLocale, type Language } from '@toeboard/domain';
import type { FastifyRequest } from 'fastify';
import { statement, type Db } from '../database/statements';
import { acceptedTags } from '../locales/request';

// Mail has no request to follow, so each person's locale is kept.

/** The language that a body names, with its region from Accept-Language. */
export const chosenLocale = (request: FastifyRequest, { language }: { language?: Language }) =>
  language && pickLocale(acceptedTags(request), language).tag;

const updateLocale = statement(
  'update users set locale = $2 where id = $1 and locale is distinct from $2',
);

export async function saveLocale(db: Db, userId: string, locale: string | undefined) {
  if (locale) await updateLocale(db, userId, locale);
}

/** Takes an inviter, and the people whose mail follows theirs until they first sign in. */
export const passOnLocale = statement(`
  update users u set locale = inviter.locale from users inviter
  where inviter.id = $1 and u.id = any ($2) and u.locale is distinct from inviter.locale`);
