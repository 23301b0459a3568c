import { combineReducers, configureStore, type ThunkAction, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';
import { readAppData } from '../db/appData';
import type { Database } from '../db/database';
import { createSerialQueue, type Enqueue } from '../db/serialQueue';
import type { Services } from '../services/services';
import { appStateSlice } from './appState/appStateSlice';
import { backupSlice, replacedDataFound } from './backup/backupSlice';
import { chartingSlice } from './charting/chartingSlice';
import { eventsSlice } from './events/eventsSlice';
import { appDataLoaded } from './loadActions';
import { pitchersSlice } from './pitchers/pitchersSlice';
import { pitchesSlice } from './pitches/pitchesSlice';
import { plansSlice } from './plans/plansSlice';
import { reviewSlice } from './review/reviewSlice';
import { sessionsSlice } from './sessions/sessionsSlice';
import { settingsSlice } from './settings/settingsSlice';
import { toastSlice } from './toast/toastSlice';
import { workloadSlice } from './workload/workloadSlice';

const rootReducer = combineReducers({
    appState: appStateSlice.reducer,
    backup: backupSlice.reducer,
    charting: chartingSlice.reducer,
    events: eventsSlice.reducer,
    pitchers: pitchersSlice.reducer,
    pitches: pitchesSlice.reducer,
    plans: plansSlice.reducer,
    review: reviewSlice.reducer,
    sessions: sessionsSlice.reducer,
    settings: settingsSlice.reducer,
    toast: toastSlice.reducer,
    workload: workloadSlice.reducer,
});

export interface ThunkContext extends Services {
    database: Database;
    enqueue: Enqueue;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;
export type AppStore = Awaited<ReturnType<typeof createAppStore>>;

/** Resolves to a store that already holds the stored data, so no screen renders an unloaded state. */
export async function createAppStore(services: Services, database: Database) {
    const extraArgument: ThunkContext = { ...services, database, enqueue: createSerialQueue() };
    const store = configureStore({
        reducer: rootReducer,
        // Both development checks traverse every stored pitch on every action.
        middleware: (getDefaultMiddleware) =>
            getDefaultMiddleware({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
    });
    store.dispatch(appDataLoaded(await database.runTransaction(readAppData)));
    if (await database.replacedData.exists()) store.dispatch(replacedDataFound());
    return store;
}
