import { ActionIcon, Group, Text } from '@mantine/core';
import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { useRef } from 'react';
import { useI18n } from '../hooks/useI18n';
import { Icon } from './Icon';

interface PagerProps {
  summary: string;
  unit?: 'page' | 'photo' | 'sites' | 'areas' | 'schedules';
  /** Omitted on the first page. */
  onPrevious?: () => void;
  /** Omitted on the last page. */
  onNext?: () => void;
}

/** Follows its list inside one parent element, whose top it reveals when the page changes. */
export function Pager({ summary, unit = 'page', onPrevious, onNext }: PagerProps) {
  const { t } = useI18n();
  const rootRef = useRef<HTMLDivElement>(null);
  if (!onPrevious && !onNext) return null;

  function revealListTop() {
    const list = rootRef.current?.parentElement;
    if (list && list.getBoundingClientRect().top < 0) list.scrollIntoView();
  }

  const buttons = [
    { label: t(`console.pager.previous.${unit}`), icon: mdiChevronLeft, changePage: onPrevious },
    { label: t(`console.pager.next.${unit}`), icon: mdiChevronRight, changePage: onNext },
  ];
  return (
    <Group ref={rootRef} justify="flex-end" gap="xs" mt="sm">
      <Text size="sm" c="dimmed" role="status">
        {summary}
        <span data-print="only">. {t('console.pager.printNote')}</span>
      </Text>
      {buttons.map(({ label, icon, changePage }) => (
        <ActionIcon
          key={label}
          variant="light"
          aria-label={label}
          data-print="hidden"
          data-repeatable
          // A disabled button would drop the keyboard focus on reaching the last page.
          aria-disabled={!changePage}
          data-disabled={!changePage}
          onClick={() => {
            changePage?.();
            revealListTop();
          }}
        >
          <Icon path={icon} />
        </ActionIcon>
      ))}
    </Group>
  );
}
