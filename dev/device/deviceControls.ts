import { enqueueSnapshotTask } from '../../src/core/snapshots/snapshotPublisher';
import { auditScreen } from '../accessibility/auditScreen';
import { invalidateAutofillKey } from '../standIns/extensions';
import { linkEvents, notificationPressEvents } from '../standIns/system';
import { createBootState, getDeviceState, setDeviceState } from './deviceState';
import { restartApp, type LaunchOptions } from './launchOptions';
import { getStandInTimes } from './standInTimers';

/** What the panel and the browser tests can do to the simulated phone. */
export const deviceControls = {
  getState: getDeviceState,
  setState: setDeviceState,
  auditScreen,
  getStandInTimes,
  /** Passes through `inactive`, as iOS does. */
  sendToBackground(): void {
    setDeviceState({ lifecycleState: 'inactive' });
    setDeviceState({ lifecycleState: 'background' });
  },
  bringToForeground(): void {
    setDeviceState({ lifecycleState: 'active' });
  },
  /** Advances both the date and the uptime. */
  advanceClock(durationMs: number): void {
    const { timeOffsetMs, uptimeOffsetMs } = getDeviceState();
    setDeviceState({
      timeOffsetMs: timeOffsetMs + durationMs,
      uptimeOffsetMs: uptimeOffsetMs + durationMs,
    });
  },
  /** Sets the date and leaves the uptime unchanged. */
  setTime(timeMs: number): void {
    setDeviceState({ timeOffsetMs: timeMs - Date.now() });
  },
  invalidateAutofillKey,
  waitForSnapshots: () => enqueueSnapshotTask(async () => undefined),
  openLink(url: string): void {
    linkEvents.emit(url);
  },
  /** As on a phone, the press arrives before the return to the foreground. */
  pressNotification(id: string): void {
    setDeviceState({
      pendingNotifications: getDeviceState().pendingNotifications.filter(
        notification => notification.id !== id,
      ),
    });
    notificationPressEvents.emit(id);
    deviceControls.bringToForeground();
  },
  restartApp(options: LaunchOptions = {}): void {
    restartApp(options);
  },
  reboot(): void {
    setDeviceState(createBootState());
    restartApp({});
  },
};

export type DeviceControls = typeof deviceControls;

declare global {
  interface Window {
    /** Defined once the launch has ended. */
    device: DeviceControls;
  }
}
