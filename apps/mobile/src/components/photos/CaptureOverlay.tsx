import { ActivityIndicator, StyleSheet } from 'react-native';
import { Modal } from 'react-native-paper';
import { useI18n } from '../../hooks';
import { useTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { Overlay } from '../dialogs/Overlay';

/**
 * Blocks touches and Android's back button until the photo is resized and attached, so that its
 * record cannot be submitted or closed without it.
 */
export function CaptureOverlay() {
  const { t } = useI18n();
  const { colors } = useTheme();
  return (
    <Overlay label={t('phone.photos.addingPhoto')}>
      <Modal visible dismissable={false} contentContainerStyle={styles.content}>
        <ActivityIndicator aria-hidden size="large" color={colors.onHero} />
        <AppText variant="label" color="onHero">
          {t('phone.photos.addingPhoto')}
        </AppText>
      </Modal>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', gap: 12 },
});
