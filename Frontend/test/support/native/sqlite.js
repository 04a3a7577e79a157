import fs from 'node:fs';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { bindings } from '../../../../dev/node/database.js';
import { isIos, phone } from '../phone.js';

const openPaths = new Set();

// Android binds a whole number as an integer, and iOS binds every number as a float.
const bound = (value) => (!isIos && Number.isInteger(value) ? BigInt(value) : value);

class NativeDatabase {
  constructor(path) {
    this.path = path;
  }
  async initAsync() {
    this.sqlite = new Sqlite(this.path);
    this.sqlite.pragma('foreign_keys = OFF');
    openPaths.add(this.path);
  }
  async execAsync(sql) {
    this.sqlite.exec(sql);
  }
  async prepareAsync(statement, sql) {
    statement.prepared = this.sqlite.prepare(sql);
  }
  async closeAsync() {
    this.sqlite.close();
    openPaths.delete(this.path);
  }
}

class NativeStatement {
  rows = [];
  async runAsync(_database, params) {
    const values = bindings(this.prepared.source, Object.values(params).map(bound));
    if (!this.prepared.reader) return { ...this.prepared.run(values), firstRowValues: [] };
    this.rows = [...this.prepared.raw().all(values)];
    return { changes: this.rows.length, firstRowValues: this.rows.shift() ?? [] };
  }
  async getAllAsync() {
    return this.rows.splice(0);
  }
  async getColumnNamesAsync() {
    return this.prepared.reader ? this.prepared.columns().map(({ name }) => name) : [];
  }
  async finalizeAsync() {
    this.prepared = null;
  }
}

export const ExpoSQLite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: join(phone.documents, 'SQLite'),
  ensureDatabasePathExistsAsync: async (path) => fs.mkdirSync(dirname(path), { recursive: true }),
  async deleteDatabaseAsync(path) {
    if (openPaths.has(path)) throw new Error(`Database '${path}' is currently open`);
    if (!fs.existsSync(path)) throw new Error(`Database '${path}' not found`);
    fs.rmSync(path);
  },
};
