import compact from 'lodash/compact.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { getOrderPhotoIds } from '../database/downloadIndex';
import type { Partition } from '../database/partition';
import type { DocumentFiles } from '../platform/storage';
import type { PhotoSize, ServerApi } from './api/serverApi';
import { getFailure } from './api/syncError';

const MAX_PREFETCH_COUNT = 100;

const getFileName = (photoId: string, size: PhotoSize) => `${photoId}.${size}.jpg`;

/** Other people's photos. The oldest download is deleted first. */
export function createPhotoDownloads(
  api: ServerApi,
  files: DocumentFiles,
  { work, cache, downloadDirectory }: Partition,
) {
  const activeDownloadByFileName = new Map<string, Promise<string>>();
  const getFilePath = (fileName: string) => `${downloadDirectory}/${fileName}`;
  let isPrefetching = false;

  function findUri(photoId: string, size: PhotoSize): string | null {
    const filePath = getFilePath(getFileName(photoId, size));
    if (files.hasFile(filePath)) return files.getFileUri(filePath);
    return size === 'thumbnail' ? findUri(photoId, 'full') : null;
  }

  function deleteUnlistedFiles(): void {
    const listedNames = new Set(cache.downloads.getFileNames());
    for (const storedName of files.listFileNames(downloadDirectory)) {
      if (!listedNames.has(storedName)) files.deleteFile(getFilePath(storedName));
    }
  }

  async function storePhoto(photoId: string, size: PhotoSize): Promise<string> {
    const fileName = getFileName(photoId, size);
    const purgeCount = cache.downloads.getPurgeCount();
    const temporaryUri = await api.downloadPhoto(photoId, size);
    // This write throws after sign-out, so a late download leaves no file behind.
    cache.downloads.addFileName(fileName);
    deleteUnlistedFiles();
    await files.importFile(temporaryUri, getFilePath(fileName));
    if (cache.downloads.getPurgeCount() === purgeCount)
      return files.getFileUri(getFilePath(fileName));
    // Access changed during the download, so the server decides again.
    cache.downloads.deleteFileName(fileName);
    deleteUnlistedFiles();
    return storePhoto(photoId, size);
  }

  function downloadPhoto(photoId: string, size: PhotoSize): Promise<string> {
    const fileName = getFileName(photoId, size);
    const download =
      activeDownloadByFileName.get(fileName) ??
      storePhoto(photoId, size).finally(() => activeDownloadByFileName.delete(fileName));
    activeDownloadByFileName.set(fileName, download);
    return download;
  }

  /** Downloads the photos of the user's open orders, soonest due first, for use offline. */
  async function prefetchPhotos(isUploading: () => boolean): Promise<void> {
    if (isPrefetching) return;
    const orderIds = cache.workOrders.findIds('ownList', 'myOpenWorkOrders');
    const orders = compact(orderIds.map(cache.workOrders.getRecord));
    const photoIds = uniq(sortBy(orders, 'dueAt').flatMap(getOrderPhotoIds));
    isPrefetching = true;
    for (const photoId of photoIds.slice(0, MAX_PREFETCH_COUNT)) {
      if (isUploading()) break;
      try {
        const isStored = work.photos.getPhoto(photoId) ?? findUri(photoId, 'full');
        if (!isStored) await downloadPhoto(photoId, 'full');
      } catch (error) {
        // The next pull starts again, so only a refusal of this one photo lets the rest go on.
        if (getFailure(error).kind !== 'refused') break;
      }
    }
    isPrefetching = false;
  }

  return { findUri, downloadPhoto, prefetchPhotos, deleteUnlistedFiles };
}
