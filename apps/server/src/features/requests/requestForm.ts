import type { MultipartFile } from '@fastify/multipart';
import { REQUEST_PHOTO_BYTE_COUNT } from '@tallywalk/core';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { createPayloadTooLargeError, parseInput } from '../../http/errorHandler';
import { receiveMultipartForm, type FormFields } from '../photos/multipartForm';
import type { UploadFile } from '../photos/uploadFile';

/** A photo that is too large is read to its end up to this size, for the fields that follow it. */
const MAX_READ_BYTE_COUNT = 4 * REQUEST_PHOTO_BYTE_COUNT;
const FORM_LIMITS = { fileSize: MAX_READ_BYTE_COUNT, fieldSize: 32 * 1024 };

export interface RequestPhoto extends Pick<UploadFile, 'readBytes'> {
  sha256: string;
  isTooLarge: boolean;
}

const createTooLargeError = () => createPayloadTooLargeError('photo', REQUEST_PHOTO_BYTE_COUNT);

/** Returns `null` for the empty part that a browser sends when no file is chosen. */
async function readPhoto(part: MultipartFile, file: UploadFile) {
  let byteCount = 0;
  async function* dropExcessChunks() {
    for await (const chunk of part.file as AsyncIterable<Buffer>) {
      byteCount += chunk.length;
      if (byteCount <= REQUEST_PHOTO_BYTE_COUNT) yield chunk;
    }
  }
  const sha256 = await file.writeStream(dropExcessChunks());
  if (byteCount === 0) return null;
  return { sha256, readBytes: file.readBytes, isTooLarge: byteCount > REQUEST_PHOTO_BYTE_COUNT };
}

/** Reads the text parts into `fields`. The photo's bytes can be read until `handleForm` has settled. */
export function receiveRequestForm<Schema extends z.ZodType, Result>(
  request: FastifyRequest,
  { schema, fields = {} }: { schema: Schema; fields?: FormFields },
  handleForm: (values: z.output<Schema>, photo: RequestPhoto | null) => Promise<Result>,
): Promise<Result> {
  const reader = { limits: FORM_LIMITS, createTooLargeError, fields, readFile: readPhoto };
  return receiveMultipartForm(request, reader, (photo) =>
    handleForm(parseInput(schema, fields), photo),
  );
}
