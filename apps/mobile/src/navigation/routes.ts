import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { InspectionItemReference } from '../store/state';

/** Set when the system killed the app behind the camera: the `formInput` and the photos of its `PhotoStrip`. */
type FormParams = { recoveredInput?: object };

export type RouteParams = {
  SignIn: undefined;
  Reauthenticate: undefined;
  ForgotPassword: { email?: string; serverUrl?: string };
  Home: undefined;
  /** One route for each step. `previousTemplateId` ("Next area here") skips the template step. */
  NewInspection: { siteId: string; areaId?: string; previousTemplateId?: string } | undefined;
  ChangeTemplate: { draftId: string; areaId: string };
  InspectionRun: { draftId: string };
  InspectionDetail: { inspectionId: string };
  Reports: undefined;
  WorkOrders: undefined;
  WorkOrderForm: FormParams & { workOrderId?: string; source?: InspectionItemReference };
  WorkOrderDetail: FormParams & { workOrderId: string };
  Sync: undefined;
};

export type ScreenProps<RouteName extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  RouteName
>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
