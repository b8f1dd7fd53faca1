import {
  formatBand,
  formatResult,
  formatScore,
  hasCriticalFailure,
  type InspectionSummary,
  isVoided,
  RADII,
  type ResultFlags,
} from '@tallywalk/core';
import mapValues from 'lodash/mapValues.js';
import { memo, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, TONE_COLORS, useTheme, type Tone } from '../../theme';
import { useI18n } from '../../hooks/i18n';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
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
      style={icon ? styles.label : [chipStyle, styles.textChip]}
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

type ChipResult = ResultFlags & Pick<InspectionSummary, 'voidedAt'>;

function VoidedChip() {
  const { t } = useI18n();
  return <Chip tone="neutral" icon="cancel" label={t('common.voiding.voided')} />;
}

/**
 * For a list row. "Critical" and "Partial" go below the score, as does the band on a narrow phone,
 * so that the row's title keeps its width.
 */
export function ScoreChip(result: ChipResult & { scorePercent: number }) {
  const { t } = useI18n();
  const { isLargeText } = useTheme();
  const isNarrow = useIsCompactWindow() && !isLargeText;
  if (isVoided(result)) return <VoidedChip />;
  const { scorePercent, passed, isPartial } = result;
  const isCritical = hasCriticalFailure(result);
  const scoreChip = (
    <Chip
      label={[formatScore(scorePercent), formatBand({ t }, passed)].join(isNarrow ? '\n' : ' ')}
      tone={passed ? 'success' : 'error'}
    />
  );
  if (!isCritical && !isPartial) return scoreChip;
  return (
    <View style={isLargeText ? styles.row : styles.column}>
      {scoreChip}
      {isCritical && (
        <Chip
          tone="error"
          icon={isNarrow ? undefined : 'alert-octagon-outline'}
          label={t('phone.inspections.resultFlags.critical')}
        />
      )}
      {isPartial && <Chip tone="warning" label={t('phone.inspections.resultFlags.partial')} />}
    </View>
  );
}

export function BandChip(result: ChipResult) {
  const i18n = useI18n();
  if (isVoided(result)) return <VoidedChip />;
  const { passed } = result;
  return (
    <Chip
      label={formatResult(i18n, result)}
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
  textChip: { textAlign: 'center' },
  iconChip: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flexShrink: 1 },
  column: { alignItems: 'flex-end', gap: 4 },
  row: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
