// The child process of kill.test.js. It charts a game through the app's own store and prints each acknowledged pitch.
import { writeSync } from 'node:fs';
import { recordPitch } from '../../src/state/charting/chartingThunks';
import { changePitcher } from '../../src/state/sessions/sessionThunks';
import { openNodeConnection } from '../standIns/nodeConnection';
import { createTestServices } from '../standIns/services';
import { launchTestApp } from './testApp';

const PITCHES_PER_SESSION = 4;
/** Ends the process if its parent never kills it. */
const MAX_PITCH_COUNT = 20_000;

const printLine = (text) => writeSync(1, `${text}\n`);

async function chartGame(filePath) {
    printLine('started');
    const app = await launchTestApp({ services: createTestServices(openNodeConnection(filePath)) });
    while (app.getState().pitchers.length < 2) await app.addPitcher();
    if (!app.getActiveOuting()) await app.startSession(app.getState().pitchers[0].id, { kind: 'game' });

    for (let pitchCount = 0; pitchCount < MAX_PITCH_COUNT; pitchCount++) {
        if (!(await app.dispatch(recordPitch(1)))) throw new Error('recordPitch resolved to false');
        const { session, pitches } = app.getActiveOuting();
        printLine(`${session.id} ${pitches.length}`);
        if (pitches.length >= PITCHES_PER_SESSION) {
            await app.dispatch(changePitcher(app.getState().pitchers.find(({ id }) => id !== session.pitcherId).id));
        }
    }
}

chartGame(process.argv[2]);
