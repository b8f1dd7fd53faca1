import { mdiAlertOctagonOutline, mdiCheck, mdiCircleHalfFull, mdiClose } from '@mdi/js';
import {
  formatResult,
  hasCriticalFailure,
  isQualifiedResult,
  type ResultFlags,
} from '@tallywalk/core';
import { StatusChip, type Tone } from '../../components/StatusChip';
import { useI18n } from '../../hooks/useI18n';

function getAppearance(result: ResultFlags): { tone: Tone; icon: string } {
  if (hasCriticalFailure(result)) return { tone: 'error', icon: mdiAlertOctagonOutline };
  if (!result.passed) return { tone: 'error', icon: mdiClose };
  return result.isPartial
    ? { tone: 'warning', icon: mdiCircleHalfFull }
    : { tone: 'success', icon: mdiCheck };
}

export function ResultChip({ result }: { result: ResultFlags }) {
  const i18n = useI18n();
  // A qualified result is too long for one line in a narrow table.
  const isQualified = isQualifiedResult(result);
  return (
    <StatusChip {...getAppearance(result)}>
      <span
        style={{
          whiteSpace: isQualified ? 'normal' : undefined,
          overflowWrap: 'normal',
          textAlign: 'left',
        }}
      >
        {formatResult(i18n, result)}
      </span>
    </StatusChip>
  );
}
