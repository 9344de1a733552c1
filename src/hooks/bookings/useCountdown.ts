import {formatCountdown} from '../../formatters/formatters';
import {useClockValue} from '../app/useClockValue';

// Shorter than a second, so that no second is skipped.
const INTERVAL_MS = 250;

export function useCountdown(deadline: string): string {
  return useClockValue(
    nowMs => formatCountdown(Date.parse(deadline) - nowMs),
    INTERVAL_MS,
  );
}
