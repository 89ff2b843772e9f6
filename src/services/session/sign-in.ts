import { Failure, type FailureCode } from '~/api/failure';
import type { Setup } from '~/models/cache';
import { keys, scopeOf } from '~/models/keys';
import { scopeStore } from '../storage/scoped-store';
import { nullIfDamaged, type Store } from '../storage/store';
import type { Connection, Password } from './connection';
import { createCredentials, type Credentials } from './credentials';

export interface SignedIn {
  scope: string;
  credentials: Credentials;
  /** The server's refusal, when the password was right but the account is disabled. */
  disabled?: Failure;
}

const noAnswer: readonly FailureCode[] = [
  'unreachable',
  'unexpected_reply',
  'unavailable',
  'internal',
];

/** Finds out who this is: from the server or, when it cannot be reached, from the offline verifier. */
export async function identify(
  connection: Connection,
  store: Store,
  password: Password,
): Promise<SignedIn> {
  const signedInAs = (userId: string) => {
    const scope = scopeOf(connection.serverUrl, userId);
    return { scope, credentials: createCredentials(connection, scope) };
  };

  const reply = await connection.login(password).catch((error: unknown) => {
    if (error instanceof Failure && (error.handover || noAnswer.includes(error.code))) return error;
    throw error;
  });

  if (reply instanceof Failure) {
    const known = signedInAs(
      reply.handover?.userId ??
        (await connection.verifiers.check(password.email, password.password)),
    );
    known.credentials.signInWhenOnline(password);
    if (!reply.handover) return known;
    const usedThisPhone = scopeStore(store, known.scope).keys(keys.setup).length > 0;
    if (!usedThisPhone) throw reply;
    return { ...known, disabled: reply };
  }

  const known = signedInAs(reply.user.id);
  const own = scopeStore(store, known.scope);
  // Set-up that cannot be read is pulled again, which needs the cursor gone.
  const before = await own.get<Setup>(keys.setup).catch(nullIfDamaged);
  if (!before) await own.remove([keys.cursor]);
  await own.set(keys.setup, {
    user: reply.user,
    projects: before?.projects ?? null,
    blocked: false,
  } satisfies Setup);
  await known.credentials.accept(reply);
  return known;
}
