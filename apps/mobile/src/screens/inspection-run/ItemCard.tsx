import { isFailingRating } from '@tallywalk/core';
import { memo } from 'react';
import { AppText, Card, Chip, ChipRow, ItemWorkOrderButton } from '../../components';
import { RUN_STRINGS } from '../../constants/strings/inspectionRun';
import { useDrafts } from '../../hooks';
import { ItemAttachments } from './ItemAttachments';
import { useStyles } from './itemCardStyles';
import { RatingButtons, type DraftItemProps } from './RatingButtons';

interface ItemCardProps extends DraftItemProps {
  itemNumber: number;
  passThreshold: number;
  hasFailedLastVisit: boolean;
  isNarrow: boolean;
}

/** Subscribes to its own item's result, so a change renders this card and no other. */
export const ItemCard = memo(function ItemCard({
  draftId,
  item,
  itemNumber,
  passThreshold,
  hasFailedLastVisit,
  isNarrow,
}: ItemCardProps) {
  const styles = useStyles();
  const result = useDrafts((state) => state.draftById.get(draftId)?.resultByItemId[item.id]);
  if (!result) return null;

  const isFailing = isFailingRating(result.rating, item.maxRating, passThreshold);
  return (
    <Card style={[styles.card, isNarrow && styles.narrowCard]}>
      <AppText role="heading" aria-level={2} variant="label" style={styles.label}>
        {itemNumber}. {item.label}
      </AppText>
      {hasFailedLastVisit && (
        <ChipRow>
          <Chip tone="warning" icon="history" label={RUN_STRINGS.failedLastVisit} />
        </ChipRow>
      )}
      <RatingButtons draftId={draftId} item={item} result={result} isFailing={isFailing} />
      {/* Without the key, a recycled card would keep the focus and take text for another item. */}
      <ItemAttachments
        key={item.id}
        draftId={draftId}
        item={item}
        note={result.note}
        photoIds={result.photoIds}
      />
      <ItemWorkOrderButton
        inspectionId={draftId}
        itemId={item.id}
        itemLabel={item.label}
        isFailing={isFailing}
      />
    </Card>
  );
});
