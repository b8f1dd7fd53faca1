import { useState } from 'react';
import { useI18n } from '../../hooks/i18n';
import { createThemedStyles } from '../../theme';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

export interface TextFieldProps extends FieldFrameProps, Omit<AppTextInputProps, 'style'> {
  icon?: IconName;
}

export function TextField({
  label,
  error,
  hint,
  icon,
  secureTextEntry = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useI18n();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FieldFrame label={label} error={error} hint={hint} isFocused={isFocused}>
      {icon && <Icon name={icon} color="mutedText" />}
      <AppTextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        secureTextEntry={secureTextEntry && !isRevealed}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multilineInput]}
      />
      {secureTextEntry && (
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? t('phone.fields.hidePassword') : t('phone.fields.showPassword')}
          color="mutedText"
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.revealButton}
        />
      )}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ fontScale }) => ({
  input: { alignSelf: 'stretch', paddingVertical: 16 },
  multilineInput: { minHeight: 32 + 64 * fontScale, maxHeight: 200, textAlignVertical: 'top' },
  revealButton: { marginRight: -10 },
}));
