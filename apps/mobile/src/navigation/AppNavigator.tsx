import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSnackbar } from '../components/common/SnackbarProvider';
import { OverlayHost } from '../components/dialogs/Overlay';
import { useI18n, useSession } from '../hooks';
import { UserStoresContext } from '../hooks/userStores';
import { ChangePasswordScreen } from '../screens/auth/ChangePasswordScreen';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { InspectionDetailScreen } from '../screens/inspection-detail/InspectionDetailScreen';
import { InspectionRunScreen } from '../screens/inspection-run/InspectionRunScreen';
import { LabelScreen } from '../screens/labels/LabelScreen';
import { ChangeTemplateScreen } from '../screens/new-inspection/ChangeTemplateScreen';
import { NewInspectionScreen } from '../screens/new-inspection/NewInspectionScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { RoundAreasScreen } from '../screens/rounds/RoundAreasScreen';
import { RoundSummaryScreen } from '../screens/rounds/RoundSummaryScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import { WorkOrderDetailScreen } from '../screens/work-orders/WorkOrderDetailScreen';
import { WorkOrderFormScreen } from '../screens/work-orders/WorkOrderFormScreen';
import { WorkOrdersScreen } from '../screens/work-orders/WorkOrdersScreen';
import { useTheme } from '../theme';
import { createNavigationTheme } from '../theme/libraryThemes';
import { LinkOpener } from './LinkOpener';
import { createOpenDraftAction, type RouteParams } from './routes';

// iOS ignores taps during a transition, and its default one lasts 500 ms.
const TRANSITION_DURATION_MS = 180;

const Stack = createNativeStackNavigator<RouteParams>();

export function AppNavigator() {
  const { t } = useI18n();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const animation = useReducedMotion() ? 'none' : 'simple_push';
  const userStores = useSession((state) => state.userStores);
  // The key gives each user a new stack, so no screen keeps another user's state.
  const userId = userStores?.setup.getState().currentUser.id;
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const showSnackbar = useSnackbar();

  const [readyStack, setReadyStack] = useState<{ userId?: string }>();

  async function resumeInterruptedCapture() {
    const capture = await userStores?.photos.getState().recoverCapture();
    if (!capture) return;
    const { location, hasPhoto } = capture;
    if ('formDraft' in location) navigationRef.dispatch(createOpenDraftAction(location.formDraft));
    else navigationRef.navigate('InspectionRun', location);
    if (!hasPhoto) showSnackbar({ tone: 'error', message: t('phone.photos.captureInterrupted') });
  }

  return (
    <UserStoresContext key={userId} value={userStores}>
      <NavigationContainer
        ref={navigationRef}
        onReady={() => {
          setReadyStack({ userId });
          void resumeInterruptedCapture();
        }}
        theme={navigationTheme}
        documentTitle={{ enabled: false }}
      >
        <OverlayHost>
          <Stack.Navigator
            screenOptions={{
              headerShown: false,
              animation,
              animationDuration: TRANSITION_DURATION_MS,
            }}
          >
            {userStores ? (
              <>
                <Stack.Screen name="Home" component={HomeScreen} />
                <Stack.Screen name="NewInspection" component={NewInspectionScreen} />
                <Stack.Screen name="ChangeTemplate" component={ChangeTemplateScreen} />
                <Stack.Screen name="InspectionRun" component={InspectionRunScreen} />
                <Stack.Screen name="InspectionDetail" component={InspectionDetailScreen} />
                <Stack.Screen name="RoundAreas" component={RoundAreasScreen} />
                <Stack.Screen name="RoundSummary" component={RoundSummaryScreen} />
                <Stack.Screen name="Label" component={LabelScreen} />
                <Stack.Screen name="Reports" component={ReportsScreen} />
                <Stack.Screen name="WorkOrders" component={WorkOrdersScreen} />
                <Stack.Screen name="WorkOrderForm" component={WorkOrderFormScreen} />
                <Stack.Screen name="WorkOrderDetail" component={WorkOrderDetailScreen} />
                <Stack.Screen name="Sync" component={SyncScreen} />
                <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
                <Stack.Screen name="Reauthenticate" component={SignInScreen} />
              </>
            ) : (
              <Stack.Screen name="SignIn" component={SignInScreen} />
            )}
            <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
          </Stack.Navigator>
          {readyStack && readyStack.userId === userId && <LinkOpener navigation={navigationRef} />}
        </OverlayHost>
      </NavigationContainer>
    </UserStoresContext>
  );
}
