import { createSearch } from '@tallywalk/core';
import { use, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useI18n } from '../../hooks';
import { createThemedStyles, PinnedBarTheme, SCREEN_MARGIN } from '../../theme';
import { AppText } from '../common/AppText';
import { BlockDoubleTapContext } from '../common/DoubleTapGuard';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { DialogFrame } from '../dialogs/DialogFrame';
import { SearchField } from './SearchField';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 6;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  /** A second line, in the list only. */
  detail?: string;
}

interface OptionDialogProps<Value> {
  title: string;
  options: SelectOption<Value>[];
  value: Value | null;
  onSelect: (value: Value) => void;
  onDismiss: () => void;
}

export function OptionDialog<Value extends string>({
  title,
  options,
  value,
  onSelect,
  onDismiss,
}: OptionDialogProps<Value>) {
  const { t } = useI18n();
  const styles = useStyles();
  const blockDoubleTap = use(BlockDoubleTapContext);
  const [query, setQuery] = useState('');
  const searchOptions = useMemo(() => createSearch(options, ({ label }) => label), [options]);
  const isSearchable = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;

  function selectOnlyMatch(submittedQuery: string) {
    const [match, otherMatch] = searchOptions(submittedQuery);
    if (match && !otherMatch) onSelect(match.value);
  }

  // With a fixed height, the search field does not move as the matches change.
  return (
    <DialogFrame label={title} isFullHeight={isSearchable} onDismiss={onDismiss}>
      <PinnedBarTheme>
        <View style={[styles.header, isSearchable && styles.searchableHeader]}>
          <View style={styles.titleRow}>
            <AppText role="heading" aria-level={2} variant="title" style={styles.text}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('phone.actions.close')} onPress={onDismiss} />
          </View>
          {isSearchable && (
            <SearchField
              label={t('phone.fields.search')}
              onQueryChange={setQuery}
              onSubmit={selectOnlyMatch}
            />
          )}
        </View>
      </PinnedBarTheme>
      <FlatList
        role="radiogroup"
        aria-label={title}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        data={query ? searchOptions(query) : options}
        keyExtractor={(option) => option.value}
        ListEmptyComponent={
          <AppText color="mutedText" style={styles.option}>
            {t('phone.fields.noMatches')}
          </AppText>
        }
        renderItem={({ item: option }) => (
          <Touchable
            role="radio"
            aria-checked={option.value === value}
            onPress={(event) => {
              blockDoubleTap(event);
              onSelect(option.value);
            }}
            style={[styles.option, option.value === value && styles.selectedOption]}
          >
            <View style={styles.text}>
              <AppText variant="input">{option.label}</AppText>
              {option.detail ? <AppText variant="caption">{option.detail}</AppText> : null}
            </View>
            {option.value === value && <Icon name="check" />}
          </Touchable>
        )}
      />
    </DialogFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { paddingVertical: 8, borderBottomWidth: 1, borderColor: colors.border },
  searchableHeader: { paddingBottom: 12 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 4,
  },
  text: { flex: 1 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 14,
    paddingHorizontal: SCREEN_MARGIN,
  },
  selectedOption: { backgroundColor: colors.primaryTint },
}));
