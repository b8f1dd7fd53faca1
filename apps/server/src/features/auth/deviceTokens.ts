import { createHmac } from 'node:crypto';
import { createToken, hashToken } from './tokens';

/**
 * Returns the proof that a device has signed in with the password. It grants no access, only a limit
 * on failures of its own. The key is the salted `passwordHash`, so a new password revokes it.
 */
export function createDeviceToken(passwordHash: string, deviceId = createToken()): string {
  return `${deviceId}.${createHmac('sha256', passwordHash).update(deviceId).digest('base64url')}`;
}

export function isKnownDevice(passwordHash: string | null, deviceToken = ''): boolean {
  if (passwordHash === null) return false;
  const expectedToken = createDeviceToken(passwordHash, deviceToken.split('.')[0]);
  // Comparing digests reveals nothing of `expectedToken` through timing.
  return hashToken(deviceToken) === hashToken(expectedToken);
}
