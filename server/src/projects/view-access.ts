import type { Access, ErrorCode, User } from '@toeboard/domain';
import type { Db } from '../database/statements';
import { found, refuseIf } from '../refusal';
import { findStanding } from './sql';

/** What belongs to another organisation is not found, so that nobody learns that it exists. */
export async function checkViewAccess(
  db: Db,
  user: User,
  projectId: string,
  refusalOf: (access: Access | null) => ErrorCode | null,
) {
  refuseIf(refusalOf(found(await findStanding(db, user.id, projectId)).access));
}
