import type { MultipartFile } from '@fastify/multipart';
import { ApiError } from '@tallywalk/core';
import type { FastifyRequest } from 'fastify';
import { createValidationError } from '../../http/errorHandler';
import type { UploadFile } from './uploadFile';

export type FormFields = Partial<Record<string, string>>;

interface FormReader<FileValue> {
  limits: { fileSize: number; fieldSize: number };
  createTooLargeError: () => ApiError;
  /** Receives the text parts, and so keeps them on any failure. */
  fields: FormFields;
  /** Must read `part` to its end. */
  readFile: (part: MultipartFile, file: UploadFile) => Promise<FileValue | null>;
}

async function readParts<FileValue>(
  request: FastifyRequest,
  { limits, createTooLargeError, fields, readFile }: FormReader<FileValue>,
  file: UploadFile,
): Promise<FileValue | null> {
  let fileValue: FileValue | null = null;
  try {
    for await (const part of request.parts({ limits: { ...limits, files: 1, fields: 20 } })) {
      if (part.type === 'file') {
        // The parser would report the limit only at the end of the body, however long that is.
        part.file.once('limit', () => part.file.destroy(createTooLargeError()));
        fileValue = await readFile(part, file);
      } else if (typeof part.value === 'string') {
        fields[part.fieldname] = part.value.trim();
      }
    }
    return fileValue;
  } catch (error) {
    // A file system error, such as a full disk, is not the sender's fault.
    if (error instanceof ApiError || !(error instanceof Error) || 'syscall' in error) throw error;
    throw createValidationError([
      {
        path: '',
        message: `The body must be a whole form with one file at most (${error.message})`,
      },
    ]);
  }
}

/** Streams the form's file to an `UploadFile`, which exists until `handleForm` has settled. */
export async function receiveMultipartForm<FileValue, Result>(
  request: FastifyRequest,
  reader: FormReader<FileValue>,
  handleForm: (fileValue: FileValue | null) => Promise<Result>,
): Promise<Result> {
  if (!request.isMultipart()) {
    throw new ApiError('unsupported_media_type', 'Content-Type must be multipart/form-data');
  }
  const file = request.server.createUploadFile();
  try {
    return await handleForm(await readParts(request, reader, file));
  } finally {
    await file.close();
  }
}
