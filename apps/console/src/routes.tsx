import { Navigate, type RouteObject } from 'react-router';
import { AREAS_ROUTE_ID } from './api/areas';
import { LoadingState } from './components/LoadingState';
import { accountRoutes } from './pages/account';
import { setupRoutes } from './pages/setup';
import { AdminGate } from './shell/AdminGate';
import { createLazyRoutes } from './shell/lazyRoutes';
import { NotFoundPage } from './shell/NotFoundPage';
import { RootErrorPage, RouteErrorPage } from './shell/RouteErrorPage';
import { SessionGate } from './shell/SessionGate';
import { StaffGate } from './shell/StaffGate';

const staffRoutes = createLazyRoutes({
  team: async () => (await import('./pages/team/TeamPage')).TeamPage,
  'work-orders': async () =>
    (await import('./pages/work-orders/WorkOrderListPage')).WorkOrderListPage,
});

const staffRoutesWithAreas: RouteObject[] = [
  ...createLazyRoutes({
    schedules: async () => (await import('./pages/schedules/SchedulesPage')).SchedulesPage,
    'schedules/:scheduleId': async () =>
      (await import('./pages/schedules/SchedulePage')).SchedulePage,
    'work-orders/:id': async () =>
      (await import('./pages/work-orders/WorkOrderDetailPage')).WorkOrderDetailPage,
  }),
  { Component: AdminGate, children: setupRoutes },
];

const routesWithAreas: RouteObject[] = [
  ...createLazyRoutes({
    coverage: async () => (await import('./pages/coverage/CoveragePage')).CoveragePage,
    'inspections/:id': async () =>
      (await import('./pages/inspections/InspectionDetailPage')).InspectionDetailPage,
    requests: async () => (await import('./pages/requests/RequestsPage')).RequestsPage,
  }),
  { Component: StaffGate, children: staffRoutesWithAreas },
];

const signedInRoutes: RouteObject[] = [
  { index: true, element: <Navigate to="/reports" replace /> },
  ...createLazyRoutes({
    reports: async () => (await import('./pages/reports/ReportsPage')).ReportsPage,
    'reports/on-time': async () => (await import('./pages/on-time/OnTimePage')).OnTimePage,
    inspections: async () =>
      (await import('./pages/inspections/InspectionListPage')).InspectionListPage,
    account: async () => (await import('./pages/account/OwnAccountPage')).OwnAccountPage,
  }),
  { Component: StaffGate, children: staffRoutes },
  { id: AREAS_ROUTE_ID, children: routesWithAreas },
  { path: '*', Component: NotFoundPage },
];

export const routes: RouteObject[] = [
  {
    ErrorBoundary: RootErrorPage,
    hydrateFallbackElement: <LoadingState height="100dvh" />,
    children: [
      ...accountRoutes,
      {
        Component: SessionGate,
        children: [{ ErrorBoundary: RouteErrorPage, children: signedInRoutes }],
      },
    ],
  },
];
