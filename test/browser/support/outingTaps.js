// The ids to tap for a real pitch or event, apart from choosing the pitch type.

export function listPlainTaps({ tap, isStrike }) {
    return isStrike && tap > 4 ? ['strike-toggle', `pad-${tap}`] : [`pad-${tap}`];
}

export function listCountTaps({ needsToggle, zone, needsFlip, mark }) {
    return [needsToggle && 'strike-toggle', `pad-${zone}`, needsFlip && 'flip', mark && `call-${mark}`].filter(Boolean);
}

export function listEventTaps({ kind, count }) {
    if (kind === 'endInning') return ['end-inning'];
    if (kind === 'intentionalWalk') return ['count', 'intentional-walk'];
    return ['count', `set-balls-${count.balls}`, `set-strikes-${count.strikes}`, 'confirm'];
}
