import type { Failure } from '~/api/failure';
import type { Cache } from '../cache/cache';

export interface Account {
  /** Forgets the offline verifier, and keeps the handover token. */
  noteDisabled(email: string, handoverToken: string | undefined): Promise<void>;
  handoverToken(): Promise<string | undefined>;
}

/** Stops use of a disabled account and drops its project data. Unsent work stays. */
export async function blockAccount(cache: Cache, account: Account, { handover }: Failure) {
  const { user, blocked } = cache.setup.getState();
  const projectIds = cache.heldProjectIds();
  await account.noteDisabled(user.email, handover?.token);
  if (!blocked) {
    await cache.clearCursor();
    await cache.saveSetup({ user, projects: null, blocked: true });
  }
  await cache.clearProjects(projectIds);
}
