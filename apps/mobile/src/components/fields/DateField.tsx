import {
  formatDate,
  formatDateTimeInput,
  formatRelativeTime,
  parseDateTimeInput,
} from '@tallywalk/core';
import moment from 'moment';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useAppDependencies, useCurrentTime } from '../../hooks';
import type { DatePickerProps } from '../../platform/datePicker';
import { AppText } from '../common/AppText';
import { FieldFrame, type FieldFrameProps } from '../common/FieldFrame';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface DateFieldProps extends FieldFrameProps {
  value: string;
  onChange: (value: string) => void;
}

/** `value` is a calendar day as `YYYY-MM-DD`. */
export function DateField(props: DateFieldProps) {
  return <PickerField {...props} mode="date" text={formatDate(props.value)} />;
}

/** `value` is an ISO time. It is shown and picked in the organisation's time zone. */
export function DateTimeField({ value, onChange, ...frameProps }: DateFieldProps) {
  const { nowMs, timeZone } = useCurrentTime();
  return (
    <PickerField
      {...frameProps}
      mode="datetime"
      text={formatRelativeTime(value, nowMs, timeZone)}
      value={formatDateTimeInput(value, timeZone)}
      onChange={(localTime) => onChange(parseDateTimeInput(localTime, timeZone) ?? value)}
    />
  );
}

/** `value` has no offset, so the picker shows the same figures in any device time zone. */
function PickerField({
  mode,
  text,
  value,
  onChange,
  ...frameProps
}: DateFieldProps & Pick<DatePickerProps, 'mode'> & { text: string }) {
  const { DatePicker } = useAppDependencies();
  const [isOpen, setIsOpen] = useState(false);
  const format = mode === 'date' ? moment.HTML5_FMT.DATE : moment.HTML5_FMT.DATETIME_LOCAL;

  return (
    <>
      <FieldFrame {...frameProps} isFocused={isOpen}>
        <Touchable
          aria-label={`${frameProps.label}, ${text}`}
          onPress={() => {
            Keyboard.dismiss();
            setIsOpen(true);
          }}
          style={styles.control}
        >
          <AppText variant="input" style={styles.value}>
            {text}
          </AppText>
          <Icon name="calendar-blank-outline" color="mutedText" />
        </Touchable>
      </FieldFrame>
      {isOpen && (
        <DatePicker
          title={frameProps.label}
          mode={mode}
          initialValue={moment(value, format).toDate()}
          onCancel={() => setIsOpen(false)}
          onConfirm={(date) => {
            setIsOpen(false);
            onChange(moment(date).format(format));
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 16 },
  value: { flex: 1 },
});
