import { Button, Group, Menu } from '@mantine/core';
import { mdiBookOpenOutline, mdiFormatListChecks } from '@mdi/js';
import type { Template } from '@tallywalk/core';
import { Link, useNavigate } from 'react-router';
import { useSetupData } from '../../../api/bootstrap';
import { CellDetail, type Column, RowLink } from '../../../components/DataTable';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { InternalChip } from '../../../components/InternalChip';
import { PageHeader } from '../../../components/PageHeader';
import { SectionCard } from '../../../components/SectionCard';
import { useI18n } from '../../../hooks/useI18n';
import { AddButton } from '../common/AddButton';
import { ArchivableName } from '../common/ArchivableName';
import { formatNameSample } from '../common/formatNameSample';
import { ImportLink } from '../common/ImportLink';
import { NextStepNotice } from '../common/NextStepNotice';
import { RowMenu } from '../common/RowMenu';
import { SearchableTable } from '../common/SearchableTable';
import { useToggleArchived } from '../common/useSaveRecord';
import { useTemplateExport } from '../import/useTemplateExport';

const MAX_LISTED_TYPE_COUNT = 4;

const getSearchText = ({ name, areaTypes }: Template) => [name, ...areaTypes].join(' ');

export function TemplatesPage() {
  const i18n = useI18n();
  const { t } = i18n;
  const { templates } = useSetupData();
  const navigate = useNavigate();
  const toggleArchived = useToggleArchived('templates');
  const exportTemplate = useTemplateExport();

  const columns: Column<Template>[] = [
    {
      header: t('console.fields.template'),
      renderCell: ({ id, name, archived, areaTypes, isInternal }) => (
        <>
          <ArchivableName archived={archived}>
            <RowLink to={`/templates/${id}`}>{name}</RowLink>
            {isInternal && <InternalChip />}
          </ArchivableName>
          {areaTypes.length > 0 && (
            <CellDetail>{formatNameSample(i18n, areaTypes, MAX_LISTED_TYPE_COUNT)}</CellDetail>
          )}
        </>
      ),
    },
    {
      header: t('console.templates.items'),
      align: 'right',
      renderCell: ({ items }) => items.length,
    },
    {
      header: t('console.templates.passMark'),
      align: 'right',
      renderCell: ({ passThreshold }) => passThreshold,
    },
    {
      header: t('console.templates.version'),
      align: 'right',
      visibleFrom: 'sm',
      renderCell: ({ version }) => version,
    },
    {
      header: t('console.fields.actions'),
      isHeaderHidden: true,
      renderCell: (template) => (
        <RowMenu rowName={template.name}>
          <Menu.Item component={Link} to={`/templates/new?copyOf=${template.id}`}>
            {t('console.templates.copy')}
          </Menu.Item>
          <Menu.Item onClick={() => exportTemplate.mutate(template)}>
            {t('console.templateImport.export')}
          </Menu.Item>
          <Menu.Item onClick={() => toggleArchived.mutate(template)}>
            {template.archived ? t('console.actions.restore') : t('console.actions.archive')}
          </Menu.Item>
        </RowMenu>
      ),
    },
  ];
  const addButtons = (
    <Group gap="xs" justify={templates.length > 0 ? undefined : 'center'}>
      <ImportLink to="/templates/import" />
      <Button
        variant="outline"
        leftSection={<Icon path={mdiBookOpenOutline} />}
        onClick={() => void navigate('/templates/new?starter')}
      >
        {t('console.templates.starters.open')}
      </Button>
      <AddButton onClick={() => void navigate('/templates/new')}>
        {t('console.templates.add')}
      </AddButton>
    </Group>
  );

  return (
    <>
      <PageHeader
        title={t('console.navigation.templates')}
        subtitle={t('console.templates.subtitle')}
        actions={templates.length > 0 && addButtons}
      />
      <NextStepNotice />
      <SectionCard>
        {templates.length > 0 ? (
          <SearchableTable
            label={t('console.navigation.templates')}
            searchLabel={t('console.templates.search')}
            columns={columns}
            rows={templates}
            getSearchText={getSearchText}
          />
        ) : (
          <EmptyState
            icon={mdiFormatListChecks}
            title={t('console.templates.empty.title')}
            description={t('console.templates.empty.description')}
            action={addButtons}
          />
        )}
      </SectionCard>
    </>
  );
}
