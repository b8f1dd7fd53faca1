import { RADII } from '@tallywalk/core';
import { createContext, useContext } from 'react';
import {
  ActivityIndicator,
  View,
  type ViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createThemedStyles, MIN_TARGET_SIZE, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  /** A second line, which is shortened in the middle if it does not fit. */
  detail?: string;
  onPress: () => void;
  /** `inline` is `text` that lines up with the paragraph above it. */
  variant?: 'filled' | 'outlined' | 'tonal' | 'text' | 'inline';
  tone?: 'primary' | 'error';
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const IsInButtonRowContext = createContext(false);

/** Shares its width between the buttons in it, and wraps those that do not fit. */
export function ButtonRow({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      <IsInButtonRowContext value>{children}</IsInButtonRowContext>
    </View>
  );
}

export function Button({
  label,
  detail,
  onPress,
  variant = 'filled',
  tone = 'primary',
  icon,
  trailingIcon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = detail ? `${label}: ${detail}` : label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isInRow = useContext(IsInButtonRowContext);
  const contentColor = variant === 'filled' ? 'onPrimary' : tone;
  const variantStyle = {
    filled: [styles[`${tone}Outline`], styles[`${tone}Fill`]],
    outlined: styles[`${tone}Outline`],
    tonal: styles.tonalButton,
    text: styles.textButton,
    inline: [styles.textButton, styles.inlineButton],
  }[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        variantStyle,
        isInRow && styles.rowButton,
        !!detail && styles.twoLineButton,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isLoading && <Icon name={icon} color={contentColor} />}
      <AppText
        variant="label"
        color={contentColor}
        style={variant === 'inline' ? styles.inlineLabel : styles.label}
      >
        {label}
      </AppText>
      {detail ? (
        <AppText variant="caption" color={contentColor} numberOfLines={1} ellipsizeMode="middle">
          {detail}
        </AppText>
      ) : null}
      {trailingIcon && <Icon name={trailingIcon} color={contentColor} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  rowButton: { flexGrow: 1, maxWidth: '100%' },
  twoLineButton: { flexDirection: 'column', gap: 0, paddingVertical: 9 },
  primaryOutline: { borderColor: colors.primary },
  primaryFill: { backgroundColor: colors.primary },
  errorOutline: { borderColor: colors.error },
  errorFill: { backgroundColor: colors.error },
  tonalButton: { backgroundColor: colors.card, borderColor: colors.border },
  textButton: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 8, borderWidth: 0 },
  inlineButton: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 0,
    marginVertical: -6,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  inlineLabel: { flexShrink: 1 },
}));
