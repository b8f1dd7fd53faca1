import { Menu } from '@mantine/core';
import { mdiDoorOpen } from '@mdi/js';
import { type Area, getAreaLabel } from '@tallywalk/core';
import { useState } from 'react';
import { useSetupData } from '../../../api/bootstrap';
import type { Column } from '../../../components/DataTable';
import { EmptyState } from '../../../components/EmptyState';
import { SectionCard } from '../../../components/SectionCard';
import { TextLink } from '../../../components/TextLink';
import { AddButton } from '../common/AddButton';
import { ArchivableName } from '../common/ArchivableName';
import { RowMenu } from '../common/RowMenu';
import { SearchableTable } from '../common/SearchableTable';
import { useToggleArchived } from '../common/useSaveRecord';
import { AreaDialog } from './AreaDialog';

export function AreasCard({ siteId }: { siteId: string }) {
  const areas = useSetupData().areasBySiteId.get(siteId);
  const [dialog, setDialog] = useState<{ area?: Area } | null>(null);
  const toggleArchived = useToggleArchived('areas');

  const columns: Column<Area>[] = [
    {
      header: 'Area',
      renderCell: (area) => <ArchivableName archived={area.archived}>{area.name}</ArchivableName>,
    },
    { header: 'Code', width: '30%', renderCell: (area) => area.code ?? '–' },
    {
      header: 'Actions',
      isHeaderHidden: true,
      width: 52,
      renderCell: (area) => (
        <RowMenu rowName={getAreaLabel(area)}>
          <Menu.Item onClick={() => setDialog({ area })}>Edit</Menu.Item>
          <Menu.Item onClick={() => toggleArchived.mutate(area)}>
            {area.archived ? 'Restore' : 'Archive'}
          </Menu.Item>
        </RowMenu>
      ),
    },
  ];

  return (
    <SectionCard
      title="Areas"
      actions={
        <AddButton variant="outline" onClick={() => setDialog({})}>
          Add area
        </AddButton>
      }
    >
      {areas ? (
        <SearchableTable
          label="Areas"
          columns={columns}
          rows={areas}
          getSearchText={getAreaLabel}
        />
      ) : (
        <EmptyState
          icon={mdiDoorOpen}
          title="No areas yet"
          description="This site can be inspected once it has an area, such as a room or a floor."
          action={<TextLink to="/sites/import">Paste from a spreadsheet</TextLink>}
        />
      )}
      {dialog && <AreaDialog siteId={siteId} {...dialog} onClose={() => setDialog(null)} />}
    </SectionCard>
  );
}
