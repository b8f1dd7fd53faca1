import type { PhoneI18n } from '../../hooks';
import type { WorkOrderResult } from '../../store/workOrdersState';

export type SaveFailure = Extract<WorkOrderResult, { ok: false }>;

export function describeSaveFailure(
  { errorCode, fieldErrors = {} }: SaveFailure,
  { t, formatIssue }: PhoneI18n,
): string {
  return {
    not_allowed: t('phone.workOrders.errors.not_allowed'),
    unavailable: t('phone.workOrders.errors.unavailable'),
    invalid_input: Object.values(fieldErrors).map(formatIssue).join('. '),
    completion_note_required: t('common.validation.completionNoteRequired'),
    history_full: t('common.workOrders.historyFull'),
    storage_full: t('phone.saveErrors.storage_full'),
    unexpected: t('phone.saveErrors.unexpected'),
  }[errorCode];
}
