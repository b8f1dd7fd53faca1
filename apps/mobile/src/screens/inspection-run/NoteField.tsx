import { memo, useState } from 'react';
import { AppTextInput } from '../../components';
import { useI18n, useUserStores } from '../../hooks';
import { useStyles } from './itemCardStyles';
import type { DraftItemProps } from './RatingButtons';

interface NoteFieldProps extends DraftItemProps {
  note: string;
  error: string | undefined;
  isFullWidth: boolean;
}

export const NoteField = memo(function NoteField({
  draftId,
  item,
  note,
  error,
  isFullWidth,
}: NoteFieldProps) {
  const { t } = useI18n();
  const styles = useStyles();
  const { drafts } = useUserStores();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <AppTextInput
      multiline
      aria-label={t('phone.inspectionRun.noteLabel', { itemLabel: item.label })}
      placeholder={t('phone.inspectionRun.notePlaceholder')}
      accessibilityHint={error}
      enterKeyHint="done"
      submitBehavior="blurAndSubmit"
      value={note}
      onChangeText={(text) => drafts.getState().setNote(draftId, item.id, text)}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.note,
        isFullWidth && styles.fullWidthNote,
        isFocused && styles.focusedNote,
        !!error && styles.invalidNote,
      ]}
    />
  );
});
