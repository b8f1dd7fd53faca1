import { Stack, Text, ThemeIcon } from '@mantine/core';
import type { ReactNode } from 'react';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon: string;
  colour?: 'blue' | 'green' | 'orange' | 'red';
  title: string;
  description?: ReactNode;
  action?: ReactNode;
}

export function EmptyState({ icon, colour = 'blue', title, description, action }: EmptyStateProps) {
  return (
    <Stack align="center" gap="sm" py="xl" mx="auto" maw="28rem" ta="center">
      <ThemeIcon variant="light" color={colour} size={64} radius="50%">
        <Icon path={icon} size={32} />
      </ThemeIcon>
      <div>
        <Text fw={700} size="lg">
          {title}
        </Text>
        {description && (
          <Text c="dimmed" style={{ textWrap: 'balance' }}>
            {description}
          </Text>
        )}
      </div>
      {action && <div data-print="hidden">{action}</div>}
    </Stack>
  );
}
