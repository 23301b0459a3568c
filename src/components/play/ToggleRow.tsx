import type { Session } from '../../domain/session';
import { useAppSelector } from '../../state/hooks';
import { Row } from '../common';
import { TargetButton, TargetModeRow } from './bullpen/TargetControls';
import { EndInningButton } from './game/EndInningButton';
import { StrikeToggle } from './StrikeToggle';

interface ToggleRowProps {
    session: Session;
}

export function ToggleRow({ session }: ToggleRowProps) {
    const isChoosingTarget = useAppSelector((state) => state.charting.isChoosingTarget);
    if (isChoosingTarget) return <TargetModeRow />;
    return (
        <Row>
            <StrikeToggle text={session.tracksCount ? 'Called strike' : 'Strike (swing/foul)'} />
            {session.tracksCount && <EndInningButton />}
            {session.usesTargets && <TargetButton />}
        </Row>
    );
}
