export const internalUse = {
  notice: 'This inspection is internal. No recipient or client gets it.',
} as const;
