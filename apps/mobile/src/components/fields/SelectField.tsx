import { createSearch, RADII } from '@tallywalk/core';
import memoize from 'lodash/memoize.js';
import noop from 'lodash/noop.js';
import { useMemo, useRef, useState } from 'react';
import { Keyboard, Platform, View, type ViewProps } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useI18n } from '../../hooks';
import { createThemedStyles, MIN_TARGET_SIZE, SCREEN_MARGIN, useTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { AppTextInput } from '../common/AppTextInput';
import { FieldFrame, type FieldFrameProps } from '../common/FieldFrame';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 6;

interface SelectOption<Value> {
  value: Value;
  label: string;
  /** A second line, in the list only. */
  detail?: string;
}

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
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dropdownRef = useRef<IDropdownRef>(null);
  const [isOpen, setIsOpen] = useState(false);
  const isSearchable = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;
  const selectedIndex = options.findIndex((option) => option.value === value);
  const valueLabel = options[selectedIndex]?.label ?? t('phone.fields.choose');
  const findMatchingLabels = useMemo(() => {
    const searchOptions = createSearch(options, ({ label }) => label);
    return memoize((query: string) => new Set(searchOptions(query).map(({ label }) => label)));
  }, [options]);
  // The library wraps its list in one accessible view, which hides the options from VoiceOver.
  // The field is adjustable instead, as a system picker is, and VoiceOver's tap opens no list.
  const voiceOverProps: ViewProps = {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityLabel: frameProps.label,
    accessibilityValue: { text: valueLabel },
    onAccessibilityTap: noop,
    onAccessibilityAction: ({ nativeEvent }) => {
      const option = options[selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)];
      if (option) onChange(option.value);
    },
  };

  return (
    <FieldFrame {...frameProps} isFocused={isOpen}>
      <View {...Platform.select({ ios: voiceOverProps })} style={styles.container}>
        <Dropdown
          ref={dropdownRef}
          data={options}
          value={value}
          labelField="label"
          valueField="value"
          placeholder={t('phone.fields.choose')}
          search
          searchQuery={(query, label) => findMatchingLabels(query).has(label)}
          // An anchored list has no room below a field near the bottom of the screen.
          mode="modal"
          inverted={false}
          autoScroll={false}
          onChange={(option: SelectOption<Value>) => onChange(option.value)}
          // The library keeps the search text across renders only when this handler is set.
          onChangeText={noop}
          onFocus={() => {
            Keyboard.dismiss();
            setIsOpen(true);
          }}
          onBlur={() => setIsOpen(false)}
          style={styles.control}
          containerStyle={[
            styles.list,
            isSearchable && styles.searchableList,
            { marginTop: insets.top, marginBottom: insets.bottom + SCREEN_MARGIN },
          ]}
          selectedTextStyle={styles.value}
          placeholderStyle={[styles.value, styles.placeholder]}
          activeColor={colors.primaryTint}
          backgroundColor={colors.backdrop}
          selectedTextProps={{
            allowFontScaling: false,
            role: 'button',
            'aria-label': `${frameProps.label}, ${valueLabel}`,
            'aria-expanded': isOpen,
          }}
          flatListProps={{
            role: 'radiogroup',
            keyboardDismissMode: 'on-drag',
            accessibilityLabel: frameProps.label,
            ListEmptyComponent: (
              <AppText color="mutedText" style={styles.option}>
                {t('phone.fields.noMatches')}
              </AppText>
            ),
          }}
          renderRightIcon={() => <Icon name="menu-down" color="text" />}
          renderInputSearch={(onSearch) => (
            <View style={styles.listHeader}>
              <View style={[styles.option, styles.listTitle]}>
                <AppText role="heading" aria-level={2} variant="heading" style={styles.optionLabel}>
                  {frameProps.label}
                </AppText>
                <IconButton
                  icon="close"
                  label={t('phone.actions.close')}
                  onPress={() => {
                    // `close` keeps the search text, which would filter the list at its next opening.
                    onSearch('');
                    dropdownRef.current?.close();
                  }}
                />
              </View>
              {isSearchable && (
                <View style={[styles.option, styles.search]}>
                  <Icon name="magnify" color="mutedText" />
                  <AppTextInput
                    aria-label={t('phone.fields.search')}
                    placeholder={t('phone.fields.search')}
                    autoCorrect={false}
                    onChangeText={onSearch}
                    style={styles.searchInput}
                  />
                </View>
              )}
            </View>
          )}
          renderItem={(option: SelectOption<Value>, isSelected) => (
            <View accessible role="radio" aria-checked={isSelected} style={styles.option}>
              <View style={styles.optionLabel}>
                <AppText variant="input">{option.label}</AppText>
                {option.detail ? <AppText variant="caption">{option.detail}</AppText> : null}
              </View>
              {isSelected && <Icon name="check" />}
            </View>
          )}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors, typography }) => ({
  container: { flex: 1, flexDirection: 'row' },
  control: { flex: 1, marginHorizontal: -14, paddingHorizontal: 14 },
  value: { ...typography.input, paddingVertical: 16, color: colors.text },
  placeholder: { color: colors.mutedText },
  list: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.border,
    backgroundColor: colors.dialog,
  },
  option: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
  },
  optionLabel: { flex: 1 },
  // Full height keeps the search field and the first matches above the keyboard.
  searchableList: { height: '100%' },
  listHeader: { borderBottomWidth: 1, borderColor: colors.border },
  listTitle: { paddingVertical: 4, paddingRight: 4 },
  search: { paddingVertical: 0 },
  searchInput: { paddingVertical: 13 },
}));
