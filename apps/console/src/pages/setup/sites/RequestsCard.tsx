import { Button, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { isActiveStaff, type Site } from '@tallywalk/core';
import { useSetupData } from '../../../api/bootstrap';
import { SectionCard } from '../../../components/SectionCard';
import { StatusChip } from '../../../components/StatusChip';
import { useI18n } from '../../../hooks/useI18n';
import { RequestSettingsDialog } from './RequestSettingsDialog';

function RequestSettingsSummary({ site }: { site: Site }) {
  const { t } = useI18n();
  const assignee = useSetupData().userById.get(site.defaultAssigneeId ?? '');
  if (!site.acceptsRequests || !assignee) {
    return <Text c="dimmed">{t('console.requestSettings.off')}</Text>;
  }
  const state = isActiveStaff(assignee) ? 'on' : 'inactiveAssignee';
  return (
    <Group gap="xs" style={{ rowGap: 2 }}>
      <StatusChip tone={state === 'on' ? 'success' : 'warning'}>
        {t(`console.requestSettings.${state}.chip`)}
      </StatusChip>
      <Text>{t(`console.requestSettings.${state}.text`, { name: assignee.label })}</Text>
    </Group>
  );
}

export function RequestsCard({ site }: { site: Site }) {
  const { t } = useI18n();
  const [isDialogOpen, dialog] = useDisclosure();
  return (
    <SectionCard title={t('console.navigation.requests')}>
      <RequestSettingsSummary site={site} />
      <Button variant="outline" mt="sm" onClick={dialog.open}>
        {t('console.requestSettings.title')}
      </Button>
      {isDialogOpen && <RequestSettingsDialog site={site} onClose={dialog.close} />}
    </SectionCard>
  );
}
