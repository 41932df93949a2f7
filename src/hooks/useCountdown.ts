import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

type Countdown = { remainingSeconds: number; restartCountdown: () => void };

/** Starts on mount. It reads the clock, so time spent in the background counts too. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedSeconds = Math.max(
    0,
    Math.floor((currentTime - startTime) / SECOND_MS),
  );
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(() => setCurrentTime(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning, startTime]);

  return { remainingSeconds, restartCountdown: () => setStartTime(Date.now()) };
}
