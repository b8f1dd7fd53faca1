import { RADII } from '@tallywalk/core';
import { Fragment } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string; startsRow?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Fragment key={option.value}>
            {option.startsRow && <View style={styles.rowDivider} />}
            <Touchable
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              <AppText variant="captionStrong" color={isSelected ? 'onPrimary' : 'primary'}>
                {option.label}
              </AppText>
            </Touchable>
          </Fragment>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.primary,
  },
  rowDivider: { width: '100%', height: 1, backgroundColor: colors.border },
  segment: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 6 },
  selectedSegment: { backgroundColor: colors.primary },
}));
