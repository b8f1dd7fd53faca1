import { createHash, randomUUID } from 'node:crypto';
import { open, readdir, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import noop from 'lodash/noop.js';

const FILE_NAME_PREFIX = 'tallywalk-upload-';

export interface UploadFile {
  /** Returns the SHA-256 digest of the bytes written, in hexadecimal. */
  writeStream: (chunks: AsyncIterable<Buffer>) => Promise<string>;
  readBytes: () => Promise<Buffer>;
  close: () => Promise<void>;
}

/** Ignores a file that another process has removed, or that belongs to another system user. */
function removeFileName(fileName: string): Promise<void> {
  return unlink(path.join(tmpdir(), fileName)).catch(noop);
}

/** Opens a temporary file and unlinks it, so that the system frees it even if the process is killed. */
export async function createUploadFile(): Promise<UploadFile> {
  const fileName = FILE_NAME_PREFIX + randomUUID();
  const handle = await open(path.join(tmpdir(), fileName), 'wx+', 0o600);
  await removeFileName(fileName);
  let byteCount = 0;

  return {
    async writeStream(chunks) {
      const hash = createHash('sha256');
      for await (const chunk of chunks) {
        hash.update(chunk);
        byteCount += chunk.length;
        await handle.writeFile(chunk);
      }
      return hash.digest('hex');
    },
    async readBytes() {
      const { buffer, bytesRead } = await handle.read(
        Buffer.allocUnsafe(byteCount),
        0,
        byteCount,
        0,
      );
      if (bytesRead < byteCount)
        throw new Error(`Read ${bytesRead} of ${byteCount} uploaded bytes`);
      return buffer;
    },
    close: () => handle.close(),
  };
}

/** Removes the files of processes that were killed before they unlinked them. */
export async function removeOrphanedUploadFiles(): Promise<void> {
  // A temporary directory can be writable without being listable.
  const fileNames = await readdir(tmpdir()).catch(() => []);
  await Promise.all(
    fileNames.filter((name) => name.startsWith(FILE_NAME_PREFIX)).map(removeFileName),
  );
}
