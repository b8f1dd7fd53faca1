import { getWorkOrderHistory, type WorkOrder } from '@tallywalk/core';
import upperFirst from 'lodash/upperFirst.js';
import { View } from 'react-native';
import { AppText, PhotoStrip } from '../../components';
import { useWorkOrderFormatters } from './useWorkOrderText';
import { useStyles } from './workOrderStyles';

export function WorkOrderHistory({ workOrder }: { workOrder: WorkOrder }) {
  const styles = useStyles();
  const formatters = useWorkOrderFormatters();
  const entries = getWorkOrderHistory(workOrder, formatters);
  return (
    <View role="list">
      {entries.map((entry, entryIndex) => (
        <View key={entry.id} role="listitem" style={styles.historyEntry}>
          <View style={styles.historyRail}>
            <View
              style={[styles.historyMarker, entry.type === 'escalated' && styles.escalationMarker]}
            />
            {entryIndex < entries.length - 1 && <View style={styles.historyLine} />}
          </View>
          <View style={styles.historyContent}>
            <AppText variant="label">{entry.title}</AppText>
            <AppText variant="caption">{upperFirst(formatters.formatTime(entry.at))}</AppText>
            {entry.notice ? (
              <AppText variant="captionStrong" color="warning">
                {entry.notice}
              </AppText>
            ) : null}
            {entry.detail ? <AppText>{entry.detail}</AppText> : null}
            {entry.type !== 'created' && <PhotoStrip photoIds={entry.photoIds} />}
          </View>
        </View>
      ))}
    </View>
  );
}
