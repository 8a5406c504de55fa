import type { DatabaseAdapter, DatabaseConnection, SqlExecutor, SqlValue } from '../../types/adapters';
import type { ChangeEvents, ChangeTopic } from '../../types/services';
import { ServiceError } from '../serviceError';
import { createTaskQueue } from '../taskQueue';
import { MIGRATIONS } from './migrations';

export type SqlReader = Pick<SqlExecutor, 'query'>;

export interface Transaction extends SqlExecutor {
  /** Emits `topics` after the commit. */
  emitOnCommit(...topics: ChangeTopic[]): void;
}

/**
 * One connection behind one queue, so transactions never overlap and a query never sees uncommitted rows.
 * Code inside `runTransaction` must use its `transaction`: a call on the `Database` would deadlock.
 */
export interface Database extends SqlReader {
  runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Rebuilds the file, which drops any remnant of deleted rows from the unused parts of its pages. */
  vacuum(): Promise<void>;
  close(): Promise<void>;
}

async function runAtomically<Result>(connection: SqlExecutor, operation: () => Promise<Result>): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or an I/O error SQLite has rolled back already, and ROLLBACK itself fails.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function applyMigrations(connection: SqlExecutor, migrations: readonly string[]): Promise<void> {
  const [{ user_version: storedVersion }] = await connection.query<{ user_version: number }>('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new ServiceError('databaseTooNew', `Schema version ${storedVersion} is above ${migrations.length}`);
  }
  for (let version = storedVersion + 1; version <= migrations.length; version++) {
    await runAtomically(connection, async () => {
      await connection.execute(migrations[version - 1]);
      await connection.execute(`PRAGMA user_version = ${version}`);
    });
  }
}

async function openMigratedConnection(
  adapter: DatabaseAdapter,
  migrations: readonly string[],
): Promise<DatabaseConnection> {
  let connection: DatabaseConnection | undefined;
  try {
    connection = await adapter.openConnection();
    // The default rollback journal is kept: a write-ahead log would retain copies of deleted names.
    await connection.execute('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    await applyMigrations(connection, migrations);
    return connection;
  } catch (error) {
    await connection?.close().catch(() => undefined);
    if (error instanceof ServiceError) throw error;
    throw new ServiceError('databaseUnavailable', `Opening the database failed: ${String(error)}`, { cause: error });
  }
}

export async function openDatabase(
  adapter: DatabaseAdapter,
  events: ChangeEvents,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  const connection = await openMigratedConnection(adapter, migrations);
  const enqueue = createTaskQueue();
  return {
    query: <Row>(sql: string, parameters?: SqlValue[]) => enqueue(() => connection.query<Row>(sql, parameters)),
    async runTransaction(operation) {
      const changedTopics: ChangeTopic[] = [];
      const { execute, run, query } = connection;
      const transaction: Transaction = {
        execute,
        run,
        query,
        emitOnCommit: (...topics) => changedTopics.push(...topics),
      };
      const result = await enqueue(() => runAtomically(connection, () => operation(transaction)));
      events.emit(...changedTopics);
      return result;
    },
    vacuum: () => enqueue(() => connection.execute('VACUUM')),
    close: () => enqueue(connection.close),
  };
}
