import type { AnswerFields, AnswerOfType } from '../answers';
import type { ItemOfType, ItemType } from '../itemSchemas';

/** The least common multiple of every `maxRating`, so each answer earns a whole number of units. */
export const UNITS_PER_ITEM = 60;

export interface AnswerEvaluation {
  /** From 0 to `UNITS_PER_ITEM`. */
  earnedUnits: number;
  isFailing: boolean;
}

/** All that differs between the types of item. */
export interface ItemTypeRules<Type extends ItemType> {
  /** Returns `null` unless `fields` hold an answer that fits `item`. */
  readAnswer(item: ItemOfType<Type>, fields: AnswerFields): AnswerOfType<Type> | null;
  /** Completes "value must be …" in an API error. */
  describeExpectedValue(item: ItemOfType<Type>): string;
  /** Holds only the template's and the inspector's words, so it is the same in every language. */
  formatAnswer(item: ItemOfType<Type>, answer: AnswerOfType<Type>): string;
  /** Absent for a type that is recorded and never scored. */
  scoring?: {
    /** Returns `null` when this item is not scored. */
    getWeight(item: ItemOfType<Type>): number | null;
    evaluateAnswer(
      item: ItemOfType<Type>,
      answer: AnswerOfType<Type>,
      passThreshold: number,
    ): AnswerEvaluation;
  };
}
