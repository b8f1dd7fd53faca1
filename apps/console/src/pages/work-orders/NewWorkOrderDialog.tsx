import { SimpleGrid, Textarea, TextInput } from '@mantine/core';
import { formatOrderNumber } from '@tallywalk/core';
import { useSiteAreas } from '../../api/areas';
import { getErrorMessage } from '../../api/errorMessages';
import { showSuccess } from '../../components/notifications';
import { SearchableSelect } from '../../components/SearchableSelect';
import { FormDialog } from '../../forms/FormDialog';
import { createSubmitHandler, showFormError } from '../../forms/formErrors';
import { PhotoInput, usePhotoUploads } from '../../forms/PhotoInput';
import { useI18n } from '../../hooks/useI18n';
import { useOwnSites } from '../../hooks/useOwnSites';
import { AssigneeSelect } from './AssigneeSelect';
import { DueTimeInput } from './DueTimeInput';
import { DuplicateOrders } from './DuplicateOrders';
import { PrioritySelect } from './PrioritySelect';
import { type NewOrderDefaults, useNewOrderForm } from './useNewOrderForm';

const COLUMN_COUNTS = { base: 1, xs: 2 };

interface NewWorkOrderDialogProps {
  defaults: NewOrderDefaults;
  onClose: () => void;
}

export function NewWorkOrderDialog({ defaults, onClose }: NewWorkOrderDialogProps) {
  const { t } = useI18n();
  const sites = useOwnSites().filter((site) => !site.archived || site.id === defaults.siteId);
  const onlySiteId = sites.length === 1 ? sites[0]?.id : undefined;
  const { form, write, dueText, selectSite } = useNewOrderForm({
    ...defaults,
    siteId: defaults.siteId ?? onlySiteId,
  });
  const uploads = usePhotoUploads(defaults.photoIds);
  const input = { ...form.values, photoIds: uploads.photoIds };
  const { inspectionId, itemId, areaId } = defaults;
  const siteAreas = useSiteAreas(itemId ? undefined : input.siteId);
  const areas = (siteAreas.areas ?? []).filter((area) => !area.archived || area.id === areaId);
  const isBusy = write.isPending || uploads.isUploading;

  function saveOrder() {
    if (isBusy) return;
    write.mutate(input, {
      onSuccess: ({ number }) => {
        showSuccess(t('console.newWorkOrder.created', { number: formatOrderNumber(number ?? 0) }));
        onClose();
      },
      onError: (error) => showFormError(form, error),
    });
  }

  return (
    <FormDialog
      title={t('console.newWorkOrder.title')}
      submitLabel={t('console.newWorkOrder.create')}
      isSaving={isBusy}
      isDirty={form.isDirty() || uploads.isDirty}
      onSubmit={createSubmitHandler(form, saveOrder)}
      onClose={onClose}
    >
      {inspectionId && itemId && areaId && (
        <DuplicateOrders
          areaId={areaId}
          itemId={itemId}
          finding={{ ...input, inspectionId }}
          onAdded={onClose}
        />
      )}
      <TextInput
        label={t('common.workOrders.fields.title')}
        data-autofocus
        {...form.getInputProps('title')}
      />
      <Textarea
        label={t('console.newWorkOrder.description')}
        rows={2}
        resize="vertical"
        {...form.getInputProps('description')}
      />
      <SimpleGrid cols={COLUMN_COUNTS}>
        {!itemId && (
          <>
            <SearchableSelect
              label={t('common.workOrders.fields.site')}
              data={sites.map(({ id, name }) => ({ value: id, label: name }))}
              {...form.getInputProps('siteId')}
              onChange={selectSite}
            />
            <SearchableSelect
              label={t('common.workOrders.fields.area')}
              placeholder={t('console.newWorkOrder.wholeSite')}
              allowDeselect
              data={areas.map(({ id, label }) => ({ value: id, label }))}
              loading={siteAreas.isLoading}
              {...form.getInputProps('areaId')}
              error={siteAreas.error ? getErrorMessage(t, siteAreas.error) : form.errors.areaId}
            />
          </>
        )}
        <AssigneeSelect
          siteId={input.siteId}
          {...form.getInputProps('assigneeId')}
          value={input.assigneeId || null}
        />
        <PrioritySelect {...form.getInputProps('priority')} />
      </SimpleGrid>
      <DueTimeInput
        label={t('common.workOrders.fields.due')}
        {...form.getInputProps('dueAt')}
        value={dueText}
      />
      <PhotoInput uploads={uploads} />
      <SimpleGrid cols={COLUMN_COUNTS}>
        <TextInput
          label={t('console.newWorkOrder.requesterName')}
          autoComplete="off"
          {...form.getInputProps('requester.name')}
        />
        <TextInput
          type="email"
          label={t('console.newWorkOrder.requesterEmail')}
          autoComplete="off"
          {...form.getInputProps('requester.email')}
        />
      </SimpleGrid>
    </FormDialog>
  );
}
