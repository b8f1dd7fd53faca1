import { RADII } from '@tallywalk/core';
import { createContext, useContext, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles, useTheme, type ColorName } from '../../theme';
import { AppText } from './AppText';

/** The colour behind a field, which its label paints over the outline. */
export const FieldBackgroundContext = createContext<ColorName>('surface');

export interface FieldFrameProps {
  label: string;
  error?: string;
  /** Shown below the field while it has no `error`. */
  hint?: string;
}

/** The outline, floating label and error line that every form field shares. */
export function FieldFrame({
  label,
  error,
  hint,
  isFocused = false,
  children,
}: PropsWithChildren<FieldFrameProps & { isFocused?: boolean }>) {
  const { colors } = useTheme();
  const styles = useStyles();
  const backgroundColor = colors[useContext(FieldBackgroundContext)];
  const focusColor = isFocused ? 'primary' : undefined;
  const stateColor = error ? 'error' : focusColor;
  const message = error || hint;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <View style={styles.content}>
        <View
          style={[
            styles.outline,
            { borderColor: colors[stateColor ?? 'controlBorder'], borderWidth: stateColor ? 2 : 1 },
          ]}
        />
        {children}
      </View>
      <AppText
        aria-hidden
        variant="caption"
        color={stateColor}
        numberOfLines={1}
        style={[styles.label, { backgroundColor }]}
      >
        {label}
      </AppText>
      {message ? (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'error' : 'mutedText'}
          style={styles.message}
        >
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ fontScale }) => ({
  field: { paddingTop: 9 * fontScale },
  content: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
  },
  outline: { position: 'absolute', inset: 0, borderRadius: RADII.control, pointerEvents: 'none' },
  label: {
    position: 'absolute',
    top: 0,
    left: 10,
    maxWidth: '92%',
    paddingHorizontal: 4,
    pointerEvents: 'none',
  },
  message: { paddingTop: 4, paddingHorizontal: 14 },
}));
