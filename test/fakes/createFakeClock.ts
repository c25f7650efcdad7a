import type { Clock } from '../../src/device/clock';

export interface FakeClock extends Clock {
  /** Lets time pass: moves both the date and the uptime. */
  advance(durationMs: number): void;
  /** Sets the date, as the user can. The uptime is unchanged. */
  setTimeMs(timeMs: number): void;
  reboot(): void;
}

export function createFakeClock(
  initialTimeMs = Date.UTC(2026, 5, 15, 12),
): FakeClock {
  let timeMs = initialTimeMs;
  let uptimeMs = 3_600_000;
  let bootCount = 1;
  return {
    getTimeMs: () => timeMs,
    getUptime: () => ({ bootId: `boot-${bootCount}`, uptimeMs }),
    advance(durationMs) {
      timeMs += durationMs;
      uptimeMs += durationMs;
    },
    setTimeMs(newTimeMs) {
      timeMs = newTimeMs;
    },
    reboot() {
      bootCount += 1;
      uptimeMs = 0;
    },
  };
}
