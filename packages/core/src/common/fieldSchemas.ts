import { z } from 'zod';
import { LIMITS } from './limits';
import { createIssueText } from './messages';
import { cleanText } from './text';

const MIN_TIMESTAMP_MS = Date.UTC(1900, 0, 1);
const MAX_TIMESTAMP_MS = Date.UTC(9999, 0, 1);
const TIMESTAMP_MESSAGE = 'Must be an ISO 8601 time with an offset, like 2026-03-01T09:30:00+02:00';
const TIME_WITHOUT_SECONDS = /T\d\d:\d\d(?=[Z+-])/;
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

function isSupportedTime(text: string): boolean {
  const timeMs = Date.parse(text);
  return timeMs >= MIN_TIMESTAMP_MS && timeMs < MAX_TIMESTAMP_MS;
}

/** Text of invisible characters only, such as a pasted zero-width space, is empty. */
function cleanFieldText(text: string): string {
  const cleanedText = cleanText(text);
  return VISIBLE_CHARACTER.test(cleanedText) ? cleanedText : '';
}

/** A UUID, normalised to lower case as PostgreSQL returns it. */
export const idSchema = z.guid('Must be a UUID').toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

/** An ISO 8601 time with an offset, normalised to UTC with milliseconds, which sorts as text. */
export const timestampSchema = z
  .string(TIMESTAMP_MESSAGE)
  .overwrite((text) => text.replace(TIME_WITHOUT_SECONDS, '$&:00'))
  .check(z.iso.datetime({ offset: true, abort: true, error: TIMESTAMP_MESSAGE }))
  .refine(isSupportedTime, { abort: true, error: createIssueText('common.validation.yearRange') })
  .overwrite((text) => (isSupportedTime(text) ? new Date(text).toISOString() : text));

/** A calendar day as `YYYY-MM-DD`. */
export const dateSchema = z.iso
  .date({ abort: true, error: createIssueText('common.validation.dateFormat') })
  .refine(isSupportedTime, createIssueText('common.validation.yearRange'));

/** Cleaned and trimmed text of at most `maxLength` code points. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite(cleanFieldText)
    .trim()
    .max(maxLength, createIssueText('common.validation.tooLong', { maxLength }));
}

/** Returns the number of code points by which `createTextSchema(maxLength)` finds `text` too long. */
export function countExcessCharacters(text: string, maxLength: number): number {
  if (text.length <= maxLength) return 0;
  return Math.max([...cleanFieldText(text).trim()].length - maxLength, 0);
}

/** Required text on one line: each run of white space becomes one space. */
export function createLineSchema(maxLength: number, emptyIssueText: string) {
  return z
    .string(emptyIssueText)
    .overwrite((text) => cleanFieldText(text).replace(/\s+/g, ' '))
    .trim()
    .min(1, emptyIssueText)
    .max(maxLength, createIssueText('common.validation.tooLong', { maxLength }));
}

/** Text on one line that a write may leave out. Empty text becomes `null`. */
export function createOptionalLineSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .transform((text) => text.replace(/\s+/g, ' ') || null)
    .nullish();
}

/** Accepts an omitted or `null` value, and outputs `fallback` for both. */
export function createOptionalSchema<Schema extends z.ZodType, const Fallback>(
  schema: Schema,
  fallback: Fallback,
) {
  return schema.nullish().transform((value) => value ?? fallback);
}

export const nameSchema = createLineSchema(
  LIMITS.nameLength,
  createIssueText('common.validation.nameRequired'),
);

export const noteSchema = createTextSchema(LIMITS.noteLength);

/** The HTML standard's syntax, with letters of any script in the domain. */
function hasAddressSyntax(email: string): boolean {
  const asciiEmail = email.replace(/@.*/, (domain) => domain.replace(/[\p{L}\p{M}\p{Nd}]/gu, 'x'));
  return z.regexes.html5Email.test(asciiEmail);
}

export const emailSchema = z
  .string(createIssueText('common.validation.emailRequired'))
  .trim()
  .normalize('NFKC')
  .toLowerCase()
  .min(1, { abort: true, error: createIssueText('common.validation.emailRequired') })
  .max(LIMITS.emailLength, {
    abort: true,
    error: createIssueText('common.validation.tooLong', { maxLength: LIMITS.emailLength }),
  })
  .refine(hasAddressSyntax, {
    abort: true,
    error: createIssueText('common.validation.emailFormat'),
  })
  .regex(/@.+\./, createIssueText('common.validation.emailFormat'));
