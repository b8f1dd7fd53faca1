import { LIMITS, RADII } from '@tallywalk/core';
import { View } from 'react-native';
import type { AddPhotoResult } from '../../store/draftsState';
import { CARD_GAP, createThemedStyles } from '../../theme';
import { CameraButton } from './CameraButton';
import { PhotoThumbnails } from './PhotoThumbnails';
import type { PhotoSetProps } from './PhotoViewer';

const THUMBNAIL_SIZE = 64;

interface PhotoStripProps extends PhotoSetProps {
  /** Shows "Add photo", which calls it. */
  capturePhoto?: () => Promise<AddPhotoResult>;
}

export function PhotoStrip({ capturePhoto, ...photoSet }: PhotoStripProps) {
  const styles = useStyles();
  const { photoIds } = photoSet;
  if (photoIds.length === 0 && !capturePhoto) return null;

  return (
    <View style={styles.strip}>
      <PhotoThumbnails {...photoSet} size={THUMBNAIL_SIZE} />
      {capturePhoto && photoIds.length < LIMITS.workOrderAddedPhotoCount && (
        <CameraButton capturePhoto={capturePhoto} style={styles.addButton} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  addButton: {
    maxWidth: '100%',
    minHeight: THUMBNAIL_SIZE,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADII.chip,
    borderColor: colors.controlBorder,
  },
}));
