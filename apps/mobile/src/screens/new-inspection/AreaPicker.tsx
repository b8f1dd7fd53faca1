import {
  type Area,
  formatDate,
  formatDaysAgo,
  getAreaLabel,
  getCalendarDay,
  getDayStartMs,
} from '@tallywalk/core';
import { memo, useCallback } from 'react';
import { ListRow, ScoreChip } from '../../components';
import { NEW_INSPECTION_STRINGS } from '../../constants/strings/newInspection';
import { useCurrentTime, useInspections, useReports, useSetup } from '../../hooks';
import type { HistoryCoverage } from '../../store/reportsState';
import { SearchPicker } from './SearchPicker';

type PickArea = (areaId: string) => void;

interface AreaPickerProps {
  siteId: string;
  /** Lists the areas that were inspected today last, so that the next one is at the top. */
  isOnRound: boolean;
  onPick: PickArea;
}

export function AreaPicker({ siteId, isOnRound, onPick }: AreaPickerProps) {
  const { nowMs, timeZone } = useCurrentTime();
  const getLastInspection = useInspections((state) => state.getLastInspection);
  const searchAreas = useSetup((state) => state.searchAreas);
  const getRecentAreaIds = useInspections((state) => state.getRecentAreaIds);
  const searchSiteAreas = useCallback(
    (query: string) => searchAreas(siteId, query),
    [searchAreas, siteId],
  );
  const dayStartMs = getDayStartMs(getCalendarDay(nowMs, timeZone), timeZone);

  function isInspectedToday(area: Area) {
    const lastInspection = getLastInspection(area.id);
    return lastInspection !== null && Date.parse(lastInspection.submittedAt) >= dayStartMs;
  }

  return (
    <SearchPicker
      kind="area"
      searchEntries={searchSiteAreas}
      recentIds={getRecentAreaIds(siteId)}
      isDone={isOnRound ? isInspectedToday : undefined}
      onPick={onPick}
      renderEntry={(area) => <AreaRow area={area} onPick={onPick} />}
    />
  );
}

/** The absence of an inspection on the phone says only as much as the phone's history covers. */
function describeNoInspection(coverage: HistoryCoverage): string {
  switch (coverage.type) {
    case 'complete':
      return NEW_INSPECTION_STRINGS.notInspected;
    case 'downloading':
      return NEW_INSPECTION_STRINGS.notDownloaded;
    case 'truncated':
      return NEW_INSPECTION_STRINGS.formatNotInspectedSince(formatDate(coverage.completeFrom));
  }
}

const AreaRow = memo(function AreaRow({ area, onPick }: { area: Area; onPick: PickArea }) {
  const { nowMs, timeZone } = useCurrentTime();
  const lastInspection = useInspections((state) => state.getLastInspection(area.id));
  const coverage = useReports((state) => state.historyCoverage);
  const subtitle = lastInspection
    ? NEW_INSPECTION_STRINGS.formatInspected(
        formatDaysAgo(lastInspection.submittedAt, nowMs, timeZone),
      )
    : describeNoInspection(coverage);
  return (
    <ListRow
      title={getAreaLabel(area)}
      subtitle={subtitle}
      trailing={lastInspection && <ScoreChip {...lastInspection} />}
      onPress={() => onPick(area.id)}
    />
  );
});
