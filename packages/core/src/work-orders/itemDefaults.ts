import lowerFirst from 'lodash/lowerFirst.js';
import { countExcessCharacters, LIMITS, truncateText } from '../common';
import type { ItemOutcome } from '../inspections';
import { getAnswerText } from '../items';
import type { WorkOrder } from './workOrderSchemas';

/** Matches `Streaks`, but not an abbreviation such as `HVAC noise`. */
const CAPITALISED_WORD = /^\p{Lu}\p{Ll}/u;

/** The reasons, or else a failing answer. A bare rating such as `1 / 5` describes nothing. */
function describeFault({ item, answer, reasons, isFailing }: ItemOutcome): string | null {
  if (reasons.length > 0) {
    return reasons
      .map((reason) => (CAPITALISED_WORD.test(reason) ? lowerFirst(reason) : reason))
      .join(', ');
  }
  const isBareRating = item.type === 'rating' && !item.ratingLabels;
  return isFailing && !isBareRating ? getAnswerText(item, answer) : null;
}

function shortenText(text: string, maxLength: number): string {
  return countExcessCharacters(text, maxLength) === 0
    ? text
    : `${truncateText(text, maxLength - 1).trimEnd()}…`;
}

/**
 * Prefills the work order for an item: `Mirrors: streaks` or `Fridge: 9 °C`. A title that had to be
 * shortened also opens the description in full. The item's `staffNote` is never used.
 */
export function getItemWorkOrderDefaults(
  outcome: ItemOutcome,
): Pick<WorkOrder, 'title' | 'description' | 'priority' | 'photoIds'> {
  const { item, distinctLabel: label, note, photoIds } = outcome;
  const fault = describeFault(outcome);
  const suffix = fault ? `: ${fault}` : '';
  const maxLabelLength = Math.max(LIMITS.nameLength - suffix.length, LIMITS.nameLength / 2);
  const title = shortenText(shortenText(label, maxLabelLength) + suffix, LIMITS.nameLength);
  return {
    title,
    description: title === label + suffix ? note : `${label}${suffix}\n\n${note}`.trimEnd(),
    priority: item.isCritical ? 'urgent' : 'normal',
    photoIds,
  };
}
