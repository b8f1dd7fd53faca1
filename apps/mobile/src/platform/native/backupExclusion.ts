import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { convertUriToPath } from './fileUris';

/**
 * The documents directory holds the photos and MMKV's files, whose key never leaves the device.
 * On Android the manifest excludes it.
 */
export async function excludeDocumentsFromBackup(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await BlobUtil.ios.excludeFromBackupKey(convertUriToPath(Paths.document.uri));
}
