import { formatProgress, formatScore, type BulkAction } from '@tallywalk/core';
import { memo } from 'react';
import { View } from 'react-native';
import { AppText, joinDetails, Touchable } from '../../components';
import { useDrafts, useI18n, useIsCompactWindow } from '../../hooks';
import type { DraftsState } from '../../store/draftsState';
import { PinnedBarTheme, useTheme } from '../../theme';
import { useStyles } from './inspectionRunStyles';
import type { SectionRow } from './itemSelection';
import { useBulkAction } from './useBulkAction';

interface SectionHeaderProps extends SectionRow {
  draftId: string;
}

/** The buttons have fixed widths and the summary has one line, so an answer never changes the height. */
export const SectionHeader = memo(function SectionHeader(props: SectionHeaderProps) {
  const { t } = useI18n();
  const styles = useStyles();
  const isCompact = useIsCompactWindow();
  const { isLargeText } = useTheme();
  const { draftId, sectionIndex, itemCount, bulkActions } = props;
  const heading = props.heading ?? t('phone.inspectionDetail.otherItems');
  const getSection = (state: DraftsState) =>
    state.draftById.get(draftId)?.progress.sections[sectionIndex];
  const scorePercent = useDrafts((state) => getSection(state)?.scorePercent ?? null);
  const answeredCount = useDrafts((state) => getSection(state)?.answeredCount ?? 0);
  const title = (
    <AppText role="heading" aria-level={2} variant="heading">
      {heading}
    </AppText>
  );

  return (
    <View style={[styles.section, isCompact && styles.compactSection]}>
      {isLargeText && title}
      <View style={styles.sectionRow}>
        <View style={styles.fill}>
          {!isLargeText && title}
          <PinnedBarTheme>
            <AppText variant="caption" numberOfLines={1}>
              {joinDetails(
                scorePercent !== null && formatScore(scorePercent),
                isCompact
                  ? `${answeredCount}/${itemCount}`
                  : formatProgress({ t }, answeredCount, itemCount),
              )}
            </AppText>
          </PinnedBarTheme>
        </View>
        <PinnedBarTheme>
          {bulkActions.map((action) => (
            <SectionButton key={action} {...props} heading={heading} action={action} />
          ))}
        </PinnedBarTheme>
      </View>
    </View>
  );
});

function SectionButton({
  draftId,
  sectionIndex,
  heading,
  itemCount,
  action,
}: SectionHeaderProps & { heading: string; action: BulkAction }) {
  const { t } = useI18n();
  const styles = useStyles();
  const { applicableCount, isUndo, isAvailable, runAction } = useBulkAction(
    draftId,
    action,
    sectionIndex,
  );
  if (!isAvailable) return <View style={styles.sectionButton} />;

  function getLabel() {
    if (isUndo) return t('phone.items.sections.undo');
    if (action === 'full_marks') return t('phone.items.sections.fullMarks');
    return applicableCount === itemCount
      ? t('phone.items.sections.allNotApplicable')
      : t('phone.items.sections.someNotApplicable', { itemCount: applicableCount });
  }
  const label = getLabel();
  return (
    <Touchable
      aria-label={
        isUndo
          ? t(`phone.items.sections.undoLabels.${action}`, { heading })
          : t('phone.items.sections.actionLabel', { label, heading })
      }
      onPress={runAction}
      style={styles.sectionButton}
    >
      <AppText
        variant="captionStrong"
        color="primary"
        numberOfLines={1}
        style={styles.sectionButtonFace}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
