import { RADII } from '@tallywalk/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useI18n } from '../../hooks';
import { CARD_GAP, PinnedBarTheme } from '../../theme';
import { Chip } from '../common/Chip';
import { Thumbnail } from './PhotoThumbnails';
import { PhotoViewer } from './PhotoViewer';

interface BeforeAfterPhotosProps {
  beforePhotoIds: readonly string[];
  afterPhotoIds: readonly string[];
}

/** The first photo of each side. The viewer steps through all of them. */
export function BeforeAfterPhotos({ beforePhotoIds, afterPhotoIds }: BeforeAfterPhotosProps) {
  const { t } = useI18n();
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const photoIds = [...beforePhotoIds, ...afterPhotoIds];
  if (photoIds.length === 0) return null;

  function renderSide(side: 'before' | 'after', [photoId, ...otherIds]: readonly string[]) {
    if (photoId === undefined) return null;
    return (
      <Thumbnail
        photoId={photoId}
        label={t(`phone.photos.${side}`, { count: otherIds.length + 1 })}
        style={styles.photo}
        onPress={() => setOpenPhotoId(photoId)}
      >
        <PinnedBarTheme>
          <View style={styles.sideLabel}>
            <Chip
              tone={side === 'before' ? 'error' : 'success'}
              label={t(`common.proof.${side}`)}
            />
          </View>
          {otherIds.length > 0 && (
            <View style={styles.otherCount}>
              <Chip tone="neutral" label={`+${otherIds.length}`} />
            </View>
          )}
        </PinnedBarTheme>
      </Thumbnail>
    );
  }

  return (
    <View style={styles.row}>
      {renderSide('before', beforePhotoIds)}
      {renderSide('after', afterPhotoIds)}
      {openPhotoId !== null && (
        <PhotoViewer photoIds={photoIds} photoId={openPhotoId} onSelect={setOpenPhotoId} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: CARD_GAP },
  photo: { flex: 1, maxWidth: '50%', aspectRatio: 4 / 3, borderRadius: RADII.control },
  sideLabel: { position: 'absolute', top: 6, left: 6 },
  otherCount: { position: 'absolute', right: 6, bottom: 6 },
});
