import type { ReactNode } from 'react';
import classes from './SplitLayout.module.css';

interface SplitLayoutProps {
  isNarrowFirst?: boolean;
  children: ReactNode;
}

/** Lays out two children as a wide and a narrow column, or one above the other. */
export function SplitLayout({ isNarrowFirst, children }: SplitLayoutProps) {
  return (
    <div className={classes.layout} data-narrow-first={isNarrowFirst}>
      {children}
    </div>
  );
}
