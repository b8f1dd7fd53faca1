import { render, screen, waitFor } from '@testing-library/react-native';
import { AndroidDatePicker } from '../../src/platform/native/AndroidDatePicker';
import { getPhoneI18n } from '../../src/store/sessionI18n';
import { createDatePickerProps } from '../support/datePickerProps';
import { dateDialogModule, timeDialogModule } from '../support/nativeModules';

const DATE_RESULT = { action: 'dateSetAction', timestamp: Date.parse('2027-01-09T09:00:00Z') };
const TIME_RESULT = { action: 'timeSetAction', timestamp: Date.parse('2027-01-09T07:30:00Z') };

function renderPicker(overrides) {
  const props = createDatePickerProps(overrides);
  render(<AndroidDatePicker {...props} />);
  return props;
}

beforeEach(() => {
  dateDialogModule.open.mockResolvedValue(DATE_RESULT);
  timeDialogModule.open.mockResolvedValue(TIME_RESULT);
});

test('asks for the date and then for the time on that date', async () => {
  const { onConfirm } = renderPicker();

  await waitFor(() => expect(onConfirm.mock.calls).toEqual([[new Date(TIME_RESULT.timestamp)]]));
  expect(timeDialogModule.open.mock.lastCall[0].value).toBe(DATE_RESULT.timestamp);
});

test('opens both dialogs in the given time zone', async () => {
  const { onConfirm } = renderPicker();

  await waitFor(() => expect(onConfirm).toHaveBeenCalled());
  for (const dialogModule of [dateDialogModule, timeDialogModule]) {
    expect(dialogModule.open.mock.lastCall[0].timeZoneName).toBe('America/Phoenix');
  }
});

test("uses the reader's language for its buttons, and the organisation's clock", async () => {
  const { onConfirm } = renderPicker({
    i18n: getPhoneI18n('es', { locale: 'en-US', timeZone: 'UTC' }),
  });

  await waitFor(() => expect(onConfirm).toHaveBeenCalled());
  expect(timeDialogModule.open.mock.lastCall[0]).toMatchObject({
    is24Hour: false,
    dialogButtons: { positive: { label: 'Listo' }, negative: { label: 'Cancelar' } },
  });
});

test('asks for no time in date mode', async () => {
  const { onConfirm } = renderPicker({ mode: 'date' });

  await waitFor(() => expect(onConfirm).toHaveBeenCalledWith(new Date(DATE_RESULT.timestamp)));
  expect(timeDialogModule.open).not.toHaveBeenCalled();
});

test('cancels when the time dialog is dismissed', async () => {
  timeDialogModule.open.mockResolvedValue({ action: 'dismissedAction' });
  const { onConfirm, onCancel } = renderPicker();

  await waitFor(() => expect(onCancel).toHaveBeenCalledTimes(1));
  expect(onConfirm).not.toHaveBeenCalled();
});

test('keeps its dialog open over a render, and calls the latest onConfirm', async () => {
  renderPicker({ mode: 'date' });
  const latestProps = createDatePickerProps({ mode: 'date' });
  screen.rerender(<AndroidDatePicker {...latestProps} />);

  await waitFor(() => expect(latestProps.onConfirm).toHaveBeenCalled());
  expect(dateDialogModule.open).toHaveBeenCalledTimes(1);
});
