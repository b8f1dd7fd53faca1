import { encodeHex } from '@tallywalk/mobile/src/platform/hex';
import type { DocumentFiles } from '@tallywalk/mobile/src/platform/storage';
import type { PersistentMap } from './persistentMap';

/** In the browser a file's URI is an object URL. */
export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function createDocumentFiles(map: PersistentMap): DocumentFiles {
  const objectUrls = new WeakMap<Blob, string>();
  const emptyBlob = new Blob();
  const getKey = (relativePath: string) => `files/${relativePath}`;

  function getBlob(relativePath: string): Blob | undefined {
    const value = map.getValue(getKey(relativePath));
    return value instanceof Blob ? value : undefined;
  }

  return {
    async importFile(temporaryUri, relativePath) {
      await map.setValue(getKey(relativePath), await readBlob(temporaryUri));
      URL.revokeObjectURL(temporaryUri);
    },
    getFileUri(relativePath) {
      const blob = getBlob(relativePath) ?? emptyBlob;
      const objectUrl = objectUrls.get(blob) ?? URL.createObjectURL(blob);
      objectUrls.set(blob, objectUrl);
      return objectUrl;
    },
    hasFile: (relativePath) => getBlob(relativePath) !== undefined,
    getFileByteCount: (relativePath) => getBlob(relativePath)?.size ?? 0,
    async hashFile(relativePath) {
      const blob = getBlob(relativePath);
      if (!blob) throw new Error(`no file at relativePath ${relativePath}`);
      const digest = await crypto.subtle.digest('SHA-256', await blob.arrayBuffer());
      return encodeHex(new Uint8Array(digest));
    },
    listFileNames: (relativeDirectory) =>
      map.listKeys(`${getKey(relativeDirectory)}/`).filter((name) => !name.includes('/')),
    getFreeByteCount: () => Infinity,
    deleteFile: (relativePath) => void map.setValue(getKey(relativePath), undefined),
  };
}
