import { memo } from 'react';
import { Icon, Touchable } from '../../components';
import { RUN_STRINGS } from '../../constants/strings/inspectionRun';
import { useAdapters, useUserStores } from '../../hooks';
import { useStyles } from './itemCardStyles';
import type { DraftItemProps } from './RatingButtons';

/** A separate control, because a repeated tap on a rating must keep it. It takes no layout space. */
export const ClearAnswerButton = memo(function ClearAnswerButton({
  draftId,
  item,
}: DraftItemProps) {
  const styles = useStyles();
  const { haptics } = useAdapters();
  const { drafts } = useUserStores();
  return (
    <Touchable
      aria-label={RUN_STRINGS.formatClearLabel(item.label)}
      onPress={() => {
        haptics.playSelection();
        drafts.getState().clearAnswer(draftId, item.id);
      }}
      style={styles.clearButton}
    >
      <Icon name="eraser" size={20} color="mutedText" />
    </Touchable>
  );
});
