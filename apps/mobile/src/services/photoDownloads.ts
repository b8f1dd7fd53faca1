import type { Partition } from '../database/partition';
import type { DocumentFiles } from '../platform/storage';
import type { PhotoSize, ServerApi } from './api/serverApi';

export const MAX_DOWNLOAD_COUNT = 300;

export type PhotoDownloads = ReturnType<typeof createPhotoDownloads>;

const getFileName = (photoId: string, size: PhotoSize) => `${photoId}.${size}.jpg`;

/** Other people's photos. The oldest download is deleted first. */
export function createPhotoDownloads(
  api: ServerApi,
  files: DocumentFiles,
  { cache, downloadDirectory }: Partition,
) {
  const activeDownloadByFileName = new Map<string, Promise<string>>();
  const getFilePath = (fileName: string) => `${downloadDirectory}/${fileName}`;

  function findUri(photoId: string, size: PhotoSize): string | null {
    const filePath = getFilePath(getFileName(photoId, size));
    return files.hasFile(filePath) ? files.getFileUri(filePath) : null;
  }

  async function storeFile(fileName: string, temporaryUri: string): Promise<string> {
    const fileNames = new Set([fileName, ...cache.downloadFileNames.getValue()]);
    const retainedNames = new Set([...fileNames].slice(0, MAX_DOWNLOAD_COUNT));
    // This write throws after sign-out, so a late download leaves no file behind.
    cache.downloadFileNames.setValue([...retainedNames]);
    for (const storedName of files.listFileNames(downloadDirectory)) {
      if (!retainedNames.has(storedName)) files.deleteFile(getFilePath(storedName));
    }
    await files.importFile(temporaryUri, getFilePath(fileName));
    return files.getFileUri(getFilePath(fileName));
  }

  function downloadPhoto(photoId: string, size: PhotoSize): Promise<string> {
    const fileName = getFileName(photoId, size);
    const download =
      activeDownloadByFileName.get(fileName) ??
      api
        .downloadPhoto(photoId, size)
        .then((temporaryUri) => storeFile(fileName, temporaryUri))
        .finally(() => activeDownloadByFileName.delete(fileName));
    activeDownloadByFileName.set(fileName, download);
    return download;
  }

  return { findUri, downloadPhoto };
}
