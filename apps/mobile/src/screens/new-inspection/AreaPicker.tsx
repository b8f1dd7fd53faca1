import { formatDaysAgo, type Area } from '@tallywalk/core';
import { memo, useCallback } from 'react';
import { ListRow, ScoreChip } from '../../components';
import { joinDetails } from '../../constants/strings/common';
import { NEW_INSPECTION_STRINGS } from '../../constants/strings/newInspection';
import { useCurrentTime, useInspections, useSetup } from '../../hooks';
import { SearchPicker } from './SearchPicker';

type PickArea = (areaId: string) => void;

export function AreaPicker({ siteId, onPick }: { siteId: string; onPick: PickArea }) {
  const searchAreas = useSetup((state) => state.searchAreas);
  const getRecentAreaIds = useInspections((state) => state.getRecentAreaIds);
  const searchSiteAreas = useCallback(
    (query: string) => searchAreas(siteId, query),
    [searchAreas, siteId],
  );
  return (
    <SearchPicker
      kind="area"
      searchEntries={searchSiteAreas}
      recentIds={getRecentAreaIds(siteId)}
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
      title={area.name}
      subtitle={joinDetails(area.code, lastVisit)}
      trailing={lastInspection && <ScoreChip {...lastInspection} />}
      onPress={() => onPick(area.id)}
    />
  );
});
