import { Box, Group, Paper, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { useId } from 'react';

interface SectionCardProps {
  title?: string;
  description?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function SectionCard({ title, description, actions, children }: SectionCardProps) {
  const titleId = useId();
  return (
    <Paper
      component="section"
      aria-labelledby={title && titleId}
      withBorder
      p="md"
      miw={0}
      display="flex"
      style={{ flexDirection: 'column' }}
    >
      {title && (
        <Group justify="space-between" gap="xs" mb="xs" style={{ breakAfter: 'avoid' }}>
          <Box flex="1 1 10rem" miw={0}>
            <Title order={2} id={titleId}>
              {title}
            </Title>
            {description && (
              <Text size="sm" c="dimmed">
                {description}
              </Text>
            )}
          </Box>
          {actions && (
            <Group gap="xs" data-print="hidden">
              {actions}
            </Group>
          )}
        </Group>
      )}
      {children}
    </Paper>
  );
}
