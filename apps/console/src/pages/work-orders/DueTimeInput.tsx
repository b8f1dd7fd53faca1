import { TextInput, type TextInputProps } from '@mantine/core';
import { parseDateTimeInput, timestampSchema } from '@tallywalk/core';
import { useSetupData } from '../../api/bootstrap';
import { useI18n } from '../../hooks/useI18n';

/** Returns `undefined` for an incomplete time, and for one that the server would refuse. */
export function parseDueTime(text: string, timeZone: string): string | undefined {
  return timestampSchema.safeParse(parseDateTimeInput(text, timeZone)).data;
}

/**
 * Its value is a local time in the organisation's zone, whatever the browser's zone is. The native
 * control has the browser's date order and clock, so the description repeats it in the organisation's.
 */
export function DueTimeInput({ label, ...props }: TextInputProps & { label: string }) {
  const { formatDateTime, formatTimeZone } = useI18n();
  const { timeZone } = useSetupData().organisation;
  const dueAt = typeof props.value === 'string' && parseDueTime(props.value, timeZone);
  return (
    <TextInput
      type="datetime-local"
      label={`${label} (${formatTimeZone()})`}
      description={dueAt && formatDateTime(dueAt)}
      inputWrapperOrder={['label', 'input', 'description', 'error']}
      {...props}
    />
  );
}
