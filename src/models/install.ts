/** What belongs to the app itself, whoever is signed in. */
export interface Install {
  format: number;
  deviceId: string;
  /** The address that the user gave, where the build names none. */
  serverUrl: string | null;
  /** The scope of the signed-in user. */
  scope: string | null;
}

export interface Tokens {
  accessToken?: string;
  refreshToken?: string;
  handoverToken?: string;
}

/** Lets someone who has signed in on this phone before do so again with no signal. */
export interface Verifier {
  userId: string;
  salt: string;
  hash: string;
  failures: number;
  lastFailureMs: number;
}
