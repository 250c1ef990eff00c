import { createMemoryDisk } from '../stand-ins/memory-disk';

function createPhoneDisk() {
  return {
    /** Keyed by absolute path. */
    files: createMemoryDisk(),
    directories: new Set<string>(),
    directoriesExcludedFromBackup: new Set<string>(),
    containerPath: '/containers/A',
    openHandleCount: 0,
    canCreateFiles: true,
  };
}

/** The state that the fakes of expo-file-system and react-native-fs share. */
export const phoneDisk = createPhoneDisk();

export function resetPhoneDisk() {
  Object.assign(phoneDisk, createPhoneDisk());
}

/** Moves the app's container, as iOS does at an update. */
export function moveContainer(containerPath: string) {
  const relocate = (path: string) => path.replace(phoneDisk.containerPath, containerPath);
  for (const path of phoneDisk.files.getPaths()) phoneDisk.files.move(path, relocate(path));
  phoneDisk.directories = new Set([...phoneDisk.directories].map(relocate));
  phoneDisk.containerPath = containerPath;
}
