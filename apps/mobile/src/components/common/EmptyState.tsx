import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useI18n } from '../../hooks/i18n';
import { useTheme } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Illustration, type IllustrationName } from './Illustration';

interface EmptyStateProps {
  illustration: IllustrationName;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ illustration, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <AppText color="mutedText" style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="outlined" style={styles.action} {...action} />}
    </View>
  );
}

export function LoadingState() {
  const { t } = useI18n();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        aria-label={t('phone.status.loading')}
        size="large"
        color={colors.primary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 16, paddingVertical: 32, paddingHorizontal: 24 },
  message: { maxWidth: '100%', textAlign: 'center' },
  action: { maxWidth: '100%', paddingHorizontal: 24 },
});
