import { getItemOutcome, LIMITS } from '@tallywalk/core';
import { memo } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Card,
  Chip,
  ChipRow,
  Deferred,
  describeExcessText,
  Notice,
} from '../../components';
import { useDrafts, useI18n } from '../../hooks';
import { PinnedBarTheme, useTheme } from '../../theme';
import { ClearAnswerButton } from './ClearAnswerButton';
import { ItemActions } from './ItemActions';
import { useStyles } from './itemCardStyles';
import { NoteField } from './NoteField';
import { RatingButtons, type DraftItemProps } from './RatingButtons';

interface ItemCardProps extends DraftItemProps {
  itemNumber: number;
  passThreshold: number;
  hasFailedPreviously: boolean;
  isNarrow: boolean;
}

/**
 * Subscribes to its own item's result, so a change renders this card and no other. A rating never
 * changes its height, so the next card stays under the finger.
 */
export const ItemCard = memo(function ItemCard({
  draftId,
  item,
  itemNumber,
  passThreshold,
  hasFailedPreviously,
  isNarrow,
}: ItemCardProps) {
  const { t } = useI18n();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const result = useDrafts((state) => state.draftById.get(draftId)?.results[itemNumber - 1]);
  if (!result) return null;

  const { isFailing } = getItemOutcome(item, result, passThreshold);
  const noteError = describeExcessText(t, result.note, LIMITS.noteLength);
  const isNoteFullWidth = isLargeText || result.note !== '' || result.photoIds.length > 0;
  return (
    <Card style={[styles.card, isNarrow && styles.narrowCard]}>
      <AppText role="heading" aria-level={2} variant="label" style={styles.label}>
        {`${itemNumber}. ${item.label}`}
      </AppText>
      <Deferred>{result.answered && <ClearAnswerButton draftId={draftId} item={item} />}</Deferred>
      {hasFailedPreviously && (
        <ChipRow>
          <Chip tone="warning" icon="history" label={t('phone.inspectionRun.failedPreviously')} />
        </ChipRow>
      )}
      {item.type === 'rating' && (
        <RatingButtons draftId={draftId} item={item} result={result} isFailing={isFailing} />
      )}
      {/* Without the key, a recycled card would keep the focus and take text for another item. */}
      <View key={item.id} style={[styles.noteRow, isNoteFullWidth && styles.wrappedNoteRow]}>
        <NoteField
          draftId={draftId}
          item={item}
          note={result.note}
          error={noteError}
          isFullWidth={isNoteFullWidth}
        />
        <Deferred>
          <PinnedBarTheme>
            <ItemActions
              draftId={draftId}
              item={item}
              photoIds={result.photoIds}
              isFailing={isFailing}
            />
          </PinnedBarTheme>
        </Deferred>
      </View>
      {noteError && <Notice tone="error" message={noteError} />}
    </Card>
  );
});
