import Sqlite from 'better-sqlite3';

/** The app's `SqlConnection` on a real SQLite. `driver` is exposed for assertions that bypass the app. */
export function openNodeConnection(filePath = ':memory:') {
    const driver = new Sqlite(filePath);
    // better-sqlite3 enables this by default. expo-sqlite does not, so the app must.
    driver.pragma('foreign_keys = OFF');
    const toNumberedParameters = (parameters) => Object.fromEntries(parameters.map((value, index) => [index + 1, value]));

    return {
        driver,
        runScript: async (sql) => void driver.exec(sql),
        runStatement: async (sql, parameters = []) => driver.prepare(sql).run(toNumberedParameters(parameters)).changes,
        readValue: async (sql) => driver.prepare(sql).pluck().get(),
        close: async () => void driver.close(),
    };
}
