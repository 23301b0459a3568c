import type { SqlConnection } from '../../db/sqlite/connection';

export interface DatabaseFile {
    open(): Promise<SqlConnection>;
}
