import { DatabaseSync, type SQLInputValue } from 'node:sqlite';
import { DATABASE_SETTINGS } from '../../src/services/database/Database';

interface SqlStatement {
  sql: string;
  params?: SQLInputValue[];
}

/** Node's counterpart of the phone's SQLite. */
export function openSqlFile(path: string) {
  const database = new DatabaseSync(path);
  database.exec(DATABASE_SETTINGS);
  return {
    /** Runs the statements in one transaction, and gives the rows of each. */
    run(statements: SqlStatement[]) {
      database.exec('BEGIN');
      try {
        const rows = statements.map(({ sql, params = [] }) => database.prepare(sql).all(...params));
        database.exec('COMMIT');
        return rows;
      } finally {
        if (database.isTransaction) database.exec('ROLLBACK');
      }
    },
    close: () => database.close(),
  };
}
