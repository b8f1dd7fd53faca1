import { Alert, Button, Group, SimpleGrid, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiOfficeBuildingOutline } from '@mdi/js';
import { useParams } from 'react-router';
import { useSetupData } from '../../../api/bootstrap';
import { MessagePage } from '../../../components/MessagePage';
import { PageHeader } from '../../../components/PageHeader';
import { SectionCard } from '../../../components/SectionCard';
import { StatusChip } from '../../../components/StatusChip';
import { useI18n } from '../../../hooks/useI18n';
import { NextStepNotice } from '../common/NextStepNotice';
import { describeRule } from '../escalation-rules/describeRule';
import { ArchiveSiteButton } from './ArchiveSiteButton';
import { AreasCard } from './AreasCard';
import { SiteDialog } from './SiteDialog';

const LIST_LINK = { to: '/sites', label: 'All sites' };

export function SitePage() {
  const i18n = useI18n();
  const { siteById, escalationRuleById, userById } = useSetupData();
  const site = siteById.get(useParams().siteId ?? '');
  const [isDialogOpen, dialog] = useDisclosure();
  if (!site) {
    return (
      <MessagePage
        pageTitle="Site"
        icon={mdiOfficeBuildingOutline}
        title="This site wasn’t found"
        link={LIST_LINK}
      />
    );
  }
  const rule = escalationRuleById.get(site.escalationRuleId ?? '');

  return (
    <>
      <PageHeader
        title={site.name}
        backLink={LIST_LINK}
        actions={
          <>
            <ArchiveSiteButton site={site} />
            <Button onClick={dialog.open}>Edit site</Button>
          </>
        }
      />
      {site.archived ? (
        <Alert role="note" color="orange" p="sm">
          This site is archived. Phones no longer offer it, and its past inspections stay in
          reports.
        </Alert>
      ) : (
        <NextStepNotice />
      )}
      <SimpleGrid cols={{ base: 1, md: 2 }}>
        <SectionCard title="Scores go to">
          {site.recipientEmails.length > 0 ? (
            <Text>{site.recipientEmails.join(', ')}</Text>
          ) : (
            <Group gap="xs">
              <StatusChip tone="warning">No recipients</StatusChip>
              <Text c="dimmed">Nobody gets this site’s scores by e-mail.</Text>
            </Group>
          )}
        </SectionCard>
        <SectionCard title="Escalation">
          <Group gap="xs" style={{ rowGap: 2 }}>
            {rule ? (
              <Text fw={600}>{rule.name}</Text>
            ) : (
              <StatusChip tone="warning">No rule</StatusChip>
            )}
            <Text c="dimmed">{describeRule(rule?.levels ?? [], userById, i18n)}</Text>
          </Group>
        </SectionCard>
      </SimpleGrid>
      <AreasCard key={site.id} siteId={site.id} />
      {isDialogOpen && <SiteDialog site={site} onSaved={dialog.close} onClose={dialog.close} />}
    </>
  );
}
