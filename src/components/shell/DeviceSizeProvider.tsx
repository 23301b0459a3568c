import { useEffect, useState, type ReactNode } from 'react';
import { Dimensions } from 'react-native';
import { IsTabletContext } from '../../hooks/useIsTablet';
import { useServices } from '../../hooks/useServices';
import { runBestEffort } from '../../services/bestEffort';
import { Fill } from '../common';

const MIN_TABLET_SIDE = 600;

const isTabletSize = ({ width, height }: { width: number; height: number }) => Math.min(width, height) >= MIN_TABLET_SIDE;

interface DeviceSizeProviderProps {
    children: ReactNode;
}

/** Measures the app's own area, so a tablet in split view gets the phone layout. */
export function DeviceSizeProvider({ children }: DeviceSizeProviderProps) {
    const { display } = useServices();
    const [isTablet, setIsTablet] = useState(() => isTabletSize(Dimensions.get('window')));

    useEffect(() => {
        if (isTabletSize(Dimensions.get('screen'))) runBestEffort(display.allowRotation);
    }, [display]);

    return (
        <Fill onLayout={({ nativeEvent }) => setIsTablet(isTabletSize(nativeEvent.layout))}>
            <IsTabletContext value={isTablet}>{children}</IsTabletContext>
        </Fill>
    );
}
