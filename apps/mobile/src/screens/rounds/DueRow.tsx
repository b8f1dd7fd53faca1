import { type DueWork, getAreaLabel } from '@tallywalk/core';
import { useMemo } from 'react';
import { View } from 'react-native';
import { AppText, Chip, joinDetails, ListRow, ProgressBar } from '../../components';
import { useCurrentTime, useDue, useI18n, useRounds, useSetup, useToday } from '../../hooks';
import { describeDeadline, describeDueCount } from './dueText';
import { useStyles } from './roundStyles';
import { useRoundNavigation } from './useRoundNavigation';

/** Starts or continues the round of `work`. */
export function DueRow({ work }: { work: DueWork }) {
  const i18n = useI18n();
  const { t } = i18n;
  const styles = useStyles();
  const today = useToday();
  const { nowMs } = useCurrentTime();
  const runRoundAction = useRoundNavigation();
  const siteName = useSetup((state) => state.siteById.get(work.siteId)?.name);
  const getInspectionTimes = useDue((state) => state.getInspectionTimes);
  const previewRound = useRounds((state) => state.previewRound);
  const { area, isStarted } = useMemo(() => previewRound(work), [previewRound, work]);
  const { to: lastDay, terms } = work.period;

  function describeNextArea() {
    if (!area) return null;
    const areaName = getAreaLabel(area);
    if (isStarted) return t('phone.due.continueRound', { areaName });
    const [inspectedAt] =
      terms.sampleSize === null ? [] : getInspectionTimes(area.id, terms.templateId);
    return inspectedAt
      ? t('phone.due.nextWithDate', {
          areaName,
          day: i18n.formatRelativeDay(inspectedAt, nowMs, true),
        })
      : t('phone.due.next', { areaName });
  }

  return (
    <ListRow
      icon="map-marker-path"
      title={siteName ?? t('phone.inspections.unknownSite')}
      subtitle={joinDetails(describeDueCount(i18n, work), work.schedule.name)}
      onPress={() => runRoundAction((state) => state.startRound(work))}
    >
      <View style={styles.progressRow}>
        <View style={styles.progressBar}>
          <ProgressBar fraction={work.completedCount / work.requiredCount} />
        </View>
        <Chip
          tone={lastDay === today ? 'warning' : 'primary'}
          label={describeDeadline(i18n, lastDay, today)}
        />
      </View>
      <AppText
        variant={isStarted ? 'captionStrong' : 'caption'}
        color={isStarted ? 'primary' : 'mutedText'}
      >
        {describeNextArea()}
      </AppText>
    </ListRow>
  );
}
