import { existsSync, renameSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** Like expo-file-system's, it takes only a URL, and never renames onto another file. */
export class File {
  private readonly path: string;

  constructor(url: string, ...names: string[]) {
    this.path = join(fileURLToPath(url), ...names);
  }

  get exists() {
    return existsSync(this.path);
  }

  delete() {
    rmSync(this.path);
  }

  rename(newName: string) {
    const target = join(dirname(this.path), newName);
    if (existsSync(target)) throw new Error(`${newName} already exists`);
    renameSync(this.path, target);
  }
}
