import { useState } from 'react';
import { View } from 'react-native';
import { AppText, Button } from '../../components';
import { SYNC_STRINGS } from '../../constants/strings/sync';
import type { SyncFailure } from '../../store/syncState';
import { useStyles } from './syncStyles';

/** The technical text of a failure, hidden until it is asked for. */
export function FailureDetails({ failure }: { failure: SyncFailure }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Button
        variant="text"
        label={isExpanded ? SYNC_STRINGS.hideDetails : SYNC_STRINGS.showDetails}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.detailsButton}
      />
      {isExpanded && (
        <AppText selectable variant="caption" color="text">
          {failure.detail}
        </AppText>
      )}
    </View>
  );
}
