import type { AppData, Metadata } from '../domain/appData';
import type { Tables } from './database';

export async function readMetadata(tables: Tables): Promise<Metadata> {
    return {
        pitchers: await tables.pitchers.list(),
        sessions: await tables.sessions.list(),
        workload: await tables.workload.list(),
        plans: await tables.plans.list(),
        settings: await tables.settings.read(),
        appState: await tables.appState.read(),
    };
}

export async function readAppData(tables: Tables): Promise<AppData> {
    return { ...(await readMetadata(tables)), pitches: await tables.pitches.list(), events: await tables.events.list() };
}

/** Call inside a transaction. */
export async function replaceAppData(tables: Tables, data: AppData): Promise<void> {
    for (const { id } of await tables.pitchers.list()) await tables.pitchers.remove(id);
    for (const { id } of await tables.plans.list()) await tables.plans.remove(id);
    await tables.pitchers.insert(data.pitchers);
    await tables.sessions.insert(data.sessions);
    await tables.pitches.insert(data.pitches);
    await tables.events.insert(data.events);
    await tables.workload.insert(data.workload);
    await tables.plans.insert(data.plans);
    await tables.settings.update(data.settings);
    await tables.appState.update(data.appState);
}
