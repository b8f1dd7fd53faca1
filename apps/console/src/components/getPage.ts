import { formatNumber } from './formatNumber';

/** Returns one page of `rows` and the props of its `Pager`. An index past the end is clamped. */
export function getPage<Row>(
  rows: readonly Row[],
  pageSize: number,
  requestedPageIndex: number,
  setPageIndex: (pageIndex: number) => void,
) {
  const lastPageIndex = Math.max(0, Math.ceil(rows.length / pageSize) - 1);
  const pageIndex = Math.min(requestedPageIndex, lastPageIndex);
  const startIndex = pageIndex * pageSize;
  const endIndex = Math.min(startIndex + pageSize, rows.length);
  return {
    rows: rows.slice(startIndex, endIndex),
    pagerProps: {
      summary: `${formatNumber(startIndex + 1)}–${formatNumber(endIndex)} of ${formatNumber(rows.length)}`,
      onPrevious: pageIndex > 0 ? () => setPageIndex(pageIndex - 1) : undefined,
      onNext: pageIndex < lastPageIndex ? () => setPageIndex(pageIndex + 1) : undefined,
    },
  };
}
