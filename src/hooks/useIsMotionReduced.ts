import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { runBestEffort } from '../services/bestEffort';

export function useIsMotionReduced(): boolean {
    const [isReduced, setIsReduced] = useState(false);
    useEffect(() => {
        runBestEffort(() => AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced));
        const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
        return () => subscription.remove();
    }, []);
    return isReduced;
}
