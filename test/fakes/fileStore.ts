import type { FileStore } from '@/types/services';

export interface FakeFileStore extends FileStore {
  files: Map<string, Uint8Array>;
  /** A write larger than this rejects, as on a full disk. */
  freeBytes: number;
}

export function createFakeFileStore(): FakeFileStore {
  const files = new Map<string, Uint8Array>();

  const listPathsUnder = (path: string) =>
    [...files.keys()].filter((key) => path === '' || key === path || key.startsWith(`${path}/`));

  function readFile(path: string) {
    const bytes = files.get(path);
    if (bytes === undefined) throw new Error(`File "${path}" does not exist`);
    return bytes;
  }

  function writeFile(path: string, content: string | Uint8Array) {
    const bytes = new Uint8Array(typeof content === 'string' ? Buffer.from(content) : content);
    if (bytes.length > store.freeBytes) throw new Error(`No space left on device for "${path}"`);
    files.set(path, bytes);
  }

  const decodeFile = (path: string) => (files.has(path) ? Buffer.from(readFile(path)).toString() : null);

  const store: FakeFileStore = {
    files,
    freeBytes: 8e9,
    readText: async (path) => decodeFile(path),
    readBytes: async (path, range) =>
      readFile(path).slice(range?.offset, range && range.offset + range.length),
    write: async (path, content) => writeFile(path, content),
    append: async (path, text) => writeFile(path, (decodeFile(path) ?? '') + text),
    async move(sourcePath, destinationPath) {
      const bytes = readFile(sourcePath);
      files.delete(sourcePath);
      files.set(destinationPath, bytes);
    },
    remove: async (path) => listPathsUnder(path).forEach((key) => files.delete(key)),
    async getSize(path) {
      const paths = listPathsUnder(path);
      return paths.length === 0 ? null : paths.reduce((total, key) => total + readFile(key).length, 0);
    },
    getFreeBytes: async () => store.freeBytes,
    getUri: async (path) => `file:///documents/${path}`,
  };
  return store;
}
