import { ApiError, REQUEST_PHOTO_BYTE_COUNT } from '@tallywalk/core';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import {
  createPayloadTooLargeError,
  createValidationError,
  parseInput,
} from '../../http/errorHandler';
import type { UploadFile } from '../photos/uploadFile';

/** A photo that is too large is read to its end up to this size, for the fields that follow it. */
const MAX_READ_BYTE_COUNT = 4 * REQUEST_PHOTO_BYTE_COUNT;
const FORM_LIMITS = { fileSize: MAX_READ_BYTE_COUNT, files: 1, fields: 20, fieldSize: 32 * 1024 };

export interface RequestPhoto extends Pick<UploadFile, 'readBytes'> {
  sha256: string;
  isTooLarge: boolean;
}

export type FormFields = Partial<Record<string, string>>;

/** Returns `null` for the empty part that a browser sends when no file is chosen. */
async function readPhoto(chunks: AsyncIterable<Buffer>, file: UploadFile) {
  let byteCount = 0;
  async function* dropExcessChunks() {
    for await (const chunk of chunks) {
      byteCount += chunk.length;
      if (byteCount <= REQUEST_PHOTO_BYTE_COUNT) yield chunk;
    }
  }
  const sha256 = await file.writeStream(dropExcessChunks());
  if (byteCount === 0) return null;
  return { sha256, readBytes: file.readBytes, isTooLarge: byteCount > REQUEST_PHOTO_BYTE_COUNT };
}

async function readParts(request: FastifyRequest, file: UploadFile, fields: FormFields) {
  let photo: RequestPhoto | null = null;
  try {
    for await (const part of request.parts({ limits: FORM_LIMITS })) {
      if (part.type === 'file') {
        part.file.once('limit', () =>
          part.file.destroy(createPayloadTooLargeError('photo', REQUEST_PHOTO_BYTE_COUNT)),
        );
        photo = await readPhoto(part.file, file);
      } else if (typeof part.value === 'string') {
        fields[part.fieldname] = part.value.trim();
      }
    }
    return photo;
  } catch (error) {
    // A file system error, such as a full disk, is not the sender's fault.
    if (error instanceof ApiError || !(error instanceof Error) || 'syscall' in error) throw error;
    throw createValidationError([
      {
        path: '',
        message: `The body must be a whole form with one photo at most (${error.message})`,
      },
    ]);
  }
}

/**
 * Reads the text parts into `fields`, which so keeps them on any failure. The photo is streamed to
 * an `UploadFile`, which exists until `handleForm` has settled.
 */
export async function receiveRequestForm<Schema extends z.ZodType, Result>(
  request: FastifyRequest,
  { schema, fields = {} }: { schema: Schema; fields?: FormFields },
  handleForm: (values: z.output<Schema>, photo: RequestPhoto | null) => Promise<Result>,
): Promise<Result> {
  if (!request.isMultipart()) {
    throw new ApiError('unsupported_media_type', 'Content-Type must be multipart/form-data');
  }
  const file = request.server.createUploadFile();
  try {
    const photo = await readParts(request, file, fields);
    return await handleForm(parseInput(schema, fields), photo);
  } finally {
    await file.close();
  }
}
