export const internalUse = {
  label: 'Internal',
  notice: 'This inspection is internal. No recipient or client gets it.',
} as const;
