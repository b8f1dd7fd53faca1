import { getResultNotices, type InspectionEvaluation } from '@tallywalk/core';
import { useI18n } from '../../hooks';
import { Notice } from '../common/Notice';

/** Names the critical items that failed or were N/A, and anything required that is missing. */
export function ResultNotices({ evaluation }: { evaluation: InspectionEvaluation }) {
  return getResultNotices(useI18n(), evaluation).map(({ tone, text }) => (
    <Notice key={text} tone={tone} icon="alert-octagon-outline" message={text} />
  ));
}
