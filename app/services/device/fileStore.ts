import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from '@/types/services';

/** A file that is still being written. */
const PARTIAL_SUFFIX = '.partial';
/** A complete file that is about to replace the one without the suffix. */
const REPLACEMENT_SUFFIX = '.replacement';

/** expo-file-system overwrites by deleting and then renaming; this completes a replacement cut off between. */
function resolveFile(path: string): File {
  const file = new File(Paths.document, path);
  if (!file.exists) {
    const replacement = new File(Paths.document, path + REPLACEMENT_SUFFIX);
    if (replacement.exists) replacement.moveSync(file);
  }
  return file;
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Keeps the files in the app's document directory, which the system never evicts. */
export const fileStore: FileStore = {
  async readText(path) {
    const file = resolveFile(path);
    return file.exists ? file.text() : null;
  },
  async readBytes(path, range) {
    const file = resolveFile(path);
    if (range === undefined) return file.bytes();
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = range.offset;
      return handle.readBytes(range.length);
    } finally {
      handle.close();
    }
  },
  async write(path, content) {
    const partial = new File(Paths.document, path + PARTIAL_SUFFIX);
    createParentDirectory(partial);
    try {
      partial.write(content);
    } catch (error) {
      deleteIfPresent(partial);
      throw error;
    }
    const file = resolveFile(path);
    const replacement = new File(Paths.document, path + REPLACEMENT_SUFFIX);
    partial.moveSync(replacement, { overwrite: true });
    replacement.moveSync(file, { overwrite: true });
  },
  async append(path, text) {
    const file = resolveFile(path);
    if (!file.exists) file.create({ intermediates: true });
    // On iOS, `File.write` with `append` crashes the app on a full disk; a handle throws.
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(new TextEncoder().encode(text));
    } finally {
      handle.close();
    }
  },
  async move(sourcePath, destinationPath) {
    const destination = new File(Paths.document, destinationPath);
    createParentDirectory(destination);
    resolveFile(sourcePath).moveSync(destination, { overwrite: true });
  },
  async remove(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) {
      directory.delete();
      return;
    }
    for (const suffix of [PARTIAL_SUFFIX, REPLACEMENT_SUFFIX, '']) {
      deleteIfPresent(new File(Paths.document, path + suffix));
    }
  },
  async getSize(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) return directory.size;
    const file = resolveFile(path);
    return file.exists ? file.size : null;
  },
  getFreeBytes: async () => Paths.availableDiskSpace,
  getUri: async (path) => resolveFile(path).uri,
};
