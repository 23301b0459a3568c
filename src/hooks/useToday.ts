import { useCallback, useEffect, useState } from 'react';
import { toIsoDate, type IsoDate } from '../domain/calendar';
import { useForegroundEffect } from './useForegroundEffect';
import { useServices } from './useServices';

// Polling also notices a change of clock or time zone, which a timer set for midnight would not.
const POLL_INTERVAL_MS = 30_000;

export function useToday(): IsoDate {
    const { getCurrentTime } = useServices();
    const [today, setToday] = useState(() => toIsoDate(getCurrentTime()));
    const refreshToday = useCallback(() => setToday(toIsoDate(getCurrentTime())), [getCurrentTime]);

    useForegroundEffect(refreshToday);
    useEffect(() => {
        const timer = setInterval(refreshToday, POLL_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [refreshToday]);
    return today;
}
