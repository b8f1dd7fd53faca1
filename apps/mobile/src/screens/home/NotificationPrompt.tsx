import { View } from 'react-native';
import { Button, ButtonRow, Notice } from '../../components';
import { useI18n, useNotifications, useSetup, useSync, useWorkOrders } from '../../hooks';
import { useStyles } from './homeStyles';

/** Offers notifications only while the user can see what they would be for. */
export function NotificationPrompt() {
  const { t } = useI18n();
  const styles = useStyles();
  const { permission, isPromptDismissed, requestPermission, dismissPrompt } = useNotifications(
    (state) => state,
  );
  const isAssignee = useSetup((state) => state.currentUser.role === 'assignee');
  const hasOpenOrders = useWorkOrders((state) => state.myOpenWorkOrders.length > 0);
  const hasWaitingWork = useSync(
    (state) => state.pendingCount > 0 && state.connection !== 'online',
  );
  const hasReason = isAssignee || hasOpenOrders || hasWaitingWork;
  if (permission !== 'requestable' || isPromptDismissed || !hasReason) return null;

  return (
    <Notice
      icon="bell-outline"
      title={t(`phone.notifications.prompt.${hasWaitingWork ? 'unsentWork' : 'workOrders'}`)}
    >
      <View style={styles.promptActions}>
        <ButtonRow>
          <Button variant="text" label={t('phone.notifications.notNow')} onPress={dismissPrompt} />
          <Button
            label={t('phone.notifications.turnOn')}
            onPress={() => void requestPermission()}
          />
        </ButtonRow>
      </View>
    </Notice>
  );
}
