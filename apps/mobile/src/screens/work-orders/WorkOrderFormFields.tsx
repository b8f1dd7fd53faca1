import { LIMITS } from '@tallywalk/core';
import { View } from 'react-native';
import {
  DateTimeField,
  describeExcessText,
  PhotoStrip,
  SelectField,
  TextField,
} from '../../components';
import { useCurrentTime, useHasAnySite, useI18n, useWorkOrders } from '../../hooks';
import type { AddPhotoResult } from '../../store/draftsState';
import type { WorkOrderFields } from '../../store/formDraftsState';
import type { SaveFailure } from '../../components/sync/saveErrorText';
import { useFormOptions } from './useFormOptions';
import { useStyles } from './workOrderStyles';

interface WorkOrderFormFieldsProps {
  isNew: boolean;
  values: WorkOrderFields;
  errors: SaveFailure['fieldErrors'];
  onChange: (changes: Partial<WorkOrderFields>) => void;
  capturePhoto: () => Promise<AddPhotoResult>;
}

export function WorkOrderFormFields({
  isNew,
  values,
  errors,
  onChange,
  capturePhoto,
}: WorkOrderFormFieldsProps) {
  const { t } = useI18n();
  const styles = useStyles();
  const { nowMs } = useCurrentTime();
  const getDefaultAssigneeId = useWorkOrders((state) => state.getDefaultAssigneeId);
  const { siteOptions, areaOptions, assigneeOptions, priorityOptions } = useFormOptions(values);
  const noSitesKey = useHasAnySite() ? 'phone.inspections.noSites' : 'phone.access.noSitesForOrder';

  function changeSite(siteId: string) {
    if (siteId === values.siteId) return;
    const isPrefilled = isNew && values.assigneeId === getDefaultAssigneeId(values.siteId ?? '');
    const assigneeId = (isPrefilled ? getDefaultAssigneeId(siteId) : null) ?? values.assigneeId;
    onChange({ siteId, areaId: null, assigneeId });
  }

  return (
    <View style={styles.form}>
      <TextField
        label={t('common.workOrders.fields.title')}
        value={values.title}
        error={describeExcessText(t, values.title, LIMITS.nameLength) ?? errors?.title}
        onChangeText={(title) => onChange({ title })}
        returnKeyType="done"
      />
      <SelectField
        label={t('common.workOrders.fields.site')}
        options={siteOptions}
        value={values.siteId}
        error={errors?.siteId}
        hint={siteOptions.length === 0 ? t(noSitesKey) : undefined}
        onChange={changeSite}
      />
      {values.siteId !== null && (
        <SelectField
          label={t('common.workOrders.fields.area')}
          options={areaOptions}
          value={values.areaId ?? ''}
          onChange={(areaId) => onChange({ areaId: areaId || null })}
        />
      )}
      <SelectField
        label={t('common.workOrders.fields.assignee')}
        options={assigneeOptions}
        value={values.assigneeId}
        error={errors?.assigneeId}
        onChange={(assigneeId) => onChange({ assigneeId })}
      />
      <SelectField
        label={t('common.workOrders.fields.priority')}
        options={priorityOptions}
        value={values.priority}
        onChange={(priority) => onChange({ priority })}
      />
      <DateTimeField
        label={t('common.workOrders.fields.due')}
        value={values.dueAt}
        error={errors?.dueAt}
        hint={Date.parse(values.dueAt) < nowMs ? t('phone.workOrders.pastDueHint') : undefined}
        onChange={(dueAt) => onChange({ dueAt })}
      />
      <TextField
        multiline
        label={t('common.workOrders.fields.description')}
        value={values.description}
        error={describeExcessText(t, values.description, LIMITS.noteLength) ?? errors?.description}
        onChangeText={(description) => onChange({ description })}
      />
      <PhotoStrip
        photoIds={values.photoIds}
        capturePhoto={capturePhoto}
        onRemove={(photoId) =>
          onChange({ photoIds: values.photoIds.filter((id) => id !== photoId) })
        }
      />
    </View>
  );
}
