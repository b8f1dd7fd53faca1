import type { DatePickerProps } from '@tallywalk/mobile/src/platform/datePicker';
import moment from 'moment';
import { useEffect, useRef, useState } from 'react';

const INPUTS = {
  date: { type: 'date', format: moment.HTML5_FMT.DATE },
  datetime: { type: 'datetime-local', format: moment.HTML5_FMT.DATETIME_LOCAL },
};

export function BrowserDatePicker({
  title,
  mode,
  initialValue,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const { type, format } = INPUTS[mode];
  const formatDate = (date: Date) => moment(date).format(format);
  const [text, setText] = useState(formatDate(initialValue));
  const dialogRef = useRef<HTMLDialogElement>(null);
  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog ref={dialogRef} className="date-picker" aria-label="Date picker" onClose={onCancel}>
      <form action={() => onConfirm(moment(text, format).toDate())}>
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
            Cancel
          </button>
          <button>OK</button>
        </div>
      </form>
    </dialog>
  );
}
