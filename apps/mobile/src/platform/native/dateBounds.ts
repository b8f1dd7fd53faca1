import type { DatePickerProps } from '../datePicker';

export function clampDate(value: Date, { minimumDate, maximumDate }: DatePickerProps): Date {
  if (minimumDate && value < minimumDate) return minimumDate;
  if (maximumDate && value > maximumDate) return maximumDate;
  return value;
}
