import { formatScore, type Score } from '@tallywalk/core';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components';
import { useTheme } from '../../theme';
import { useStyles } from './inspectionDetailStyles';

const RING = { cx: 50, cy: 50, r: 45, strokeWidth: 9, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function ScoreRing({ scorePercent, passed }: Pick<Score, 'scorePercent' | 'passed'>) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.ring}>
      <View aria-hidden style={styles.ringArcs}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Circle {...RING} stroke={colors.border} />
          <Circle
            {...RING}
            stroke={passed ? colors.success : colors.error}
            strokeDasharray={[(CIRCUMFERENCE * scorePercent) / 100, CIRCUMFERENCE]}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <AppText variant="title">{formatScore(scorePercent)}</AppText>
    </View>
  );
}
