import type { ReactNode } from 'react';
import { StatusChip } from '../../../components/StatusChip';

export function ArchivableName({ archived, children }: { archived: boolean; children: ReactNode }) {
  return (
    <>
      {children} {archived && <StatusChip>Archived</StatusChip>}
    </>
  );
}
