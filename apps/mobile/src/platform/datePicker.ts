import type { ComponentType } from 'react';

export interface DatePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  /** Shown and edited in the device's time zone. */
  initialValue: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** A modal picker that is open while it is mounted. */
export type DatePickerComponent = ComponentType<DatePickerProps>;
