import type { FormDraft } from '../database/formDraft';
import type { DeviceErrorCode } from '../services/deviceErrors';
import type { ActionResult } from './actionResult';

export type {
  ActionDraft,
  FormDraft,
  WorkOrderDraft,
  WorkOrderFields,
} from '../database/formDraft';

export interface FormDraftsState {
  formDraftById: ReadonlyMap<string, FormDraft>;
  /** Returns the stored draft of the same form and work order as `draft`. */
  findFormDraft: <Draft extends FormDraft>(draft: Draft) => Draft | undefined;
  saveFormDraft: (draft: FormDraft) => ActionResult<DeviceErrorCode>;
  /** Also deletes the draft's photos that no other work refers to. */
  deleteFormDraft: (draft: FormDraft) => void;
}
