import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import { localDate } from '@core/dates';

const LOOK_EVERY_MS = 15_000;

/**
 * Renders again once `hasChanged` is true. It polls rather than set one long timer, since timers stand still while a
 * phone sleeps and know nothing of a changed clock or time zone.
 */
export function useClock(hasChanged: (now: number) => boolean): void {
  const [, render] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const look = (): void => {
      if (hasChanged(Date.now())) render();
    };
    const timer = setInterval(look, LOOK_EVERY_MS);
    const foreground = AppState.addEventListener('change', look);
    return () => {
      clearInterval(timer);
      foreground.remove();
    };
  });
}

/** The device's own date, which changes at its midnight. */
export function useToday(): string {
  const today = localDate(new Date());
  useClock(now => localDate(new Date(now)) !== today);
  return today;
}
