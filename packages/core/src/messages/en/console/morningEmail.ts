export const morningEmail = {
  title: 'Morning e-mail',
  description: 'It comes at 7 in the morning, on days when there is something to report.',
  label: 'Tell me what was missed at my sites, and what ends today',
  on: 'The morning e-mail is on',
  off: 'The morning e-mail is off',
} as const;
