import { LIMITS } from '@tallywalk/core';
import { useState } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useI18n, useUserStores } from '../../hooks';
import type { AddPhotoResult } from '../../store/draftsState';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { useSnackbar } from '../common/SnackbarProvider';
import { Touchable } from '../common/Touchable';
import { ConfirmDialog } from '../dialogs/ConfirmDialog';
import { CaptureOverlay } from './CaptureOverlay';

interface CameraButtonProps {
  capturePhoto: () => Promise<AddPhotoResult>;
  /** Replaces the visible label, leaving the icon alone. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Runs one capture at a time, and shows its failure or the prompt for a denied permission. */
export function CameraButton({ capturePhoto, accessibilityLabel, style }: CameraButtonProps) {
  const { t } = useI18n();
  const { photos } = useUserStores();
  const showSnackbar = useSnackbar();
  const [phase, setPhase] = useState<'idle' | 'capturing' | 'denied'>('idle');

  async function runCapture() {
    setPhase('capturing');
    const result = await capturePhoto();
    setPhase('idle');
    if (result.ok || result.errorCode === 'cancelled') return;
    if (result.errorCode === 'permission_denied') return setPhase('denied');
    const message = t(`phone.photos.captureErrors.${result.errorCode}`, {
      maxCount: LIMITS.itemPhotoCount,
    });
    showSnackbar({ tone: 'error', message });
  }

  function openSettings() {
    setPhase('idle');
    void photos.getState().openCameraSettings();
  }

  return (
    <>
      <Touchable
        aria-label={accessibilityLabel ?? t('phone.photos.addPhoto')}
        disabled={phase === 'capturing'}
        onPress={() => void runCapture()}
        style={[styles.button, style]}
      >
        <Icon name="camera-outline" size={24} />
        {!accessibilityLabel && (
          <AppText variant="label" color="primary" style={styles.label}>
            {t('phone.photos.addPhoto')}
          </AppText>
        )}
      </Touchable>
      {phase === 'capturing' && <CaptureOverlay />}
      {phase === 'denied' && (
        <ConfirmDialog
          title={t('phone.photos.permissionTitle')}
          message={t('phone.photos.permissionDenied')}
          confirmLabel={t('phone.photos.openSettings')}
          cancelLabel={t('phone.photos.notNow')}
          onConfirm={openSettings}
          onCancel={() => setPhase('idle')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  label: { flexShrink: 1 },
});
