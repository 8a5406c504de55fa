// Node versions of the native libraries, with the behavior that their sources show. They verify how the device
// adapters handle that behavior, not the libraries themselves.
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { unzipSync } from 'fflate';

const joinUris = (...parts) => parts.map((part) => (part.uri ?? part).replace(/\/$/, '')).join('/');

export const Paths = { document: { uri: '' }, cache: { uri: '' }, availableDiskSpace: 2 ** 40, join: joinUris };

class FileSystemEntry {
  constructor(...parts) {
    this.uri = joinUris(...parts);
    this.path = fileURLToPath(this.uri);
    this.name = path.basename(this.path);
  }
}

export class Directory extends FileSystemEntry {
  get exists() {
    return fs.existsSync(this.path);
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('Directory already exists');
    fs.mkdirSync(this.path, { recursive: intermediates });
  }
  createFile(name) {
    const file = new File(this, encodeURIComponent(name));
    fs.writeFileSync(file.path, '', { flag: 'wx' });
    return file;
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new FileSystemEntry(this, name));
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends FileSystemEntry {
  /** Streams into the destination, as Android does, so a failure leaves a partial file. */
  static createDownloadTask(url, destination, { signal, onProgress }) {
    async function downloadAsync() {
      const response = await fetch(url, { signal });
      if (!response.ok) throw new Error(`HTTP ${response.status}`);
      for await (const chunk of response.body) {
        fs.appendFileSync(destination.path, chunk);
        onProgress({ bytesWritten: fs.statSync(destination.path).size, totalBytes: -1 });
      }
      return destination;
    }
    return { downloadAsync, release() {} };
  }
  get size() {
    return fs.statSync(this.path).size;
  }
  write(text) {
    fs.writeFileSync(this.path, text);
  }
  delete() {
    fs.rmSync(this.path);
  }
  async move(destination) {
    fs.renameSync(this.path, destination.path);
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }
  async copy(destination) {
    fs.copyFileSync(this.path, destination.path, fs.constants.COPYFILE_EXCL);
  }
}

/** react-native-zip-archive strips the scheme and decodes nothing. */
const stripScheme = (location) => location.replace('file://', '');
const readArchive = (source) => Object.entries(unzipSync(fs.readFileSync(stripScheme(source))));

export async function listContents(source) {
  return readArchive(source).map(([entryPath, bytes]) => ({ path: entryPath, size: bytes.length }));
}

export async function unzip(source, target, { entries }) {
  for (const [entryPath, bytes] of readArchive(source).filter(([name]) => entries?.includes(name) ?? true)) {
    const outputPath = path.join(stripScheme(target), entryPath);
    fs.mkdirSync(path.dirname(outputPath), { recursive: true });
    fs.writeFileSync(outputPath, bytes);
  }
}
