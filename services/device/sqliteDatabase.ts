import { openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseAdapter, SqlValue } from '../../types/adapters';

export const sqliteDatabase: DatabaseAdapter = {
  async openConnection() {
    const connection = await openDatabaseAsync('tentlight.db');
    return {
      execute: (sql) => connection.execAsync(sql),
      run: async (sql, parameters = []) => (await connection.runAsync(sql, parameters)).changes,
      query: <Row>(sql: string, parameters: SqlValue[] = []) => connection.getAllAsync<Row>(sql, parameters),
      close: () => connection.closeAsync(),
    };
  },
};
