import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';

export const APP_DIRECTORY_NAME = 'practice';

/**
 * Creates the directory that holds the database and every file, excludes it from iCloud's backup,
 * and returns its absolute path. Never store that path: iOS moves the container at an update.
 */
export async function prepareAppDirectory(): Promise<string> {
  const path = `${DocumentDirectoryPath}/${APP_DIRECTORY_NAME}`;
  await mkdir(path, { NSURLIsExcludedFromBackupKey: true });
  return path;
}
