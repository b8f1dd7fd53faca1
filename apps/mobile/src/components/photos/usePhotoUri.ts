import { useEffect, useState } from 'react';
import { usePhotos, useSession, useSync } from '../../hooks';
import type { LoadErrorCode, PhotoSize } from '../../store/photosState';

interface PhotoSource {
  uri: string | null;
  errorCode: LoadErrorCode | null;
}

/** Downloads a photo that the phone does not hold, and retries after a reconnect or a sign-in. */
export function usePhotoUri(photoId: string, size: PhotoSize): PhotoSource {
  const getPhotoUri = usePhotos((state) => state.getPhotoUri);
  const loadPhotoUri = usePhotos((state) => state.loadPhotoUri);
  const connection = useSync((state) => state.connection);
  const needsSignIn = useSession((state) => state.needsSignIn);
  const [loaded, setLoaded] = useState<(PhotoSource & { photoId: string }) | null>(null);
  const source =
    loaded?.photoId === photoId ? loaded : { uri: getPhotoUri(photoId, size), errorCode: null };
  const hasUri = source.uri !== null;

  useEffect(() => {
    if (hasUri) return;
    let isCurrent = true;
    void loadPhotoUri(photoId, size).then((result) => {
      if (!isCurrent) return;
      setLoaded({
        photoId,
        uri: result.ok ? result.uri : null,
        errorCode: result.ok ? null : result.errorCode,
      });
    });
    return () => {
      isCurrent = false;
    };
  }, [loadPhotoUri, photoId, size, hasUri, connection, needsSignIn]);

  return source;
}
