import { createLazyRoutes } from '../../shell/lazyRoutes';

export const accountRoutes = createLazyRoutes({
  'forgot-password': async () => (await import('./ForgotPasswordPage')).ForgotPasswordPage,
  'set-password': async () => (await import('./SetPasswordPage')).SetPasswordPage,
  'sign-in': async () => (await import('./AccountSignInPage')).AccountSignInPage,
});
