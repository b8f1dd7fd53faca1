import { CommonActions, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { InspectionTarget } from '../store/draftsState';
import type { ActionDraft, FormDraft } from '../store/formDraftsState';
import type { RoundOutcome } from '../store/roundsState';
import type { InspectionItemReference } from '../store/workOrdersState';

export type RouteParams = {
  SignIn: undefined;
  Reauthenticate: undefined;
  ForgotPassword: { email?: string; serverUrl?: string };
  ChangePassword: undefined;
  Home: undefined;
  /** One route for each step. `previousTemplateId` ("Next area here") skips the template step. */
  NewInspection: { siteId: string; areaId?: string; previousTemplateId?: string } | undefined;
  ChangeTemplate: { draftId: string; areaId: string };
  InspectionRun: {
    draftId: string;
    /** The item to open at, by default the first unrated one. */
    itemIndex?: number;
    roundTemplateId?: string;
    /** Asks whether to continue the draft or start again. */
    isStale?: boolean;
    /** The screen replaces another area's, so it ignores a repeat of the tap that opened it. */
    blocksRepeatedTap?: boolean;
  };
  /** The params are the round's open area. */
  RoundAreas: InspectionTarget;
  RoundSummary: RoundOutcome;
  Label: { labelToken: string; syncedBeforeLinkAt?: string | null };
  /** `roundTemplateId` outlasts an area whose type needed another template. */
  InspectionDetail: { inspectionId: string; roundTemplateId?: string };
  Reports: undefined;
  WorkOrders: undefined;
  /** Edits `workOrderId`, continues the draft of the new order `draftOrderId`, or starts a new one. */
  WorkOrderForm: {
    workOrderId?: string;
    draftOrderId?: string;
    source?: InspectionItemReference;
    areaId?: string;
  };
  WorkOrderDetail: {
    workOrderId: string;
    /** Also opens this draft's dialog. */
    actionDraft?: ActionDraft;
    /** `lastSyncAt` when a link was opened. The order may be newer than that pull. */
    syncedBeforeLinkAt?: string | null;
  };
  Sync: undefined;
};

export type ScreenProps<RouteName extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  RouteName
>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}

/** Returns the navigation action that opens the form or the dialog of `draft`. */
export function createOpenDraftAction(draft: FormDraft) {
  const { workOrderId } = draft;
  if (draft.kind === 'action') {
    const params: RouteParams['WorkOrderDetail'] = { workOrderId, actionDraft: draft };
    return CommonActions.navigate('WorkOrderDetail', params);
  }
  const params: RouteParams['WorkOrderForm'] =
    draft.kind === 'edit' ? { workOrderId } : { draftOrderId: workOrderId };
  return CommonActions.navigate('WorkOrderForm', params);
}
