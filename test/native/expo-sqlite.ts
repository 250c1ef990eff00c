import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

const sqlJs = initSqlJs();

/** A real SQLite database, in memory, for each path that was opened. */
export const sqliteFiles = new Map();

class NativeStatement {
  statement;

  async runAsync(_database: unknown, paramsByIndex: Record<string, string>) {
    this.statement.bind(Object.values(paramsByIndex));
    return { firstRowValues: this.statement.step() ? this.statement.get() : [] };
  }

  async stepAsync() {
    return this.statement.step() ? this.statement.get() : null;
  }

  async getAllAsync() {
    const rows = [];
    while (this.statement.step()) rows.push(this.statement.get());
    return rows;
  }

  async getColumnNamesAsync() {
    return this.statement.getColumnNames();
  }

  async finalizeAsync() {
    this.statement.free();
  }
}

class NativeDatabase {
  constructor(readonly path: string) {}

  async initAsync() {
    const { Database } = await sqlJs;
    if (!sqliteFiles.has(this.path)) sqliteFiles.set(this.path, new Database());
  }

  async execAsync(source: string) {
    sqliteFiles.get(this.path).run(source);
  }

  async prepareAsync(nativeStatement: NativeStatement, source: string) {
    nativeStatement.statement = sqliteFiles.get(this.path).prepare(source);
  }
}

/** The native module under expo-sqlite's own JavaScript. */
export const ExpoSQLite = {
  NativeDatabase,
  NativeStatement,
  ensureDatabasePathExistsAsync: async () => {},
};
