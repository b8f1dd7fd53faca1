import { Button, Checkbox, Group, Text } from '@mantine/core';
import { useDebouncedValue, useDisclosure } from '@mantine/hooks';
import {
  type Coverage,
  type CoverageQuery,
  describeCoverage,
  describeSchedule,
} from '@tallywalk/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useSetupData } from '../../api/bootstrap';
import { createCoverageGridQuery } from '../../api/coverage';
import { usePermission } from '../../api/session';
import { useReferencedRecords } from '../../api/useReferencedRecords';
import { Pager } from '../../components/Pager';
import { QueryContent } from '../../components/QueryContent';
import { SearchInput } from '../../components/SearchInput';
import { SectionCard } from '../../components/SectionCard';
import { useHistoryState } from '../../hooks/useHistoryState';
import { useI18n } from '../../hooks/useI18n';
import { ExcuseDialog } from './ExcuseDialog';
import { GridTable } from './GridTable';

const SHORT_PAGE_SIZE = 12;
const LONG_PAGE_SIZE = 50;
const SEARCH_DELAY_MS = 250;
const INITIAL_VIEW = { search: '', missedOnly: false, offset: 0 };

interface ScheduleGridCardProps {
  coverage: Coverage['schedules'][number];
  query: CoverageQuery;
  isOnlyGrid: boolean;
}

export function ScheduleGridCard({ coverage, query, isOnlyGrid }: ScheduleGridCardProps) {
  const i18n = useI18n();
  const { t } = i18n;
  const { scheduleId, name } = coverage;
  const schedule = useSetupData().scheduleById.get(scheduleId);
  const canExcuse = usePermission('manageSetup');
  const [isExcusing, excuseDialog] = useDisclosure();
  const [savedView, saveView] = useHistoryState(`gridView:${scheduleId}`, INITIAL_VIEW);
  // History state updates asynchronously, so the inputs are controlled by a local copy.
  const [view, setView] = useState(savedView);
  const [search] = useDebouncedValue(view.search, SEARCH_DELAY_MS);
  const { missedOnly, offset } = view;
  const limit = isOnlyGrid ? LONG_PAGE_SIZE : SHORT_PAGE_SIZE;
  const gridQuery = useQuery(
    createCoverageGridQuery({ ...query, scheduleId, search, missedOnly, offset, limit }),
  );
  useReferencedRecords(gridQuery.data?.sites.flatMap(({ areas }) => areas) ?? []);

  function updateView(changes: Partial<typeof view>) {
    const nextView = { ...view, offset: 0, ...changes };
    setView(nextView);
    saveView(nextView);
  }

  const areaCount = gridQuery.data?.areaCount ?? 0;
  const missedPeriods = gridQuery.data?.periods.filter(({ missedCount }) => missedCount > 0) ?? [];
  const isFiltered = missedOnly || view.search !== '';
  // Once used, the controls stay, so that clearing the search does not take the focus away.
  const hasControls = areaCount > SHORT_PAGE_SIZE || view !== INITIAL_VIEW;
  return (
    <SectionCard
      title={name}
      description={schedule && describeSchedule(i18n, schedule)}
      actions={
        <>
          <Text fw={700}>{describeCoverage(t, coverage)}</Text>
          {canExcuse && missedPeriods.length > 0 && (
            <Button variant="subtle" px="xs" onClick={excuseDialog.open}>
              {t('console.excusals.open')}
            </Button>
          )}
        </>
      }
    >
      {hasControls && (
        <Group gap="0 1rem" mb="xs" data-print="hidden">
          <SearchInput
            label={t('console.coverage.grid.search')}
            flex="0 1 20rem"
            value={view.search}
            onChange={(text) => updateView({ search: text })}
          />
          <Checkbox
            label={t('console.coverage.grid.missedOnly')}
            py="sm"
            checked={missedOnly}
            onChange={(event) => updateView({ missedOnly: event.currentTarget.checked })}
          />
        </Group>
      )}
      <QueryContent query={gridQuery}>
        {(grid) => (
          <div>
            {grid.isTruncated && (
              <Text size="sm" c="dimmed">
                {t('console.coverage.grid.truncated', { periodCount: grid.periods.length })}
              </Text>
            )}
            {grid.sites.length > 0 ? (
              <GridTable label={name} grid={grid} />
            ) : (
              <Text c="dimmed" ta="center" py="lg">
                {isFiltered ? t('console.search.noMatches') : t('console.coverage.grid.empty')}
              </Text>
            )}
            <Pager
              summary={t('console.pager.range', {
                first: Math.min(offset + 1, areaCount),
                last: Math.min(offset + limit, areaCount),
                total: areaCount,
              })}
              onPrevious={
                offset > 0 ? () => updateView({ offset: Math.max(offset - limit, 0) }) : undefined
              }
              onNext={
                offset + limit < areaCount
                  ? () => updateView({ offset: offset + limit })
                  : undefined
              }
            />
          </div>
        )}
      </QueryContent>
      {isExcusing && schedule && (
        <ExcuseDialog
          schedule={schedule}
          query={query}
          missedPeriods={missedPeriods}
          onClose={excuseDialog.close}
        />
      )}
    </SectionCard>
  );
}
