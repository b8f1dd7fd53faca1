import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { AutocompleteInput } from 'react-native-autocomplete-input';
import {
  AppTextInput,
  EmptyState,
  Icon,
  IconButton,
  MissingSetupState,
  SectionHeading,
} from '../../components';
import {
  NEW_INSPECTION_STRINGS,
  PICKER_STRINGS,
  type PickerKind,
} from '../../constants/strings/newInspection';
import { PinnedBarTheme } from '../../theme';
import { useStyles } from './newInspectionStyles';
import { createPickerRows } from './pickerRows';
import { ResultList } from './ResultList';

interface SearchPickerProps<Entry> {
  kind: PickerKind;
  searchEntries: (query: string) => readonly Entry[];
  recentIds: readonly string[];
  /** Matching entries are listed last while the query is empty. */
  isDone?: (entry: Entry) => boolean;
  renderEntry: (entry: Entry) => ReactElement;
  /** Called when the keyboard's search key is pressed with exactly one match. */
  onPick: (id: string) => void;
}

export function SearchPicker<Entry extends { id: string }>({
  kind,
  searchEntries,
  recentIds,
  isDone,
  renderEntry,
  onPick,
}: SearchPickerProps<Entry>) {
  const styles = useStyles();
  const strings = PICKER_STRINGS[kind];
  const [query, setQuery] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const matches = useMemo(() => searchEntries(query), [searchEntries, query]);
  const rows = useMemo(
    () => (query ? matches : createPickerRows(matches, recentIds, kind, isDone)),
    [query, matches, recentIds, kind, isDone],
  );

  return (
    <>
      <AutocompleteInput
        data={rows}
        value={query}
        onChangeText={setQuery}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onSubmitEditing={() => matches.length === 1 && matches[0] && onPick(matches[0].id)}
        aria-label={strings.search}
        placeholder={strings.search}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        containerStyle={rows.length > 0 ? styles.fill : styles.fitContent}
        inputContainerStyle={[styles.searchField, isFocused && styles.focusedSearchField]}
        listContainerStyle={styles.fill}
        hideResults={rows.length === 0}
        renderTextInput={({ style: _libraryStyle, ...inputProps }) => (
          <PinnedBarTheme>
            <Icon name="magnify" color="mutedText" />
            <AppTextInput {...inputProps} style={styles.searchInput} />
            {query !== '' && (
              <IconButton
                icon="close-circle"
                label={NEW_INSPECTION_STRINGS.clearSearch}
                color="mutedText"
                onPress={() => setQuery('')}
              />
            )}
          </PinnedBarTheme>
        )}
        renderResultList={ResultList}
        flatListProps={{
          extraData: query,
          renderItem: ({ item }) =>
            typeof item === 'string' ? <SectionHeading title={item} /> : renderEntry(item),
        }}
      />
      {rows.length === 0 && (
        <ScrollView keyboardShouldPersistTaps="handled">
          {query ? (
            <EmptyState illustration="search" message={strings.noMatch} />
          ) : (
            <MissingSetupState message={strings.empty} />
          )}
        </ScrollView>
      )}
    </>
  );
}
