import {
  formatDateTimeInput,
  getCalendarDay,
  getDayStartMs,
  parseDateTimeInput,
} from '@tallywalk/core';
import type { DatePickerProps } from '@tallywalk/mobile/src/platform/datePicker';
import { useEffect, useRef, useState } from 'react';

const INPUTS = {
  date: { type: 'date', formatValue: getCalendarDay, parseValue: getDayStartMs },
  datetime: {
    type: 'datetime-local',
    formatValue: formatDateTimeInput,
    parseValue: parseDateTimeInput,
  },
};

export function BrowserDatePicker({
  title,
  mode,
  i18n: { t, timeZone },
  initialValue,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const { type, formatValue, parseValue } = INPUTS[mode];
  const [text, setText] = useState(formatValue(initialValue.getTime(), timeZone));
  const dialogRef = useRef<HTMLDialogElement>(null);
  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog ref={dialogRef} className="date-picker" aria-label="Date picker" onClose={onCancel}>
      <form action={() => onConfirm(new Date(parseValue(text, timeZone) ?? initialValue))}>
        <label>
          {title}
          <input
            required
            type={type}
            value={text}
            onChange={(event) => setText(event.target.value)}
          />
        </label>
        <div>
          <button type="button" onClick={onCancel}>
            {t('phone.actions.cancel')}
          </button>
          <button>OK</button>
        </div>
      </form>
    </dialog>
  );
}
