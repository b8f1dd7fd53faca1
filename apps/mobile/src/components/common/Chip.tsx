import { formatBand, formatScore, RADII } from '@tallywalk/core';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, useTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  numberOfLines?: number;
}

export function Chip({ label, tone = 'primary', icon, numberOfLines }: ChipProps) {
  const { colors, fontScale } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={15 * fontScale} color={foreground} />}
      <AppText
        variant="captionStrong"
        color={foreground}
        numberOfLines={numberOfLines}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

export function ScoreChip({ scorePercent, passed }: { scorePercent: number; passed: boolean }) {
  return (
    <Chip
      label={`${formatScore(scorePercent)} ${formatBand(passed)}`}
      tone={passed ? 'success' : 'error'}
    />
  );
}

export function BandChip({ passed }: { passed: boolean }) {
  return (
    <Chip
      label={formatBand(passed)}
      tone={passed ? 'success' : 'error'}
      icon={passed ? 'check' : 'alert-circle-outline'}
    />
  );
}

export function ChipRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADII.chip,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
