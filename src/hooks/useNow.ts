import {focusManager} from '@tanstack/react-query';
import {milliseconds} from 'date-fns/milliseconds';
import {useEffect, useState} from 'react';

const UPDATE_INTERVAL_MS = milliseconds({seconds: 30});

/** The current timestamp, updated twice a minute and on return to the foreground. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const updateNow = (): void => setNow(Date.now());
    const timer = setInterval(updateNow, UPDATE_INTERVAL_MS);
    const unsubscribe = focusManager.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);
  return now;
}
