import type { Unsubscribe } from '../src/services/Unsubscribe';
import { Emitter } from './Emitter';

/** A value whose listeners get the current value, then each change. */
export class ObservableValue<Value> {
  private readonly changes = new Emitter<Value>();

  constructor(private value: Value) {}

  get(): Value {
    return this.value;
  }

  set(value: Value): void {
    this.value = value;
    this.changes.emit(value);
  }

  subscribe(listener: (value: Value) => void): Unsubscribe {
    listener(this.value);
    return this.changes.subscribe(listener);
  }
}
