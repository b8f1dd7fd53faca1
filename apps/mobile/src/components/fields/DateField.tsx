import { getCalendarDay, getDayStartMs, HOUR_MS, MINUTE_MS } from '@tallywalk/core';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useAppDependencies, useCurrentTime, useI18n } from '../../hooks';
import type { DatePickerProps } from '../../platform/datePicker';
import { AppText } from '../common/AppText';
import { FieldFrame, type FieldFrameProps } from '../common/FieldFrame';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface DateFieldProps extends FieldFrameProps {
  value: string;
  onChange: (value: string) => void;
}

interface PickerFieldProps extends FieldFrameProps, Pick<DatePickerProps, 'mode'> {
  text: string;
  timeMs: number;
  onChange: (timeMs: number) => void;
}

/** `value` is a calendar day as `YYYY-MM-DD`. */
export function DateField({ value, onChange, ...frameProps }: DateFieldProps) {
  const { formatDate, timeZone } = useI18n();
  return (
    <PickerField
      {...frameProps}
      mode="date"
      text={formatDate(value)}
      // The picker keeps the time of day, and no clock change moves noon to another day.
      timeMs={getDayStartMs(value, timeZone) + 12 * HOUR_MS}
      onChange={(timeMs) => onChange(getCalendarDay(timeMs, timeZone))}
    />
  );
}

/** `value` is an ISO time. It is shown and picked in the organisation's time zone, to the minute. */
export function DateTimeField({ value, onChange, ...frameProps }: DateFieldProps) {
  const { formatRelativeTime } = useI18n();
  const { nowMs } = useCurrentTime();
  return (
    <PickerField
      {...frameProps}
      mode="datetime"
      text={formatRelativeTime(value, nowMs)}
      timeMs={Date.parse(value)}
      onChange={(timeMs) => onChange(new Date(timeMs - (timeMs % MINUTE_MS)).toISOString())}
    />
  );
}

function PickerField({ mode, text, timeMs, onChange, ...frameProps }: PickerFieldProps) {
  const i18n = useI18n();
  const { DatePicker } = useAppDependencies();
  const [isOpen, setIsOpen] = useState(false);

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
          i18n={i18n}
          initialValue={new Date(timeMs)}
          onCancel={() => setIsOpen(false)}
          onConfirm={(date) => {
            setIsOpen(false);
            onChange(date.getTime());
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
