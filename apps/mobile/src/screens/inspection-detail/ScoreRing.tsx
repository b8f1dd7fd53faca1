import { formatScore, type InspectionSummary } from '@tallywalk/core';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components';
import { useTheme } from '../../theme';
import { useStyles } from './inspectionDetailStyles';

const RING = { cx: 50, cy: 50, r: 45, strokeWidth: 9, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function ScoreRing({
  scorePercent,
  passed,
  voidedAt,
}: Pick<InspectionSummary, 'scorePercent' | 'passed' | 'voidedAt'>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const bandColor = passed ? colors.success : colors.error;
  return (
    <View style={styles.ring}>
      <View aria-hidden style={styles.ringArcs}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Circle {...RING} stroke={colors.border} />
          <Circle
            {...RING}
            stroke={voidedAt ? colors.border : bandColor}
            strokeDasharray={[(CIRCUMFERENCE * scorePercent) / 100, CIRCUMFERENCE]}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <AppText variant="title" style={voidedAt ? styles.voidedScore : undefined}>
        {formatScore(scorePercent)}
      </AppText>
    </View>
  );
}
