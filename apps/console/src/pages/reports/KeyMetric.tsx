import { Group, Text } from '@mantine/core';
import { mdiChevronRight } from '@mdi/js';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Icon } from '../../components/Icon';
import classes from './KeyMetrics.module.css';

interface KeyMetricProps {
  label: string;
  value: string;
  chip?: ReactNode;
  caption: string;
  /** A second line beneath `caption`. */
  note?: string | null;
  /** The page of the records behind the value. */
  to?: string;
}

export function KeyMetric({ label, value, chip, caption, note, to }: KeyMetricProps) {
  const content = (
    <>
      <span className={classes.label}>
        {label}
        {to && <Icon path={mdiChevronRight} size={18} />}
      </span>
      <Group gap="0 10px">
        <span className={classes.value}>{value}</span>
        {chip}
      </Group>
      <Text size="xs" c="dimmed">
        {caption}
      </Text>
      {note && (
        <Text size="xs" fw={600}>
          {note}
        </Text>
      )}
    </>
  );
  return to ? (
    <Link to={to} className={classes.metric}>
      {content}
    </Link>
  ) : (
    <div role="group" aria-label={label} className={classes.metric}>
      {content}
    </div>
  );
}

export function KeyMetricGrid({ children }: { children: ReactNode }) {
  return <div className={classes.grid}>{children}</div>;
}
