import type { Clock } from '../../src/device/clock';
import type {
  Notifications,
  ScheduledNotification,
} from '../../src/device/notifications';
import { FakeEventSource } from './FakeEventSource';
import { FakePermission } from './FakePermission';

export class FakeNotifications
  extends FakeEventSource<string>
  implements Notifications
{
  readonly permission = new FakePermission();
  maxPendingCount = 64;
  isFailing = false;
  private readonly scheduled = new Map<string, ScheduledNotification>();
  private launchNotificationId: string | null = null;
  private readonly clock: Clock;

  constructor(clock: Clock) {
    super();
    this.clock = clock;
  }

  /** The notifications that have not fired yet, earliest first. */
  get pending() {
    return [...this.scheduled.values()]
      .filter(({ fireAtMs }) => fireAtMs > this.clock.getTimeMs())
      .sort((first, second) => first.fireAtMs - second.fireAtMs);
  }

  /** Without a running app, the press is reported to the next subscriber. */
  press(id: string) {
    if (this.listenerCount === 0) {
      this.launchNotificationId = id;
    }
    this.emit(id);
  }

  async listPending() {
    return this.pending;
  }

  async schedule(notification: ScheduledNotification) {
    if (this.isFailing) {
      throw new Error('schedule refused: isFailing is set');
    }
    if (notification.fireAtMs <= this.clock.getTimeMs()) {
      throw new Error(`fireAtMs ${notification.fireAtMs} is in the past`);
    }
    const others = this.pending.filter(({ id }) => id !== notification.id);
    if (others.length >= this.maxPendingCount) {
      throw new Error(`maxPendingCount ${this.maxPendingCount} is exceeded`);
    }
    this.scheduled.set(notification.id, { ...notification });
  }

  async cancel(ids: string[]) {
    ids.forEach(id => this.scheduled.delete(id));
  }

  subscribeToPresses(listener: (id: string) => void) {
    const id = this.launchNotificationId;
    this.launchNotificationId = null;
    if (id !== null) {
      queueMicrotask(() => listener(id));
    }
    return this.subscribe(listener);
  }
}
