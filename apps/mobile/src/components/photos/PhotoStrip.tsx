import { NavigationContainerRefContext } from '@react-navigation/native';
import { LIMITS, RADII } from '@tallywalk/core';
import { useContext } from 'react';
import { View } from 'react-native';
import { useUserStores } from '../../hooks';
import { CARD_GAP, createThemedStyles } from '../../theme';
import { CameraButton } from './CameraButton';
import { PhotoThumbnails } from './PhotoThumbnails';
import type { PhotoSetProps } from './PhotoViewer';

const THUMBNAIL_SIZE = 64;

interface PhotoStripProps extends PhotoSetProps {
  /** Shows "Add photo", and receives each photo that is taken. */
  onAdd?: (photoId: string) => void;
  /** The unsaved input, which the screen gets back if the system kills the app behind the camera. */
  formInput?: object;
}

export function PhotoStrip({ onAdd, formInput, ...photoSet }: PhotoStripProps) {
  const styles = useStyles();
  const { photos } = useUserStores();
  const navigation = useContext(NavigationContainerRefContext);
  const { photoIds } = photoSet;
  if (photoIds.length === 0 && !onAdd) return null;

  async function capturePhoto() {
    const route = navigation?.getCurrentRoute();
    const form = route && { route, input: { ...formInput, photoIds } };
    const result = await photos.getState().capturePhoto(form);
    if (result.ok) onAdd?.(result.photoId);
    return result;
  }

  return (
    <View style={styles.strip}>
      <PhotoThumbnails {...photoSet} size={THUMBNAIL_SIZE} />
      {onAdd && photoIds.length < LIMITS.workOrderAddedPhotoCount && (
        <CameraButton capturePhoto={capturePhoto} style={styles.addButton} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  addButton: {
    minHeight: THUMBNAIL_SIZE,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADII.chip,
    borderColor: colors.controlBorder,
  },
}));
