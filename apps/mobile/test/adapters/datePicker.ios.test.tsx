import { fireEvent, render, screen } from '@testing-library/react-native';
import { IosDatePicker } from '../../src/platform/native/IosDatePicker';
import { getPhoneI18n } from '../../src/store/sessionI18n';
import { createDatePickerProps } from '../support/datePickerProps';

const LATER_DATE = new Date('2027-01-09T07:30:00Z');

function renderPicker(overrides) {
  const props = createDatePickerProps(overrides);
  render(<IosDatePicker {...props} />);
  return props;
}

function selectDate(date) {
  const nativeEvent = { timestamp: date.getTime(), utcOffset: 0 };
  fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', { nativeEvent });
}

test('confirms the selection only when Done is pressed', () => {
  const { onConfirm } = renderPicker();

  selectDate(LATER_DATE);
  expect(onConfirm).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(LATER_DATE);
});

test('discards the selection when Cancel is pressed', () => {
  const { onConfirm, onCancel } = renderPicker();

  selectDate(LATER_DATE);
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('shows the picker in the given time zone', () => {
  renderPicker();

  expect(screen.UNSAFE_getByType('RNDateTimePicker').props.timeZoneName).toBe('America/Phoenix');
});

test.each([
  ['en', 'en-US', 'en-US-u-hc-h12'],
  ['es', 'en-US', 'es-u-hc-h12'],
  ['en', 'es', 'en-GB-u-hc-h23'],
])('gives language %s in an organisation with %s the locale %s', (language, locale, expected) => {
  renderPicker({ i18n: getPhoneI18n(language, { locale, timeZone: 'UTC' }) });

  expect(screen.UNSAFE_getByType('RNDateTimePicker').props.locale).toBe(expected);
});
