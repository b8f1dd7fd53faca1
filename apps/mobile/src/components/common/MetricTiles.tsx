import { RADII } from '@tallywalk/core';
import { View } from 'react-native';
import { CARD_GAP, createThemedStyles } from '../../theme';
import { AppText } from './AppText';

export function MetricTiles({ tiles }: { tiles: readonly { label: string; metric: string }[] }) {
  const styles = useStyles();
  return (
    <View style={styles.tiles}>
      {tiles.map(({ label, metric }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${metric}`}
          style={styles.tile}
        >
          <AppText variant="metric" color="onHero">
            {metric}
          </AppText>
          <AppText variant="caption" color="onHeroMuted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  tile: { flexGrow: 1, padding: 12, borderRadius: RADII.control, backgroundColor: colors.hero },
}));
