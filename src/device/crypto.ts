import { bytesToHex } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto';
import type { Crypto } from './types';

export const crypto: Crypto = {
  // `getRandomBytes` can fall back on Math.random in development.
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),
  sha256: async (bytes) =>
    bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as BufferSource))),
};
