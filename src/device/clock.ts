export interface Uptime {
  /**
   * Changes only at a reboot. iOS misses a reboot after which `uptimeMs` has
   * already passed its last reading, so elapsed time is never overestimated.
   */
  bootId: string;
  /** Time since boot, including sleep. Setting the date does not change it. */
  uptimeMs: number;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimeMs(): number;
  getUptime(): Uptime;
}
