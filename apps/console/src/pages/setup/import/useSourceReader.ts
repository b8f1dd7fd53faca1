import {
  type FileErrorCode,
  type FileResult,
  MAX_FILE_BYTE_COUNT,
  type SourceFile,
} from '@tallywalk/core/importing';
import { useEffect, useState } from 'react';
import type { SourceRequest } from './sourceWorker';

const READ_TIMEOUT_MS = 30_000;

export type Source = SourceFile & SourceRequest;

/** Parses in a worker, so that the page stays usable and a parse can be stopped. */
export function useSourceReader() {
  const [pendingRequest, setPendingRequest] = useState<SourceRequest | null>(null);
  const [source, setSource] = useState<Source | null>(null);
  const [errorCode, setErrorCode] = useState<FileErrorCode | 'readerFailed' | null>(null);

  useEffect(() => {
    if (!pendingRequest) return undefined;
    const finishReading = (result: FileResult | { errorCode: 'readerFailed' }) => {
      setErrorCode('errorCode' in result ? result.errorCode : null);
      setSource('errorCode' in result ? null : { ...pendingRequest, ...result });
      setPendingRequest(null);
    };
    const worker = new Worker(new URL('./sourceWorker.ts', import.meta.url), { type: 'module' });
    const timeoutId = setTimeout(() => finishReading({ errorCode: 'timeout' }), READ_TIMEOUT_MS);
    worker.onmessage = ({ data }: MessageEvent<FileResult>) => finishReading(data);
    worker.onerror = () => finishReading({ errorCode: 'readerFailed' });
    worker.postMessage(pendingRequest);
    return () => {
      clearTimeout(timeoutId);
      worker.terminate();
    };
  }, [pendingRequest]);

  function readSource(request: SourceRequest): void {
    const { content } = request;
    const isTooLarge =
      (typeof content === 'string' ? content.length : content.size) > MAX_FILE_BYTE_COUNT;
    setErrorCode(isTooLarge ? 'tooLarge' : null);
    setPendingRequest(isTooLarge ? null : request);
  }

  function clearSource(): void {
    setPendingRequest(null);
    setSource(null);
  }

  return { source, pendingRequest, errorCode, readSource, clearSource };
}

export type SourceReader = ReturnType<typeof useSourceReader>;
