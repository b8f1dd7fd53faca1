import { z } from 'zod';
import { createIssueText, DEFAULT_LOCALE, idSchema, localeSchema, nameSchema } from '../common';
import { moment } from '../time-zones/moment';

export function listTimeZones(): string[] {
  return moment.tz.names();
}

/** Returns the ISO 3166 codes of the countries that use `timeZone`. */
export function listTimeZoneCountries(timeZone: string): string[] {
  return moment.tz.zone(timeZone)?.countries() ?? [];
}

/** An IANA time zone name, normalised to its canonical letter case. */
export const timeZoneSchema = z
  .string()
  .trim()
  .overwrite((name) => moment.tz.zone(name)?.name ?? name)
  .refine((name) => listTimeZones().includes(name), createIssueText('common.validation.timeZone'));

export const organisationBodySchema = z.object({
  name: nameSchema,
  timeZone: timeZoneSchema,
  // Left out, each of these keeps its stored value.
  locale: localeSchema.nullish(),
  defaultEscalationRuleId: idSchema.nullish(),
});
export type OrganisationBody = z.infer<typeof organisationBodySchema>;

export const organisationSchema = z.object({
  id: z.string(),
  name: z.string(),
  timeZone: z.string(),
  locale: localeSchema.catch(DEFAULT_LOCALE),
  /** The rule of each site that has none of its own. */
  defaultEscalationRuleId: z.string().nullable().default(null),
});
export type Organisation = z.infer<typeof organisationSchema>;

/** A PNG as a `data:` URL, or `null` with no logo. */
export const logoReplySchema = z.object({ dataUrl: z.string().nullable() });
export type LogoReply = z.infer<typeof logoReplySchema>;
