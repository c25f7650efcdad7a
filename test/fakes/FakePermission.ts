import type { Permission, PermissionStatus } from '../../src/device/permission';

export class FakePermission implements Permission {
  status: PermissionStatus = 'undetermined';
  /** The user's answer to the dialog, which appears only while undetermined. */
  answer: 'granted' | 'denied' = 'granted';
  requestCount = 0;

  async getStatus() {
    return this.status;
  }

  async request() {
    this.requestCount += 1;
    if (this.status === 'undetermined') {
      this.status = this.answer;
    }
    return this.status;
  }
}
