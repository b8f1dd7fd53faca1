import { Button, Checkbox, Group, Stack, Text, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiBookOpenOutline, mdiContentPaste, mdiFormatListChecks } from '@mdi/js';
import { LIMITS, type Template } from '@tallywalk/core';
import { useId } from 'react';
import { useParams, useSearchParams } from 'react-router';
import { useSetupData } from '../../../api/bootstrap';
import { Icon } from '../../../components/Icon';
import { MessagePage } from '../../../components/MessagePage';
import { PageHeader } from '../../../components/PageHeader';
import { SectionCard } from '../../../components/SectionCard';
import { SaveBar } from '../../../forms/SaveBar';
import { type ConsoleTranslate, useI18n } from '../../../hooks/useI18n';
import { AddButton } from '../common/AddButton';
import { MergeNotice } from '../common/MergeNotice';
import { PasteItemsDialog } from '../import/PasteItemsDialog';
import { AreaTypesSelect } from './AreaTypesSelect';
import { BulkActions } from './BulkActions';
import { ItemList } from './ItemList';
import type { ItemFields } from './itemValues';
import { createRows, isBlankItem, isItemRow } from './rowValues';
import { StarterDialog } from './starters/StarterDialog';
import type { StarterTemplate } from './starters/starterTemplates';
import { useTemplateForm } from './useTemplateForm';

function createListLink(t: ConsoleTranslate) {
  return { to: '/templates', label: t('console.templateEditor.back') };
}

function TemplateForm({ template, original }: { template?: Template; original?: Template }) {
  const { t } = useI18n();
  const formId = useId();
  const [searchParams] = useSearchParams();
  const [isPasteDialogOpen, pasteDialog] = useDisclosure();
  const [isStarterDialogOpen, starterDialog] = useDisclosure(searchParams.has('starter'));
  const { form, editor, handleSubmit, isSaving, conflicts } = useTemplateForm(template, original);
  const { rows } = form.values;
  const items = rows.filter(isItemRow);
  const offersStarters = !template && rows.every(isBlankItem);
  const hasSelection = editor.selection.rowIds.size > 0;

  function addPastedItems(pastedItems: ItemFields[]) {
    editor.addItems(pastedItems);
    pasteDialog.close();
  }

  function applyStarter(starter: StarterTemplate) {
    form.setValues({
      name: form.values.name.trim() || starter.name,
      passThreshold: String(starter.passThreshold),
      rows: createRows(starter.items),
    });
    starterDialog.close();
  }

  return (
    <>
      <PageHeader
        title={template?.name ?? t('console.templateEditor.newTitle')}
        subtitle={template && t('console.templateEditor.subtitle', { version: template.version })}
        backLink={createListLink(t)}
        actions={
          offersStarters && (
            <Button
              variant="outline"
              leftSection={<Icon path={mdiBookOpenOutline} />}
              onClick={starterDialog.open}
            >
              {t('console.templates.starters.open')}
            </Button>
          )
        }
      />
      <Stack>
        <form id={formId} onSubmit={handleSubmit} noValidate>
          <Stack>
            <MergeNotice conflicts={conflicts} />
            <SectionCard>
              <Group align="flex-start">
                <TextInput
                  label={t('console.fields.name')}
                  flex="1 1 16rem"
                  {...form.getInputProps('name')}
                />
                <AreaTypesSelect form={form} />
                <TextInput
                  label={t('console.templateEditor.passMark')}
                  inputMode="decimal"
                  w="11rem"
                  {...form.getInputProps('passThreshold')}
                />
              </Group>
              <Checkbox
                label={t('common.internalUse.label')}
                description={t('console.templateEditor.internalHint')}
                mt="sm"
                {...form.getInputProps('isInternal', { type: 'checkbox' })}
              />
            </SectionCard>
            <SectionCard
              title={t('console.templateEditor.itemsTitle', { count: items.length })}
              description={t('console.templateEditor.itemsDescription')}
            >
              <ItemList form={form} editor={editor} />
              <Group gap="xs" mt="sm">
                <AddButton variant="outline" onClick={editor.addItem}>
                  {t('console.templateEditor.addItem')}
                </AddButton>
                <AddButton variant="outline" onClick={editor.addSection}>
                  {t('console.templateEditor.addSection')}
                </AddButton>
                <Button
                  variant="outline"
                  leftSection={<Icon path={mdiContentPaste} />}
                  onClick={pasteDialog.open}
                >
                  {t('console.templateEditor.paste.title')}
                </Button>
              </Group>
            </SectionCard>
          </Stack>
        </form>
        {/* Outside the form, since React would pass it the submit events of the bulk dialogs. */}
        <SaveBar>
          {hasSelection && <BulkActions rows={rows} editor={editor} />}
          {!hasSelection && editor.undoDescription && (
            <Group flex="1 1 14rem" miw={0} gap={4} wrap="nowrap">
              <Text role="status" truncate>
                {editor.undoDescription}
              </Text>
              <Button variant="subtle" flex="none" px="xs" onClick={editor.undoLastAction}>
                {t('console.templateEditor.undo')}
              </Button>
            </Group>
          )}
          <Button type="submit" form={formId} loading={isSaving}>
            {t('console.templateEditor.save')}
          </Button>
        </SaveBar>
      </Stack>
      {isPasteDialogOpen && (
        <PasteItemsDialog
          maxItemCount={
            LIMITS.templateItemCount - items.filter((item) => !isBlankItem(item)).length
          }
          onAdd={addPastedItems}
          onClose={pasteDialog.close}
        />
      )}
      {isStarterDialogOpen && offersStarters && (
        <StarterDialog onChoose={applyStarter} onClose={starterDialog.close} />
      )}
    </>
  );
}

export function TemplatePage() {
  const { t } = useI18n();
  const { templateById } = useSetupData();
  const { templateId: id = '' } = useParams();
  const [searchParams] = useSearchParams();
  const template = templateById.get(id);
  if (!template && id !== 'new') {
    return (
      <MessagePage
        pageTitle={t('console.fields.template')}
        icon={mdiFormatListChecks}
        title={t('console.templateEditor.notFound')}
        link={createListLink(t)}
      />
    );
  }
  const original = templateById.get(searchParams.get('copyOf') ?? '');
  return <TemplateForm key={id} template={template} original={original} />;
}
