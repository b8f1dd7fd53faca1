import { MINUTE_MS } from '@tallywalk/core';
import { useMutation } from '@tanstack/react-query';
import { parse as parseContentDisposition } from 'content-disposition';
import { sendRequest } from '../api/client';
import { getErrorMessage } from '../api/errorMessages';
import { showProgress, showWarning } from '../components/notifications';
import { type ConsoleTranslate, useI18n } from './useI18n';

async function readFile(response: Response): Promise<File> {
  const { parameters } = parseContentDisposition(response.headers.get('Content-Disposition') ?? '');
  // A proxy's sign-in page also has status 200.
  if (!parameters.filename) throw new Error('Content-Disposition has no filename');
  const blob = await response.blob();
  return new File([blob], parameters.filename, { type: blob.type });
}

export function saveFile(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  // No event reports when the browser has opened the URL.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}

async function downloadFile(t: ConsoleTranslate, url: string): Promise<void> {
  const controller = new AbortController();
  const hideProgress = showProgress(
    t('console.downloads.preparing'),
    t('console.actions.cancel'),
    () => controller.abort(),
  );
  try {
    saveFile(await sendRequest(url, { signal: controller.signal }, readFile));
  } catch (error) {
    if (!controller.signal.aborted) throw error;
  } finally {
    hideProgress();
  }
}

/** Saves the file at a URL once all of it has arrived. There is no timeout; the user can cancel. */
export function useDownload() {
  const { t } = useI18n();
  return useMutation({
    mutationFn: (url: string) => downloadFile(t, url),
    onError: (error) =>
      showWarning(t('console.downloads.failed', { reason: getErrorMessage(t, error) })),
  });
}
