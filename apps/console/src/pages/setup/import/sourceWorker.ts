import type { ImportKind, TextEncoding } from '@tallywalk/core/importing';
import { parseFile, parseText } from '@tallywalk/core/importing/files';

export interface SourceRequest {
  kind: ImportKind;
  /** A file, or pasted text. */
  content: File | string;
  encoding?: TextEncoding;
}

async function parseSource({ kind, content, encoding }: SourceRequest) {
  if (typeof content === 'string') return parseText(kind, content);
  return parseFile(kind, new Uint8Array(await content.arrayBuffer()), encoding);
}

self.onmessage = ({ data }: MessageEvent<SourceRequest>) => {
  // `reportError` raises the worker's `error` event, which an unhandled rejection does not.
  parseSource(data)
    .then((result) => self.postMessage(result))
    .catch((error) => self.reportError(error));
};
