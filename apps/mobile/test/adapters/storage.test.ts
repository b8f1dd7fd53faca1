import { File, Paths } from 'expo-file-system';
import { documentFiles } from '../../src/platform/native/documentFiles';
import { createKeyValueStorage } from '../../src/platform/native/keyValueStorage';
import { secretStorage } from '../../src/platform/native/secretStorage';
import { mmkvLibrary, secureStoreModule } from '../support/nativeModules';

const ENCRYPTION_KEY = 'k'.repeat(32);

describe('keyValueStorage', () => {
  let keyValueStorage;
  beforeEach(() => {
    keyValueStorage = createKeyValueStorage();
  });

  test('opens a store with AES-256 and recovery of a damaged file', () => {
    keyValueStorage.openStore('work', ENCRYPTION_KEY);

    expect(mmkvLibrary.createMMKV).toHaveBeenCalledWith({
      id: 'work',
      encryptionKey: ENCRYPTION_KEY,
      encryptionType: 'AES-256',
      recoveryStrategy: 'recover-on-error',
    });
  });

  test('keeps values until their key is deleted', () => {
    const store = keyValueStorage.openStore('work', ENCRYPTION_KEY);
    store.setString('first', '1');
    store.setString('second', '2');
    store.deleteKey('first');
    store.deleteKey('absent');

    expect(store.listKeys()).toEqual(['second']);
    expect(keyValueStorage.openStore('work', ENCRYPTION_KEY).getString('second')).toBe('2');
  });

  test('deletes the files of a store that an earlier process opened', () => {
    createKeyValueStorage().openStore('work', ENCRYPTION_KEY);
    expect(keyValueStorage.hasStore('work')).toBe(true);

    keyValueStorage.deleteStore('work');

    expect(mmkvLibrary.existsMMKV('work')).toBe(false);
  });

  test('empties an open store without freeing it, and reopens it with a new key', () => {
    const newKey = 'n'.repeat(32);
    keyValueStorage.openStore('work', ENCRYPTION_KEY).setString('draft', '{}');
    const nativeStore = mmkvLibrary.createMMKV.mock.results[0].value;

    keyValueStorage.deleteStore('work');

    expect(mmkvLibrary.deleteMMKV).not.toHaveBeenCalled();
    expect(keyValueStorage.hasStore('work')).toBe(false);
    expect(keyValueStorage.openStore('work', newKey).listKeys()).toEqual([]);
    expect(nativeStore.encrypt).toHaveBeenCalledWith(newKey, 'AES-256');
    expect(keyValueStorage.hasStore('work')).toBe(true);
  });

  test('throws when a write or a deletion fails', () => {
    mmkvLibrary.createMMKV.mockReturnValueOnce({
      remove: () => false,
      contains: () => true,
      set() {
        throw new Error('Failed to set value for key "draft"!');
      },
    });
    const store = keyValueStorage.openStore('full', ENCRYPTION_KEY);

    expect(() => store.setString('draft', '{}')).toThrow('Failed to set value');
    expect(() => store.deleteKey('draft')).toThrow('failed to delete key draft');
  });
});

describe('secretStorage', () => {
  test('stores a secret for this device only, readable while the screen is locked', async () => {
    await secretStorage.setSecret('token', 'value');

    expect(await secretStorage.getSecret('token')).toBe('value');
    expect(secureStoreModule.setValueWithKeyAsync).toHaveBeenCalledWith('value', 'token', {
      keychainAccessible: secureStoreModule.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  test('distinguishes an absent secret from an unreadable keychain', async () => {
    await secretStorage.setSecret('token', 'value');
    await secretStorage.deleteSecret('token');
    expect(await secretStorage.getSecret('token')).toBeNull();

    secureStoreModule.getValueWithKeyAsync.mockRejectedValueOnce(new Error('keychain is locked'));
    await expect(secretStorage.getSecret('token')).rejects.toThrow('keychain is locked');
  });
});

describe('documentFiles', () => {
  async function importText(text, relativePath) {
    const temporaryFile = new File(Paths.cache, 'temporary');
    temporaryFile.write(text);
    await documentFiles.importFile(temporaryFile.uri, relativePath);
    return temporaryFile;
  }

  test('moves a file from the cache into new nested directories, and hashes it', async () => {
    const temporaryFile = await importText('abc', 'users/first/photos/a.jpg');

    expect(temporaryFile.exists).toBe(false);
    expect(documentFiles.getFileUri('users/first/photos/a.jpg')).toBe(
      `${Paths.document.uri}users/first/photos/a.jpg`,
    );
    expect(await documentFiles.hashFile('users/first/photos/a.jpg')).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  test('replaces an existing file', async () => {
    await importText('old', 'replaced/a.jpg');
    await importText('new', 'replaced/a.jpg');

    expect(await new File(documentFiles.getFileUri('replaced/a.jpg')).text()).toBe('new');
  });

  test('lists files without directories, and nothing for an absent directory', async () => {
    await importText('a', 'listed/a.jpg');
    await importText('b', 'listed/nested/b.jpg');

    expect(documentFiles.listFileNames('listed')).toEqual(['a.jpg']);
    expect(documentFiles.listFileNames('absent')).toEqual([]);
  });

  test('accepts a repeated deletion', async () => {
    await importText('a', 'deleted/a.jpg');
    expect(documentFiles.hasFile('deleted/a.jpg')).toBe(true);

    documentFiles.deleteFile('deleted/a.jpg');
    documentFiles.deleteFile('deleted/a.jpg');

    expect(documentFiles.hasFile('deleted/a.jpg')).toBe(false);
  });
});

test('does not report a full disk when iOS cannot read the free space', () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(null);

  expect(documentFiles.getFreeByteCount()).toBe(Infinity);
});
