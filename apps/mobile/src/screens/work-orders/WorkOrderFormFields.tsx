import { LIMITS, PRIORITIES, PRIORITY_LABELS } from '@tallywalk/core';
import { View } from 'react-native';
import { DateTimeField, PhotoStrip, SelectField, TextField } from '../../components';
import { describeExcessText } from '../../constants/strings/fields';
import { INSPECTION_STRINGS } from '../../constants/strings/inspections';
import { WORK_ORDER_STRINGS } from '../../constants/strings/workOrders';
import { useCurrentTime, useWorkOrders } from '../../hooks';
import type { AddPhotoResult } from '../../store/draftsState';
import type { WorkOrderFields } from '../../store/formDraftsState';
import type { SaveFailure } from './saveErrorText';
import { useFormOptions } from './useFormOptions';
import { useStyles } from './workOrderStyles';

const PRIORITY_OPTIONS = PRIORITIES.map((value) => ({ value, label: PRIORITY_LABELS[value] }));

interface WorkOrderFormFieldsProps {
  values: WorkOrderFields;
  errors: SaveFailure['fieldErrors'];
  onChange: (changes: Partial<WorkOrderFields>) => void;
  capturePhoto: () => Promise<AddPhotoResult>;
}

export function WorkOrderFormFields({
  values,
  errors,
  onChange,
  capturePhoto,
}: WorkOrderFormFieldsProps) {
  const styles = useStyles();
  const { nowMs } = useCurrentTime();
  const getLastAssigneeId = useWorkOrders((state) => state.getLastAssigneeId);
  const { siteOptions, areaOptions, assigneeOptions } = useFormOptions(values);

  function changeSite(siteId: string) {
    if (siteId === values.siteId) return;
    onChange({ siteId, areaId: null, assigneeId: values.assigneeId ?? getLastAssigneeId(siteId) });
  }

  return (
    <View style={styles.form}>
      <TextField
        label={WORK_ORDER_STRINGS.title}
        value={values.title}
        error={describeExcessText(values.title, LIMITS.nameLength) ?? errors?.title}
        onChangeText={(title) => onChange({ title })}
        returnKeyType="done"
      />
      <SelectField
        label={WORK_ORDER_STRINGS.site}
        options={siteOptions}
        value={values.siteId}
        error={errors?.siteId}
        hint={siteOptions.length === 0 ? INSPECTION_STRINGS.noSites : undefined}
        onChange={changeSite}
      />
      {values.siteId !== null && (
        <SelectField
          label={WORK_ORDER_STRINGS.area}
          options={areaOptions}
          value={values.areaId ?? ''}
          onChange={(areaId) => onChange({ areaId: areaId || null })}
        />
      )}
      <SelectField
        label={WORK_ORDER_STRINGS.assignee}
        options={assigneeOptions}
        value={values.assigneeId}
        error={errors?.assigneeId}
        onChange={(assigneeId) => onChange({ assigneeId })}
      />
      <SelectField
        label={WORK_ORDER_STRINGS.priority}
        options={PRIORITY_OPTIONS}
        value={values.priority}
        onChange={(priority) => onChange({ priority })}
      />
      <DateTimeField
        label={WORK_ORDER_STRINGS.due}
        value={values.dueAt}
        error={errors?.dueAt}
        hint={Date.parse(values.dueAt) < nowMs ? WORK_ORDER_STRINGS.pastDueHint : undefined}
        onChange={(dueAt) => onChange({ dueAt })}
      />
      <TextField
        multiline
        label={WORK_ORDER_STRINGS.description}
        value={values.description}
        error={describeExcessText(values.description, LIMITS.noteLength) ?? errors?.description}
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
