import type { Permission } from '../permission';

const STATUSES = {
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
  'not-determined': 'undetermined',
} as const;

export const cameraPermission: Permission = {
  async getStatus() {
    const { VisionCamera } = await import('react-native-vision-camera');
    return STATUSES[VisionCamera.cameraPermissionStatus];
  },

  async request() {
    const { VisionCamera } = await import('react-native-vision-camera');
    const isGranted = await VisionCamera.requestCameraPermission();
    return isGranted ? 'granted' : 'denied';
  },
};
