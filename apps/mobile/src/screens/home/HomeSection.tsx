import { useState, type ReactElement, type ReactNode } from 'react';
import { Button, SectionHeading } from '../../components';
import { useI18n } from '../../hooks';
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
  const { t } = useI18n();
  const [rowCount, setRowCount] = useState(initialRowCount);
  if (entries.length === 0 && !emptyState) return null;

  const nextRowCount = Math.min(entries.length - rowCount, PAGE_ROW_COUNT);
  const showMoreLabel = t('phone.actions.showMore', { count: nextRowCount });
  return (
    <>
      <SectionHeading title={title} />
      {entries.length === 0 ? emptyState : entries.slice(0, rowCount).map(renderRow)}
      {nextRowCount > 0 && (
        <Button
          variant="text"
          trailingIcon="chevron-down"
          label={showMoreLabel}
          accessibilityLabel={`${showMoreLabel}: ${title}`}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </>
  );
}
