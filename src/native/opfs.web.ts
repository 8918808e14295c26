// The app's folder in the origin private file system, for page and worker.

const APP_FOLDER = 'cardstill';

// A handle stands for a path, so it stays right when its folder is removed or
// made again, by this thread or another.
const openFolders = new Map<string, FileSystemDirectoryHandle>();

/** The folder that holds `path`, and the name of `path` in it. */
export async function locate(
  path: string,
  options?: FileSystemGetDirectoryOptions,
): Promise<{folder: FileSystemDirectoryHandle; name: string}> {
  if (path === '') {
    return {folder: await navigator.storage.getDirectory(), name: APP_FOLDER};
  }
  const slash = path.lastIndexOf('/');
  const parent = path.slice(0, Math.max(slash, 0));
  return {
    folder: await openFolder(parent, options),
    name: path.slice(slash + 1),
  };
}

export async function openFolder(
  path: string,
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> {
  const known = openFolders.get(path);
  if (known && !options?.create) {
    return known;
  }
  const {folder, name} = await locate(path, options);
  const opened = await folder.getDirectoryHandle(name, options);
  openFolders.set(path, opened);
  return opened;
}

export async function openFile(
  path: string,
  options?: FileSystemGetFileOptions,
): Promise<FileSystemFileHandle> {
  const {folder, name} = await locate(path);
  return folder.getFileHandle(name, options);
}

/** Rejects with `NotFoundError` when there is no such file. */
export async function readFile(path: string): Promise<File> {
  return (await openFile(path)).getFile();
}

/** The file's folder must exist. */
export async function writeFile(
  path: string,
  data: string | Blob | Uint8Array | ArrayBuffer,
): Promise<void> {
  const file = await openFile(path, {create: true});
  const stream = await file.createWritable();
  // Libraries type their bytes as possibly shared memory, which none uses.
  await stream.write(data as FileSystemWriteChunkType);
  await stream.close();
}
