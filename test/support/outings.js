import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Real outings from the JSON files in OUTINGS_DIRECTORY, or none if it is not set. See docs/testing.md for the format. */
export function loadOutings() {
    const directory = process.env.OUTINGS_DIRECTORY;
    if (!directory) return [];
    return readdirSync(directory)
        .filter((fileName) => fileName.endsWith('.json'))
        .flatMap((fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')));
}

/** One list for each team in each game, with its outings in the order pitched. */
export function loadTeamGames() {
    const outingsByKey = {};
    for (const outing of loadOutings()) (outingsByKey[`${outing.date} ${outing.team}`] ??= []).push(outing);
    return Object.entries(outingsByKey);
}
