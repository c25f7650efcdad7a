export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system dialog if the system still allows one. */
  request(): Promise<'granted' | 'denied'>;
}
