import type { MultipartFile } from '@fastify/multipart';
import { LIMITS, photoFieldsSchema } from '@tallywalk/core';
import type { FastifyRequest } from 'fastify';
import {
  createPayloadTooLargeError,
  createValidationError,
  parseInput,
} from '../../http/errorHandler';
import { receiveMultipartForm, type FormFields } from './multipartForm';
import type { PhotoUpload } from './photoWriter';
import type { UploadFile } from './uploadFile';

const FORM_LIMITS = { fileSize: LIMITS.photoByteCount, fieldSize: 1024 };
const MAX_FORM_OVERHEAD_BYTE_COUNT = 64 * 1024;

const createTooLargeError = () => createPayloadTooLargeError('file', LIMITS.photoByteCount);

async function readFile(part: MultipartFile, { writeStream, readBytes }: UploadFile) {
  const sha256 = await writeStream(part.file);
  return part.fieldname === 'file' ? { sha256, readBytes } : null;
}

/** The upload's bytes can be read until `handleForm` has settled. */
export async function receivePhotoForm<Result>(
  request: FastifyRequest,
  handleForm: (form: Omit<PhotoUpload, 'id'>) => Promise<Result>,
): Promise<Result> {
  const declaredByteCount = Number(request.headers['content-length']);
  if (declaredByteCount > LIMITS.photoByteCount + MAX_FORM_OVERHEAD_BYTE_COUNT) {
    throw createTooLargeError();
  }
  const fields: FormFields = {};
  const reader = { limits: FORM_LIMITS, createTooLargeError, fields, readFile };
  return receiveMultipartForm(request, reader, (photo) => {
    if (!photo) throw createValidationError([{ path: 'file', message: 'The part is required' }]);
    const { takenAt } = parseInput(photoFieldsSchema, { takenAt: fields.takenAt || null });
    return handleForm({ ...photo, takenAt });
  });
}
