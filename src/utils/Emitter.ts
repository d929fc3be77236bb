import type { Unsubscribe } from './Unsubscribe';

/** One typed event with any number of listeners. */
export class Emitter<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  readonly subscribe = (listener: (value: Value) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  get listenerCount(): number {
    return this.listeners.size;
  }

  emit(value: Value): void {
    [...this.listeners].forEach(listener => listener(value));
  }
}
