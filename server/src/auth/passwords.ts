import { hash, verify } from '@node-rs/argon2';

// The library's algorithm is argon2id. These costs are OWASP's advice for it.
const COSTS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Keyboards differ in how they compose an accented letter.
const normalised = (password: string) => password.normalize('NFKC');

export const hashPassword = (password: string) => hash(normalised(password), COSTS);

/** Takes as long without a stored hash as with one, so timing does not tell who has an account. */
export async function passwordMatches(password: string, stored: string | null | undefined) {
  if (stored) return verify(stored, normalised(password));
  await hashPassword(password);
  return false;
}
