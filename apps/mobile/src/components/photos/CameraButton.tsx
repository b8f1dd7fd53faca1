import { LIMITS } from '@tallywalk/core';
import { useState } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { SAVE_ERROR_STRINGS } from '../../constants/strings/common';
import { PHOTO_STRINGS } from '../../constants/strings/photos';
import { useUserStores } from '../../hooks';
import type { ActionResult } from '../../store/actionResult';
import type { CaptureErrorCode } from '../../store/photosState';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { useSnackbar } from '../common/SnackbarProvider';
import { Touchable } from '../common/Touchable';
import { ConfirmDialog } from '../dialogs/ConfirmDialog';
import { CaptureOverlay } from './CaptureOverlay';

const ERROR_MESSAGES = {
  camera_failed: PHOTO_STRINGS.cameraFailed,
  ...SAVE_ERROR_STRINGS,
  photo_limit: PHOTO_STRINGS.formatLimit(LIMITS.itemPhotoCount),
};

interface CameraButtonProps {
  capturePhoto: () => Promise<ActionResult<CaptureErrorCode | 'photo_limit'>>;
  /** Replaces the visible label, leaving the icon alone. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Runs one capture at a time, and shows its failure or the prompt for a denied permission. */
export function CameraButton({ capturePhoto, accessibilityLabel, style }: CameraButtonProps) {
  const { photos } = useUserStores();
  const showSnackbar = useSnackbar();
  const [phase, setPhase] = useState<'idle' | 'capturing' | 'denied'>('idle');

  async function runCapture() {
    setPhase('capturing');
    const result = await capturePhoto();
    setPhase('idle');
    if (result.ok || result.errorCode === 'cancelled') return;
    if (result.errorCode === 'permission_denied') setPhase('denied');
    else showSnackbar({ tone: 'error', message: ERROR_MESSAGES[result.errorCode] });
  }

  function openSettings() {
    setPhase('idle');
    void photos.getState().openCameraSettings();
  }

  return (
    <>
      <Touchable
        aria-label={accessibilityLabel ?? PHOTO_STRINGS.addPhoto}
        disabled={phase === 'capturing'}
        onPress={() => void runCapture()}
        style={[styles.button, style]}
      >
        <Icon name="camera-outline" size={24} />
        {!accessibilityLabel && (
          <AppText variant="label" color="primary">
            {PHOTO_STRINGS.addPhoto}
          </AppText>
        )}
      </Touchable>
      {phase === 'capturing' && <CaptureOverlay />}
      {phase === 'denied' && (
        <ConfirmDialog
          title={PHOTO_STRINGS.permissionTitle}
          message={PHOTO_STRINGS.permissionDenied}
          confirmLabel={PHOTO_STRINGS.openSettings}
          cancelLabel={PHOTO_STRINGS.notNow}
          onConfirm={openSettings}
          onCancel={() => setPhase('idle')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
});
