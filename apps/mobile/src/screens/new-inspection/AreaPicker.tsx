import {
  type Area,
  formatDaysAgo,
  getAreaLabel,
  getCalendarDay,
  getDayStartMs,
} from '@tallywalk/core';
import { memo, useCallback } from 'react';
import { ListRow, ScoreChip } from '../../components';
import { NEW_INSPECTION_STRINGS } from '../../constants/strings/newInspection';
import { useCurrentTime, useInspections, useSetup } from '../../hooks';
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

const AreaRow = memo(function AreaRow({ area, onPick }: { area: Area; onPick: PickArea }) {
  const { nowMs, timeZone } = useCurrentTime();
  const lastInspection = useInspections((state) => state.getLastInspection(area.id));
  const lastVisit = lastInspection
    ? NEW_INSPECTION_STRINGS.formatInspected(
        formatDaysAgo(lastInspection.submittedAt, nowMs, timeZone),
      )
    : NEW_INSPECTION_STRINGS.notInspected;
  return (
    <ListRow
      title={getAreaLabel(area)}
      subtitle={lastVisit}
      trailing={lastInspection && <ScoreChip {...lastInspection} />}
      onPress={() => onPick(area.id)}
    />
  );
});
