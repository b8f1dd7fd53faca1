import { Alert, Button, Group, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiOfficeBuildingOutline } from '@mdi/js';
import { findSiteRule } from '@tallywalk/core';
import { useParams } from 'react-router';
import { useSetupData } from '../../../api/bootstrap';
import { MessagePage } from '../../../components/MessagePage';
import { PageHeader } from '../../../components/PageHeader';
import { SectionCard } from '../../../components/SectionCard';
import { SplitLayout } from '../../../components/SplitLayout';
import { useI18n } from '../../../hooks/useI18n';
import { NextStepNotice } from '../common/NextStepNotice';
import { describeRule } from '../escalation-rules/describeRule';
import { ArchiveSiteButton } from './ArchiveSiteButton';
import { AreasCard } from './AreasCard';
import { PeopleCard } from './PeopleCard';
import { RequestsCard } from './RequestsCard';
import { SiteDialog } from './SiteDialog';
import { SiteRecipientsCard } from './SiteRecipientsCard';
import { SiteRuleName } from './SiteRuleName';

export function SitePage() {
  const i18n = useI18n();
  const { t } = i18n;
  const setupData = useSetupData();
  const { siteById, userById } = setupData;
  const site = siteById.get(useParams().siteId ?? '');
  const [isDialogOpen, dialog] = useDisclosure();
  const listLink = { to: '/sites', label: t('console.sites.back') };
  if (!site) {
    return (
      <MessagePage
        pageTitle={t('console.fields.site')}
        icon={mdiOfficeBuildingOutline}
        title={t('console.sites.notFound')}
        link={listLink}
      />
    );
  }
  const rule = findSiteRule(setupData, site.id);

  return (
    <>
      <PageHeader
        title={site.name}
        subtitle={
          site.clientName && t('console.siteAccess.clientSubtitle', { clientName: site.clientName })
        }
        backLink={listLink}
        actions={
          <>
            <ArchiveSiteButton site={site} />
            <Button onClick={dialog.open}>{t('console.sites.edit')}</Button>
          </>
        }
      />
      {site.archived ? (
        <Alert role="note" color="orange" p="sm">
          {t('console.sites.archivedNotice')}
        </Alert>
      ) : (
        <NextStepNotice />
      )}
      <SplitLayout>
        <AreasCard key={site.id} siteId={site.id} />
        <Stack>
          <SiteRecipientsCard site={site} />
          <PeopleCard site={site} />
          <RequestsCard site={site} />
          <SectionCard title={t('console.sites.escalation')}>
            <Group gap="xs" style={{ rowGap: 2 }}>
              <Text fw={600}>
                <SiteRuleName site={site} />
              </Text>
              <Text c="dimmed">{describeRule(rule, userById, i18n)}</Text>
            </Group>
          </SectionCard>
        </Stack>
      </SplitLayout>
      {isDialogOpen && <SiteDialog site={site} onSaved={dialog.close} onClose={dialog.close} />}
    </>
  );
}
