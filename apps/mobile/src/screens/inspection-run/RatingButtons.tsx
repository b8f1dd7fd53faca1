import type { ItemResult, RatingItem, TemplateItem } from '@tallywalk/core';
import range from 'lodash/range.js';
import { memo } from 'react';
import { View } from 'react-native';
import { AppText, Touchable } from '../../components';
import { useAdapters, useI18n, useUserStores } from '../../hooks';
import { useStyles } from './itemCardStyles';

export interface DraftItemProps {
  draftId: string;
  item: TemplateItem;
}

interface RatingButtonsProps extends DraftItemProps {
  item: RatingItem;
  result: ItemResult;
  isFailing: boolean;
}

export function RatingButtons({ draftId, item, result, isFailing }: RatingButtonsProps) {
  const styles = useStyles();
  const selection = isFailing ? 'failing' : 'selected';
  return (
    <View role="radiogroup" aria-label={item.label} style={styles.ratings}>
      {[...range(item.maxRating + 1), null].map((rating) => (
        <RatingButton
          key={String(rating)}
          draftId={draftId}
          item={item}
          rating={rating}
          selection={result.answered && result.rating === rating ? selection : null}
        />
      ))}
    </View>
  );
}

interface RatingButtonProps extends DraftItemProps {
  item: RatingItem;
  /** `null` is N/A. */
  rating: number | null;
  selection: 'selected' | 'failing' | null;
}

const RatingButton = memo(function RatingButton({
  draftId,
  item,
  rating,
  selection,
}: RatingButtonProps) {
  const { t } = useI18n();
  const styles = useStyles();
  const { haptics } = useAdapters();
  const { drafts } = useUserStores();
  const { label: itemLabel, maxRating } = item;
  return (
    <Touchable
      role="radio"
      aria-checked={selection !== null}
      aria-label={
        rating === null
          ? t('phone.inspectionRun.notApplicableLabel', { itemLabel })
          : t('phone.inspectionRun.ratingLabel', { itemLabel, rating, maxRating })
      }
      onPress={() => {
        haptics.playSelection();
        drafts.getState().setRating(draftId, item.id, rating);
      }}
      style={[styles.ratingTarget, rating === null && styles.notApplicableTarget]}
    >
      <AppText
        variant={rating === null ? 'captionStrong' : 'heading'}
        color={selection ? 'onPrimary' : 'text'}
        style={[styles.ratingFace, selection && styles[selection]]}
      >
        {rating ?? t('phone.inspectionRun.notApplicable')}
      </AppText>
    </Touchable>
  );
});
