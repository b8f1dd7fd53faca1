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
  createTemplateValues,
  TEMPLATE_FIELD_MERGERS,
} from './templateValues';
import { useItemEditor } from './useItemEditor';

const LIST_LINK = { to: '/templates', label: 'All templates' };

function TemplateForm({ template, original }: { template?: Template; original?: Template }) {
  const navigate = useNavigate();
  const [isPasteDialogOpen, pasteDialog] = useDisclosure();
  const findNameError = useNameValidator('templates', template);
  const { form, handleSubmit, isSaving, conflicts } = useSetupForm({
    record: template,
    createValues: (record) =>
      createTemplateValues(record ?? (original && createTemplateCopy(original))),
    bodySchema: templateBodySchema,
    buildBody: buildTemplateBody,
    fieldMergers: TEMPLATE_FIELD_MERGERS,
    validateValues: ({ name }) => ({ name: findNameError(name) }),
    saveRecord: useSaveRecord('templates'),
    onSaved: () => navigate(LIST_LINK.to),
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
        title={template?.name ?? 'New template'}
        subtitle={
          template &&
          `Version ${template.version}. Changes apply to new inspections, never to past scores.`
        }
        backLink={LIST_LINK}
      />
      <form onSubmit={handleSubmit} noValidate>
        <Stack>
          <MergeNotice conflicts={conflicts} />
          <SectionCard>
            <Group align="flex-start">
              <TextInput label="Name" flex="1 1 16rem" {...form.getInputProps('name')} />
              <TextInput
                label="Pass mark (0 to 100)"
                inputMode="decimal"
                w="11rem"
                {...form.getInputProps('passThreshold')}
              />
            </Group>
          </SectionCard>
          <SectionCard
            title={`Items (${items.length})`}
            description="Inspectors see them in this order. A weight of 2 counts twice in the score."
          >
            <ItemList form={form} editor={editor} />
            <Group gap="xs" mt="sm">
              <AddButton variant="outline" onClick={editor.addItem}>
                Add item
              </AddButton>
              <Button
                variant="outline"
                leftSection={<Icon path={mdiContentPaste} />}
                onClick={pasteDialog.open}
              >
                Paste a list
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
                  Removed “{editor.removedLabel}”
                </Text>
                <Button variant="subtle" flex="none" px="xs" onClick={editor.undoRemoval}>
                  Undo
                </Button>
              </Group>
            )}
            <Button type="submit" loading={isSaving}>
              Save template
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
  const { templateById } = useSetupData();
  const { templateId: id = '' } = useParams();
  const [searchParams] = useSearchParams();
  const template = templateById.get(id);
  if (!template && id !== 'new') {
    return (
      <MessagePage
        pageTitle="Template"
        icon={mdiFormatListChecks}
        title="This template wasn’t found"
        link={LIST_LINK}
      />
    );
  }
  const original = templateById.get(searchParams.get('copyOf') ?? '');
  return <TemplateForm key={id} template={template} original={original} />;
}
