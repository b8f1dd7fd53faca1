import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useI18n } from '../../hooks';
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
  const { t } = useI18n();
  const { colors } = useTheme();
  const styles = useStyles();
  const { uri, errorCode } = usePhotoUri(photoId, 'full');
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const index = photoIds.indexOf(photoId);
  const label = t('phone.photos.position', { photoNumber: index + 1, photoCount: photoIds.length });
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
                label={t('phone.actions.close')}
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
                  label={t('phone.photos.removePhoto')}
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
                    {t(`phone.photos.loadErrors.${errorCode}`)}
                  </AppText>
                ) : (
                  <ActivityIndicator aria-label={t('phone.status.loading')} color={colors.onHero} />
                )}
              </View>
            )}
            <View style={styles.bar}>
              {index > 0 && (
                <IconButton
                  icon="chevron-left"
                  label={t('phone.photos.previous')}
                  color="onHero"
                  onPress={() => selectAdjacent(-1)}
                />
              )}
              <View style={styles.spacer} />
              {index < photoIds.length - 1 && (
                <IconButton
                  icon="chevron-right"
                  label={t('phone.photos.next')}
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
          title={t('phone.photos.removeTitle')}
          confirmLabel={t('phone.photos.remove')}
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
