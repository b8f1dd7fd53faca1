import type { WorkOrder } from '@tallywalk/core';
import attempt from 'lodash/attempt.js';
import type { KeyValueStore } from '../platform/storage';
import { uuid } from '../platform/uuid';

const PENDING_FORM_KEY = 'state/pendingForm';

/** What version 1.0.0 stored of a form while its camera was open. */
interface PendingForm {
  route: { key: string; params?: { workOrderId?: string; source?: object } };
  input: { action?: string; workOrder?: WorkOrder };
}

/** Converts that form to a draft, and makes the draft the target of the pending capture. */
export function migratePendingForm(store: KeyValueStore): void {
  const formText = store.getString(PENDING_FORM_KEY) ?? 'null';
  const form = attempt(() => JSON.parse(formText) as PendingForm | null);
  if (form instanceof Error) return;
  if (form) {
    const { workOrderId: savedOrderId, source } = form.route.params ?? {};
    const { action, workOrder, ...input } = form.input;
    const formKind = savedOrderId ? 'edit' : 'create';
    // The route's key is random. An id derived from it is the same if the migration runs again.
    const workOrderId = savedOrderId ?? String(uuid.v5(form.route.key, uuid.URL));
    const formDraftId = `${workOrderId}.${action ?? formKind}`;
    const kind = action ? 'action' : formKind;
    const draft = { kind, workOrderId, action, workOrder, values: { ...source, ...input } };
    store.setString(`formDraft/${formDraftId}`, JSON.stringify(draft));
    store.setString('state/pendingCapture', JSON.stringify({ formDraftId }));
  }
  store.deleteKey(PENDING_FORM_KEY);
}
