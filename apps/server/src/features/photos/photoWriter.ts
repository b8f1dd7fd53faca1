import { ApiError, clampTimestamp } from '@tallywalk/core';
import { getTimestamp } from '../../clock';
import type { DatabaseContext } from '../../context';
import { createFairQueue } from '../../fairQueue';
import type { AuthenticatedUser } from '../auth/authenticator';
import { encodePhoto, extractStorableJpeg, readImageHeader } from './imageEncoding';
import { preparePhotoInsert, preparePhotoSha256Query } from './photoQueries';

const MAX_CONCURRENT_CHECK_COUNT = 8;
/** With one large image, this leaves one of libuv's four threads to other work. */
const MAX_CONCURRENT_ENCODING_COUNT = 2;
/** Larger images are decoded one at a time, because a progressive one is held in memory whole. */
const LARGE_IMAGE_PIXEL_COUNT = 8_000_000;

type Uploader = Pick<AuthenticatedUser, 'orgId' | 'id'>;

export interface PhotoUpload {
  id: string;
  takenAt: string | null;
  sha256: string;
  /** Called for each stage, so that an upload holds no memory while it waits in a queue. */
  readBytes: () => Promise<Buffer>;
}

function assertIsResend({ id, sha256 }: PhotoUpload, storedSha256: string | undefined): void {
  if (storedSha256 !== sha256) {
    throw new ApiError('conflict', `Photo ${id} is already stored with other bytes`);
  }
}

/**
 * Returns a function that stores a photo once, however often it is sent. Photos that need no
 * encoding, small ones and large ones have separate queues, in each of which users take turns.
 */
export function createPhotoWriter({ db, clock }: DatabaseContext) {
  const runCheck = createFairQueue({ concurrency: MAX_CONCURRENT_CHECK_COUNT });
  const runSmallEncoding = createFairQueue({ concurrency: MAX_CONCURRENT_ENCODING_COUNT });
  const runLargeEncoding = createFairQueue({ concurrency: 1 });
  const findSha256 = preparePhotoSha256Query(db);
  const insertRow = preparePhotoInsert(db);

  async function insertPhoto(
    { orgId, id: uploaderId }: Uploader,
    upload: PhotoUpload,
    image: Buffer,
  ) {
    const { id, sha256 } = upload;
    const now = getTimestamp(clock);
    const takenAt = clampTimestamp(upload.takenAt ?? now, now);
    const rows = await insertRow({
      orgId,
      id,
      uploaderId,
      sha256,
      takenAt,
      image,
      thumbnail: null,
    });
    if (rows.length === 0) assertIsResend(upload, await findSha256(orgId, id));
  }

  /** Returns the queue for an upload that needs encoding, or `null` once it is stored. */
  async function storeWithoutEncoding(user: Uploader, upload: PhotoUpload) {
    const bytes = await upload.readBytes();
    const header = await readImageHeader(bytes);
    const image = await extractStorableJpeg(bytes, header);
    if (!image) {
      return header.width * header.height > LARGE_IMAGE_PIXEL_COUNT
        ? runLargeEncoding
        : runSmallEncoding;
    }
    await insertPhoto(user, upload, image);
    return null;
  }

  return async (user: Uploader, upload: PhotoUpload): Promise<void> => {
    const userKey = user.orgId + user.id;
    const runEncoding = await runCheck(userKey, () => storeWithoutEncoding(user, upload));
    if (!runEncoding) return;

    const storedSha256 = await findSha256(user.orgId, upload.id);
    if (storedSha256 !== undefined) return assertIsResend(upload, storedSha256);
    await runEncoding(userKey, async () =>
      insertPhoto(user, upload, await encodePhoto(await upload.readBytes())),
    );
  };
}
