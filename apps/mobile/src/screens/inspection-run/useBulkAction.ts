import type { BulkAction } from '@tallywalk/core';
import sumBy from 'lodash/sumBy.js';
import { useAdapters, useDrafts, useUserStores } from '../../hooks';
import { selectSections, type BulkCounts } from '../../store/draftProgress';
import type { DraftsState } from '../../store/draftsState';

/** Applies `action` to what is left of a section or of the draft, and undoes it once nothing is left. */
export function useBulkAction(draftId: string, action: BulkAction, sectionIndex?: number) {
  const { haptics } = useAdapters();
  const { applyBulkAction, undoBulkAction } = useUserStores().drafts.getState();

  function countItems({ draftById }: DraftsState, countName: keyof BulkCounts) {
    const progress = draftById.get(draftId)?.progress;
    const sections = progress && selectSections(progress, sectionIndex);
    return sumBy(sections, ({ bulkCounts }) => bulkCounts[action][countName]);
  }
  const applicableCount = useDrafts((state) => countItems(state, 'applicableCount'));
  const canUndo = useDrafts((state) => countItems(state, 'undoableCount') > 0);
  const isUndo = applicableCount === 0;

  function runAction() {
    haptics.playSelection();
    (isUndo ? undoBulkAction : applyBulkAction)(draftId, action, sectionIndex);
  }

  return { applicableCount, isUndo, isAvailable: !isUndo || canUndo, runAction };
}
