import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { encodeHex } from '../hex';
import type { DocumentFiles } from '../storage';
import { deleteFileIfPresent } from './fileUris';

const getFile = (relativePath: string) => new File(Paths.document, relativePath);

export const documentFiles: DocumentFiles = {
  async importFile(temporaryUri, relativePath) {
    const destination = getFile(relativePath);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(temporaryUri).move(destination, { overwrite: true });
  },
  getFileUri: (relativePath) => getFile(relativePath).uri,
  hasFile: (relativePath) => getFile(relativePath).exists,
  getFileByteCount(relativePath) {
    const file = getFile(relativePath);
    return file.exists ? file.size : 0;
  },
  async hashFile(relativePath) {
    const bytes = await getFile(relativePath).bytes();
    return encodeHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)));
  },
  listFileNames(relativeDirectory) {
    const directory = new Directory(Paths.document, relativeDirectory);
    const entries = directory.exists ? directory.list() : [];
    return entries.filter((entry) => entry instanceof File).map((file) => file.name);
  },
  deleteFile: (relativePath) => deleteFileIfPresent(getFile(relativePath).uri),
  // iOS returns null when it cannot read the value, which must not count as a full disk.
  getFreeByteCount: () => Paths.availableDiskSpace ?? Infinity,
};
