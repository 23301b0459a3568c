/** Wraps a connection so that `failAt(n)` makes the statement after the next n fail instead of running. */
export function createFailingConnection(connection) {
    let remainingCount = Infinity;
    const wrapMethod = (method) => async (sql, parameters) => {
        if (remainingCount-- !== 0) return connection[method](sql, parameters);
        wrapper.failedSql = sql;
        throw new Error(`Simulated failure of: ${sql}`);
    };
    const wrapper = {
        ...connection,
        failedSql: null,
        failAt(statementIndex) {
            remainingCount = statementIndex;
            wrapper.failedSql = null;
        },
        runScript: wrapMethod('runScript'),
        runStatement: wrapMethod('runStatement'),
        readValue: wrapMethod('readValue'),
    };
    return wrapper;
}
