import { Anchor, Box, Group, Text, Title } from '@mantine/core';
import { mdiChevronLeft } from '@mdi/js';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Icon } from './Icon';
import { usePageTitle } from './usePageTitle';

interface PageHeaderProps {
  title: string;
  subtitle?: ReactNode;
  backLink?: { to: string; label: string };
  actions?: ReactNode;
}

export function PageHeader({ title, subtitle, backLink, actions }: PageHeaderProps) {
  usePageTitle(title);
  return (
    <div>
      {backLink && (
        <Anchor component={Link} to={backLink.to} display="inline-block" data-print="hidden">
          <Group gap={0} ml={-6} h={32} fz="sm" fw={600}>
            <Icon path={mdiChevronLeft} />
            {backLink.label}
          </Group>
        </Anchor>
      )}
      <Group justify="space-between" gap="sm">
        <Box flex="1 1 15rem" miw={0}>
          <Title c="blue">{title}</Title>
          {subtitle && (
            <Text component="div" size="sm" c="dimmed" mt={2}>
              {subtitle}
            </Text>
          )}
        </Box>
        {actions && (
          <Group gap="xs" data-print="hidden">
            {actions}
          </Group>
        )}
      </Group>
    </div>
  );
}
