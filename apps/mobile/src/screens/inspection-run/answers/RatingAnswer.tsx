import range from 'lodash/range.js';
import { useCallback } from 'react';
import { View } from 'react-native';
import { useI18n, useUserStores } from '../../../hooks';
import type { AnswerProps } from '../itemProps';
import { useStyles } from './answerStyles';
import { NotApplicableButton, OptionButton } from './OptionButton';
import { useOptionWidths } from './useOptionWidths';

export function RatingAnswer({ draftId, item, answer, isFailing }: AnswerProps<'rating'>) {
  const { t } = useI18n();
  const styles = useStyles();
  const { drafts } = useUserStores();
  const { id: itemId, label: itemLabel, maxRating, ratingLabels } = item;
  const [optionWidth, notApplicableWidth] = useOptionWidths(ratingLabels);
  const selection = isFailing ? 'failing' : 'selected';
  const selectRating = useCallback(
    (rating: number) => drafts.getState().setRating(draftId, itemId, rating),
    [drafts, draftId, itemId],
  );

  return (
    <View role="radiogroup" aria-label={itemLabel} style={styles.options}>
      {range(maxRating + 1).map((rating) => {
        const option = ratingLabels?.[rating];
        return (
          <OptionButton
            key={rating}
            optionIndex={rating}
            label={option ?? String(rating)}
            accessibilityLabel={
              option
                ? t('phone.items.optionLabel', { itemLabel, option })
                : t('phone.inspectionRun.ratingLabel', { itemLabel, rating, maxRating })
            }
            role="radio"
            variant={option ? 'label' : 'heading'}
            width={optionWidth}
            selection={answer.type === 'rating' && answer.rating === rating ? selection : null}
            onSelect={selectRating}
          />
        );
      })}
      <NotApplicableButton
        draftId={draftId}
        item={item}
        isSelected={answer.type === 'not_applicable'}
        width={notApplicableWidth}
      />
    </View>
  );
}
