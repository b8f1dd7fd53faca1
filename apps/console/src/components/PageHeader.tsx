import { Anchor, Box, Group, Text, Title } from '@mantine/core';
import { mdiChevronLeft } from '@mdi/js';
import type { MouseEvent, ReactNode } from 'react';
import { Link, useNavigate } from 'react-router';
import { useHistoryState } from '../hooks/useHistoryState';
import { usePageTitle } from '../hooks/usePageTitle';
import { Icon } from './Icon';

interface BackLinkProps {
  to: string;
  label: string;
}

function BackLink({ to, label }: BackLinkProps) {
  const navigate = useNavigate();
  // RowLink sets this. Returning through the history restores the list's filters, page and scroll.
  const [listPathname] = useHistoryState('listPathname', '');

  function handleClick(event: MouseEvent) {
    if (listPathname !== to || event.ctrlKey || event.metaKey || event.shiftKey) return;
    event.preventDefault();
    void navigate(-1);
  }

  return (
    <Anchor
      component={Link}
      to={to}
      onClick={handleClick}
      display="inline-block"
      data-print="hidden"
    >
      <Group gap={0} ml={-6} h={32} fz="sm" fw={600}>
        <Icon path={mdiChevronLeft} />
        {label}
      </Group>
    </Anchor>
  );
}

interface PageHeaderProps {
  title: string;
  subtitle?: ReactNode;
  backLink?: BackLinkProps;
  actions?: ReactNode;
}

export function PageHeader({ title, subtitle, backLink, actions }: PageHeaderProps) {
  usePageTitle(title);
  return (
    <div>
      {backLink && <BackLink {...backLink} />}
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
