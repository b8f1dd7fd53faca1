import { useHistoryState } from './useHistoryState';
import { useI18n } from './useI18n';

/** Pages a list by the server's cursors, keeping those of the earlier pages for "Previous page". */
export function useCursorPaging() {
  const { t } = useI18n();
  const [cursors, setCursors] = useHistoryState<string[]>('cursors', []);
  const cursor = cursors.at(-1);

  function getPagerProps(nextCursor: string | null) {
    // While a page loads, the page before it is still shown, and its `nextCursor` equals `cursor`.
    return {
      summary: t('console.pager.pageNumber', { pageNumber: cursors.length + 1 }),
      onPrevious: cursor ? () => setCursors(cursors.slice(0, -1)) : undefined,
      onNext: nextCursor ? () => setCursors([...new Set([...cursors, nextCursor])]) : undefined,
    };
  }

  return { cursor, getPagerProps };
}
