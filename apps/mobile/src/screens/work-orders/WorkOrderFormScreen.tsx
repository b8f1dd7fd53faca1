import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { EDITABLE_WORK_ORDER_FIELDS } from '@tallywalk/core';
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { useRef, useState } from 'react';
import { Button, Screen, useSnackbar } from '../../components';
import { WORK_ORDER_STRINGS } from '../../constants/strings/workOrders';
import { useAdapters, useUserStores } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import type { NewWorkOrder, WorkOrderFields } from '../../store/state';
import { DiscardDialog } from './DiscardDialog';
import { describeSaveFailure, type SaveFailure } from './saveErrorText';
import { WorkOrderFormFields } from './WorkOrderFormFields';

const FORM_FIELDS = [...EDITABLE_WORK_ORDER_FIELDS, 'photoIds'] as const;

export function WorkOrderFormScreen({ navigation, route }: ScreenProps<'WorkOrderForm'>) {
  const { workOrderId, source, recoveredInput } = route.params;
  const { workOrders } = useUserStores();
  const { haptics } = useAdapters();
  const showSnackbar = useSnackbar();
  const [initialValues] = useState((): NewWorkOrder => {
    const { workOrderById, prepareWorkOrder } = workOrders.getState();
    const workOrder = workOrderId && workOrderById.get(workOrderId);
    // An edit can only add photos, so the form holds the added ones.
    return workOrder ? { ...workOrder, photoIds: [] } : prepareWorkOrder(source);
  });
  const [values, setValues] = useState<NewWorkOrder>({ ...initialValues, ...recoveredInput });
  const [errors, setErrors] = useState<SaveFailure['fieldErrors']>();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isSavedRef = useRef(false);
  const hideErrorRef = useRef<() => void>(null);
  const changedFields = FORM_FIELDS.filter(
    (field) => !isEqual(values[field], initialValues[field]),
  );

  usePreventRemove(changedFields.length > 0, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function changeValues(changes: Partial<WorkOrderFields>) {
    hideErrorRef.current?.();
    setValues((currentValues) => ({ ...currentValues, ...changes }));
    setErrors((currentErrors) => omit(currentErrors, Object.keys(changes)));
  }

  function saveWorkOrder() {
    if (isSavedRef.current) return;
    const { createWorkOrder, editWorkOrder } = workOrders.getState();
    const result = workOrderId
      ? editWorkOrder(workOrderId, pick(values, changedFields))
      : createWorkOrder(values);
    if (!result.ok) {
      setErrors(result.fieldErrors);
      hideErrorRef.current = showSnackbar({ tone: 'error', message: describeSaveFailure(result) });
      return;
    }
    isSavedRef.current = true;
    haptics.playSuccess();
    navigation.goBack();
  }

  return (
    <Screen
      title={workOrderId ? WORK_ORDER_STRINGS.editTitle : WORK_ORDER_STRINGS.newTitle}
      actions={<Button label={WORK_ORDER_STRINGS.save} onPress={saveWorkOrder} />}
    >
      <WorkOrderFormFields
        isNew={!workOrderId}
        values={values}
        changes={pick(values, changedFields)}
        errors={errors}
        onChange={changeValues}
      />
      {blockedAction && (
        <DiscardDialog
          onCancel={() => setBlockedAction(null)}
          onConfirm={() => {
            setBlockedAction(null);
            navigation.dispatch(blockedAction);
          }}
        />
      )}
    </Screen>
  );
}
