import { memo } from 'react';
import { Icon, Touchable } from '../../components';
import { useAdapters, useI18n, useUserStores } from '../../hooks';
import { useStyles } from './itemCardStyles';
import type { DraftItemProps } from './itemProps';

/** A separate control, because a repeated tap on a rating must keep it. It takes no layout space. */
export const ClearAnswerButton = memo(function ClearAnswerButton({
  draftId,
  item,
}: DraftItemProps) {
  const { t } = useI18n();
  const styles = useStyles();
  const { haptics } = useAdapters();
  const { drafts } = useUserStores();
  return (
    <Touchable
      aria-label={t('phone.inspectionRun.clearLabel', { itemLabel: item.label })}
      onPress={() => {
        haptics.playSelection();
        drafts.getState().clearAnswer(draftId, item.id);
      }}
      style={[styles.cornerButton, !!item.guidance && styles.buttonBesideGuidance]}
    >
      <Icon name="eraser" size={20} color="mutedText" />
    </Touchable>
  );
});
