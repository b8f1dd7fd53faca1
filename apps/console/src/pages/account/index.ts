import { createLazyRoutes } from '../../shell/lazyRoutes';

export const accountRoutes = createLazyRoutes({
  'app/*': async () => (await import('./AppLinkPage')).AppLinkPage,
  'forgot-password': async () => (await import('./ForgotPasswordPage')).ForgotPasswordPage,
  'set-password': async () => (await import('./SetPasswordPage')).SetPasswordPage,
  'sign-in': async () => (await import('./AccountSignInPage')).AccountSignInPage,
});
