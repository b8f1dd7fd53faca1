import { z } from 'zod';
import { DAY_MS } from '../common';

/** Longer than a weekend. */
const MAX_SILENCE_MS = 3 * DAY_MS;

/** What a user's phone reported with its latest pull. Version 1.0 of the app reports nothing. */
const phoneStatusSchema = z.object({
  userId: z.string(),
  lastSyncAt: z.string(),
  appVersion: z.string().nullable(),
  pendingCount: z.number().nullable(),
});
export type PhoneStatus = z.infer<typeof phoneStatusSchema>;

export const phoneListReplySchema = z.object({ phones: z.array(phoneStatusSchema) });

export function isPhoneSilent({ lastSyncAt }: PhoneStatus, nowMs: number): boolean {
  return nowMs - Date.parse(lastSyncAt) > MAX_SILENCE_MS;
}
