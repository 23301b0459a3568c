const MARKED_CALLS = ['swing', 'foul', 'inPlay', 'hitBatter'];

/** What happened without a pitch between two real pitches of one team. It reads only the feed, never the app. */
function listEventsBetween(previous, pitch) {
    if (!previous) return [];
    const events = [];
    if (pitch.inning > previous.inning) events.push({ kind: 'endInning' });
    else if (pitch.batter > previous.batter + 1) events.push({ kind: 'intentionalWalk' });

    const hasAutomaticCall = pitch.batter !== previous.batter && pitch.countBefore !== '0-0';
    if (hasAutomaticCall) {
        const [balls, strikes] = pitch.countBefore.split('-').map(Number);
        events.push({ kind: 'setSituation', count: { balls, strikes }, inning: null });
    }
    return events;
}

/** Adds to each pitch of a team's outings what a scorer does for it with the count on. */
export function addScorerActions(outings) {
    const allPitches = outings.flatMap(({ pitches }) => pitches);
    return outings.map((outing) => ({
        ...outing,
        pitches: outing.pitches.map((pitch) => ({
            ...pitch,
            eventsBefore: listEventsBetween(allPitches[allPitches.indexOf(pitch) - 1], pitch),
            needsToggle: pitch.call === 'called' && pitch.zone > 4,
            needsFlip: pitch.call === 'ball' && pitch.zone <= 4,
            mark: MARKED_CALLS.includes(pitch.call) ? pitch.call : null,
        })),
    }));
}
