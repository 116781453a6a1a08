import { createHmac } from 'node:crypto';

/** Google's URL signature: HMAC-SHA1 of the encoded path and query, in padded URL-safe base64. */
export const signatureOf = (pathAndQuery: string, secret: string): string =>
  `${createHmac('sha1', Buffer.from(secret, 'base64url')).update(pathAndQuery).digest('base64url')}=`;
