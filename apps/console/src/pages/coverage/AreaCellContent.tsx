import { VisuallyHidden } from '@mantine/core';
import { mdiCheck, mdiClose } from '@mdi/js';
import {
  formatResult,
  formatScore,
  isQualifiedResult,
  NO_VALUE,
  type AreaCell,
  type CoverageGrid,
} from '@tallywalk/core';
import { Link } from 'react-router';
import { Icon } from '../../components/Icon';
import { getInspectionsUrl } from '../../filters/inspectionFilters';
import { useI18n } from '../../hooks/useI18n';
import classes from './GridTable.module.css';

interface AreaCellContentProps {
  areaId: string;
  period: CoverageGrid['periods'][number];
  cell: AreaCell | null | undefined;
}

/** Shows the latest score, or what is outstanding. It opens the inspection, or the list of several. */
export function AreaCellContent({ areaId, period, cell }: AreaCellContentProps) {
  const i18n = useI18n();
  const { t } = i18n;
  if (!cell) return <span className={classes.cell}>{NO_VALUE}</span>;

  const { state, requiredCount, completedCount, inspectionCount, latestInspection } = cell;
  const outstandingText =
    state !== 'done' &&
    (requiredCount > 1
      ? t(`common.coverage.outstanding.${state}`, { count: requiredCount - completedCount })
      : t(`console.coverage.states.${state}`));
  if (!latestInspection) {
    return (
      <span className={classes.cell} data-state={state}>
        {outstandingText}
      </span>
    );
  }

  const { from, to, templateId } = period;
  const band = latestInspection.passed ? 'pass' : 'fail';
  const resultText = formatResult(i18n, latestInspection);
  return (
    <Link
      to={
        inspectionCount > 1
          ? getInspectionsUrl({ from, to, templateId, areaId })
          : `/inspections/${latestInspection.id}`
      }
      className={classes.cell}
      data-state={state === 'done' ? band : state}
    >
      {outstandingText || (
        <>
          <Icon path={latestInspection.passed ? mdiCheck : mdiClose} size={14} />
          {formatScore(latestInspection.scorePercent)}
          {isQualifiedResult(latestInspection) ? (
            <small> {resultText}</small>
          ) : (
            <VisuallyHidden> {resultText}</VisuallyHidden>
          )}
        </>
      )}
    </Link>
  );
}
