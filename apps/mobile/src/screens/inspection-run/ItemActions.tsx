import { LIMITS } from '@tallywalk/core';
import { memo } from 'react';
import { View } from 'react-native';
import { CameraButton, ItemWorkOrderButton, PhotoThumbnails } from '../../components';
import { useI18n, useUserStores } from '../../hooks';
import { MIN_TARGET_SIZE } from '../../theme';
import { useStyles } from './itemCardStyles';
import type { DraftItemProps } from './itemProps';

interface ItemActionsProps extends DraftItemProps {
  photoIds: readonly string[];
  isFailing: boolean;
  /** Leaves room for failure reasons on the same line. */
  isCompact: boolean;
}

/** An item's work order button, photos and camera button, in a row of constant height. */
export const ItemActions = memo(function ItemActions({
  draftId,
  item,
  photoIds,
  isFailing,
  isCompact,
}: ItemActionsProps) {
  const { t } = useI18n();
  const styles = useStyles();
  const { addPhoto, removePhoto } = useUserStores().drafts.getState();
  return (
    <View style={[styles.actions, isCompact && styles.compactActions]}>
      <ItemWorkOrderButton
        inspectionId={draftId}
        itemId={item.id}
        itemLabel={item.label}
        canCreate={isFailing}
        isIconOnly={isCompact}
        style={styles.workOrderButton}
      />
      <PhotoThumbnails
        photoIds={photoIds}
        size={MIN_TARGET_SIZE}
        onRemove={(photoId) => removePhoto(draftId, item.id, photoId)}
      />
      {photoIds.length < LIMITS.itemPhotoCount && (
        <CameraButton
          accessibilityLabel={t('phone.inspectionRun.cameraLabel', { itemLabel: item.label })}
          capturePhoto={() => addPhoto(draftId, item.id)}
        />
      )}
    </View>
  );
});
