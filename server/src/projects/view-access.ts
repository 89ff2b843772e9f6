import type { Access, ErrorCode } from '@toeboard/domain';
import type { Caller } from '../auth/callers';
import type { Db } from '../database/statements';
import { found, refuseIf } from '../refusal';
import { findStanding } from './sql';

const membersOnly = (access: Access | null) => (access ? null : 'not_member');

/** What belongs to another organisation is not found, so that nobody learns that it exists. */
export async function checkViewAccess(
  db: Db,
  { user, oversees }: Caller,
  projectId: string,
  refusalOf: (access: Access | null) => ErrorCode | null = membersOnly,
) {
  const { access } = found(await findStanding(db, user.id, projectId));
  if (!oversees) refuseIf(refusalOf(access));
  return access;
}
