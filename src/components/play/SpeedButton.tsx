import { useState } from 'react';
import { selectLastPitch } from '../../state/charting/chartingSelectors';
import { updatePitch } from '../../state/charting/correctionThunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { AppText, SpeedDialog } from '../common';
import { PanelButton } from './PanelButton';

export function SpeedButton() {
    const mph = useAppSelector((state) => selectLastPitch(state)?.mph);
    const [isDialogOpen, setIsDialogOpen] = useState(false);
    return (
        <>
            <PanelButton
                text="mph"
                accessibilityHint="Enters the speed of the last pitch"
                icon={mph ? undefined : 'speedometer'}
                isCompact
                disabled={mph === undefined}
                onPress={() => setIsDialogOpen(true)}
                testID="enter-speed"
            >
                {mph ? (
                    <AppText variant="label" fitsBox>
                        {mph}
                    </AppText>
                ) : null}
            </PanelButton>
            {isDialogOpen && <LastPitchSpeedDialog onClose={() => setIsDialogOpen(false)} />}
        </>
    );
}

function LastPitchSpeedDialog({ onClose }: { onClose: () => void }) {
    const dispatch = useAppDispatch();
    const pitch = useAppSelector(selectLastPitch);
    return pitch && <SpeedDialog pitch={pitch} onChange={(mph) => dispatch(updatePitch(pitch.id, { mph }))} onClose={onClose} />;
}
