import { Alert, List, Text } from '@mantine/core';
import { useI18n } from '../../../hooks/useI18n';

function focusNotice(element: HTMLElement | null) {
  element?.focus({ preventScroll: true });
  element?.scrollIntoView({ block: 'center' });
}

/** Explains a save that was refused as stale. It takes the focus, since the form can be long. */
export function MergeNotice({ conflicts }: { conflicts: string[] | null }) {
  const { t } = useI18n();
  if (!conflicts) return null;
  return (
    <Alert ref={focusNotice} tabIndex={-1} color="orange" p="sm">
      <Text fw={600}>{t('console.setup.merge.title')}</Text>
      <Text>{t('console.setup.merge.text')}</Text>
      {conflicts.length > 0 && (
        <>
          <Text mt="xs">{t('console.setup.merge.conflicts')}</Text>
          <List spacing={4} mt={4}>
            {conflicts.map((conflict, index) => (
              <List.Item key={index}>{conflict}</List.Item>
            ))}
          </List>
        </>
      )}
    </Alert>
  );
}
