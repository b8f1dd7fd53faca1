export const format = {
  groupSeparator: ',',
  list: '{{others}} and {{last}}',
} as const;
