import type { ComponentType } from 'react';

export interface DatePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  /** The IANA zone in which the value is shown and edited, whatever the device's zone is. */
  timeZone: string;
  initialValue: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** A modal picker that is open while it is mounted. */
export type DatePickerComponent = ComponentType<DatePickerProps>;
