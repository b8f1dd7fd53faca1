import { LOGO } from '@tallywalk/core';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../theme';

/** Drawn in white, for the hero. */
export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={LOGO.viewBox}>
        <G fill="none" stroke={colors.onHero} strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={LOGO.tallyPath}
            strokeWidth={LOGO.tallyStrokeWidth}
            strokeOpacity={LOGO.tallyOpacity}
          />
          <Path d={LOGO.checkPath} strokeWidth={LOGO.checkStrokeWidth} />
        </G>
      </Svg>
    </View>
  );
}
