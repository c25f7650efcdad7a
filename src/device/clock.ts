export interface Uptime {
  /** Changes at every reboot and at no other time. */
  bootId: string;
  /** Time since boot, including sleep. Setting the date does not change it. */
  uptimeMs: number;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimeMs(): number;
  getUptime(): Uptime;
}
