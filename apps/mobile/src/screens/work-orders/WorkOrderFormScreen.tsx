import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import { useRef, useState } from 'react';
import { Button, Screen, useSnackbar } from '../../components';
import { useAdapters, useI18n, useUserStores } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import type { WorkOrderFields } from '../../store/formDraftsState';
import { LeaveFormDialog } from './LeaveFormDialog';
import { describeSaveFailure, type SaveFailure } from '../../components/sync/saveErrorText';
import { useFormDraft } from './useFormDraft';
import { useFormValues } from './useFormValues';
import { WorkOrderFormFields } from './WorkOrderFormFields';

export function WorkOrderFormScreen({ navigation, route }: ScreenProps<'WorkOrderForm'>) {
  const i18n = useI18n();
  const { t } = i18n;
  const { workOrderId } = route.params;
  const { workOrders } = useUserStores();
  const { haptics } = useAdapters();
  const showSnackbar = useSnackbar();
  const { values, pickedDueAt, changes, draft, hasInput, changeValues } = useFormValues(
    route.params,
  );
  const { keepDraft, deleteDraft, capturePhoto } = useFormDraft(draft, hasInput);
  const [errors, setErrors] = useState<SaveFailure['fieldErrors']>();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isSavedRef = useRef(false);
  const hideErrorRef = useRef<() => void>(null);

  usePreventRemove(hasInput, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function changeFields(entries: Partial<WorkOrderFields>) {
    hideErrorRef.current?.();
    changeValues(entries);
    setErrors((currentErrors) => omit(currentErrors, Object.keys(entries)));
  }

  function saveWorkOrder() {
    if (isSavedRef.current) return;
    const { createWorkOrder, editWorkOrder } = workOrders.getState();
    const result = workOrderId
      ? editWorkOrder(workOrderId, changes)
      : createWorkOrder({ ...values, dueAt: pickedDueAt });
    if (!result.ok) {
      setErrors(mapValues(result.fieldErrors, i18n.formatIssue));
      hideErrorRef.current = showSnackbar({
        tone: 'error',
        message: describeSaveFailure(result, i18n),
      });
      return;
    }
    isSavedRef.current = true;
    deleteDraft();
    haptics.playSuccess();
    navigation.goBack();
  }

  return (
    <Screen
      title={workOrderId ? t('phone.workOrders.editTitle') : t('phone.workOrders.newTitle')}
      actions={<Button label={t('phone.workOrders.save')} onPress={saveWorkOrder} />}
    >
      <WorkOrderFormFields
        isNew={!workOrderId}
        values={values}
        errors={errors}
        onChange={changeFields}
        capturePhoto={() =>
          capturePhoto((photoId) => changeFields({ photoIds: [...values.photoIds, photoId] }))
        }
      />
      {blockedAction && (
        <LeaveFormDialog
          onKeepDraft={() => {
            setBlockedAction(null);
            if (keepDraft()) navigation.dispatch(blockedAction);
          }}
          onDiscard={() => {
            setBlockedAction(null);
            deleteDraft();
            navigation.dispatch(blockedAction);
          }}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
