import { countWholeMonths, type CoverageGrid, groupAreas } from '@tallywalk/core';
import { Fragment, useLayoutEffect, useRef } from 'react';
import { useAreas } from '../../api/areas';
import { useAreaNames } from '../../hooks/useAreaNames';
import { useI18n } from '../../hooks/useI18n';
import { useNames } from '../../hooks/useNames';
import { AreaCellContent } from './AreaCellContent';
import classes from './GridTable.module.css';

interface SiteRowsProps extends Pick<CoverageGrid, 'periods'> {
  site: CoverageGrid['sites'][number];
}

function SiteRows({ site, periods }: SiteRowsProps) {
  const { t } = useI18n();
  const { areaById } = useAreas();
  const { getSiteName } = useNames();
  const { getAreaName } = useAreaNames();
  const groups = groupAreas(
    site.areas.map((row) => ({
      groupName: null,
      code: null,
      name: '',
      ...areaById.get(row.areaId),
      ...row,
    })),
  );
  const hasGroups = groups.some(({ groupName }) => groupName);
  return (
    <tbody>
      <tr className={classes.siteRow}>
        <th scope="row">{getSiteName(site.siteId)}</th>
        {site.cells.map((cell, periodIndex) => (
          <td key={periodIndex} data-state={cell?.state}>
            {cell && t('console.coverage.grid.ratio', cell)}
          </td>
        ))}
      </tr>
      {groups.map(({ groupName, areas }) => (
        <Fragment key={groupName}>
          {hasGroups && (
            <tr className={classes.groupRow}>
              <th scope="row">{groupName ?? t('console.coverage.grid.otherAreas')}</th>
              <td colSpan={periods.length} />
            </tr>
          )}
          {areas.map(({ areaId, cells }) => (
            <tr key={areaId}>
              <th scope="row">{getAreaName(areaId)}</th>
              {periods.map((period, periodIndex) => (
                <td key={period.to}>
                  <AreaCellContent areaId={areaId} period={period} cell={cells[periodIndex]} />
                </td>
              ))}
            </tr>
          ))}
        </Fragment>
      ))}
    </tbody>
  );
}

/** Areas against periods. It scrolls sideways, and opens at the latest period. */
export function GridTable({ label, grid }: { label: string; grid: CoverageGrid }) {
  const { t, formatShortDate, formatDateRange, getMonthName } = useI18n();
  const { periods, sites } = grid;
  const scrollerRef = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    const scroller = scrollerRef.current;
    scroller?.scrollTo({ left: scroller.scrollWidth });
  }, [periods.length]);

  return (
    <div
      ref={scrollerRef}
      className={classes.scroller}
      role="group"
      aria-label={label}
      tabIndex={0}
    >
      <table className={classes.table} aria-label={label}>
        <thead>
          <tr>
            <th scope="col">{t('console.fields.area')}</th>
            {periods.map((period) => (
              <th key={period.to} scope="col" title={formatDateRange(period)}>
                {period.isRunning && (
                  <div className={classes.running}>{t('console.coverage.grid.now')}</div>
                )}
                {countWholeMonths(period) === 1
                  ? getMonthName(period.from, 'short')
                  : formatShortDate(period.from)}
              </th>
            ))}
          </tr>
        </thead>
        {sites.map((site) => (
          <SiteRows key={site.siteId} site={site} periods={periods} />
        ))}
      </table>
    </div>
  );
}
