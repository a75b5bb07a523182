import { existsSync, renameSync, rmSync } from 'node:fs';
import { DatabaseSync, type SQLInputValue } from 'node:sqlite';
import { DATABASE_SETTINGS } from '../../src/services/database/Database';
import { setFilesAside } from '../../src/services/database/setFilesAside';

interface SqlStatement {
  sql: string;
  params?: SQLInputValue[];
}

/** Node's counterpart of the phone's SQLite. Like it, this touches the file only on a `run`. */
export function openSqlFile(path: string) {
  const database = new DatabaseSync(path, { open: false });

  function connect() {
    database.open();
    try {
      database.exec(DATABASE_SETTINGS);
    } catch (error) {
      database.close();
      throw error;
    }
  }

  function close() {
    if (database.isOpen) database.close();
  }

  return {
    /** Runs the statements in one transaction, and gives the rows of each. */
    run(statements: SqlStatement[]) {
      if (!database.isOpen) connect();
      database.exec('BEGIN');
      try {
        const rows = statements.map(({ sql, params = [] }) => database.prepare(sql).all(...params));
        database.exec('COMMIT');
        return rows;
      } finally {
        if (database.isTransaction) database.exec('ROLLBACK');
      }
    },
    setAside() {
      close();
      setFilesAside({ has: existsSync, remove: rmSync, rename: renameSync }, path);
    },
    close,
  };
}
