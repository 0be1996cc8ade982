/** expo-sqlite's native half, on real SQLite compiled to WebAssembly. */
export const databases = new Map();

class NativeDatabase {
  constructor(path) {
    if (!databases.has(path)) databases.set(path, new fromNode.sqlite.Database());
    this.sqlite = databases.get(path);
  }
  initAsync = async () => undefined;
  execAsync = async (source) => void this.sqlite.exec(source);
  prepareAsync = async (statement, source) => void (statement.prepared = this.sqlite.prepare(source));
}

class NativeStatement {
  // Blobs come back as ArrayBuffers.
  #step = () =>
    this.prepared.step()
      ? this.prepared.get().map((cell) => (ArrayBuffer.isView(cell) ? new Uint8Array(cell).buffer : cell))
      : null;

  async runAsync(database, values, blobs) {
    this.prepared.bind(Object.assign([], values, blobs));
    return { firstRowValues: this.#step() ?? [], changes: database.sqlite.getRowsModified() };
  }
  async getAllAsync() {
    const rows = [];
    for (let row = this.#step(); row; row = this.#step()) rows.push(row);
    return rows;
  }
  // Stepping a finished statement runs it again, in SQLite as here.
  stepAsync = async () => this.#step();
  getColumnNamesAsync = async () => this.prepared.getColumnNames();
  finalizeAsync = async () => void this.prepared.free();
}

export const ExpoSQLite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/databases',
  ensureDatabasePathExistsAsync: async () => undefined,
};
