import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { Failure } from '~/api/failure';
import type { Device } from '~/device/types';
import type { Verifier } from '~/models/install';
import { secretKeys } from '~/models/keys';
import type { Vault } from './vault';

// Hermes interprets JavaScript, so the usual cost would take many seconds. The keystore guards the hash.
const SCRYPT = { N: 2 ** 12, r: 8, p: 1, dkLen: 32 };
const FREE_ATTEMPTS = 5;
const FIRST_LOCK_MS = 60_000;
const LONGEST_LOCK_MS = 15 * 60_000;

export type HashPassword = (password: string, salt: string) => Promise<string>;

export const hashWithScrypt: HashPassword = async (password, salt) =>
  bytesToHex(await scryptAsync(password, salt, SCRYPT));

const lockMs = (failures: number) =>
  failures < FREE_ATTEMPTS
    ? 0
    : Math.min(FIRST_LOCK_MS * 2 ** (failures - FREE_ATTEMPTS), LONGEST_LOCK_MS);

export function createVerifiers(
  { crypto, time }: Device,
  vault: Vault,
  serverUrl: string,
  hashOf: HashPassword,
) {
  const keyOf = (email: string) => secretKeys.verifier(serverUrl, email);
  const forget = (email: string) => vault.remove(keyOf(email));
  const save = (email: string, verifier: Verifier) => vault.set(keyOf(email), verifier);

  return {
    forget,

    async remember(email: string, password: string, userId: string) {
      const salt = bytesToHex(crypto.randomBytes(16));
      await save(email, {
        userId,
        salt,
        hash: await hashOf(password, salt),
        failures: 0,
        lastFailureMs: 0,
      });
    },

    /** The server has refused this password, so it must stop working offline too. */
    async forgetPassword(email: string, password: string) {
      const verifier = await vault.get<Verifier>(keyOf(email));
      if (verifier && verifier.hash === (await hashOf(password, verifier.salt)))
        await forget(email);
    },

    /** Resolves with the user's id. */
    async check(email: string, password: string): Promise<string> {
      const verifier = await vault.get<Verifier>(keyOf(email));
      if (!verifier) throw new Failure('first_sign_in_offline');
      if (Math.abs(time.now() - verifier.lastFailureMs) < lockMs(verifier.failures))
        throw new Failure('too_many_attempts');
      // Counted first, so that killing the app does not give a free guess.
      await save(email, {
        ...verifier,
        failures: verifier.failures + 1,
        lastFailureMs: time.now(),
      });
      if (verifier.hash !== (await hashOf(password, verifier.salt)))
        throw new Failure('wrong_credentials');
      await save(email, { ...verifier, failures: 0 });
      return verifier.userId;
    },
  };
}
