import type { ReactNode } from 'react';
import classes from './DetailList.module.css';

/** Lists `entries` as label and value, omitting those with no value. */
export function DetailList({ entries }: { entries: Record<string, ReactNode> }) {
  return (
    <dl className={classes.list}>
      {Object.entries(entries)
        .filter(([, value]) => Boolean(value))
        .map(([label, value]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}
