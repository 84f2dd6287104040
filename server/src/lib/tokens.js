import { createHash, randomBytes } from 'node:crypto';

/** Returns 256 random bits, safe in a URL, a header and a WebSocket subprotocol. */
export const createToken = () => randomBytes(32).toString('base64url');

export const hashToken = (token) => createHash('sha256').update(token).digest('base64url');
