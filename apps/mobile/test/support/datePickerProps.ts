import { getPhoneI18n } from '../../src/store/sessionI18n';

export function createDatePickerProps(overrides) {
  return {
    title: 'Due',
    mode: 'datetime',
    i18n: getPhoneI18n('en', { locale: 'en-GB', timeZone: 'America/Phoenix' }),
    initialValue: new Date('2027-01-07T09:00:00Z'),
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
}
