import { createHash, randomUUID } from 'node:crypto';
import { open, readdir, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import noop from 'lodash/noop.js';
import sumBy from 'lodash/sumBy.js';
import type { App } from '../../context';

declare module 'fastify' {
  interface FastifyInstance {
    /** Returns storage for one upload's bytes. The caller must close it. */
    createUploadFile(): UploadFile;
  }
}

const FILE_NAME_PREFIX = 'tallywalk-upload-';
/** For one upload. A large one passes it, and so does one that arrives slowly. */
export const MAX_MEMORY_CHUNK_COUNT = 24;
/** For all of a process's uploads. */
export const MAX_MEMORY_BYTE_COUNT = 16 * 1024 * 1024;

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
async function openUnlinkedFile(): Promise<FileHandle> {
  const fileName = FILE_NAME_PREFIX + randomUUID();
  const handle = await open(path.join(tmpdir(), fileName), 'wx+', 0o600);
  await removeFileName(fileName);
  return handle;
}

async function readFromStart(handle: FileHandle, byteCount: number): Promise<Buffer> {
  const { buffer, bytesRead } = await handle.read(Buffer.allocUnsafe(byteCount), 0, byteCount, 0);
  if (bytesRead < byteCount) throw new Error(`Read ${bytesRead} of ${byteCount} uploaded bytes`);
  return buffer;
}

/** Starts in memory, and moves to a temporary file past either limit. All uploads share `memory`. */
function createUploadFile(memory: { byteCount: number }): UploadFile {
  const memoryChunks: Buffer[] = [];
  let handle: FileHandle | undefined;
  let byteCount = 0;

  function releaseChunks(): Buffer[] {
    memory.byteCount -= sumBy(memoryChunks, 'length');
    return memoryChunks.splice(0);
  }

  async function writeChunk(chunk: Buffer): Promise<void> {
    memoryChunks.push(chunk);
    memory.byteCount += chunk.length;
    byteCount += chunk.length;
    const fitsMemory =
      memoryChunks.length <= MAX_MEMORY_CHUNK_COUNT && memory.byteCount <= MAX_MEMORY_BYTE_COUNT;
    if (!handle && fitsMemory) return;
    handle ??= await openUnlinkedFile();
    await handle.writeFile(Buffer.concat(releaseChunks()));
  }

  return {
    async writeStream(chunks) {
      const hash = createHash('sha256');
      for await (const chunk of chunks) {
        hash.update(chunk);
        await writeChunk(chunk);
      }
      return hash.digest('hex');
    },
    readBytes: async () =>
      handle ? readFromStart(handle, byteCount) : Buffer.concat(memoryChunks),
    async close() {
      releaseChunks();
      await handle?.close();
    },
  };
}

/** Removes the files of processes that were killed before they unlinked them. */
async function removeOrphanedUploadFiles(): Promise<void> {
  // A temporary directory can be writable without being listable.
  const fileNames = await readdir(tmpdir()).catch(() => []);
  await Promise.all(
    fileNames.filter((name) => name.startsWith(FILE_NAME_PREFIX)).map(removeFileName),
  );
}

export async function registerUploadFiles(app: App): Promise<void> {
  const memory = { byteCount: 0 };
  app.decorate('createUploadFile', () => createUploadFile(memory));
  await removeOrphanedUploadFiles();
}
