import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {ROUND_SECONDS} from '~/domain/trainer/elixirClock';

export const CLOCK_TICK_MS = 100;

export interface RoundClock {
  time: number;
  isRunning: boolean;
  setTime(time: number): void;
  setIsRunning(isRunning: boolean): void;
}

/** Counts seconds from `startTime` to the end of a round. Pauses when the app leaves the foreground. */
export function useRoundClock({startTime = 0, speed = 1} = {}): RoundClock {
  const [time, setTime] = useState(startTime);
  const [isStarted, setIsRunning] = useState(true);
  const isRunning = isStarted && time < ROUND_SECONDS;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    let previousTickMs = Date.now();
    const timer = setInterval(() => {
      const tickMs = Date.now();
      const elapsedSeconds = ((tickMs - previousTickMs) / 1000) * speed;
      previousTickMs = tickMs;
      setTime(previousTime =>
        Math.min(ROUND_SECONDS, previousTime + elapsedSeconds),
      );
    }, CLOCK_TICK_MS);
    const subscription = AppState.addEventListener('change', status =>
      setIsRunning(status === 'active'),
    );
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [isRunning, speed]);

  return {time, isRunning, setTime, setIsRunning};
}
