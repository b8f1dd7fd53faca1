import { File } from 'expo-file-system';

/** react-native-blob-util takes decoded paths, where Expo's modules give `file:` URIs. */
export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export function deleteFileIfPresent(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
