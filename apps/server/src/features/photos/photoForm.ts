import { ApiError, LIMITS, photoFieldsSchema } from '@tallywalk/core';
import type { FastifyRequest } from 'fastify';
import {
  createPayloadTooLargeError,
  createValidationError,
  parseInput,
} from '../../http/errorHandler';
import type { PhotoUpload } from './photoWriter';
import type { UploadFile } from './uploadFile';

const FORM_LIMITS = { fileSize: LIMITS.photoByteCount, files: 1, fields: 20, fieldSize: 1024 };
const MAX_FORM_OVERHEAD_BYTE_COUNT = 64 * 1024;

type PhotoForm = Omit<PhotoUpload, 'id'>;

function createFileTooLargeError(): ApiError {
  return createPayloadTooLargeError('file', LIMITS.photoByteCount);
}

async function readParts(request: FastifyRequest, file: UploadFile) {
  const { RequestFileTooLargeError } = request.server.multipartErrors;
  const parts: { sha256?: string; takenAt: unknown } = { takenAt: null };
  try {
    for await (const part of request.parts({ limits: FORM_LIMITS })) {
      if (part.type === 'file') {
        // The parser would report the limit only at the end of the body, however long that is.
        part.file.once('limit', () => part.file.destroy(new RequestFileTooLargeError()));
        const sha256 = await file.writeStream(part.file);
        if (part.fieldname === 'file') parts.sha256 = sha256;
      } else if (part.fieldname === 'takenAt') {
        parts.takenAt = part.value || null;
      }
    }
    return parts;
  } catch (error) {
    if (error instanceof RequestFileTooLargeError) {
      throw createFileTooLargeError();
    }
    // A file system error, such as a full disk, is not the sender's fault.
    if (!(error instanceof Error) || 'syscall' in error) throw error;
    throw createValidationError([
      { path: '', message: `The body must be a whole form with one file (${error.message})` },
    ]);
  }
}

/** Streams the upload to an `UploadFile`, which exists until `handleForm` has settled. */
export async function receivePhotoForm<Result>(
  request: FastifyRequest,
  handleForm: (form: PhotoForm) => Promise<Result>,
): Promise<Result> {
  if (!request.isMultipart()) {
    throw new ApiError('unsupported_media_type', 'Content-Type must be multipart/form-data');
  }
  const declaredByteCount = Number(request.headers['content-length']);
  if (declaredByteCount > LIMITS.photoByteCount + MAX_FORM_OVERHEAD_BYTE_COUNT) {
    throw createFileTooLargeError();
  }

  const file = request.server.createUploadFile();
  try {
    const { sha256, takenAt } = await readParts(request, file);
    if (!sha256) throw createValidationError([{ path: 'file', message: 'The part is required' }]);
    const fields = parseInput(photoFieldsSchema, { takenAt });
    return await handleForm({ sha256, readBytes: file.readBytes, takenAt: fields.takenAt });
  } finally {
    await file.close();
  }
}
