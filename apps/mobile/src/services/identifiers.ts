import uuidModule from 'react-native-uuid';
import type { PlatformAdapters } from '../platform/adapters';

const UUID_BYTE_COUNT = 16;

// Metro unwraps the `exports.default` of this CommonJS package, and Node's ES module loader does not.
const uuid = (uuidModule as { default?: typeof uuidModule }).default ?? uuidModule;

/** The library's own source of randomness is `Math.random`, so it gets the system's bytes. */
export function createId(adapters: Pick<PlatformAdapters, 'getRandomBytes'>): string {
  return uuid.v4({ random: Array.from(adapters.getRandomBytes(UUID_BYTE_COUNT)) });
}
