import { ApiError, LIMITS, photoFieldsSchema } from '@tallywalk/core';
import type { FastifyRequest } from 'fastify';
import get from 'lodash/get.js';
import { createPayloadTooLargeError, createValidationError } from '../../http/errorHandler';

const FORM_LIMITS = { fileSize: LIMITS.photoByteCount, files: 1, fields: 20, fieldSize: 1024 };
const MAX_FORM_OVERHEAD_BYTE_COUNT = 64 * 1024;

export interface PhotoForm {
  /** A temporary file, which is deleted when the request ends. */
  filePath: string;
  takenAt: string | null;
}

function createFileTooLargeError(): ApiError {
  return createPayloadTooLargeError('file', LIMITS.photoByteCount);
}

async function saveFormFiles(request: FastifyRequest) {
  try {
    return await request.saveRequestFiles({ limits: FORM_LIMITS });
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw createFileTooLargeError();
    }
    // A failed system call, such as a write to a full disk, is not the sender's fault.
    if (!(error instanceof Error) || 'syscall' in error) throw error;
    throw createValidationError([
      { path: '', message: `The body must be a whole form with one file (${error.message})` },
    ]);
  }
}

/** Streams the upload to disk, so that memory use does not grow with the number of uploads. */
export async function receivePhotoForm(request: FastifyRequest): Promise<PhotoForm> {
  if (!request.isMultipart()) {
    throw new ApiError('unsupported_media_type', 'Content-Type must be multipart/form-data');
  }
  const declaredByteCount = Number(request.headers['content-length']);
  if (declaredByteCount > LIMITS.photoByteCount + MAX_FORM_OVERHEAD_BYTE_COUNT) {
    throw createFileTooLargeError();
  }

  const { files, values } = await saveFormFiles(request);
  const file = files.find((savedFile) => savedFile.fieldname === 'file');
  if (!file) throw createValidationError([{ path: 'file', message: 'The file part is required' }]);

  const takenAt: unknown = get(values, 'takenAt.value');
  const { data: fields, error } = photoFieldsSchema.safeParse({ takenAt: takenAt || null });
  if (error) {
    throw createValidationError(error.issues.map(({ message }) => ({ path: 'takenAt', message })));
  }
  return { filePath: file.filepath, takenAt: fields.takenAt };
}
