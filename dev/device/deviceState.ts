import type { LifecycleState } from '../../src/device/appLifecycle';
import type { Extensions } from '../../src/device/extensions';
import type {
  BiometricFailure,
  BiometricKind,
} from '../../src/device/keyStore';
import type { ScheduledNotification } from '../../src/device/notifications';
import type { PermissionStatus } from '../../src/device/permission';
import type { BarcodeFormat } from '../../src/models/barcodeFormat';

/** The simulated phone. The stand-ins read it; the panel and tests set it. */
export interface DeviceState {
  lifecycleState: LifecycleState;
  biometricKind: BiometricKind | null;
  biometricResult: 'success' | BiometricFailure;
  cameraPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  /** The user's answer when the app requests an undetermined permission. */
  permissionAnswer: 'granted' | 'denied';
  /** The code in front of the camera. An empty string means none. */
  cameraCodeText: string;
  cameraCodeFormat: BarcodeFormat;
  /** The text in front of the camera, with a newline between lines. */
  cameraText: string;
  isCameraFailing: boolean;
  isSchedulerFailing: boolean;
  isDiskFull: boolean;
  isDeviceKeyUnreadable: boolean;
  brightness: number;
  isKeptAwake: boolean;
  clipboardText: string;
  clipboardExpiresAtMs: number | null;
  dialledUrl: string | null;
  pendingNotifications: ScheduledNotification[];
  platform: Extensions['platform'];
  isAutofillProvider: boolean;
  /** The system's text size, where 2 is 200%. The app reads it at launch. */
  fontScale: number;
  bootId: string;
  /** Added to the browser's time to give the device's date. */
  timeOffsetMs: number;
  /** Added to the browser's time to give the device's uptime. */
  uptimeOffsetMs: number;
}

const STORAGE_KEY = 'deviceState';

export function createBootState() {
  return { bootId: crypto.randomUUID(), uptimeOffsetMs: -Date.now() };
}

function loadDeviceState(): DeviceState {
  const storedState = JSON.parse(
    localStorage.getItem(STORAGE_KEY) ?? '{}',
  ) as Partial<DeviceState>;
  return {
    biometricKind: 'faceId',
    biometricResult: 'success',
    cameraPermission: 'undetermined',
    notificationPermission: 'undetermined',
    permissionAnswer: 'granted',
    cameraCodeText: '',
    cameraCodeFormat: 'qr',
    cameraText: '',
    isCameraFailing: false,
    isSchedulerFailing: false,
    isDiskFull: false,
    isDeviceKeyUnreadable: false,
    brightness: 0.5,
    clipboardText: '',
    clipboardExpiresAtMs: null,
    dialledUrl: null,
    pendingNotifications: [],
    platform: 'ios',
    isAutofillProvider: false,
    fontScale: 1,
    timeOffsetMs: 0,
    ...createBootState(),
    ...storedState,
    // These belong to the app's process, so a launch resets them.
    lifecycleState: 'active',
    isKeptAwake: false,
  };
}

let state = loadDeviceState();
localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
const listeners = new Set<() => void>();

export function getDeviceState(): DeviceState {
  return state;
}

export function setDeviceState(changes: Partial<DeviceState>): void {
  state = { ...state, ...changes };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  listeners.forEach(listener => listener());
}

export function resetDeviceState(): void {
  localStorage.removeItem(STORAGE_KEY);
  setDeviceState(loadDeviceState());
}

export function subscribeToDeviceState(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
