import { useState } from 'react';
import { View } from 'react-native';
import { AppText, Button } from '../../components';
import { useI18n } from '../../hooks';
import type { SyncFailure } from '../../store/syncState';
import { useStyles } from './syncStyles';

/** The technical text of a failure, hidden until it is asked for. */
export function FailureDetails({ failure }: { failure: SyncFailure }) {
  const { t } = useI18n();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Button
        variant="text"
        label={isExpanded ? t('phone.sync.hideDetails') : t('phone.sync.showDetails')}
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
