/** The files of one folder, by name. */
interface Folder {
  has(name: string): boolean;
  remove(name: string): void;
  rename(name: string, newName: string): void;
}

/** Gives a closed database and its journal the suffix `.damaged`, in place of an earlier such pair. */
export function setFilesAside(folder: Folder, name: string): void {
  if (!folder.has(name)) return;
  const aside = `${name}.damaged`;
  for (const old of [`${aside}-journal`, aside]) if (folder.has(old)) folder.remove(old);
  // The database goes first: SQLite discards a journal that a kill leaves alone, but would trust
  // a half-written database that had lost its journal.
  folder.rename(name, aside);
  if (folder.has(`${name}-journal`)) folder.rename(`${name}-journal`, `${aside}-journal`);
}
