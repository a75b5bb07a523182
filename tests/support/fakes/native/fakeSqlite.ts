interface SqlFile {
  exec(sql: string): void;
  all(sql: string, values: (string | number)[]): Record<string, unknown>[];
}

/** The native half of expo-sqlite, over whatever runs the statements. */
export function fakeSqlite(open: () => SqlFile) {
  class NativeStatement {
    sql = '';
    private rows: Record<string, unknown>[] = [];

    async runAsync({ file }: NativeDatabase, values: Record<string, string | number>) {
      this.rows = file.all(this.sql, Object.values(values));
      return { changes: 0, lastInsertRowId: 0, firstRowValues: Object.values(this.rows[0] ?? {}) };
    }
    getAllAsync = async () => this.rows.slice(1).map(Object.values);
    getColumnNamesAsync = async () => Object.keys(this.rows[0] ?? {});
    finalizeAsync = async () => undefined;
  }

  class NativeDatabase {
    readonly file = open();
    initAsync = async () => undefined;
    execAsync = async (sql: string) => this.file.exec(sql);
    prepareAsync = async (statement: NativeStatement, sql: string) => void (statement.sql = sql);
  }

  return { NativeDatabase, NativeStatement };
}
