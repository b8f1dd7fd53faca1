import { formatBand, formatScore, RADII } from '@tallywalk/core';
import mapValues from 'lodash/mapValues.js';
import { memo, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, TONE_COLORS, useTheme, type Tone } from '../../theme';
import { useI18n } from '../../hooks/i18n';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  numberOfLines?: number;
}

export const Chip = memo(function Chip({
  label,
  tone = 'primary',
  icon,
  numberOfLines,
}: ChipProps) {
  const { fontScale } = useTheme();
  const chipStyle = [styles.chip, useBackgroundStyles()[tone]];
  const { foreground } = TONE_COLORS[tone];
  const text = (
    <AppText
      variant="captionStrong"
      color={foreground}
      numberOfLines={numberOfLines}
      style={icon ? styles.label : chipStyle}
    >
      {label}
    </AppText>
  );
  if (!icon) return text;
  return (
    <View style={[chipStyle, styles.iconChip]}>
      <Icon name={icon} size={15 * fontScale} color={foreground} />
      {text}
    </View>
  );
});

export function ScoreChip({ scorePercent, passed }: { scorePercent: number; passed: boolean }) {
  const i18n = useI18n();
  return (
    <Chip
      label={`${formatScore(scorePercent)} ${formatBand(i18n, passed)}`}
      tone={passed ? 'success' : 'error'}
    />
  );
}

export function BandChip({ passed }: { passed: boolean }) {
  const i18n = useI18n();
  return (
    <Chip
      label={formatBand(i18n, passed)}
      tone={passed ? 'success' : 'error'}
      icon={passed ? 'check' : 'alert-circle-outline'}
    />
  );
}

export function ChipRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const useBackgroundStyles = createThemedStyles(({ colors }) =>
  mapValues(TONE_COLORS, ({ background }) => ({ backgroundColor: colors[background] })),
);

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexShrink: 0,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADII.chip,
  },
  iconChip: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
