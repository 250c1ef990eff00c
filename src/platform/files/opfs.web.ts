/** Path lookups in the origin private file system, for the page and for its writer worker. */

export async function getDirectoryHandle(
  directory: string,
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(directory, options);
}

export async function getFileHandle(
  path: string,
  options?: FileSystemGetFileOptions,
): Promise<FileSystemFileHandle> {
  const [directory, name] = path.split('/');
  return (await getDirectoryHandle(directory, options)).getFileHandle(name, options);
}

export async function removeFile(path: string): Promise<void> {
  const [directory, name] = path.split('/');
  await (await getDirectoryHandle(directory)).removeEntry(name);
}
