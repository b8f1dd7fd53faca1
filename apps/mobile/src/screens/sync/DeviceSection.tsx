import { Platform } from 'react-native';
import { ListRow, SectionHeading, useDiagnosticsSharing } from '../../components';
import { useI18n, useNotifications } from '../../hooks';

export function DeviceSection() {
  const { t } = useI18n();
  const shareDiagnostics = useDiagnosticsSharing();
  const { permission, requestPermission } = useNotifications((state) => state);
  const isGranted = permission === 'granted';
  return (
    <>
      <SectionHeading title={t('phone.device.heading')} />
      <ListRow
        icon={isGranted ? 'bell-outline' : 'bell-off-outline'}
        title={t(`phone.notifications.permissions.${permission ?? 'requestable'}`)}
        subtitle={t('phone.notifications.summary')}
        onPress={isGranted ? undefined : () => void requestPermission()}
      />
      <ListRow
        icon="cloud-sync-outline"
        title={t('phone.device.backgroundSync')}
        subtitle={t(`phone.device.backgroundSyncOn.${Platform.OS === 'ios' ? 'ios' : 'android'}`)}
      />
      <ListRow
        icon="stethoscope"
        title={t('phone.diagnostics.share')}
        subtitle={t('phone.diagnostics.summary')}
        onPress={shareDiagnostics}
      />
    </>
  );
}
