import { TextInput } from '@mantine/core';
import { type Area, areaBodySchema, getAreaMatchKey } from '@tallywalk/core';
import { useSetupData } from '../../../api/bootstrap';
import { FormDialog } from '../../../forms/FormDialog';
import { MergeNotice } from '../common/MergeNotice';
import { useSaveRecord } from '../common/useSaveRecord';
import { useSetupForm } from '../common/useSetupForm';

interface AreaDialogProps {
  siteId: string;
  area?: Area;
  onClose: () => void;
}

export function AreaDialog({ siteId, area, onClose }: AreaDialogProps) {
  const siteAreas = useSetupData().areasBySiteId.get(siteId);
  const { form, handleSubmit, isSaving, conflicts } = useSetupForm({
    record: area,
    createValues: (record) => ({ name: record?.name ?? '', code: record?.code ?? '' }),
    bodySchema: areaBodySchema,
    buildBody: (values, base) => ({ ...values, siteId, archived: base?.archived }),
    validateValues: (values) => {
      const key = getAreaMatchKey(values);
      if (area && getAreaMatchKey(area) === key) return {};
      const duplicate = siteAreas?.find(
        (other) => other.id !== area?.id && getAreaMatchKey(other) === key,
      );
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
      <MergeNotice conflicts={conflicts} />
      <TextInput label="Name" data-autofocus {...form.getInputProps('name')} />
      <TextInput
        label="Code (optional)"
        description="A room number or door label that inspectors can search for"
        {...form.getInputProps('code')}
      />
    </FormDialog>
  );
}
