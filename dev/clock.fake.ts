import { addHours } from 'date-fns/addHours';
import type { Clock } from '../src/services/device';

export interface FakeClock extends Clock {
  setOffsetDays(dayCount: number): void;
}

/** A running clock that starts at `startDate`. */
export function createFakeClock(startDate: Date = new Date()): FakeClock {
  const startOffsetMs = startDate.getTime() - Date.now();
  let offsetDays = 0;
  return {
    now: () => addHours(Date.now() + startOffsetMs, 24 * offsetDays),
    setOffsetDays(dayCount) {
      offsetDays = dayCount;
    },
  };
}
