import type { WorkOrder } from '@tallywalk/core';
import uniq from 'lodash/uniq.js';
import type { RecordStore } from './recordStore';

export const MAX_DOWNLOAD_COUNT = 300;

/** Returns the photos that a reader of `order` can open from it. */
export function getOrderPhotoIds({ photoIds, sourceItem }: WorkOrder): string[] {
  return [...photoIds, ...(sourceItem?.results ?? []).flatMap((result) => result.photoIds)];
}

/** Names the downloaded files to keep, newest first. A name starts with `<photoId>.`. */
export function createDownloadIndex(records: RecordStore) {
  const fileNames = records.openValue<string[]>('downloadFileNames', []);
  let purgeCount = 0;

  return {
    getFileNames: fileNames.getValue,
    /** Changes whenever the user may have lost access to a photo. */
    getPurgeCount: () => purgeCount,

    addFileName(fileName: string): void {
      fileNames.setValue(uniq([fileName, ...fileNames.getValue()]).slice(0, MAX_DOWNLOAD_COUNT));
    },

    deleteFileName(fileName: string): void {
      fileNames.setValue(fileNames.getValue().filter((name) => name !== fileName));
    },

    retainPhotos(isRetained: (photoId: string) => boolean): void {
      const getPhotoId = (fileName: string) => fileName.slice(0, fileName.indexOf('.'));
      fileNames.setValue(fileNames.getValue().filter((name) => isRetained(getPhotoId(name))));
      purgeCount++;
    },
  };
}
