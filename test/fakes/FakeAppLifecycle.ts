import type {
  AppLifecycle,
  LifecycleState,
} from '../../src/device/appLifecycle';
import { FakeEventSource } from './FakeEventSource';

export class FakeAppLifecycle
  extends FakeEventSource<LifecycleState>
  implements AppLifecycle
{
  private state: LifecycleState = 'active';

  getState() {
    return this.state;
  }

  setState(state: LifecycleState) {
    this.state = state;
    this.emit(state);
  }
}
