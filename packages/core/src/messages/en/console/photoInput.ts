export const photoInput = {
  label: 'Photos (optional)',
  add: 'Add photos',
  remove: 'Remove photo {{position}}',
  unusable: 'Choose a JPEG, PNG or WebP photo of up to 15 MB.',
} as const;
