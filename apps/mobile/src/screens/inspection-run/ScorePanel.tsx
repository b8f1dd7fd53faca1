import { formatProgress, formatScore } from '@tallywalk/core';
import { useState } from 'react';
import { View } from 'react-native';
import {
  AppText,
  BandChip,
  Button,
  Chip,
  IconButton,
  Notice,
  ProgressBar,
  SegmentedControl,
} from '../../components';
import { COMMON_STRINGS } from '../../constants/strings/common';
import { RUN_STRINGS } from '../../constants/strings/inspectionRun';
import { INSPECTION_STRINGS } from '../../constants/strings/inspections';
import { useDrafts, useIsCompactWindow } from '../../hooks';
import { useStyles } from './inspectionRunStyles';
import { ITEM_FILTERS, type ItemFilter } from './itemSelection';

const MIN_FILTERABLE_ITEM_COUNT = 8;

interface ScorePanelProps {
  draftId: string;
  filter: ItemFilter;
  onFilterChange: (filter: ItemFilter) => void;
}

/** The running score, band, progress and save state. A rating never changes its height. */
export function ScorePanel({ draftId, filter, onFilterChange }: ScorePanelProps) {
  const styles = useStyles();
  const isCompact = useIsCompactWindow();
  const draft = useDrafts((state) => state.draftById.get(draftId));
  const retrySave = useDrafts((state) => state.retrySave);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  if (!draft) return null;

  const { score, itemCount, answeredCount, failingCount } = draft.progress;
  const itemCounts = { all: itemCount, unrated: itemCount - answeredCount, failing: failingCount };
  const status = (
    <>
      <AppText variant="caption">{formatProgress(answeredCount, itemCount)}</AppText>
      <AppText variant="captionStrong" color={draft.isSaved ? 'mutedText' : 'error'}>
        {draft.isSaved ? RUN_STRINGS.saved : RUN_STRINGS.notSaved}
      </AppText>
    </>
  );

  function toggleFilter() {
    if (filter !== 'all') onFilterChange('all');
    setIsFilterOpen(!isFilterOpen);
  }

  return (
    <View style={styles.topPanel}>
      <View>
        <View style={styles.scoreRow}>
          {score ? (
            <>
              <AppText variant="figure">{formatScore(score.scorePercent)}</AppText>
              <BandChip passed={score.passed} />
            </>
          ) : (
            <Chip label={INSPECTION_STRINGS.formatPassMark(draft.template.passThreshold)} />
          )}
          <View style={[styles.fill, styles.status]}>{!isCompact && status}</View>
          {itemCount >= MIN_FILTERABLE_ITEM_COUNT && (
            <IconButton
              icon={isFilterOpen ? 'filter-variant-remove' : 'filter-variant'}
              label={isFilterOpen ? RUN_STRINGS.closeFilter : RUN_STRINGS.filter}
              onPress={toggleFilter}
              style={styles.filterButton}
            />
          )}
        </View>
        <View style={styles.progressRow}>
          <View style={styles.fill}>
            <ProgressBar fraction={answeredCount / itemCount} />
          </View>
          {isCompact && status}
        </View>
      </View>
      {isFilterOpen && (
        <SegmentedControl
          label={RUN_STRINGS.filter}
          options={ITEM_FILTERS.map((value) => ({
            value,
            label: `${RUN_STRINGS.filterLabels[value]} ${itemCounts[value]}`,
          }))}
          value={filter}
          onChange={onFilterChange}
        />
      )}
      {!draft.isSaved && (
        <Notice tone="error" icon="alert-circle-outline" message={RUN_STRINGS.saveFailed}>
          <Button
            variant="inline"
            tone="error"
            label={COMMON_STRINGS.tryAgain}
            onPress={() => retrySave(draftId)}
          />
        </Notice>
      )}
    </View>
  );
}
