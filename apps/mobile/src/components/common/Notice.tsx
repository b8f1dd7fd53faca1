import { RADII } from '@tallywalk/core';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { TONE_COLORS, useTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps extends PropsWithChildren {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
}

/** A tinted message within a screen's content. */
export function Notice({ tone = 'primary', icon, title, message, children }: NoticeProps) {
  const { colors, isLargeText } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? (message ?? title) : undefined);
  return (
    <View
      role={isError ? 'alert' : undefined}
      aria-live={isError ? undefined : 'polite'}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      {icon && !isLargeText && <Icon name={icon} size={20} color={foreground} />}
      <View style={styles.content}>
        {title ? (
          <AppText variant="label" color={foreground}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant={title ? 'caption' : 'captionStrong'} color={foreground}>
            {message}
          </AppText>
        ) : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: 12, borderRadius: RADII.control },
  content: { flex: 1, gap: 2, justifyContent: 'center' },
});
