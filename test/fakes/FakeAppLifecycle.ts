import { ObservableValue } from '../../dev/ObservableValue';
import type { AppLifecycle } from '../../src/services/AppLifecycle';

export class FakeAppLifecycle extends ObservableValue<boolean> implements AppLifecycle {
  constructor() {
    super(true);
  }

  setForeground(isForeground: boolean) {
    this.set(isForeground);
  }
}
