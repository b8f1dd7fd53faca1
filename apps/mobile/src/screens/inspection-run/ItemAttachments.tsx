import { LIMITS, type ItemResult } from '@tallywalk/core';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { AppTextInput, CameraButton, PhotoThumbnails } from '../../components';
import { RUN_STRINGS } from '../../constants/strings/inspectionRun';
import { useUserStores } from '../../hooks';
import { useStyles } from './itemCardStyles';
import type { DraftItemProps } from './RatingButtons';

const THUMBNAIL_SIZE = 56;

type ItemAttachmentsProps = DraftItemProps & Pick<ItemResult, 'note' | 'photoIds'>;

/** An item's note, camera button and photos. */
export const ItemAttachments = memo(function ItemAttachments({
  draftId,
  item,
  note,
  photoIds,
}: ItemAttachmentsProps) {
  const styles = useStyles();
  const { setNote, addPhoto, removePhoto } = useUserStores().drafts.getState();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <>
      <View style={styles.noteRow}>
        <AppTextInput
          multiline
          aria-label={RUN_STRINGS.formatNoteLabel(item.label)}
          placeholder={RUN_STRINGS.notePlaceholder}
          maxLength={LIMITS.noteLength}
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          value={note}
          onChangeText={(text) => setNote(draftId, item.id, text)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.note, isFocused && styles.focusedNote]}
        />
        {photoIds.length < LIMITS.itemPhotoCount && (
          <CameraButton
            accessibilityLabel={RUN_STRINGS.formatCameraLabel(item.label)}
            capturePhoto={() => addPhoto(draftId, item.id)}
          />
        )}
      </View>
      {photoIds.length > 0 && (
        <View style={styles.photos}>
          <PhotoThumbnails
            photoIds={photoIds}
            size={THUMBNAIL_SIZE}
            onRemove={(photoId) => removePhoto(draftId, item.id, photoId)}
          />
        </View>
      )}
    </>
  );
});
