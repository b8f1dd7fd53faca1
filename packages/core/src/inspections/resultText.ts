import compact from 'lodash/compact.js';
import type { I18n } from '../i18n';
import type { InspectionEvaluation } from './evaluation';
import type { InspectionSummary } from './inspectionSchemas';
import type { ItemOutcome } from './itemOutcomes';

const MAX_NAMED_ITEM_COUNT = 5;

/** What decides the wording of a result. A summary fits, and so does `{ ...evaluation, ...score }`. */
export type ResultFlags = Pick<InspectionSummary, 'passed' | 'failedCriticalItemIds' | 'isPartial'>;

export interface ResultNotice {
  tone: 'error' | 'warning';
  text: string;
}

export function formatScore(scorePercent: number): string {
  return scorePercent.toFixed(1);
}

export function hasCriticalFailure(result: Pick<ResultFlags, 'failedCriticalItemIds'>): boolean {
  return Boolean(result.failedCriticalItemIds?.length);
}

/** Whether `formatResult` says more than Pass or Fail. */
export function isQualifiedResult(result: ResultFlags): boolean {
  return result.isPartial === true || hasCriticalFailure(result);
}

/** `Pass` or `Fail`. For an inspection use `formatResult`, which also says critical and partial. */
export function formatBand({ t }: Pick<I18n, 't'>, passed: boolean): string {
  return t(passed ? 'common.results.pass' : 'common.results.fail');
}

/** `Pass`, `Fail`, `Fail (critical)`, `Pass (partial)` or `Fail (critical, partial)`. */
export function formatResult(i18n: Pick<I18n, 't'>, result: ResultFlags): string {
  const band = formatBand(i18n, result.passed);
  if (hasCriticalFailure(result)) {
    return i18n.t(`common.results.${result.isPartial ? 'criticalPartial' : 'critical'}`, { band });
  }
  return result.isPartial ? i18n.t('common.results.partial', { band }) : band;
}

/** N/A is an answer but not a rating, so the count is not called "rated". */
export function formatProgress(
  { t }: Pick<I18n, 't'>,
  answeredCount: number,
  itemCount: number,
): string {
  return t('common.results.progress', { answeredCount, itemCount });
}

/** Returns the sentences that qualify a result, most serious first. A plain result has none. */
export function getResultNotices(
  { t }: Pick<I18n, 't'>,
  { outcomes, notApplicableCriticalItemIds }: InspectionEvaluation,
): ResultNotice[] {
  function createNotice(
    name:
      | 'criticalFailed'
      | 'criticalUnanswered'
      | 'criticalNotApplicable'
      | 'answerMissing'
      | 'photoMissing',
    tone: ResultNotice['tone'],
    predicate: (outcome: ItemOutcome) => boolean,
  ): ResultNotice | null {
    const allLabels = outcomes.filter(predicate).map(({ distinctLabel }) => distinctLabel);
    const count = allLabels.length;
    if (count === 0) return null;
    // Semicolons, because a label often has a comma or an "and" of its own.
    let labels = allLabels.slice(0, MAX_NAMED_ITEM_COUNT).join('; ');
    const otherCount = count - MAX_NAMED_ITEM_COUNT;
    if (otherCount > 0) labels = t('common.results.labelsAndMore', { labels, otherCount });
    return { tone, text: t(`common.results.notices.${name}`, { count, labels }) };
  }

  return compact([
    createNotice('criticalFailed', 'error', ({ item, isFailing }) => item.isCritical && isFailing),
    createNotice(
      'criticalUnanswered',
      'error',
      ({ item, missing }) => item.isCritical && missing === 'answer',
    ),
    createNotice('criticalNotApplicable', 'warning', ({ itemId }) =>
      notApplicableCriticalItemIds.includes(itemId),
    ),
    createNotice(
      'answerMissing',
      'warning',
      ({ item, missing }) => !item.isCritical && missing === 'answer',
    ),
    createNotice('photoMissing', 'warning', ({ missing }) => missing === 'photo'),
  ]);
}
