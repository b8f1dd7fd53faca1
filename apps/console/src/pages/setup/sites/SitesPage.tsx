import { Button, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiContentPaste, mdiOfficeBuildingOutline } from '@mdi/js';
import { formatCount, type Site } from '@tallywalk/core';
import { Link, useNavigate } from 'react-router';
import { useSetupData } from '../../../api/bootstrap';
import { RowLink } from '../../../components/DataTable';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { PageHeader } from '../../../components/PageHeader';
import { SectionCard } from '../../../components/SectionCard';
import { StatusChip } from '../../../components/StatusChip';
import { AddButton } from '../common/AddButton';
import { ArchivableName } from '../common/ArchivableName';
import { createStackingColumns } from '../common/createStackingColumns';
import { NextStepNotice } from '../common/NextStepNotice';
import { SearchableTable } from '../common/SearchableTable';
import { SiteDialog } from './SiteDialog';

const getSearchText = (site: Site) => [site.name, ...site.recipientEmails].join(' ');

function renderCount(count: number, noun: string) {
  return count > 0 ? formatCount(count, noun) : <StatusChip tone="warning">No {noun}s</StatusChip>;
}

export function SitesPage() {
  const { sites, areasBySiteId, escalationRuleById } = useSetupData();
  const [isDialogOpen, dialog] = useDisclosure();
  const navigate = useNavigate();

  const columns = createStackingColumns<Site>([
    {
      header: 'Site',
      renderCell: ({ id, name, archived }) => (
        <ArchivableName archived={archived}>
          <RowLink to={`/sites/${id}`}>{name}</RowLink>
        </ArchivableName>
      ),
    },
    {
      header: 'Areas',
      renderCell: ({ id }) => {
        const areaCount = areasBySiteId.get(id)?.filter((area) => !area.archived).length;
        return renderCount(areaCount ?? 0, 'area');
      },
    },
    {
      header: 'Scores go to',
      renderCell: ({ recipientEmails }) => renderCount(recipientEmails.length, 'recipient'),
    },
    {
      header: 'Escalation',
      renderCell: ({ escalationRuleId }) =>
        escalationRuleById.get(escalationRuleId ?? '')?.name ?? (
          <StatusChip tone="warning">No rule</StatusChip>
        ),
    },
  ]);
  const actions = (
    <Group gap="xs" justify={sites.length > 0 ? undefined : 'center'}>
      <Button
        component={Link}
        to="/sites/import"
        variant="outline"
        leftSection={<Icon path={mdiContentPaste} />}
      >
        Paste from a spreadsheet
      </Button>
      <AddButton onClick={dialog.open}>Add site</AddButton>
    </Group>
  );

  return (
    <>
      <PageHeader
        title="Sites and areas"
        subtitle="Where you inspect, and who gets the scores"
        actions={sites.length > 0 && actions}
      />
      <NextStepNotice />
      <SectionCard>
        {sites.length > 0 ? (
          <SearchableTable
            label="Sites"
            columns={columns}
            rows={sites}
            getSearchText={getSearchText}
          />
        ) : (
          <EmptyState
            icon={mdiOfficeBuildingOutline}
            title="No sites yet"
            description="A site is a building, and its areas are the rooms that get inspected. Add one, or paste them all at once."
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
