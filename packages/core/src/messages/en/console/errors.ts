export const errors = {
  network_error: 'The server can’t be reached. Check your connection and try again.',
  service_unavailable: 'The server is busy. Try again in a moment.',
  unauthenticated: 'Your session has ended. Sign in, then try again.',
  user_inactive: 'This account has been deactivated. Ask your admin.',
  forbidden: 'Your role doesn’t allow this. Ask your admin.',
  not_found: 'This record wasn’t found in your organisation.',
  conflict: 'This clashes with what is already saved. Reload the page and try again.',
  stale_record: 'Somebody else is changing this too. Try again.',
  unknown_reference: 'Something that you chose no longer exists. Reload the page and try again.',
  validation_failed: 'Some of what you entered isn’t valid. Check it and try again.',
  payload_too_large: 'That is too much to send at once. Split it into smaller parts.',
  too_many_rows:
    'That is more rows than an Excel sheet holds. Choose a shorter period, or export it as CSV.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  unknown: 'Something went wrong. Try again in a moment.',
} as const;
