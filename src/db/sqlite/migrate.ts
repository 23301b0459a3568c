import { runInTransaction, type SqlConnection } from './connection';
import { MIGRATIONS } from './migrations';

export async function migrateSchema(connection: SqlConnection): Promise<void> {
    const storedVersion = Number(await connection.readValue('PRAGMA user_version'));
    for (const [index, statements] of MIGRATIONS.entries()) {
        if (index < storedVersion) continue;
        await runInTransaction(connection, async () => {
            for (const statement of statements) await connection.runScript(statement);
            await connection.runScript(`PRAGMA user_version = ${index + 1}`);
        });
    }
}
