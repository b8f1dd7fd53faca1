import { RADII } from '@tallywalk/core';
import { Image } from 'expo-image';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { useI18n } from '../../hooks';
import { createThemedStyles } from '../../theme';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { PhotoViewer, type PhotoSetProps } from './PhotoViewer';
import { usePhotoUri } from './usePhotoUri';

/** Thumbnails that open the viewer. The parent lays them out. */
export function PhotoThumbnails({ size, ...photoSet }: PhotoSetProps & { size: number }) {
  const { t } = useI18n();
  const { photoIds } = photoSet;
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  return (
    <>
      {photoIds.map((photoId, index) => (
        <Thumbnail
          key={photoId}
          photoId={photoId}
          style={{ width: size, height: size }}
          label={t('phone.photos.position', {
            photoNumber: index + 1,
            photoCount: photoIds.length,
          })}
          onPress={() => setOpenPhotoId(photoId)}
        />
      ))}
      {openPhotoId !== null && photoIds.includes(openPhotoId) && (
        <PhotoViewer {...photoSet} photoId={openPhotoId} onSelect={setOpenPhotoId} />
      )}
    </>
  );
}

interface ThumbnailProps extends PropsWithChildren {
  photoId: string;
  style: ViewStyle;
  label: string;
  onPress: () => void;
}

export function Thumbnail({ photoId, style, label, onPress, children }: ThumbnailProps) {
  const styles = useStyles();
  const { uri, errorCode } = usePhotoUri(photoId, 'thumbnail');
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.thumbnail, style]}>
      {uri ? (
        <Image
          accessibilityLabel=""
          source={uri}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={errorCode ? 'image-off-outline' : 'image-outline'} color="mutedText" />
      )}
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.chip,
    backgroundColor: colors.border,
  },
}));
