import { Fragment } from 'react';
import { View } from 'react-native';
import { Chip, Icon } from '../../components';
import { PICKER_STRINGS } from '../../constants/strings/newInspection';
import { useStyles } from './newInspectionStyles';

/** The three steps on one line. `pickedNames` has the choice of each finished step. */
export function StepTrail({ pickedNames }: { pickedNames: readonly string[] }) {
  const styles = useStyles();
  return (
    <View style={styles.steps}>
      {Object.values(PICKER_STRINGS).map(({ name }, index) => (
        <Fragment key={name}>
          {index > 0 && <Icon name="chevron-right" size={18} color="mutedText" />}
          {pickedNames[index] ? (
            <View style={styles.finishedStep}>
              <Chip tone="success" label={pickedNames[index]} numberOfLines={1} />
            </View>
          ) : (
            <Chip tone={index === pickedNames.length ? 'primary' : 'neutral'} label={name} />
          )}
        </Fragment>
      ))}
    </View>
  );
}
