import { FileInput, Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import {
  clientRequestFormSchema,
  REQUEST_PHOTO_BYTE_COUNT,
  type RequestProgress,
  type Site,
} from '@tallywalk/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createId } from 'uuid';
import { useAreas } from '../../api/areas';
import { sendForm } from '../../api/client';
import { showSuccess } from '../../components/notifications';
import { SearchableSelect } from '../../components/SearchableSelect';
import { FormDialog } from '../../forms/FormDialog';
import { createSubmitHandler, showFormError } from '../../forms/formErrors';
import { useSchemaValidator } from '../../forms/useSchemaValidator';
import { useI18n } from '../../hooks/useI18n';

type Values = { siteId: string; areaId: string; description: string; photo: File | null };

export function RequestDialog({ sites, onClose }: { sites: Site[]; onClose: () => void }) {
  const { t } = useI18n();
  const queryClient = useQueryClient();
  const { areasBySiteId } = useAreas();
  const [submissionId] = useState(() => createId());
  const validateFields = useSchemaValidator(clientRequestFormSchema);
  const onlySite = sites.length === 1 ? sites[0] : undefined;
  const form = useForm<Values>({
    initialValues: { siteId: onlySite?.id ?? '', areaId: '', description: '', photo: null },
    validate: (values) => ({
      ...validateFields(values),
      ...((values.photo?.size ?? 0) > REQUEST_PHOTO_BYTE_COUNT && {
        photo: t('common.requests.photoTooLarge'),
      }),
    }),
  });
  const send = useMutation({
    mutationFn: (values: Values) =>
      sendForm<RequestProgress>('POST', '/requests', { submissionId, ...values }),
    onSuccess: async ({ number }) => {
      await queryClient.invalidateQueries({ queryKey: ['requests'] });
      showSuccess(t('console.requests.sent', { number }));
      onClose();
    },
    onError: (error) =>
      showFormError(form, error, {
        forbidden: t('console.requests.notAccepted'),
        rate_limited: t('console.requests.rateLimited'),
      }),
  });
  const areas = areasBySiteId.get(form.values.siteId)?.filter((area) => !area.archived) ?? [];

  return (
    <FormDialog
      title={t('console.requests.add')}
      submitLabel={t('common.requests.send')}
      isSaving={send.isPending}
      isDirty={form.isDirty()}
      onSubmit={createSubmitHandler(form, (values) => send.mutate(values))}
      onClose={onClose}
    >
      <SearchableSelect
        label={t('console.fields.site')}
        data={sites.map(({ id, name }) => ({ value: id, label: name }))}
        {...form.getInputProps('siteId')}
        onChange={(siteId) => form.setValues({ siteId: siteId ?? '', areaId: '' })}
      />
      {areas.length > 0 && (
        <SearchableSelect
          key={form.values.siteId}
          label={t('console.requests.area')}
          allowDeselect
          data={areas.map(({ id, label }) => ({ value: id, label }))}
          value={form.values.areaId || null}
          onChange={(areaId) => form.setFieldValue('areaId', areaId ?? '')}
        />
      )}
      <Textarea
        label={t('common.requests.fields.description')}
        rows={4}
        resize="vertical"
        dir="auto"
        {...form.getInputProps('description')}
      />
      <FileInput
        label={t('common.requests.fields.photo')}
        placeholder={t('console.requests.choosePhoto')}
        accept="image/*"
        clearable
        clearButtonProps={{ 'aria-label': t('console.requests.removePhoto') }}
        {...form.getInputProps('photo')}
      />
    </FormDialog>
  );
}
