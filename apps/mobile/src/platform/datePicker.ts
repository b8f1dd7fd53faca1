import type { I18n } from '@tallywalk/core';
import type { ComponentType } from 'react';

export interface DatePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  /** Its language, clock and time zone apply, whatever the device's are. */
  i18n: I18n<'phone'>;
  initialValue: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** A modal picker that is open while it is mounted. */
export type DatePickerComponent = ComponentType<DatePickerProps>;
