import type { LoginReply } from '@toeboard/domain';
import { Failure, failureCodeOf } from '~/api/failure';
import { authoriseWith } from '~/api/token-refresh';
import type { Tokens } from '~/models/install';
import { scopeOf, secretKeys } from '~/models/keys';
import type { Connection, Password } from './connection';

export type Credentials = ReturnType<typeof createCredentials>;

/** One user's tokens. After `end` they give nothing, so no late request goes out in that name. */
export function createCredentials(connection: Connection, scope: string) {
  const { api, vault } = connection;
  const key = secretKeys.tokens(scope);
  let tokens: Tokens | null = null;
  // After an offline sign-in the password waits in memory only, to fetch tokens once there is signal.
  let waitingPassword: Password | null = null;
  let ended = false;

  async function read(): Promise<Tokens> {
    if (ended) throw new Failure('signed_out');
    const stored = tokens ?? (await vault.get<Tokens>(key));
    return (tokens ??= stored ?? {});
  }

  async function save(next: Tokens) {
    if (ended) throw new Failure('signed_out');
    tokens = next;
    await vault.set(key, next);
  }

  async function accept({ accessToken, refreshToken, user }: LoginReply) {
    // An address can pass to a new account, which must never send this one's work.
    if (scopeOf(connection.serverUrl, user.id) !== scope) throw new Failure('wrong_credentials');
    waitingPassword = null;
    await save({ accessToken, refreshToken });
    return accessToken;
  }

  async function renew() {
    const before = await read();
    try {
      if (waitingPassword) return await accept(await connection.login(waitingPassword));
      if (!before.refreshToken) throw new Failure('signed_out');
      const accessToken = await api.refresh(before.refreshToken);
      await save({ ...(await read()), accessToken });
      return accessToken;
    } catch (error) {
      if (failureCodeOf(error) !== 'wrong_credentials') throw error;
      waitingPassword = null;
      throw new Failure('signed_out');
    }
  }

  return {
    authorise: authoriseWith({ current: async () => (await read()).accessToken, renew }),
    accept,
    signInWhenOnline(password: Password) {
      waitingPassword = password;
    },
    handoverToken: async () => (await read()).handoverToken,
    async keepHandoverToken(handoverToken: string | undefined) {
      if (handoverToken) await save({ ...(await read()), handoverToken });
    },

    async end() {
      const refreshToken = (await read().catch(() => null))?.refreshToken;
      ended = true;
      waitingPassword = null;
      // Signing out never waits for signal. A token that the server keeps ends by disuse.
      if (refreshToken) void api.logout(refreshToken).catch(() => undefined);
      await vault.remove(key);
    },
  };
}
