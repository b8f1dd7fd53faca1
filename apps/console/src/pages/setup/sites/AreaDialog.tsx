import { TextInput } from '@mantine/core';
import { type Area, areaBodySchema, getAreaMatchKey } from '@tallywalk/core';
import { useSetupData } from '../../../api/bootstrap';
import { FormDialog } from '../../../forms/FormDialog';
import { useSaveRecord } from '../common/useSaveRecord';
import { useSetupForm } from '../common/useSetupForm';

interface AreaDialogProps {
  siteId: string;
  area?: Area;
  onClose: () => void;
}

export function AreaDialog({ siteId, area, onClose }: AreaDialogProps) {
  const siteAreas = useSetupData().areasBySiteId.get(siteId);
  const { form, handleSubmit, isSaving } = useSetupForm({
    id: area?.id,
    initialValues: { name: area?.name ?? '', code: area?.code ?? '' },
    bodySchema: areaBodySchema,
    buildBody: (values) => ({ ...values, siteId, archived: area?.archived }),
    validateValues: (values) => {
      const key = getAreaMatchKey(values);
      if (area && getAreaMatchKey(area) === key) return {};
      const duplicate = siteAreas?.find((other) => getAreaMatchKey(other) === key);
      if (!duplicate) return {};
      const field = values.code.trim() ? 'code' : 'name';
      const subject = duplicate.archived ? 'An archived area' : 'Another area';
      return { [field]: `${subject} of this site has this ${field}` };
    },
    saveRecord: useSaveRecord('areas'),
    onSaved: onClose,
  });

  return (
    <FormDialog
      title={area ? 'Edit area' : 'Add area'}
      isSaving={isSaving}
      isDirty={form.isDirty()}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <TextInput label="Name" data-autofocus {...form.getInputProps('name')} />
      <TextInput
        label="Code (optional)"
        description="A room number or door label that inspectors can search for"
        {...form.getInputProps('code')}
      />
    </FormDialog>
  );
}
