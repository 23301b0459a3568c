import { readAppData } from '../../src/db/appData';
import { openSqliteDatabase } from '../../src/db/sqlite/sqliteDatabase';
import { recordPitch } from '../../src/state/charting/chartingThunks';
import { addPitcher } from '../../src/state/pitchers/pitcherThunks';
import { selectActiveOuting } from '../../src/state/sessions/sessionSelectors';
import { endSession, startSession } from '../../src/state/sessions/sessionThunks';
import { createAppStore } from '../../src/state/store';
import { createTestServices } from '../standIns/services';
import { buildPitcherDetails, buildSetup } from './builders';

/** The app without its screens: the real store and thunks, by default on the app's own SQL. */
export async function launchTestApp({ services = createTestServices(), database } = {}) {
    database ??= await openSqliteDatabase(services.connection);
    const { dispatch, getState } = await createAppStore(services, database);

    const app = {
        services,
        dispatch,
        getState,
        getActiveOuting: () => selectActiveOuting(getState()),
        readStoredData: () => database.runTransaction(readAppData),
        relaunch: () => launchTestApp({ services, database }),
        async addPitcher(overrides) {
            await dispatch(addPitcher(buildPitcherDetails(overrides)));
            return getState().pitchers.at(-1).id;
        },
        async startSession(pitcherId, overrides) {
            await dispatch(startSession(pitcherId, buildSetup(overrides)));
            return getState().appState.activeSessionId;
        },
        recordPitches: (zones) => Promise.all(zones.map((zone) => dispatch(recordPitch(zone)))),
        async chartSession(pitcherId, overrides, zones = [1]) {
            const sessionId = await app.startSession(pitcherId, overrides);
            await app.recordPitches(zones);
            await dispatch(endSession());
            return sessionId;
        },
    };
    return app;
}

/** An app with one pitcher and an active session. */
export async function launchChartingApp(setup, pitcherDetails) {
    const app = await launchTestApp();
    const pitcherId = await app.addPitcher(pitcherDetails);
    return { ...app, pitcherId, sessionId: await app.startSession(pitcherId, setup) };
}

/** Makes SQLite reject every write until the returned function is called. */
export function rejectWrites({ services }) {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    services.connection.driver.pragma('query_only = ON');
    return () => services.connection.driver.pragma('query_only = OFF');
}
