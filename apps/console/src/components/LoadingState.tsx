import { Center, Loader, VisuallyHidden } from '@mantine/core';
import { useI18n } from '../hooks/useI18n';

export function LoadingState({ height = 200 }: { height?: number | string }) {
  const { t } = useI18n();
  return (
    <Center h={height} role="status">
      <Loader />
      <VisuallyHidden>{t('console.content.loading')}</VisuallyHidden>
    </Center>
  );
}
