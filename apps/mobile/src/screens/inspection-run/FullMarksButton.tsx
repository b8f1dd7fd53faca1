import { Button, Deferred } from '../../components';
import { useI18n, useIsCompactWindow } from '../../hooks';
import { useStyles } from './inspectionRunStyles';
import { useBulkAction } from './useBulkAction';

/** Applies full marks to the untouched items, and undoes that once there are none. */
export function FullMarksButton({ draftId }: { draftId: string }) {
  const { t } = useI18n();
  const styles = useStyles();
  const isCompact = useIsCompactWindow();
  const { applicableCount, isUndo, runAction } = useBulkAction(draftId, 'full_marks');
  const icon = isUndo ? 'undo' : 'check-all';

  return (
    <Deferred>
      <Button
        variant="outlined"
        icon={isCompact ? undefined : icon}
        label={
          isUndo
            ? t('phone.inspectionRun.undoFullMarks')
            : t('phone.inspectionRun.fullMarks', { count: applicableCount })
        }
        onPress={runAction}
        style={styles.fill}
      />
    </Deferred>
  );
}
