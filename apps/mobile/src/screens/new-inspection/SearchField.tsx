import { memo, startTransition, useState } from 'react';
import { View } from 'react-native';
import { AppTextInput, Icon, IconButton } from '../../components';
import { useI18n } from '../../hooks';
import { useStyles } from './newInspectionStyles';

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
          label={t('phone.newInspection.clearSearch')}
          color="mutedText"
          onPress={() => changeText('')}
        />
      )}
    </View>
  );
});
