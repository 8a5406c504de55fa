import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Leaves an identical file untouched, so that a running bundler sees no change. */
export function writeFileIfChanged(filePath: string, contents: string | Uint8Array): void {
  const bytes = typeof contents === 'string' ? Buffer.from(contents) : contents;
  if (existsSync(filePath) && readFileSync(filePath).equals(bytes)) return;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, bytes);
}

/** Makes `directory` hold exactly `filesByName`. */
export function writeDirectory(directory: string, filesByName: Record<string, string | Uint8Array>): void {
  mkdirSync(directory, { recursive: true });
  for (const [name, contents] of Object.entries(filesByName)) writeFileIfChanged(path.join(directory, name), contents);
  for (const name of readdirSync(directory)) {
    if (!(name in filesByName)) rmSync(path.join(directory, name), { recursive: true });
  }
}
