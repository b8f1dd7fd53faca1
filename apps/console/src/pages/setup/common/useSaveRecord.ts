import { getAreaLabel, type FeedRecord, type Organisation, type SetupKind } from '@tallywalk/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import kebabCase from 'lodash/kebabCase.js';
import { areasQuery } from '../../../api/areas';
import { bootstrapQuery } from '../../../api/bootstrap';
import { type QueryParameters, requestJson } from '../../../api/client';
import { showError, showSuccess } from '../../../components/notifications';
import { useI18n } from '../../../hooks/useI18n';
import { saveChanges, type SaveRecord } from './staleRecords';

type ArchivableListName = 'sites' | 'areas' | 'templates';

interface SaveOptions {
  method?: 'DELETE';
  query?: QueryParameters;
}

/** Returns a function that writes one record, and puts the reply into the cached set-up data. */
export function useSaveRecord<Name extends SetupKind>(listName: Name) {
  const queryClient = useQueryClient();
  const listQuery = listName === 'areas' ? areasQuery : bootstrapQuery;
  return async (id: string, body: unknown, options?: SaveOptions) => {
    const path = `${listName === 'schedules' ? '' : '/admin'}/${kebabCase(listName)}/${id}`;
    const record = await requestJson<FeedRecord<Name>>(path, { method: 'PUT', ...options, body });
    await queryClient.cancelQueries(listQuery);
    queryClient.setQueryData(listQuery.queryKey, (reply) => {
      if (!reply) return reply;
      const records: { id: string }[] = reply[listName];
      const index = records.findIndex((entry) => entry.id === id);
      return {
        ...reply,
        [listName]: index < 0 ? [...records, record] : records.with(index, record),
      };
    });
    return record;
  };
}

export function useToggleArchived<Name extends ArchivableListName>(listName: Name) {
  const { t } = useI18n();
  const saveRecord = useSaveRecord(listName);
  return useMutation({
    mutationFn: (record: FeedRecord<Name>) =>
      saveChanges(saveRecord, record, { archived: !record.archived }),
    onSuccess: (record: FeedRecord<ArchivableListName>) => {
      const name = 'code' in record ? getAreaLabel(record) : record.name;
      showSuccess(
        t(record.archived ? 'console.setup.archived' : 'console.setup.restored', { name }),
      );
    },
    onError: (error) => showError(error),
  });
}

export const saveOrganisation: SaveRecord<Organisation> = (_id, body) =>
  requestJson<Organisation>('/admin/organisation', { method: 'PUT', body });
