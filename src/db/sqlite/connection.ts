/** The part of a SQLite driver that the app uses. A call must settle before the next one starts. */
export interface SqlConnection {
    /** Runs statements that take no parameters, and ignores their rows. */
    runScript(sql: string): Promise<void>;
    /** Runs one statement that returns no rows. Resolves to the number of rows changed. */
    runStatement(sql: string, parameters?: string[]): Promise<number>;
    /** Resolves to the first column of the first row. */
    readValue(sql: string): Promise<unknown>;
    close(): Promise<void>;
}

/** expo-sqlite's own transaction helpers take no lock, and a failing ROLLBACK there hides the original error. */
export async function runInTransaction<Result>(connection: SqlConnection, operation: () => Promise<Result>): Promise<Result> {
    try {
        await connection.runStatement('BEGIN IMMEDIATE');
        const result = await operation();
        await connection.runStatement('COMMIT');
        return result;
    } catch (error) {
        // ROLLBACK fails when SQLite has already rolled back, as it does after SQLITE_FULL.
        await connection.runScript('ROLLBACK').catch(() => undefined);
        throw error;
    }
}
