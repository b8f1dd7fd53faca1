import type { PhoneStatus, User } from '@tallywalk/core';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { requestJson } from '../../../api/client';
import type { Column } from '../../../components/DataTable';
import { useI18n } from '../../../hooks/useI18n';
import { useNowMs } from '../../../hooks/useNowMs';
import { PhoneStatusCell } from './PhoneStatusCell';

const phonesQuery = queryOptions({
  queryKey: ['phones'],
  queryFn: ({ signal }) => requestJson<{ phones: PhoneStatus[] }>('/admin/phones', { signal }),
  select: ({ phones }) => new Map(phones.map((status) => [status.userId, status])),
  staleTime: 0,
});

/** Returns no column until a phone has synced. */
export function usePhoneColumn(): Column<User>[] {
  const { t } = useI18n();
  const nowMs = useNowMs();
  const { data: statusByUserId } = useQuery(phonesQuery);
  if (!statusByUserId?.size) return [];

  const renderCell = (user: User) => {
    const status = statusByUserId.get(user.id);
    return status && <PhoneStatusCell status={status} isActive={user.active} nowMs={nowMs} />;
  };
  return [{ header: t('console.phones.header'), renderCell }];
}
