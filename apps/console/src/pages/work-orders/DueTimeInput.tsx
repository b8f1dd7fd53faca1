import { TextInput, type TextInputProps } from '@mantine/core';
import { parseDateTimeInput, timestampSchema } from '@tallywalk/core';
import { useI18n } from '../../hooks/useI18n';

/** Returns `undefined` for an incomplete time, and for one that the server would refuse. */
export function parseDueTime(text: string, timeZone: string): string | undefined {
  return timestampSchema.safeParse(parseDateTimeInput(text, timeZone)).data;
}

/** Its value is a local time in the organisation's zone, whatever the browser's zone is. */
export function DueTimeInput({ label, ...props }: TextInputProps & { label: string }) {
  const { formatTimeZone } = useI18n();
  return <TextInput type="datetime-local" label={`${label} (${formatTimeZone()})`} {...props} />;
}
