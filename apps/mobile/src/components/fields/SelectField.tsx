import noop from 'lodash/noop.js';
import { useRef, useState } from 'react';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useI18n } from '../../hooks';
import { createThemedStyles } from '../../theme';
import { FieldFrame, type FieldFrameProps } from '../common/FieldFrame';
import { Icon } from '../common/Icon';
import { OptionDialog, type SelectOption } from './OptionDialog';

interface SelectFieldProps<Value> extends FieldFrameProps {
  options: SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...frameProps
}: SelectFieldProps<Value>) {
  const { t } = useI18n();
  const styles = useStyles();
  const dropdownRef = useRef<IDropdownRef>(null);
  const [isOpen, setIsOpen] = useState(false);
  const placeholder = t('phone.fields.choose');
  const valueLabel = options.find((option) => option.value === value)?.label ?? placeholder;

  // Dropdown's own modal takes no accessible name, and hides its options from VoiceOver.
  // Closing it within the opening event keeps it from mounting.
  function openOptionDialog() {
    dropdownRef.current?.close();
    setIsOpen(true);
  }

  return (
    <FieldFrame {...frameProps} isFocused={isOpen}>
      <Dropdown
        ref={dropdownRef}
        data={options}
        value={value}
        labelField="label"
        valueField="value"
        placeholder={placeholder}
        onFocus={openOptionDialog}
        onChange={noop}
        style={styles.control}
        selectedTextStyle={styles.value}
        placeholderStyle={[styles.value, styles.placeholder]}
        selectedTextProps={{
          allowFontScaling: false,
          role: 'button',
          'aria-label': `${frameProps.label}, ${valueLabel}`,
          'aria-expanded': isOpen,
        }}
        renderRightIcon={() => <Icon name="menu-down" color="text" />}
      />
      {isOpen && (
        <OptionDialog
          title={frameProps.label}
          options={options}
          value={value}
          onSelect={(selectedValue) => {
            setIsOpen(false);
            onChange(selectedValue);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors, typography }) => ({
  control: { flex: 1, marginHorizontal: -14, paddingHorizontal: 14 },
  value: { ...typography.input, paddingVertical: 16, color: colors.text },
  placeholder: { color: colors.mutedText },
}));
