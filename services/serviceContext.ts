import type { Adapters } from '../types/adapters';
import type { ChangeEvents } from '../types/services';
import type { Database } from './database/database';

/** The dependencies that every service shares. */
export interface ServiceContext {
  adapters: Adapters;
  database: Database;
  events: ChangeEvents;
}
