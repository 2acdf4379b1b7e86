import { useState } from 'react';
import { useClock } from '#app/hooks/useClock.ts';

const DAWN_HOUR = 6;
const DUSK_HOUR = 18;

const isDark = (now: Date) => now.getHours() < DAWN_HOUR || now.getHours() >= DUSK_HOUR;

/** Follows the clock. The switch overrides it until the next dawn or dusk. */
export function useNightLook(): [isNight: boolean, switchLook: () => void] {
  const byClock = useClock(isDark);
  const [chosen, setChosen] = useState<boolean | null>(null);
  if (chosen === byClock) setChosen(null);
  const isNight = chosen ?? byClock;
  return [isNight, () => setChosen(!isNight)];
}
