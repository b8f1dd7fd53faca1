import { COMPLETION_NOTE_MESSAGE, HISTORY_FULL_MESSAGE } from '@tallywalk/core';
import { SAVE_ERROR_STRINGS } from '../../constants/strings/common';
import { WORK_ORDER_STRINGS } from '../../constants/strings/workOrders';
import type { WorkOrderResult } from '../../store/workOrdersState';

export type SaveFailure = Extract<WorkOrderResult, { ok: false }>;

export function describeSaveFailure({ errorCode, fieldErrors = {} }: SaveFailure): string {
  return {
    ...WORK_ORDER_STRINGS.errors,
    invalid_input: Object.values(fieldErrors).join('. '),
    completion_note_required: COMPLETION_NOTE_MESSAGE,
    history_full: HISTORY_FULL_MESSAGE,
    ...SAVE_ERROR_STRINGS,
  }[errorCode];
}
