import { Button, Group, Stack, Text, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiContentPaste, mdiFormatListChecks } from '@mdi/js';
import { LIMITS, type Template, templateBodySchema } from '@tallywalk/core';
import { useNavigate, useParams, useSearchParams } from 'react-router';
import { useSetupData } from '../../../api/bootstrap';
import { Icon } from '../../../components/Icon';
import { MessagePage } from '../../../components/MessagePage';
import { PageHeader } from '../../../components/PageHeader';
import { SectionCard } from '../../../components/SectionCard';
import { type ConsoleTranslate, useI18n } from '../../../hooks/useI18n';
import { AddButton } from '../common/AddButton';
import { useUnsavedChanges } from '../../../forms/useUnsavedChanges';
import { MergeNotice } from '../common/MergeNotice';
import { useNameValidator } from '../common/useNameValidator';
import { useSaveRecord } from '../common/useSaveRecord';
import { useSetupForm } from '../common/useSetupForm';
import { ItemList } from './ItemList';
import { PasteLabelsDialog } from './PasteLabelsDialog';
import {
  buildTemplateBody,
  createItemValues,
  createTemplateCopy,
  createTemplateMergers,
  createTemplateValues,
} from './templateValues';
import { useItemEditor } from './useItemEditor';

function createListLink(t: ConsoleTranslate) {
  return { to: '/templates', label: t('console.templateEditor.back') };
}

function TemplateForm({ template, original }: { template?: Template; original?: Template }) {
  const { t } = useI18n();
  const navigate = useNavigate();
  const [isPasteDialogOpen, pasteDialog] = useDisclosure();
  const findNameError = useNameValidator('templates', template);
  const { form, handleSubmit, isSaving, conflicts } = useSetupForm({
    record: template,
    createValues: (record) =>
      createTemplateValues(record ?? (original && createTemplateCopy(t, original))),
    bodySchema: templateBodySchema,
    buildBody: buildTemplateBody,
    fieldMergers: createTemplateMergers(t),
    validateValues: ({ name }) => ({ name: findNameError(name) }),
    saveRecord: useSaveRecord('templates'),
    onSaved: () => navigate('/templates'),
    onInvalid: (firstErrorPath): void => {
      const [, index, field] = firstErrorPath.split('.');
      if (field) editor.focusItem(Number(index), field);
    },
  });
  useUnsavedChanges(form.isDirty);
  const editor = useItemEditor(form);
  const { items } = form.values;
  const labelledItems = items.filter((item) => item.label.trim() !== '');

  function addLabels(labels: string[]) {
    const pastedItems = labels.map((label) => createItemValues(label, items.at(-1)));
    form.setFieldValue('items', [...labelledItems, ...pastedItems]);
    form.clearErrors();
    pasteDialog.close();
  }

  return (
    <>
      <PageHeader
        title={template?.name ?? t('console.templateEditor.newTitle')}
        subtitle={template && t('console.templateEditor.subtitle', { version: template.version })}
        backLink={createListLink(t)}
      />
      <form onSubmit={handleSubmit} noValidate>
        <Stack>
          <MergeNotice conflicts={conflicts} />
          <SectionCard>
            <Group align="flex-start">
              <TextInput
                label={t('console.fields.name')}
                flex="1 1 16rem"
                {...form.getInputProps('name')}
              />
              <TextInput
                label={t('console.templateEditor.passMark')}
                inputMode="decimal"
                w="11rem"
                {...form.getInputProps('passThreshold')}
              />
            </Group>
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
              <Button
                variant="outline"
                leftSection={<Icon path={mdiContentPaste} />}
                onClick={pasteDialog.open}
              >
                {t('console.templateEditor.paste.title')}
              </Button>
            </Group>
          </SectionCard>
          <Group
            justify="flex-end"
            pos="sticky"
            bottom={0}
            py="xs"
            mt={-10}
            bg="var(--colour-card)"
            style={{ zIndex: 2 }}
          >
            {editor.removedLabel && (
              <Group flex="1 1 14rem" miw={0} gap={4} wrap="nowrap">
                <Text role="status" truncate>
                  {t('console.templateEditor.removed', { label: editor.removedLabel })}
                </Text>
                <Button variant="subtle" flex="none" px="xs" onClick={editor.undoRemoval}>
                  {t('console.templateEditor.undo')}
                </Button>
              </Group>
            )}
            <Button type="submit" loading={isSaving}>
              {t('console.templateEditor.save')}
            </Button>
          </Group>
        </Stack>
      </form>
      {isPasteDialogOpen && (
        <PasteLabelsDialog
          maxLabelCount={LIMITS.templateItemCount - labelledItems.length}
          onAdd={addLabels}
          onClose={pasteDialog.close}
        />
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
