import { Menu } from '@mantine/core';
import { mdiFormatListChecks } from '@mdi/js';
import type { Template } from '@tallywalk/core';
import { Link, useNavigate } from 'react-router';
import { useSetupData } from '../../../api/bootstrap';
import { type Column, RowLink } from '../../../components/DataTable';
import { EmptyState } from '../../../components/EmptyState';
import { PageHeader } from '../../../components/PageHeader';
import { SectionCard } from '../../../components/SectionCard';
import { useI18n } from '../../../hooks/useI18n';
import { AddButton } from '../common/AddButton';
import { ArchivableName } from '../common/ArchivableName';
import { NextStepNotice } from '../common/NextStepNotice';
import { RowMenu } from '../common/RowMenu';
import { SearchableTable } from '../common/SearchableTable';
import { useToggleArchived } from '../common/useSaveRecord';

const getSearchText = (template: Template) => template.name;

export function TemplatesPage() {
  const { t } = useI18n();
  const { templates } = useSetupData();
  const navigate = useNavigate();
  const toggleArchived = useToggleArchived('templates');

  const columns: Column<Template>[] = [
    {
      header: t('console.fields.template'),
      renderCell: ({ id, name, archived }) => (
        <ArchivableName archived={archived}>
          <RowLink to={`/templates/${id}`}>{name}</RowLink>
        </ArchivableName>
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
          <Menu.Item onClick={() => toggleArchived.mutate(template)}>
            {template.archived ? t('console.actions.restore') : t('console.actions.archive')}
          </Menu.Item>
        </RowMenu>
      ),
    },
  ];
  const addButton = (
    <AddButton onClick={() => void navigate('/templates/new')}>
      {t('console.templates.add')}
    </AddButton>
  );

  return (
    <>
      <PageHeader
        title={t('console.navigation.templates')}
        subtitle={t('console.templates.subtitle')}
        actions={templates.length > 0 && addButton}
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
            action={addButton}
          />
        )}
      </SectionCard>
    </>
  );
}
