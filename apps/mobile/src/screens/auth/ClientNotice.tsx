import { Linking } from 'react-native';
import { AppText, Button, Notice, UnsentWorkList } from '../../components';
import { useI18n, useSession } from '../../hooks';

export function ClientNotice() {
  const { t } = useI18n();
  const consoleUrl = useSession((state) => `${state.serverUrl}/console/`);
  const entries = useSession((state) => state.unsentWorkAtSignOut)?.entries ?? [];
  return (
    <>
      <Notice icon="chart-bar" message={t('phone.access.useConsole', { consoleUrl })}>
        <Button
          variant="inline"
          label={t('phone.access.openConsole')}
          trailingIcon="chevron-right"
          onPress={() => void Linking.openURL(consoleUrl)}
        />
      </Notice>
      {entries.length > 0 && <AppText>{t('phone.access.clientUnsentWork')}</AppText>}
      <UnsentWorkList entries={entries} />
    </>
  );
}
