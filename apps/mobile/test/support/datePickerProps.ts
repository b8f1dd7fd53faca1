export function createDatePickerProps(overrides) {
  return {
    title: 'Due',
    mode: 'datetime',
    timeZone: 'America/Phoenix',
    initialValue: new Date('2027-01-07T09:00:00Z'),
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
}
