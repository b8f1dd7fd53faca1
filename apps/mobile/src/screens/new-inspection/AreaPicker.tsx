import { type Area, getAreaLabel, getCalendarDay, getDayStartMs } from '@tallywalk/core';
import { memo, useCallback, useMemo } from 'react';
import { joinDetails, ListRow, ScoreChip } from '../../components';
import {
  useCurrentTime,
  useI18n,
  useInspections,
  useReports,
  useSetup,
  type PhoneI18n,
} from '../../hooks';
import type { HistoryCoverage } from '../../store/reportsState';
import { createAreaRows } from './areaRows';
import { SearchPicker } from './SearchPicker';

interface AreaPickerProps {
  siteId: string;
  /** Set on a round, where the areas that it has done today are listed last. */
  roundTemplateId: string | undefined;
  onPick: (areaId: string) => void;
}

export function AreaPicker({ siteId, roundTemplateId, onPick }: AreaPickerProps) {
  const { t } = useI18n();
  const { nowMs, timeZone } = useCurrentTime();
  const getLastInspection = useInspections((state) => state.getLastInspection);
  const searchAreas = useSetup((state) => state.searchAreas);
  const getRecentAreaIds = useInspections((state) => state.getRecentAreaIds);
  const searchSiteAreas = useCallback(
    (query: string) => searchAreas(siteId, query),
    [searchAreas, siteId],
  );
  const dayStartMs = getDayStartMs(getCalendarDay(nowMs, timeZone), timeZone);

  const allRows = useMemo(() => {
    function isDoneToday(areaId: string) {
      const lastInspection = getLastInspection(areaId, roundTemplateId);
      return lastInspection !== null && Date.parse(lastInspection.submittedAt) >= dayStartMs;
    }
    const areas = searchAreas(siteId, '');
    const doneIds = roundTemplateId
      ? new Set(areas.map(({ id }) => id).filter(isDoneToday))
      : undefined;
    return createAreaRows(t, areas, getRecentAreaIds(siteId), doneIds);
  }, [t, searchAreas, getLastInspection, getRecentAreaIds, siteId, roundTemplateId, dayStartMs]);

  return (
    <SearchPicker
      kind="area"
      searchEntries={searchSiteAreas}
      allRows={allRows}
      onPick={onPick}
      renderEntry={(area) => (
        <AreaRow area={area} roundTemplateId={roundTemplateId} onPick={onPick} />
      )}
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

interface AreaRowProps extends Omit<AreaPickerProps, 'siteId'> {
  area: Area;
}

export const AreaRow = memo(function AreaRow({ area, roundTemplateId, onPick }: AreaRowProps) {
  const i18n = useI18n();
  const { nowMs } = useCurrentTime();
  const lastInspection = useInspections((state) =>
    state.getLastInspection(area.id, roundTemplateId),
  );
  const hasOtherInspection = useInspections(
    (state) => !!roundTemplateId && !!state.getLastInspection(area.id),
  );
  const templateId = useInspections(
    (state) => roundTemplateId && state.getNextTemplateId(area.id, roundTemplateId),
  );
  const templateName = useSetup((state) => templateId && state.templateById.get(templateId)?.name);
  const coverage = useReports((state) => state.historyCoverage);

  function describeHistory() {
    if (lastInspection) {
      const daysAgo = i18n.formatDaysAgo(lastInspection.submittedAt, nowMs, true);
      return i18n.t('phone.newInspection.inspected', { daysAgo });
    }
    return hasOtherInspection
      ? i18n.t('phone.newInspection.otherTemplatesOnly')
      : describeNoInspection(i18n, coverage);
  }

  return (
    <ListRow
      title={getAreaLabel(area)}
      subtitle={joinDetails(
        area.groupName,
        templateId !== roundTemplateId && templateName,
        describeHistory(),
      )}
      trailing={lastInspection && <ScoreChip {...lastInspection} />}
      onPress={() => onPick(area.id)}
    />
  );
});
