import type { ReactNode } from 'react';
import { Icon } from './Icon';
import classes from './StatusChip.module.css';

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'error';

interface StatusChipProps {
  tone?: Tone;
  icon?: string;
  children: ReactNode;
}

export function StatusChip({ tone = 'neutral', icon, children }: StatusChipProps) {
  return (
    <span className={classes.chip} data-tone={tone}>
      {icon && <Icon path={icon} size={14} />}
      {children}
    </span>
  );
}
