import { z } from 'zod';
import type * as englishCatalogue from '../messages/en';
import type { Entries, ParameterNamesByKey } from '../messages/catalogueTypes';

type ParameterNames = ParameterNamesByKey<Entries<typeof englishCatalogue>>;

/** Each app loads `common` and the section of its own name. */
export type CatalogueSection = keyof typeof englishCatalogue;

/** The keys of `common` and of `Section`, such as `common.time.today`. */
export type MessageKey<Section extends CatalogueSection = 'common'> = Extract<
  keyof ParameterNames,
  `${'common' | Section}.${string}`
>;

/** Requires each parameter of the English text. A plural message requires `count`. */
export type MessageArguments<Key extends keyof ParameterNames> = [ParameterNames[Key]] extends [
  never,
]
  ? []
  : [params: { [Name in ParameterNames[Key]]: Name extends 'count' ? number : string | number }];

export const messageSchema = z.object({
  code: z.string(),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
/** A message that is not worded yet, because its reader is not known. It can be stored or sent. */
export type Message = z.infer<typeof messageSchema>;

export function createMessage<Key extends keyof ParameterNames>(
  code: Key,
  ...[params]: MessageArguments<Key>
): Message {
  return params ? { code, params } : { code };
}

/** Returns the error text for a zod check, which must be a string. `formatIssue` words it. */
export function createIssueText<Key extends keyof ParameterNames>(
  code: Key,
  ...args: MessageArguments<Key>
): string {
  return JSON.stringify(createMessage(code, ...args));
}

/** The inverse of `createIssueText`. Returns `null` for one of zod's own messages. */
export function parseIssueText(issueText: string): Message | null {
  return issueText.startsWith('{"code":') ? (JSON.parse(issueText) as Message) : null;
}
