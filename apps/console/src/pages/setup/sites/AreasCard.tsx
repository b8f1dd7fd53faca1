import { Menu } from '@mantine/core';
import { mdiDoorOpen } from '@mdi/js';
import { getAreaLabel, NO_VALUE, type Area } from '@tallywalk/core';
import compact from 'lodash/compact.js';
import { useState } from 'react';
import { useAreas } from '../../../api/areas';
import { CellDetail, type Column } from '../../../components/DataTable';
import { EmptyState } from '../../../components/EmptyState';
import { SectionCard } from '../../../components/SectionCard';
import { useI18n } from '../../../hooks/useI18n';
import { PrintLabelsButton } from '../../labels/PrintLabelsButton';
import { PrintLabelsDialog } from '../../labels/PrintLabelsDialog';
import { ReplaceLabelDialog } from '../../labels/ReplaceLabelDialog';
import { AddButton } from '../common/AddButton';
import { ArchivableName } from '../common/ArchivableName';
import { ImportLink } from '../common/ImportLink';
import { RowMenu } from '../common/RowMenu';
import { SearchableTable } from '../common/SearchableTable';
import { useToggleArchived } from '../common/useSaveRecord';
import { AreaDialog } from './AreaDialog';
import { ChangeAreasDialog } from './ChangeAreasDialog';

const DETAIL_FIELDS = ['groupName', 'typeName'] as const;

const formatDetails = (area: Area) =>
  compact(DETAIL_FIELDS.map((field) => area[field])).join(' · ');
const getSearchText = (area: Area) => `${getAreaLabel(area)} ${formatDetails(area)}`;

export function AreasCard({ siteId }: { siteId: string }) {
  const { t } = useI18n();
  const areas = useAreas().areasBySiteId.get(siteId);
  const [dialog, setDialog] = useState<{ area?: Area } | null>(null);
  const [printedAreaId, setPrintedAreaId] = useState<string | null>(null);
  const [relabelledArea, setRelabelledArea] = useState<Area | null>(null);
  const toggleArchived = useToggleArchived('areas');

  const detailFields = DETAIL_FIELDS.filter((field) => areas?.some((area) => area[field]));
  const columns: Column<Area>[] = [
    {
      header: t('console.fields.area'),
      renderCell: (area) => (
        <>
          <ArchivableName archived={area.archived}>{area.name}</ArchivableName>
          <CellDetail hiddenFrom="sm">{formatDetails(area)}</CellDetail>
        </>
      ),
    },
    { header: t('console.fields.code'), width: '16%', renderCell: (area) => area.code ?? NO_VALUE },
    ...detailFields.map((field): Column<Area> => ({
      header: t(`console.areas.${field}.heading`),
      width: '19%',
      visibleFrom: 'sm',
      renderCell: (area) => area[field] ?? NO_VALUE,
    })),
    {
      header: t('console.fields.actions'),
      isHeaderHidden: true,
      width: 52,
      renderCell: (area) => (
        <RowMenu rowName={getAreaLabel(area)}>
          <Menu.Item onClick={() => setDialog({ area })}>{t('console.actions.edit')}</Menu.Item>
          {!area.archived && (
            <>
              <Menu.Item onClick={() => setPrintedAreaId(area.id)}>
                {t('console.doorLabels.printOne')}
              </Menu.Item>
              <Menu.Item onClick={() => setRelabelledArea(area)}>
                {t('console.doorLabels.replace.action')}
              </Menu.Item>
            </>
          )}
          <Menu.Item onClick={() => toggleArchived.mutate(area)}>
            {area.archived ? t('console.actions.restore') : t('console.actions.archive')}
          </Menu.Item>
        </RowMenu>
      ),
    },
  ];

  return (
    <SectionCard
      title={t('console.areas.title')}
      actions={
        <>
          <PrintLabelsButton siteIds={[siteId]} />
          <AddButton variant="outline" onClick={() => setDialog({})}>
            {t('console.areas.add')}
          </AddButton>
        </>
      }
    >
      {areas ? (
        <SearchableTable
          label={t('console.areas.title')}
          searchLabel={t('console.areas.search')}
          columns={columns}
          rows={areas}
          getSearchText={getSearchText}
          bulkChange={{
            listName: 'areas',
            getRowName: getAreaLabel,
            renderDialog: (props) => <ChangeAreasDialog {...props} />,
          }}
        />
      ) : (
        <EmptyState
          icon={mdiDoorOpen}
          title={t('console.areas.empty.title')}
          description={t('console.areas.empty.description')}
          action={<ImportLink to={`/sites/import?siteId=${siteId}`} />}
        />
      )}
      {dialog && <AreaDialog siteId={siteId} {...dialog} onClose={() => setDialog(null)} />}
      {printedAreaId && (
        <PrintLabelsDialog
          siteIds={[siteId]}
          areaId={printedAreaId}
          onClose={() => setPrintedAreaId(null)}
        />
      )}
      {relabelledArea && (
        <ReplaceLabelDialog area={relabelledArea} onClose={() => setRelabelledArea(null)} />
      )}
    </SectionCard>
  );
}
