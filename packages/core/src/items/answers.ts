import type { ItemResult } from './itemResults';

/** An answer of an item's own type, or one of the two that fit every item. */
export type Answer =
  | { type: 'rating'; rating: number }
  | { type: 'number'; value: number }
  | { type: 'choice'; value: string[] }
  | { type: 'text'; value: string }
  /** `value` is the signer's name. */
  | { type: 'signature'; value: string; signaturePath: string | null }
  | { type: 'not_applicable' }
  | { type: 'unanswered' };

export type AnswerOfType<Type extends Answer['type']> = Extract<Answer, { type: Type }>;

export const NOT_APPLICABLE: Answer = { type: 'not_applicable' };
export const UNANSWERED: Answer = { type: 'unanswered' };

export type AnswerFields = Pick<ItemResult, 'answered' | 'rating' | 'value' | 'signaturePath'>;

/** The inverse of `readAnswer`. Blank text and an empty choice are no answer. */
export function toAnswerFields({ type, ...fields }: Answer): AnswerFields {
  const noAnswer = { answered: false, rating: null, value: null, signaturePath: null };
  const isBlank = 'value' in fields && String(fields.value).trim() === '';
  return isBlank ? noAnswer : { ...noAnswer, ...fields, answered: type !== 'unanswered' };
}
