export const appLinks = {
  open: 'Open in Tallywalk',
} as const;
