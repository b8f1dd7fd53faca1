import type { Clock } from '../platform/system';

export function getTimestamp(clock: Clock): string {
  return new Date(clock.getTimeMs()).toISOString();
}
