import { type Area, getAreaLabel, getCalendarDay, getDayStartMs } from '@tallywalk/core';
import { memo, useCallback } from 'react';
import { ListRow, ScoreChip } from '../../components';
import {
  useCurrentTime,
  useI18n,
  useInspections,
  useReports,
  useSetup,
  type PhoneI18n,
} from '../../hooks';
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
function describeNoInspection({ t, formatDate }: PhoneI18n, coverage: HistoryCoverage): string {
  switch (coverage.type) {
    case 'complete':
      return t('phone.newInspection.notInspected');
    case 'downloading':
      return t('phone.newInspection.notDownloaded');
    case 'truncated':
      return t('phone.newInspection.notInspectedSince', {
        date: formatDate(coverage.completeFrom),
      });
  }
}

const AreaRow = memo(function AreaRow({ area, onPick }: { area: Area; onPick: PickArea }) {
  const i18n = useI18n();
  const { nowMs } = useCurrentTime();
  const lastInspection = useInspections((state) => state.getLastInspection(area.id));
  const coverage = useReports((state) => state.historyCoverage);
  const subtitle = lastInspection
    ? i18n.t('phone.newInspection.inspected', {
        daysAgo: i18n.formatDaysAgo(lastInspection.submittedAt, nowMs, true),
      })
    : describeNoInspection(i18n, coverage);
  return (
    <ListRow
      title={getAreaLabel(area)}
      subtitle={subtitle}
      trailing={lastInspection && <ScoreChip {...lastInspection} />}
      onPress={() => onPick(area.id)}
    />
  );
});
