export const deliveryModes = {
  immediate: { label: 'Every score', hint: 'One e-mail for each inspection, at once.' },
  failures: { label: 'Failures only', hint: 'One e-mail for each failed inspection, at once.' },
  daily: {
    label: 'Daily summary',
    hint: 'One e-mail at {{time}}, after a day with inspections. Critical failures still go at once.',
  },
  none: { label: 'No scores', hint: 'Not even critical failures.' },
} as const;
