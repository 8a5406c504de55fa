// Node versions of the native libraries, with the behavior that their sources show. They verify how the device
// adapters handle that behavior, not the libraries themselves.
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import sqlite from 'node-sqlite3-wasm';
import { vi } from 'vitest';
import { listStoredFiles } from '../support/storageInspection';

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
  get size() {
    if (!this.exists) return null;
    return listStoredFiles(this.path).reduce((sum, file) => sum + fs.statSync(path.join(this.path, file)).size, 0);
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
const readArchive = (source) => fs.readFileSync(stripScheme(source));

export async function listContents(source) {
  const entries = [];
  unzipSync(readArchive(source), {
    filter({ name, size, originalSize }) {
      entries.push({ path: name, size: originalSize, compressedSize: size });
      return false;
    },
  });
  return entries;
}

/** Ignores the declared sizes, as zip4j and minizip do. */
export const unzip = vi.fn(async (source, target, { entries }) => {
  const stream = new Unzip((entry) => {
    if (entries && !entries.includes(entry.name)) return;
    const outputPath = path.join(stripScheme(target), entry.name);
    fs.mkdirSync(path.dirname(outputPath), { recursive: true });
    entry.ondata = (_, chunk) => fs.appendFileSync(outputPath, chunk);
    entry.start();
  });
  stream.register(UnzipInflate);
  stream.push(readArchive(source), true);
});

export const cancel = vi.fn();

/** expo-sqlite's interface on real SQLite. */
export async function openDatabaseAsync(fileName) {
  const connection = new sqlite.Database(new File(Paths.document, fileName).path);
  return {
    execAsync: async (sql) => connection.exec(sql),
    runAsync: async (sql, parameters) => connection.run(sql, parameters),
    getAllAsync: async (sql, parameters) => connection.all(sql, parameters),
    closeAsync: async () => connection.close(),
  };
}

// expo-crypto mirrors the Web Crypto API.
export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };
export const digest = (algorithm, bytes) => crypto.subtle.digest(algorithm, bytes);
export const getRandomValues = (bytes) => crypto.getRandomValues(bytes);
