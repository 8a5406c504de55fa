import { Directory, File, Paths } from 'expo-file-system';
import type { FileAdapter } from '../../types/adapters';

export function resolveFile(path: string): File {
  return new File(Paths.document, path);
}

export function resolveDirectory(path: string): Directory {
  return new Directory(Paths.document, path);
}

export const deviceFiles: FileAdapter = {
  getUri: (path) => Paths.join(Paths.document, path),
  readBytes: async (path) => resolveFile(path).bytes(),
  readText: async (path) => resolveFile(path).text(),
  createDirectory: async (path) => resolveDirectory(path).create({ intermediates: true, idempotent: true }),
  async listDirectory(path) {
    const directory = resolveDirectory(path);
    return directory.exists ? directory.list().map((child) => child.name) : [];
  },
  async deleteDirectory(path) {
    const directory = resolveDirectory(path);
    if (directory.exists) directory.delete();
  },
  getFreeBytes: async () => Paths.availableDiskSpace,
};
