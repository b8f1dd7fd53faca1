import type { AreaChange, SiteChange } from '@tallywalk/core';
import { useMutation } from '@tanstack/react-query';
import chunk from 'lodash/chunk.js';
import { useRefreshSetupData } from '../../../api/bootstrap';
import { requestJson } from '../../../api/client';
import { showError, showSuccess } from '../../../components/notifications';
import { useI18n } from '../../../hooks/useI18n';
import type { BulkDialogProps } from '../common/useBulkSelection';

/** The API limits the array elements of one body. */
const IDS_PER_REQUEST = 10_000;

export function useBulkChange(
  listName: 'sites' | 'areas',
  { rows, onSaved }: BulkDialogProps<{ id: string }>,
) {
  const { t } = useI18n();
  const refreshSetupData = useRefreshSetupData();
  return useMutation({
    mutationFn: async (change: Omit<SiteChange, 'ids'> | Omit<AreaChange, 'ids'>) => {
      for (const ids of chunk(
        rows.map(({ id }) => id),
        IDS_PER_REQUEST,
      )) {
        await requestJson(`/admin/changes/${listName}`, {
          method: 'POST',
          body: { ...change, ids },
        });
      }
      await refreshSetupData();
    },
    onSuccess: () => {
      showSuccess(t(`console.bulkChange.${listName}.saved`, { count: rows.length }));
      onSaved();
    },
    onError: (error) => showError(error),
  });
}
