import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { LOCALE_SETTINGS } from '@tallywalk/core';
import { useEffect, useEffectEvent, useState } from 'react';
import type { DatePickerProps } from '../datePicker';

/** Android has no `datetime` dialog, so this asks for the date and then for the time. */
export function AndroidDatePicker({
  mode,
  i18n: { t, locale, timeZone },
  initialValue,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const [pickedDate, setPickedDate] = useState<Date | null>(null);
  const dialogMode = pickedDate ? 'time' : 'date';

  const handleValue = useEffectEvent((value: Date) => {
    if (mode === 'datetime' && !pickedDate) return setPickedDate(value);
    onConfirm(value);
  });
  const handleDismiss = useEffectEvent(() => onCancel());

  // Opening again resets the user's selection, so a render with new props must not do it.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: dialogMode,
      timeZoneName: timeZone,
      is24Hour: LOCALE_SETTINGS[locale].hourCycle === 24,
      positiveButton: { label: t('phone.fields.done') },
      negativeButton: { label: t('phone.actions.cancel') },
      value: pickedDate ?? initialValue,
      onValueChange: (_event, value) => handleValue(value),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(dialogMode);
  }, [dialogMode]);

  return null;
}
