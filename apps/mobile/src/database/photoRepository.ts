import type { DocumentFiles } from '../platform/storage';
import type { RecordStore } from './recordStore';

const FILE_EXTENSION = '.jpg';

interface Photo {
  takenAt: string;
  uploaded: boolean;
  /** When start-up first found that no work refers to the photo. */
  orphanedAtMs?: number;
}

export type PhotoRepository = ReturnType<typeof createPhotoRepository>;

/** The user's own photos. Paths are relative, because the documents directory can move. */
export function createPhotoRepository(
  records: RecordStore,
  files: DocumentFiles,
  directory: string,
) {
  const photos = records.openTable<Photo>('photo');
  const getFilePath = (photoId: string) => `${directory}/${photoId}${FILE_EXTENSION}`;
  const byteCountById = new Map<string, number>();

  function getByteCount(photoId: string): number {
    const byteCount = byteCountById.get(photoId) ?? files.getFileByteCount(getFilePath(photoId));
    byteCountById.set(photoId, byteCount);
    return byteCount;
  }

  return {
    getFilePath,
    getByteCount,
    getPhoto: photos.getRecord,
    isUploaded: (photoId: string) => photos.getRecord(photoId)?.uploaded ?? true,
    hasFile: (photoId: string) => files.hasFile(getFilePath(photoId)),

    /** Includes the ids of files whose record a crash prevented. */
    getPhotoIds(): string[] {
      const fileNames = files.listFileNames(directory);
      const fileIds = fileNames.map((fileName) => fileName.slice(0, -FILE_EXTENSION.length));
      return [...new Set([...photos.getIds(), ...fileIds])];
    },

    async importPhoto(photoId: string, temporaryUri: string, takenAt: string): Promise<void> {
      await files.importFile(temporaryUri, getFilePath(photoId));
      photos.putRecord(photoId, { takenAt, uploaded: false });
    },

    setUploaded(photoId: string, uploaded: boolean): void {
      const photo = photos.getRecord(photoId);
      if (photo) photos.putRecord(photoId, { ...photo, uploaded });
    },

    markOrphaned(photoId: string, orphanedAtMs: number): void {
      const takenAt = photos.getRecord(photoId)?.takenAt ?? new Date(orphanedAtMs).toISOString();
      photos.putRecord(photoId, { takenAt, uploaded: false, orphanedAtMs });
    },

    redateUnsentPhotos(correctTime: (timestamp: string) => string): void {
      for (const photoId of photos.getIds()) {
        const photo = photos.getRecord(photoId);
        if (!photo || photo.uploaded) continue;
        photos.putRecord(photoId, { ...photo, takenAt: correctTime(photo.takenAt) });
      }
    },

    deletePhoto(photoId: string): void {
      files.deleteFile(getFilePath(photoId));
      byteCountById.delete(photoId);
      photos.deleteRecord(photoId);
    },
  };
}
