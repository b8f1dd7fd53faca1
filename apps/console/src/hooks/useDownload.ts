import { useMutation, useQueryClient } from '@tanstack/react-query';
import { sessionQuery } from '../api/session';
import { showError, showSuccess } from '../components/notifications';

/**
 * Lets the browser stream a URL to disk. The page cannot observe that request, so the session and
 * the connection are checked first.
 */
export function useDownload() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (url: string) => {
      const session = await queryClient.fetchQuery({ ...sessionQuery, staleTime: 0, retry: false });
      if (session?.isExpired) return;
      Object.assign(document.createElement('a'), { href: url, download: '' }).click();
      showSuccess('Preparing your download');
    },
    onError: (error) => showError(error),
  });
}
