import { useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton, Notice, SegmentedControl } from '../../components';
import { useDrafts, useI18n } from '../../hooks';
import { useStyles } from './inspectionRunStyles';
import { ITEM_FILTERS, type ItemFilter } from './itemSelection';
import { RunningScore } from './RunningScore';

const MIN_FILTERABLE_ITEM_COUNT = 8;

interface ScorePanelProps {
  draftId: string;
  filter: ItemFilter;
  onFilterChange: (filter: ItemFilter) => void;
}

/** Only `RunningScore` and `FilterTabs` subscribe to the progress, so a rating renders no button. */
export function ScorePanel({ draftId, filter, onFilterChange }: ScorePanelProps) {
  const { t } = useI18n();
  const styles = useStyles();
  const itemCount = useDrafts((state) => state.draftById.get(draftId)?.progress.itemCount ?? 0);
  const saveErrorCode = useDrafts((state) => state.draftById.get(draftId)?.saveErrorCode);
  const retrySave = useDrafts((state) => state.retrySave);
  const [isFilterOpen, setIsFilterOpen] = useState(false);

  function toggleFilter() {
    if (filter !== 'all') onFilterChange('all');
    setIsFilterOpen(!isFilterOpen);
  }

  return (
    <View style={styles.topPanel}>
      <RunningScore
        draftId={draftId}
        trailing={
          itemCount >= MIN_FILTERABLE_ITEM_COUNT && (
            <IconButton
              icon={isFilterOpen ? 'filter-variant-remove' : 'filter-variant'}
              label={
                isFilterOpen
                  ? t('phone.inspectionRun.closeFilter')
                  : t('phone.inspectionRun.filter')
              }
              onPress={toggleFilter}
              style={styles.filterButton}
            />
          )
        }
      />
      {isFilterOpen && (
        <FilterTabs draftId={draftId} filter={filter} onFilterChange={onFilterChange} />
      )}
      {saveErrorCode && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message={t(`phone.inspectionRun.saveErrors.${saveErrorCode}`)}
        >
          <Button
            variant="inline"
            tone="error"
            label={t('phone.actions.tryAgain')}
            onPress={() => retrySave(draftId)}
          />
        </Notice>
      )}
    </View>
  );
}

function FilterTabs({ draftId, filter, onFilterChange }: ScorePanelProps) {
  const { t } = useI18n();
  const progress = useDrafts((state) => state.draftById.get(draftId)?.progress);
  if (!progress) return null;

  const { itemCount, answeredCount, failingCount } = progress;
  const itemCounts = { all: itemCount, unrated: itemCount - answeredCount, failing: failingCount };
  return (
    <SegmentedControl
      label={t('phone.inspectionRun.filter')}
      options={ITEM_FILTERS.map((value) => ({
        value,
        label: t(`phone.inspectionRun.filters.${value}`, { itemCount: itemCounts[value] }),
      }))}
      value={filter}
      onChange={onFilterChange}
    />
  );
}
