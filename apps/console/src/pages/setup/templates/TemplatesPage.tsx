import { Menu } from '@mantine/core';
import { mdiFormatListChecks } from '@mdi/js';
import type { Template } from '@tallywalk/core';
import { Link, useNavigate } from 'react-router';
import { useSetupData } from '../../../api/bootstrap';
import { type Column, RowLink } from '../../../components/DataTable';
import { EmptyState } from '../../../components/EmptyState';
import { PageHeader } from '../../../components/PageHeader';
import { SectionCard } from '../../../components/SectionCard';
import { AddButton } from '../common/AddButton';
import { ArchivableName } from '../common/ArchivableName';
import { NextStepNotice } from '../common/NextStepNotice';
import { RowMenu } from '../common/RowMenu';
import { SearchableTable } from '../common/SearchableTable';
import { useToggleArchived } from '../common/useSaveRecord';

const getSearchText = (template: Template) => template.name;

export function TemplatesPage() {
  const { templates } = useSetupData();
  const navigate = useNavigate();
  const toggleArchived = useToggleArchived('templates');

  const columns: Column<Template>[] = [
    {
      header: 'Template',
      renderCell: ({ id, name, archived }) => (
        <ArchivableName archived={archived}>
          <RowLink to={`/templates/${id}`}>{name}</RowLink>
        </ArchivableName>
      ),
    },
    { header: 'Items', align: 'right', renderCell: ({ items }) => items.length },
    { header: 'Pass mark', align: 'right', renderCell: ({ passThreshold }) => passThreshold },
    { header: 'Version', align: 'right', visibleFrom: 'sm', renderCell: ({ version }) => version },
    {
      header: 'Actions',
      isHeaderHidden: true,
      renderCell: (template) => (
        <RowMenu rowName={template.name}>
          <Menu.Item component={Link} to={`/templates/new?copyOf=${template.id}`}>
            Make a copy
          </Menu.Item>
          <Menu.Item onClick={() => toggleArchived.mutate(template)}>
            {template.archived ? 'Restore' : 'Archive'}
          </Menu.Item>
        </RowMenu>
      ),
    },
  ];
  const addButton = (
    <AddButton onClick={() => void navigate('/templates/new')}>Add template</AddButton>
  );

  return (
    <>
      <PageHeader
        title="Templates"
        subtitle="What inspectors rate, and the score that passes"
        actions={templates.length > 0 && addButton}
      />
      <NextStepNotice />
      <SectionCard>
        {templates.length > 0 ? (
          <SearchableTable
            label="Templates"
            columns={columns}
            rows={templates}
            getSearchText={getSearchText}
          />
        ) : (
          <EmptyState
            icon={mdiFormatListChecks}
            title="No templates yet"
            description="A template is the checklist for one kind of inspection. Type its items, or paste a list that you already have."
            action={addButton}
          />
        )}
      </SectionCard>
    </>
  );
}
