import {
  existsSync,
  mkdirSync,
  readdirSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

/** A test sets these. */
export const Paths = { cache: '' };

/** Like expo-file-system's, it takes only a URL, and never renames onto another file. */
export class Directory {
  protected readonly path: string;

  constructor(parent: string | Directory, ...names: string[]) {
    this.path = join(typeof parent === 'string' ? fileURLToPath(parent) : parent.path, ...names);
  }

  get uri() {
    return pathToFileURL(this.path).href;
  }

  get name() {
    return basename(this.path);
  }

  list() {
    return readdirSync(this.path).map((name) => new Directory(this, name));
  }

  get exists() {
    return existsSync(this.path);
  }

  delete() {
    rmSync(this.path, { recursive: true });
  }

  rename(newName: string) {
    const target = join(dirname(this.path), newName);
    if (existsSync(target)) throw new Error(`${newName} already exists`);
    renameSync(this.path, target);
  }
}

export class File extends Directory {
  get size() {
    return statSync(this.path).size;
  }

  create({ intermediates = false }) {
    if (intermediates) mkdirSync(dirname(this.path), { recursive: true });
    writeFileSync(this.path, '', { flag: 'wx' });
  }

  bytes = () => readFile(this.path);
  write = (bytes: Uint8Array) => writeFile(this.path, bytes);
}
