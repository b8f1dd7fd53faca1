import { Button, Deferred } from '../../components';
import { useAdapters, useDrafts, useI18n, useIsCompactWindow, useUserStores } from '../../hooks';
import { useStyles } from './inspectionRunStyles';

/** Applies full marks to the untouched items, and undoes that once there are none. */
export function FullMarksButton({ draftId }: { draftId: string }) {
  const { t } = useI18n();
  const styles = useStyles();
  const isCompact = useIsCompactWindow();
  const { haptics } = useAdapters();
  const { applyFullMarks, undoFullMarks } = useUserStores().drafts.getState();
  const untouchedCount = useDrafts(
    (state) => state.draftById.get(draftId)?.progress.untouchedCount ?? 0,
  );
  const isUndo = untouchedCount === 0;
  const icon = isUndo ? 'undo' : 'check-all';

  function toggleFullMarks() {
    haptics.playSelection();
    if (isUndo) undoFullMarks(draftId);
    else applyFullMarks(draftId);
  }

  return (
    <Deferred>
      <Button
        variant="outlined"
        icon={isCompact ? undefined : icon}
        label={
          isUndo
            ? t('phone.inspectionRun.undoFullMarks')
            : t('phone.inspectionRun.fullMarks', { count: untouchedCount })
        }
        onPress={toggleFullMarks}
        style={styles.fill}
      />
    </Deferred>
  );
}
