import { deviceModule } from '../../../modules/clasp-device';
import type { Clock } from '../clock';

export const clock: Clock = {
  getTimeMs: () => Date.now(),
  getUptime: () => ({
    bootId: deviceModule.getBootId(),
    uptimeMs: deviceModule.getUptimeMs(),
  }),
};
