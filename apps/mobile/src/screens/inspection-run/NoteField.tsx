import { memo, useState } from 'react';
import { AppTextInput } from '../../components';
import { RUN_STRINGS } from '../../constants/strings/inspectionRun';
import { useUserStores } from '../../hooks';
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
  const styles = useStyles();
  const { drafts } = useUserStores();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <AppTextInput
      multiline
      aria-label={RUN_STRINGS.formatNoteLabel(item.label)}
      placeholder={RUN_STRINGS.notePlaceholder}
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
