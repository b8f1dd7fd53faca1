import { Navigate, type RouteObject } from 'react-router';
import { LoadingState } from './components/LoadingState';
import { accountRoutes } from './pages/account';
import { setupRoutes } from './pages/setup';
import { AdminGate } from './shell/AdminGate';
import { NotFoundPage } from './shell/NotFoundPage';
import { RootErrorPage, RouteErrorPage } from './shell/RouteErrorPage';
import { SessionGate } from './shell/SessionGate';

const signedInRoutes: RouteObject[] = [
  { index: true, element: <Navigate to="/reports" replace /> },
  {
    path: 'reports',
    lazy: { Component: async () => (await import('./pages/reports/ReportsPage')).ReportsPage },
  },
  {
    path: 'inspections',
    lazy: {
      Component: async () =>
        (await import('./pages/inspections/InspectionListPage')).InspectionListPage,
    },
  },
  {
    path: 'inspections/:id',
    lazy: {
      Component: async () =>
        (await import('./pages/inspections/InspectionDetailPage')).InspectionDetailPage,
    },
  },
  {
    path: 'work-orders',
    lazy: {
      Component: async () =>
        (await import('./pages/work-orders/WorkOrderListPage')).WorkOrderListPage,
    },
  },
  {
    path: 'work-orders/:id',
    lazy: {
      Component: async () =>
        (await import('./pages/work-orders/WorkOrderDetailPage')).WorkOrderDetailPage,
    },
  },
  { Component: AdminGate, children: setupRoutes },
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
