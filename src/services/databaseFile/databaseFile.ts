import type { SqlConnection } from '../../db/sqlite/connection';

export interface DatabaseFile {
    open(): Promise<SqlConnection>;
    /** Keeps the closed file under another name, so that the next `open` creates an empty one. */
    setAside(): Promise<void>;
}
