import { RADII } from '@tallywalk/core';
import { memo, startTransition, useState } from 'react';
import { View } from 'react-native';
import { useI18n } from '../../hooks';
import { createThemedStyles, SCREEN_MARGIN } from '../../theme';
import { AppTextInput } from '../common/AppTextInput';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';

interface SearchFieldProps {
  label: string;
  /** Called in a transition: typing interrupts its render, so a slow phone skips to the latest query. */
  onQueryChange: (query: string) => void;
  onSubmit: (query: string) => void;
}

export const SearchField = memo(function SearchField({
  label,
  onQueryChange,
  onSubmit,
}: SearchFieldProps) {
  const { t } = useI18n();
  const styles = useStyles();
  const [text, setText] = useState('');
  const [isFocused, setIsFocused] = useState(false);

  function changeText(newText: string) {
    setText(newText);
    startTransition(() => onQueryChange(newText));
  }

  return (
    <View style={[styles.searchField, isFocused && styles.focusedSearchField]}>
      <Icon name="magnify" color="mutedText" />
      <AppTextInput
        value={text}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onSubmitEditing={() => onSubmit(text)}
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.searchInput}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          label={t('phone.fields.clearSearch')}
          color="mutedText"
          onPress={() => changeText('')}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  searchField: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: SCREEN_MARGIN,
    marginTop: 12,
    marginBottom: 4,
    paddingLeft: 14,
    paddingRight: 2,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.controlBorder,
  },
  focusedSearchField: { borderColor: colors.primary },
  searchInput: { alignSelf: 'stretch', paddingVertical: 8 },
}));
