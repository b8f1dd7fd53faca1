export const pageError = {
  pageTitle: 'Something went wrong',
  title: 'This page couldn’t be shown',
  description:
    'Your connection may have dropped, or Tallywalk was just updated. What you saved is safe.',
  reload: 'Reload the page',
} as const;
