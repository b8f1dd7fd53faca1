import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ApiError, LIMITS, photoFieldsSchema } from '@tallywalk/core';
import type { FastifyRequest } from 'fastify';
import { createPayloadTooLargeError, createValidationError } from '../../http/errorHandler';

const FORM_LIMITS = { fileSize: LIMITS.photoByteCount, files: 1, fields: 20, fieldSize: 1024 };
const MAX_FORM_OVERHEAD_BYTE_COUNT = 64 * 1024;

interface PhotoForm {
  filePath: string;
  takenAt: string | null;
}

function createFileTooLargeError(): ApiError {
  return createPayloadTooLargeError('file', LIMITS.photoByteCount);
}

async function readParts(request: FastifyRequest, filePath: string) {
  const { RequestFileTooLargeError } = request.server.multipartErrors;
  const parts: { hasFile: boolean; takenAt: unknown } = { hasFile: false, takenAt: null };
  try {
    for await (const part of request.parts({ limits: FORM_LIMITS })) {
      if (part.type === 'file') {
        // The parser would report the limit only at the end of the body, however long that is.
        part.file.once('limit', () => part.file.destroy(new RequestFileTooLargeError()));
        await writeFile(filePath, part.file, { flag: 'wx', mode: 0o600 });
        parts.hasFile = part.fieldname === 'file';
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

/**
 * Streams the upload to a temporary file, which exists until `handleForm` has settled. Memory use
 * therefore does not grow with the number of uploads that are arriving or waiting.
 */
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

  const filePath = path.join(tmpdir(), `tallywalk-upload-${randomUUID()}`);
  try {
    const { hasFile, takenAt } = await readParts(request, filePath);
    if (!hasFile) throw createValidationError([{ path: 'file', message: 'The part is required' }]);
    const { data: fields, error } = photoFieldsSchema.safeParse({ takenAt });
    if (error) {
      throw createValidationError(
        error.issues.map(({ message }) => ({ path: 'takenAt', message })),
      );
    }
    return await handleForm({ filePath, takenAt: fields.takenAt });
  } finally {
    await rm(filePath, { force: true });
  }
}
