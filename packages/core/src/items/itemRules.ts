import { ApiError } from '../common';
import type { I18n } from '../i18n';
import {
  NOT_APPLICABLE,
  toAnswerFields,
  UNANSWERED,
  type Answer,
  type AnswerFields,
  type AnswerOfType,
} from './answers';
import { isEmptyResult, type ItemResult } from './itemResults';
import type { ItemType, TemplateItem } from './itemSchemas';
import { CHOICE_RULES } from './types/choiceItem';
import { UNITS_PER_ITEM, type ItemTypeRules } from './types/itemTypeRules';
import { NUMBER_RULES } from './types/numberItem';
import { RATING_RULES } from './types/ratingItem';
import { SIGNATURE_RULES } from './types/signatureItem';
import { TEXT_RULES } from './types/textItem';

const WEIGHT_SCALE = 1000;

const RULES_BY_TYPE: { [Type in ItemType]: ItemTypeRules<Type> } = {
  rating: RATING_RULES,
  number: NUMBER_RULES,
  choice: CHOICE_RULES,
  text: TEXT_RULES,
  signature: SIGNATURE_RULES,
};

const getRules = (item: TemplateItem) => RULES_BY_TYPE[item.type] as ItemTypeRules<ItemType>;

const hasItemType = (item: TemplateItem, answer: Answer): answer is AnswerOfType<ItemType> =>
  answer.type === item.type;

/** A scored answer's share of the score. The points are integers, with the weight applied. */
export interface ItemScore {
  earnedPoints: number;
  possiblePoints: number;
  isFailing: boolean;
}

/** Returns `null` for an item that is recorded and not scored. */
export function getItemWeight(item: TemplateItem): number | null {
  return getRules(item).scoring?.getWeight(item) ?? null;
}

/** Only a scored item can have a failing answer. */
export function isScoredItem(item: TemplateItem): boolean {
  return getItemWeight(item) !== null;
}

export function isAnswerRequired(item: Pick<TemplateItem, 'isRequired' | 'isCritical'>): boolean {
  return item.isRequired || item.isCritical;
}

/** Whether an inspection is partial without an answer to `item`. */
export function isAnswerExpected(item: TemplateItem): boolean {
  return isScoredItem(item) || isAnswerRequired(item);
}

/** Fields that do not fit `item` read as no answer. */
export function readAnswer(item: TemplateItem, fields: AnswerFields): Answer {
  if (!fields.answered) return UNANSWERED;
  if (fields.rating === null && fields.value === null) return NOT_APPLICABLE;
  return getRules(item).readAnswer(item, fields) ?? UNANSWERED;
}

/** Throws a 422 `ApiError` unless all of `result` fits `item`. */
export function assertResultFits(item: TemplateItem, result: ItemResult): void {
  const details = { itemId: item.id };
  const answer = readAnswer(item, result);
  const isUnread = (field: keyof AnswerFields) => result[field] !== null && !(field in answer);
  if (isUnread('rating')) {
    const expected =
      item.type === 'rating'
        ? `an integer from 0 to maxRating (${item.maxRating})`
        : `null for an item of type ${item.type}`;
    throw new ApiError(
      'invalid_rating',
      `rating must be ${expected}, got ${result.rating}`,
      details,
    );
  }
  if (isUnread('value') || isUnread('signaturePath')) {
    const expected = getRules(item).describeExpectedValue(item);
    const message = isUnread('value')
      ? `value must be ${expected} for an item of type ${item.type}`
      : "signaturePath needs an item of type signature, and the signer's name in value";
    throw new ApiError('invalid_value', message, details);
  }
  if (result.reasons.some((reason) => !item.failureReasons.includes(reason))) {
    throw new ApiError('invalid_value', "reasons must be among the item's failureReasons", details);
  }
}

/** Returns `null` for N/A, for no answer, and for an item that is not scored. */
export function scoreAnswer(
  item: TemplateItem,
  answer: Answer,
  passThreshold: number,
): ItemScore | null {
  const { scoring } = getRules(item);
  const weight = getItemWeight(item);
  if (!scoring || weight === null || !hasItemType(item, answer)) return null;
  const { earnedUnits, isFailing } = scoring.evaluateAnswer(item, answer, passThreshold);
  const scaledWeight = Math.round(weight * WEIGHT_SCALE);
  return {
    earnedPoints: earnedUnits * scaledWeight,
    possiblePoints: UNITS_PER_ITEM * scaledWeight,
    isFailing,
  };
}

/** Replaces the answer in `result`. Its reasons stay only while the answer fails. */
export function applyAnswer(
  item: TemplateItem,
  result: ItemResult,
  answer: Answer,
  passThreshold: number,
): ItemResult {
  const reasons = scoreAnswer(item, answer, passThreshold)?.isFailing ? result.reasons : [];
  return { ...result, ...toAnswerFields(answer), reasons };
}

export type BulkAction = 'full_marks' | 'not_applicable';

/**
 * Returns the answer that `action` gives an item, or `null` where it must leave the item alone: a
 * critical item, one with anything entered, and for full marks any but a rating.
 */
export function getBulkAnswer(
  action: BulkAction,
  item: TemplateItem,
  result: ItemResult,
): Answer | null {
  if (item.isCritical || !isEmptyResult(result)) return null;
  if (action === 'not_applicable') return NOT_APPLICABLE;
  return item.type === 'rating' ? { type: 'rating', rating: item.maxRating } : null;
}

/** Returns the answer in the template's own words, or `null` for N/A and for no answer. */
export function getAnswerText(item: TemplateItem, answer: Answer): string | null {
  return hasItemType(item, answer) ? getRules(item).formatAnswer(item, answer) : null;
}

/** `4 / 5`, `Good`, `41.5 °C`, the options, the text, the signer's name, `N/A` or `Not rated`. */
export function formatAnswer(
  { t }: Pick<I18n, 't'>,
  { item, answer }: { item: TemplateItem; answer: Answer },
): string {
  if (answer.type === 'not_applicable') return t('common.items.notApplicable');
  return (
    getAnswerText(item, answer) ??
    t(item.type === 'rating' ? 'common.items.notRated' : 'common.items.notAnswered')
  );
}
