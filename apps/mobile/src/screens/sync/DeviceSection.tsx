import { Platform } from 'react-native';
import { Button, ListRow, SectionHeading, ShareDiagnosticsButton } from '../../components';
import { useI18n, useNotifications } from '../../hooks';

export function DeviceSection() {
  const { t } = useI18n();
  const { permission, requestPermission } = useNotifications((state) => state);
  const isGranted = permission === 'granted';
  return (
    <>
      <SectionHeading title={t('phone.device.heading')} />
      <ListRow
        icon={isGranted ? 'bell-outline' : 'bell-off-outline'}
        title={t(`phone.notifications.${isGranted ? 'areOn' : 'areOff'}`)}
        subtitle={t('phone.notifications.summary')}
      >
        {!isGranted && (
          <Button
            variant="inline"
            label={t(`phone.notifications.${permission === 'blocked' ? 'openSettings' : 'turnOn'}`)}
            onPress={() => void requestPermission()}
          />
        )}
      </ListRow>
      <ListRow
        icon="cloud-sync-outline"
        title={t('phone.device.backgroundSync')}
        subtitle={t(`phone.device.backgroundSyncOn.${Platform.OS === 'ios' ? 'ios' : 'android'}`)}
      />
      <ListRow
        icon="stethoscope"
        title={t('phone.diagnostics.title')}
        subtitle={t('phone.diagnostics.summary')}
      >
        <ShareDiagnosticsButton variant="inline" />
      </ListRow>
    </>
  );
}
