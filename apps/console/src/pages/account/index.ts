import type { RouteObject } from 'react-router';

export const accountRoutes: RouteObject[] = [
  {
    path: 'forgot-password',
    lazy: { Component: async () => (await import('./ForgotPasswordPage')).ForgotPasswordPage },
  },
  {
    path: 'set-password',
    lazy: { Component: async () => (await import('./SetPasswordPage')).SetPasswordPage },
  },
];
