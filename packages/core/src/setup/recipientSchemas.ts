import { z } from 'zod';
import { emailSchema, localeSchema } from '../common';

export const DELIVERY_MODES = ['immediate', 'failures', 'daily', 'none'] as const;
export type DeliveryMode = (typeof DELIVERY_MODES)[number];

/** An omitted field keeps its stored value, and `null` restores its default. */
export const recipientSettingWriteSchema = z.object({
  email: emailSchema,
  deliveryMode: z.enum(DELIVERY_MODES).nullish(),
  receivesMonthlyReport: z.boolean().nullish(),
  locale: localeSchema.nullish(),
});
export type RecipientSettingWrite = z.infer<typeof recipientSettingWriteSchema>;

export const recipientSettingSchema = z.object({
  email: z.string(),
  deliveryMode: z.enum(DELIVERY_MODES),
  receivesMonthlyReport: z.boolean(),
  locale: localeSchema.nullable(),
  /** Set while the recipient's own choice holds `deliveryMode` at `none`. */
  isUnsubscribed: z.boolean().optional(),
  /** Set while their own choice holds `receivesMonthlyReport` at false. */
  declinesMonthlyReport: z.boolean().optional(),
});
export type RecipientSetting = z.infer<typeof recipientSettingSchema>;
