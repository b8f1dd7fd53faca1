import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { COMMON_STRINGS } from '../../constants/strings/common';
import { PHOTO_STRINGS } from '../../constants/strings/photos';
import { createThemedStyles, MIN_TARGET_SIZE, PinnedBarTheme, useTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ConfirmDialog } from '../dialogs/ConfirmDialog';
import { Overlay } from '../dialogs/Overlay';
import { usePhotoUri } from './usePhotoUri';
import { ZoomableImage } from './ZoomableImage';

export interface PhotoSetProps {
  photoIds: readonly string[];
  /** Offers removal, after a confirmation. */
  onRemove?: (photoId: string) => void;
}

interface PhotoViewerProps extends PhotoSetProps {
  photoId: string;
  /** `null` closes the viewer. */
  onSelect: (photoId: string | null) => void;
}

export function PhotoViewer({ photoIds, onRemove, photoId, onSelect }: PhotoViewerProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { uri, errorCode } = usePhotoUri(photoId, 'full');
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const index = photoIds.indexOf(photoId);
  const label = PHOTO_STRINGS.formatPosition(index, photoIds.length);
  const closeViewer = () => onSelect(null);
  const selectAdjacent = (step: number) => onSelect(photoIds[index + step] ?? photoId);

  return (
    <>
      <Overlay label={label}>
        <StatusBar style="light" />
        <Modal
          visible
          onDismiss={closeViewer}
          style={styles.modal}
          contentContainerStyle={styles.viewer}
        >
          <SafeAreaView style={styles.viewer}>
            <View style={styles.bar}>
              <IconButton
                icon="close"
                label={COMMON_STRINGS.close}
                color="onHero"
                onPress={closeViewer}
              />
              <View aria-live="polite" style={styles.spacer}>
                <PinnedBarTheme>
                  <AppText variant="label" color="onHero">
                    {label}
                  </AppText>
                </PinnedBarTheme>
              </View>
              {onRemove && (
                <IconButton
                  icon="trash-can-outline"
                  label={PHOTO_STRINGS.removePhoto}
                  color="onHero"
                  onPress={() => setIsConfirmingRemoval(true)}
                />
              )}
            </View>
            {uri ? (
              <ZoomableImage key={photoId} uri={uri} label={label} onSwipe={selectAdjacent} />
            ) : (
              <View style={styles.placeholder}>
                {errorCode ? (
                  <AppText color="onHero" style={styles.message}>
                    {PHOTO_STRINGS.loadErrors[errorCode]}
                  </AppText>
                ) : (
                  <ActivityIndicator aria-label={COMMON_STRINGS.loading} color={colors.onHero} />
                )}
              </View>
            )}
            <View style={styles.bar}>
              {index > 0 && (
                <IconButton
                  icon="chevron-left"
                  label={PHOTO_STRINGS.previous}
                  color="onHero"
                  onPress={() => selectAdjacent(-1)}
                />
              )}
              <View style={styles.spacer} />
              {index < photoIds.length - 1 && (
                <IconButton
                  icon="chevron-right"
                  label={PHOTO_STRINGS.next}
                  color="onHero"
                  onPress={() => selectAdjacent(1)}
                />
              )}
            </View>
          </SafeAreaView>
        </Modal>
      </Overlay>
      {isConfirmingRemoval && (
        <ConfirmDialog
          isDestructive
          title={PHOTO_STRINGS.removeTitle}
          confirmLabel={PHOTO_STRINGS.remove}
          onConfirm={() => {
            closeViewer();
            onRemove?.(photoId);
          }}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  modal: { marginTop: 0, marginBottom: 0 },
  // On iOS, Paper's surface fills its parent only when it has a `height`.
  viewer: { height: '100%', backgroundColor: colors.viewer },
  bar: {
    minHeight: MIN_TARGET_SIZE + 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    padding: 8,
  },
  spacer: { flex: 1 },
  placeholder: { flex: 1, justifyContent: 'center', padding: 32 },
  message: { textAlign: 'center' },
}));
