import { useState, type ReactElement, type ReactNode } from 'react';
import { SectionHeading, ShowMoreButton } from '../../components';
import type { LazyList } from '../../store/workOrdersState';

const PAGE_ROW_COUNT = 20;

interface HomeSectionProps<Entry> {
  title: string;
  entries: LazyList<Entry>;
  /** Returns an element with a `key`. */
  renderRow: (entry: Entry) => ReactElement;
  initialRowCount?: number;
  /** Without it, a section with no entries is hidden. */
  emptyState?: ReactNode;
}

export function HomeSection<Entry>({
  title,
  entries,
  renderRow,
  initialRowCount = 3,
  emptyState,
}: HomeSectionProps<Entry>) {
  const [rowCount, setRowCount] = useState(initialRowCount);
  if (entries.length === 0 && !emptyState) return null;

  return (
    <>
      <SectionHeading title={title} />
      {entries.length === 0 ? emptyState : entries.slice(0, rowCount).map(renderRow)}
      <ShowMoreButton
        hiddenCount={entries.length - rowCount}
        pageSize={PAGE_ROW_COUNT}
        listTitle={title}
        trailingIcon="chevron-down"
        onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
      />
    </>
  );
}
