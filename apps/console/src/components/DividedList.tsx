import type { ReactNode } from 'react';
import classes from './DividedList.module.css';

/** A list whose `li` children are separated by rules. */
export function DividedList({ children }: { children: ReactNode }) {
  return <ul className={classes.list}>{children}</ul>;
}
