import { getItemOutcome, type ItemOrder } from '@tallywalk/core';
import { memo } from 'react';
import { AppText, Card, Deferred } from '../../components';
import { useDrafts, useI18n } from '../../hooks';
import { PinnedBarTheme } from '../../theme';
import { ItemAnswer } from './answers/ItemAnswer';
import { ClearAnswerButton } from './ClearAnswerButton';
import { GuidanceButton } from './GuidanceButton';
import { useStyles } from './itemCardStyles';
import { ItemEvidence } from './ItemEvidence';
import type { ItemRow } from './itemSelection';
import { ItemTags } from './ItemTags';

interface ItemCardProps extends ItemRow {
  draftId: string;
  passThreshold: number;
  hasFailedPreviously: boolean;
  existingOrder: ItemOrder | undefined;
  /** Marks the card while it lacks a required answer or photo. */
  showsMissing: boolean;
  isNarrow: boolean;
}

/**
 * Subscribes to its own item's result, so a change renders this card and no other. An answer never
 * changes its height, so the next card stays under the finger.
 */
export const ItemCard = memo(function ItemCard({
  draftId,
  item,
  itemIndex,
  requirement,
  passThreshold,
  hasFailedPreviously,
  existingOrder,
  showsMissing,
  isNarrow,
}: ItemCardProps) {
  const { t } = useI18n();
  const styles = useStyles();
  const result = useDrafts((state) => state.draftById.get(draftId)?.results[itemIndex]);
  if (!result) return null;

  const outcome = getItemOutcome(item, result, passThreshold);
  const missing = showsMissing ? outcome.missing : null;
  return (
    <Card style={[styles.card, isNarrow && styles.narrowCard, missing && styles.invalid]}>
      <AppText
        role="heading"
        aria-level={item.section ? 3 : 2}
        variant="label"
        style={[styles.label, !!item.guidance && styles.labelBesideGuidance]}
      >
        {`${itemIndex + 1}. ${item.label}`}
      </AppText>
      {missing && (
        <PinnedBarTheme>
          <AppText variant="captionStrong" color="onPrimary" style={styles.missingTag}>
            {t(`common.items.missing.${missing}`)}
          </AppText>
        </PinnedBarTheme>
      )}
      <ItemTags
        item={item}
        requirement={requirement}
        hasFailedPreviously={hasFailedPreviously}
        existingOrder={existingOrder}
      />
      <Deferred>{result.answered && <ClearAnswerButton draftId={draftId} item={item} />}</Deferred>
      {!!item.guidance && <GuidanceButton item={item} />}
      <ItemAnswer
        draftId={draftId}
        item={item}
        answer={outcome.answer}
        isFailing={outcome.isFailing}
      />
      {/* Without the key, a recycled card would keep the focus and take text for another item. */}
      <ItemEvidence key={item.id} draftId={draftId} outcome={outcome} />
    </Card>
  );
});
