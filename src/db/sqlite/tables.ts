import type { Tables } from '../database';
import type { SqlConnection } from './connection';
import { buildInsert, createCollection, createSessionCollection, createSingleRow } from './table';
import { APP_STATE, EVENTS, PITCHERS, PITCHES, PLANS, SESSIONS, SETTINGS, WORKLOAD } from './tableDefinitions';

const ACTIVE_SESSION_ID = `(SELECT id FROM sessions WHERE status = 'active')`;
const LAST_SEQ = `(SELECT coalesce(max(seq), 0) FROM pitches WHERE sessionId = ${ACTIVE_SESSION_ID})`;
const APPEND_PITCH = `${buildInsert(PITCHES, { seq: `${LAST_SEQ} + 1` })} WHERE value ->> 'sessionId' = ${ACTIVE_SESSION_ID}`;
const REMOVE_LAST_PITCH = `DELETE FROM pitches WHERE sessionId = ?1 AND sessionId = ${ACTIVE_SESSION_ID} AND seq = ${LAST_SEQ}`;

/** Every method is exactly one statement, which makes it atomic outside a transaction too. */
export function createTables(connection: SqlConnection): Tables {
    return {
        pitchers: createCollection(connection, PITCHERS),
        sessions: createCollection(connection, SESSIONS),
        pitches: {
            ...createSessionCollection(connection, PITCHES),
            async append(pitch) {
                const rowCount = await connection.runStatement(APPEND_PITCH, [JSON.stringify([pitch])]);
                if (rowCount === 0) throw new Error(`Cannot append a pitch: sessionId ${pitch.sessionId} is not active`);
            },
            async removeLast(sessionId) {
                await connection.runStatement(REMOVE_LAST_PITCH, [sessionId]);
            },
        },
        events: createSessionCollection(connection, EVENTS),
        workload: createCollection(connection, WORKLOAD),
        plans: createCollection(connection, PLANS),
        settings: createSingleRow(connection, SETTINGS),
        appState: createSingleRow(connection, APP_STATE),
        replacedData: {
            exists: async () => (await connection.readValue('SELECT count(*) FROM replacedData')) === 1,
            async read() {
                const backupText = await connection.readValue('SELECT backup FROM replacedData');
                if (typeof backupText !== 'string') throw new Error('Table replacedData has 0 rows, expected 1');
                return backupText;
            },
            async write(backupText) {
                await connection.runStatement('REPLACE INTO replacedData (id, backup) VALUES (1, ?1)', [backupText]);
            },
        },
    };
}
