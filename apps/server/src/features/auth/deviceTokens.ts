import { createHmac } from 'node:crypto';
import { createToken, hashToken } from './tokens';

/**
 * Returns the proof that a device has signed in to the account. It grants no access, only a limit on
 * failures of its own. The key is the salted `passwordHash`, so a new password revokes it.
 */
export function createDeviceToken(
  accountKey: string,
  passwordHash: string,
  deviceId = createToken(),
): string {
  const hmac = createHmac('sha256', passwordHash).update(`${accountKey} ${deviceId}`);
  return `${deviceId}.${hmac.digest('base64url')}`;
}

export function isKnownDevice(
  accountKey: string,
  passwordHash: string | null,
  deviceToken = '',
): boolean {
  if (passwordHash === null) return false;
  const expectedToken = createDeviceToken(accountKey, passwordHash, deviceToken.split('.')[0]);
  // Comparing digests reveals nothing of `expectedToken` through timing.
  return hashToken(deviceToken) === hashToken(expectedToken);
}
