export interface Statement {
  sql: string;
  params: (string | number)[];
}

/**
 * One SQLite connection, which `run` opens with `DATABASE_SETTINGS`. Its caller makes one call at
 * a time.
 */
export interface Database {
  /** Runs the statements in one transaction, on disk when it resolves, and gives the rows of each. */
  run(statements: Statement[]): Promise<unknown[][]>;
  /** Keeps the file under another name, even if it cannot be opened. The next `run` starts empty. */
  setAside(): Promise<void>;
}

/** Commits survive a power cut. Deleted rows are overwritten, and no write-ahead log keeps a copy. */
export const DATABASE_SETTINGS = `
  PRAGMA journal_mode = DELETE;
  PRAGMA synchronous = EXTRA;
  PRAGMA fullfsync = ON;
  PRAGMA secure_delete = ON;`;
