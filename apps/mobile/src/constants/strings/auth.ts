import type { AuthErrorCode } from '../../store/sessionState';

export const AUTH_STRINGS = {
  tagline: 'Inspections that work without a signal',
  signIn: 'Sign in',
  serverUrl: 'Server address',
  serverUrlHint: "It's in your invitation e-mail.",
  serverUrlFailed: "Can't reach Tallywalk at this address. Check it and your connection.",
  email: 'E-mail',
  password: 'Password',
  forgotPassword: 'Forgot password?',
  noAccount: "No account? Ask your organisation's admin.",
  signedOutAsDeactivated: 'You were signed out because your account was deactivated.',
  signInAgain: 'Sign in again',
  signInAgainMessage: 'Your work is safe on this phone. It will sync once you sign in.',
  resetTitle: 'Forgot password',
  resetMessage: "Enter your e-mail address, and we'll send you a link to choose a new password.",
  sendLink: 'Send link',
  backToSignIn: 'Back to sign-in',
  formatLinkSent: (email: string) =>
    `If ${email} has an account, a link is on its way. Open it, choose a new password, then sign in here.`,
};

export const AUTH_ERROR_STRINGS: Record<AuthErrorCode, string> = {
  invalid_server_url: 'Enter an address like inspections.example.org',
  insecure_server_url: 'The address must start with https://',
  invalid_credentials: "That e-mail and password don't match. Check them and try again.",
  user_inactive: "This account is deactivated. Ask your organisation's admin.",
  no_organisation: 'No organisation linked to this account',
  rate_limited: 'Too many tries. Wait 15 minutes, or choose Forgot password.',
  unreachable: "Can't reach the server. Check your connection and try again.",
  server_error: "The server didn't answer properly. Try again in a moment.",
  unexpected: 'Something went wrong in the app. Restart it and try again.',
  storage_full: "This phone couldn't save your sign-in. Free up some space and try again.",
};
