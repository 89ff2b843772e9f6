import { failureCodeOf } from './failure';

/** Runs a call with a token that is good for it. */
export type Authorise = <T>(call: (token: string) => Promise<T>) => Promise<T>;

export interface TokenSource {
  current(): Promise<string | undefined>;
  renew(): Promise<string>;
}

/** Renews an expired token and repeats the call once. Calls that fail together share one renewal. */
export function authoriseWith(tokens: TokenSource): Authorise {
  let renewal: Promise<string> | null = null;
  const renew = () => (renewal ??= tokens.renew().finally(() => (renewal = null)));

  return async (call) => {
    const token = (await tokens.current()) ?? (await renew());
    try {
      return await call(token);
    } catch (error) {
      const code = failureCodeOf(error);
      if (code !== 'token_expired' && code !== 'signed_out') throw error;
      return call(await renew());
    }
  };
}
