import type { EmailLogQuery, EmailLogReply } from '@tallywalk/core';
import { queryOptions } from '@tanstack/react-query';
import { requestJson } from '../../../api/client';

const POLL_INTERVAL_MS = 60_000;
const PENDING_POLL_INTERVAL_MS = 2000;

export const EMAIL_LOG_KEY = 'email-log';

export function createEmailLogQuery(query: Partial<EmailLogQuery>) {
  return queryOptions({
    queryKey: [EMAIL_LOG_KEY, query],
    queryFn: ({ signal }) => requestJson<EmailLogReply>('/admin/emails', { query, signal }),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.deliveries.some(({ status }) => status === 'pending')
        ? PENDING_POLL_INTERVAL_MS
        : POLL_INTERVAL_MS,
  });
}
