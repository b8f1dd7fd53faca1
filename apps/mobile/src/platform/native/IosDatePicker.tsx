import DateTimePicker from '@react-native-community/datetimepicker';
import { getLanguageLocale, LOCALE_SETTINGS } from '@tallywalk/core';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { Button, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DatePickerProps } from '../datePicker';

/** A BCP 47 tag with the reader's language and the organisation's hour cycle. */
function getPickerLocale({ language, locale }: DatePickerProps['i18n']): string {
  const settings = LOCALE_SETTINGS[locale];
  const baseLocale = settings.language === language ? locale : getLanguageLocale(language);
  return `${baseLocale}-u-hc-${settings.hourCycle === 12 ? 'h12' : 'h23'}`;
}

/** The iOS picker is an inline view, so this puts it on a sheet with its own buttons. */
export function IosDatePicker({
  title,
  mode,
  i18n,
  initialValue,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const { t, timeZone } = i18n;
  const [value, setValue] = useState(initialValue);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetStyle = { backgroundColor: colors.surface, paddingBottom: insets.bottom + 16 };

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={[styles.fill, { backgroundColor: colors.backdrop }]}>
        <Pressable accessible={false} style={styles.fill} onPress={onCancel} />
        <View style={[styles.sheet, sheetStyle]} onAccessibilityEscape={onCancel}>
          <Text variant="titleMedium" role="heading">
            {title}
          </Text>
          <DateTimePicker
            mode={mode}
            timeZoneName={timeZone}
            locale={getPickerLocale(i18n)}
            display="spinner"
            value={value}
            onValueChange={(_event, newValue) => setValue(newValue)}
            style={styles.picker}
          />
          <View style={styles.actions}>
            <Button contentStyle={styles.button} onPress={onCancel}>
              {t('phone.actions.cancel')}
            </Button>
            <Button mode="contained" contentStyle={styles.button} onPress={() => onConfirm(value)}>
              {t('phone.fields.done')}
            </Button>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { padding: 16, borderTopLeftRadius: 12, borderTopRightRadius: 12 },
  picker: { alignSelf: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
  button: { minHeight: 44 },
});
