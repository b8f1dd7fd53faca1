import type { PlatformAdapters } from '../platform/adapters';
import { uuid } from '../platform/uuid';

const UUID_BYTE_COUNT = 16;

/** The library's own source of randomness is `Math.random`, so it gets the system's bytes. */
export function createId(adapters: Pick<PlatformAdapters, 'getRandomBytes'>): string {
  return uuid.v4({ random: Array.from(adapters.getRandomBytes(UUID_BYTE_COUNT)) });
}
