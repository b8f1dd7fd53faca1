import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { AutocompleteInput } from 'react-native-autocomplete-input';
import { EmptyState, MissingSetupState, SearchField, SectionHeading } from '../../components';
import { useI18n } from '../../hooks';
import { PinnedBarTheme } from '../../theme';
import { useStyles } from './newInspectionStyles';
import type { PickerKind, PickerRow } from './pickerRows';
import { ResultList } from './ResultList';

/** AutocompleteInput unmounts an empty list, and mounting it again is slow, so `null` is a row. */
const EMPTY_STATE_ROWS = [null];

interface SearchPickerProps<Entry> {
  kind: PickerKind;
  searchEntries: (query: string) => readonly Entry[];
  /** The list while the query is empty. */
  allRows: readonly PickerRow<Entry>[];
  renderEntry: (entry: Entry) => ReactElement;
  /** Called when the keyboard's search key is pressed with exactly one match. */
  onPick: (id: string) => void;
}

export function SearchPicker<Entry extends { id: string }>({
  kind,
  searchEntries,
  allRows,
  renderEntry,
  onPick,
}: SearchPickerProps<Entry>) {
  const { t } = useI18n();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const rows = useMemo(
    () => (query ? searchEntries(query) : allRows),
    [searchEntries, query, allRows],
  );

  const pickOnlyMatch = useCallback(
    (submittedQuery: string) => {
      const [match, otherMatch] = searchEntries(submittedQuery);
      if (match && !otherMatch) onPick(match.id);
    },
    [searchEntries, onPick],
  );
  const hasEntries = allRows.length > 0;
  const renderRow = useCallback(
    ({ item }: { item: Entry | string | null }) => {
      if (typeof item === 'string') return <SectionHeading title={item} />;
      if (item) return renderEntry(item);
      if (hasEntries)
        return (
          <EmptyState
            illustration="search"
            message={t(`phone.newInspection.pickers.${kind}.noMatch`)}
          />
        );
      return <MissingSetupState message={t(`phone.newInspection.pickers.${kind}.empty`)} />;
    },
    [renderEntry, hasEntries, t, kind],
  );

  return (
    <AutocompleteInput
      data={rows.length > 0 ? rows : EMPTY_STATE_ROWS}
      containerStyle={styles.fill}
      inputContainerStyle={styles.borderless}
      listContainerStyle={styles.fill}
      renderTextInput={() => (
        <PinnedBarTheme>
          <SearchField
            label={t(`phone.newInspection.pickers.${kind}.search`)}
            onQueryChange={setQuery}
            onSubmit={pickOnlyMatch}
          />
        </PinnedBarTheme>
      )}
      renderResultList={ResultList}
      flatListProps={{ extraData: query, renderItem: renderRow }}
    />
  );
}
