import { hash, randomBytes } from 'node:crypto';
import { freeze } from '@toeboard/domain';

export const sha256 = (content: string | Uint8Array) => hash('sha256', content);

export const freezeNatively = (body: object) => freeze(body, sha256);

/** A secret to hand out. Only its hash is stored. */
export const newToken = () => randomBytes(32).toString('base64url');
