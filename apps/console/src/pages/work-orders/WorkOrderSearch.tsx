import { useDebouncedCallback } from '@mantine/hooks';
import { LIMITS } from '@tallywalk/core';
import { useState } from 'react';
import { SearchInput } from '../../components/SearchInput';
import { useI18n } from '../../hooks/useI18n';

const DEBOUNCE_DELAY_MS = 300;

interface WorkOrderSearchProps {
  search: string | undefined;
  onSearch: (search: string) => void;
}

export function WorkOrderSearch({ search = '', onSearch }: WorkOrderSearchProps) {
  const { t } = useI18n();
  const [text, setText] = useState(search);
  const [sentSearch, setSentSearch] = useState<string | null>(null);
  const [previousSearch, setPreviousSearch] = useState(search);
  // Back and "Clear filters" replace the text. The echo of its own search must not undo later keys.
  if (search !== previousSearch) {
    setPreviousSearch(search);
    setSentSearch(null);
    if (search !== sentSearch) setText(search);
  }
  const sendSearch = useDebouncedCallback((newSearch: string) => {
    if (newSearch === search) return;
    setSentSearch(newSearch);
    onSearch(newSearch);
  }, DEBOUNCE_DELAY_MS);

  function changeText(newText: string) {
    setText(newText);
    sendSearch(newText.slice(0, LIMITS.nameLength).trim());
  }

  return (
    <SearchInput
      label={t('common.workOrders.search')}
      flex="10 1 15rem"
      value={text}
      onChange={changeText}
    />
  );
}
