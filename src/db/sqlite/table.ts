import type { Collection, SessionCollection, SingleRow } from '../database';
import type { SqlConnection } from './connection';

// Rows cross the native boundary as one JSON string, so any number of rows costs a single statement.

type ColumnKind = 'scalar' | 'boolean' | 'json';

/** A column has the name of its field. */
export interface TableDefinition<Row> {
    name: string;
    columns: Record<keyof Row, ColumnKind>;
    orderBy?: string;
}

function buildJsonField([column, kind]: [string, ColumnKind]): string {
    const expressions: Record<ColumnKind, string> = {
        scalar: column,
        boolean: `json(iif(${column}, 'true', 'false'))`,
        json: `json(${column})`,
    };
    return `'${column}', ${expressions[kind]}`;
}

/** Builds an UPDATE that takes `changes` as JSON in parameter 1. Column names come from the definition alone. */
function buildUpdate<Row>(table: TableDefinition<Row>, changes: Partial<Row>): string {
    const columns = Object.keys(table.columns).filter((column) => column in changes);
    return `UPDATE ${table.name} SET ${columns.map((column) => `${column} = ?1 ->> '${column}'`).join(', ')}`;
}

/** Builds an INSERT that takes a JSON array of rows in parameter 1. `computedColumns` maps a column to a SQL expression. */
export function buildInsert<Row>(table: TableDefinition<Row>, computedColumns: Record<string, string> = {}): string {
    const columns = Object.keys(table.columns);
    const values = columns.map((column) => computedColumns[column] ?? `value ->> '${column}'`);
    return `INSERT INTO ${table.name} (${columns.join(', ')}) SELECT ${values.join(', ')} FROM json_each(?1)`;
}

async function readRows<Row>(connection: SqlConnection, table: TableDefinition<Row>): Promise<Row[]> {
    const fields = Object.entries<ColumnKind>(table.columns).map(buildJsonField).join(', ');
    const orderedRows = `SELECT * FROM ${table.name} ORDER BY ${table.orderBy ?? 'rowid'}`;
    const json = await connection.readValue(`SELECT json_group_array(json_object(${fields})) AS json FROM (${orderedRows})`);
    return JSON.parse(String(json)) as Row[];
}

export function createCollection<Row>(connection: SqlConnection, table: TableDefinition<Row>): Collection<Row> {
    return {
        list: () => readRows(connection, table),
        async insert(rows) {
            await connection.runStatement(buildInsert(table), [JSON.stringify(rows)]);
        },
        async update(id, changes) {
            await connection.runStatement(`${buildUpdate(table, changes)} WHERE id = ?2`, [JSON.stringify(changes), id]);
        },
        async remove(id) {
            await connection.runStatement(`DELETE FROM ${table.name} WHERE id = ?1`, [id]);
        },
    };
}

export function createSessionCollection<Row>(connection: SqlConnection, table: TableDefinition<Row>): SessionCollection<Row> {
    return {
        ...createCollection(connection, table),
        async removeBySession(sessionId) {
            await connection.runStatement(`DELETE FROM ${table.name} WHERE sessionId = ?1`, [sessionId]);
        },
    };
}

export function createSingleRow<Row>(connection: SqlConnection, table: TableDefinition<Row>): SingleRow<Row> {
    return {
        async read() {
            const [row] = await readRows(connection, table);
            if (!row) throw new Error(`Table ${table.name} has 0 rows, expected 1`);
            return row;
        },
        async update(changes) {
            await connection.runStatement(buildUpdate(table, changes), [JSON.stringify(changes)]);
        },
    };
}
