import type { DatabaseAdapter } from '../../types/adapters';

export interface ReadFault {
  table: string;
  /** `pending` never settles, which shows loading states. `rejected` shows error states. */
  outcome: 'pending' | 'rejected';
}

/** Wraps `database` so that every query that selects from `table` has the given outcome. */
export function injectReadFault(database: DatabaseAdapter, { table, outcome }: ReadFault): DatabaseAdapter {
  const tablePattern = new RegExp(`(FROM|JOIN) ${table}\\b`);
  return {
    async openConnection() {
      const connection = await database.openConnection();
      return {
        ...connection,
        query(sql, parameters) {
          if (!tablePattern.test(sql)) return connection.query(sql, parameters);
          if (outcome === 'pending') return new Promise(() => {});
          return Promise.reject(new Error(`Injected read fault on table ${table}`));
        },
      };
    },
  };
}
