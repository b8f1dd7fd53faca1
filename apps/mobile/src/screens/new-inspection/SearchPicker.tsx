import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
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
  // Typing interrupts the render of the previous results, so a slow phone skips to the latest query.
  const listedQuery = useDeferredValue(query);
  const allRows = useMemo(
    () => createPickerRows(searchEntries(''), recentIds, kind, isDone),
    [searchEntries, recentIds, kind, isDone],
  );
  const rows = useMemo(
    () => (listedQuery ? searchEntries(listedQuery) : allRows),
    [searchEntries, listedQuery, allRows],
  );

  function pickOnlyMatch() {
    const [match, otherMatch] = searchEntries(query);
    if (match && !otherMatch) onPick(match.id);
  }

  return (
    <>
      <AutocompleteInput
        data={rows}
        value={query}
        onChangeText={setQuery}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onSubmitEditing={pickOnlyMatch}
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
          extraData: listedQuery,
          renderItem: ({ item }) =>
            typeof item === 'string' ? <SectionHeading title={item} /> : renderEntry(item),
        }}
      />
      {rows.length === 0 && (
        <ScrollView keyboardShouldPersistTaps="handled">
          {listedQuery ? (
            <EmptyState illustration="search" message={strings.noMatch} />
          ) : (
            <MissingSetupState message={strings.empty} />
          )}
        </ScrollView>
      )}
    </>
  );
}
