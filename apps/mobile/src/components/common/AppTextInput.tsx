import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, useTheme } from '../../theme';

/** `maxLength` would cut pasted text without a message. Use `describeExcessText`. */
export interface AppTextInputProps extends Omit<TextInputProps, 'maxLength'> {
  ref?: Ref<TextInput>;
}

/** A borderless themed input. Its container draws the outline and shows the focus. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      allowFontScaling={false}
      placeholderTextColor={colors.mutedText}
      cursorColor={colors.primary}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, typography }) => ({
  // `lineHeight` is omitted: on iOS it shifts the text of a single-line input.
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.text,
  },
}));
