import { formatCount } from '../../src/domain/situation';
import { computeGameStatistics } from '../../src/domain/statistics/game';
import { computeTotals } from '../../src/domain/statistics/totals';
import { selectSituation } from '../../src/state/charting/chartingSelectors';
import { strikeTogglePressed } from '../../src/state/charting/chartingSlice';
import { flipLastPitch, markLastPitch } from '../../src/state/charting/correctionThunks';
import { recordEvent } from '../../src/state/events/eventThunks';
import { changePitcher } from '../../src/state/sessions/sessionThunks';
import { loadTeamGames } from '../support/outings';
import { addScorerActions } from '../support/scorer';
import { launchTestApp } from '../support/testApp';

const teamGames = loadTeamGames();
if (teamGames.length === 0) test.skip('real outings need OUTINGS_DIRECTORY', () => undefined);

async function replayPitch(app, { eventsBefore, countBefore, inning, needsToggle, zone, needsFlip, mark }) {
    for (const details of eventsBefore) await app.dispatch(recordEvent(details));
    const situation = selectSituation(app.getState());
    expect([situation.inning, formatCount(situation)]).toEqual([inning, countBefore]);

    if (needsToggle) app.dispatch(strikeTogglePressed());
    await app.recordPitches([zone]);
    if (needsFlip) await app.dispatch(flipLastPitch());
    if (mark) await app.dispatch(markLastPitch(mark));
}

for (const [title, outings] of teamGames) {
    test(`${title}: the replay gives every count and the box score`, async () => {
        const app = await launchTestApp();
        for (const { pitcher, pitches, boxScore } of addScorerActions(outings)) {
            const pitcherId = await app.addPitcher({ name: pitcher });
            if (app.getActiveOuting()) await app.dispatch(changePitcher(pitcherId));
            else await app.startSession(pitcherId, { kind: 'game', tracksCount: true });
            for (const pitch of pitches) await replayPitch(app, pitch);

            const outing = app.getActiveOuting();
            const [battersFaced, strikeouts, walks, hitBatters] = computeGameStatistics(outing).counts.map(({ value }) => value);
            const { pitchCount, strikeCount } = computeTotals(outing.pitches);
            expect(boxScore).toMatchObject({
                pitches: pitchCount,
                strikes: strikeCount,
                battersFaced,
                strikeouts,
                walks,
                hitBatters,
            });
        }
    });
}
