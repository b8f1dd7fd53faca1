export const validation = {
  invalid: 'This isn’t valid',
} as const;
