import { LIMITS } from '@tallywalk/core';
import { useState } from 'react';
import { View, type TextInputProps } from 'react-native';
import { AppTextInput, describeExcessText, Notice } from '../../components';
import { useI18n } from '../../hooks';
import { useStyles } from './itemCardStyles';

interface NoteFieldProps extends Pick<
  TextInputProps,
  'aria-label' | 'placeholder' | 'autoFocus' | 'onChangeText' | 'style'
> {
  value: string;
  onFocus?: () => void;
}

/** A text field that fills its row and grows with its text. */
export function NoteField({ onFocus, style, ...inputProps }: NoteFieldProps) {
  const { t } = useI18n();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const error = describeExcessText(t, inputProps.value, LIMITS.noteLength);
  return (
    <View style={styles.noteField}>
      <View style={styles.inputRow}>
        <AppTextInput
          multiline
          accessibilityHint={error}
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          {...inputProps}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.note,
            inputProps.value === '' && styles.emptyNote,
            style,
            isFocused && styles.focusedNote,
            !!error && styles.invalid,
          ]}
        />
      </View>
      {error && <Notice tone="error" message={error} />}
    </View>
  );
}
