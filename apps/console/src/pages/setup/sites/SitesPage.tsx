import { Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiOfficeBuildingOutline } from '@mdi/js';
import type { Site } from '@tallywalk/core';
import { useNavigate } from 'react-router';
import { useAreas } from '../../../api/areas';
import { useSetupData } from '../../../api/bootstrap';
import { CellDetail, RowLink } from '../../../components/DataTable';
import { EmptyState } from '../../../components/EmptyState';
import { PageHeader } from '../../../components/PageHeader';
import { SectionCard } from '../../../components/SectionCard';
import { StatusChip } from '../../../components/StatusChip';
import { type ConsoleTranslate, useI18n } from '../../../hooks/useI18n';
import { AddButton } from '../common/AddButton';
import { ArchivableName } from '../common/ArchivableName';
import { createStackingColumns } from '../common/createStackingColumns';
import { ImportLink } from '../common/ImportLink';
import { NextStepNotice } from '../common/NextStepNotice';
import { SearchableTable } from '../common/SearchableTable';
import { UnescalatedSitesNotice } from '../escalation-rules/UnescalatedSitesNotice';
import { ChangeSitesDialog } from './ChangeSitesDialog';
import { SiteDialog } from './SiteDialog';
import { SiteRuleName } from './SiteRuleName';

const getSearchText = (site: Site) =>
  [site.name, site.clientName, ...site.recipientEmails].join(' ');

function renderCount(t: ConsoleTranslate, count: number, kind: 'area' | 'recipient') {
  if (count > 0) return t(`console.sites.${kind}.count`, { count });
  return <StatusChip tone="warning">{t(`console.sites.${kind}.none`)}</StatusChip>;
}

export function SitesPage() {
  const { t } = useI18n();
  const { sites } = useSetupData();
  const { areasBySiteId } = useAreas();
  const [isDialogOpen, dialog] = useDisclosure();
  const navigate = useNavigate();

  const columns = createStackingColumns<Site>([
    {
      header: t('console.fields.site'),
      renderCell: ({ id, name, clientName, archived }) => (
        <>
          {' '}
          <ArchivableName archived={archived}>
            <RowLink to={`/sites/${id}`}>{name}</RowLink>
          </ArchivableName>
          {clientName && <CellDetail>{clientName}</CellDetail>}
        </>
      ),
    },
    {
      header: t('console.areas.title'),
      renderCell: ({ id }) => {
        const areaCount = areasBySiteId.get(id)?.filter((area) => !area.archived).length;
        return renderCount(t, areaCount ?? 0, 'area');
      },
    },
    {
      header: t('console.sites.scoresGoTo'),
      renderCell: ({ recipientEmails }) => renderCount(t, recipientEmails.length, 'recipient'),
    },
    {
      header: t('console.sites.escalation'),
      renderCell: (site) => <SiteRuleName site={site} />,
    },
  ]);
  const actions = (
    <Group gap="xs" justify={sites.length > 0 ? undefined : 'center'}>
      <ImportLink to="/sites/import" />
      <AddButton onClick={dialog.open}>{t('console.sites.add')}</AddButton>
    </Group>
  );

  return (
    <>
      <PageHeader
        title={t('console.navigation.sites')}
        subtitle={t('console.sites.subtitle')}
        actions={sites.length > 0 && actions}
      />
      <NextStepNotice />
      <UnescalatedSitesNotice />
      <SectionCard>
        {sites.length > 0 ? (
          <SearchableTable
            label={t('console.sites.listLabel')}
            searchLabel={t('console.sites.search')}
            columns={columns}
            rows={sites}
            getSearchText={getSearchText}
            bulkChange={{
              listName: 'sites',
              getRowName: (site) => site.name,
              renderDialog: (props) => <ChangeSitesDialog {...props} />,
            }}
          />
        ) : (
          <EmptyState
            icon={mdiOfficeBuildingOutline}
            title={t('console.sites.empty.title')}
            description={t('console.sites.empty.description')}
            action={actions}
          />
        )}
      </SectionCard>
      {isDialogOpen && (
        <SiteDialog onSaved={(site) => navigate(`/sites/${site.id}`)} onClose={dialog.close} />
      )}
    </>
  );
}
