import { basename, dirname } from 'node:path/posix';

import { phoneDisk } from './phone-disk';

// Assigned as one object, since an ES export cannot be a getter that follows `moveContainer`.
module.exports = {
  get DocumentDirectoryPath() {
    return `${phoneDisk.containerPath}/Documents`;
  },
  async mkdir(path: string, options: { NSURLIsExcludedFromBackupKey?: boolean } = {}) {
    phoneDisk.directories.add(path);
    if (options.NSURLIsExcludedFromBackupKey) phoneDisk.directoriesExcludedFromBackup.add(path);
  },
  async readdir(directory: string) {
    if (!phoneDisk.directories.has(directory)) throw new Error(`ENOENT: ${directory}`);
    const paths = phoneDisk.files.getPaths().filter((path) => dirname(path) === directory);
    return paths.map((path) => basename(path));
  },
};
