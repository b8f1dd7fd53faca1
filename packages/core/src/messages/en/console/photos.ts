export const photos = {
  loadFailed: 'This photo didn’t load',
  loadFailedHint: 'Check your connection, then open it again.',
  open: 'Open photo {{position}} of {{caption}}',
  position: 'Photo {{position}} of {{total}}',
} as const;
