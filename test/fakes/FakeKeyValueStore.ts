import {
  MAX_KEYS_PER_CALL,
  MAX_VALUE_SIZE_BYTES,
  type KeyValueStore,
} from '../../src/storage/KeyValueStore';

type StoreMethod = keyof KeyValueStore;

interface StoreCall {
  method: StoreMethod;
  keys: string[];
}

/** An in-memory store with the phone's limits. A call that fails changes nothing. */
export class FakeKeyValueStore implements KeyValueStore {
  readonly textByKey: Map<string, string>;
  readonly calls: StoreCall[] = [];
  /** Every call of a method in this set fails. */
  readonly failingMethods = new Set<StoreMethod>();
  private readonly skippedCountByFailingMethod = new Map<StoreMethod, number>();
  private remainingCallCount = Infinity;

  constructor(entries: Record<string, string> = {}) {
    this.textByKey = new Map(Object.entries(entries));
  }

  /** Fails one call of `method`, after letting `skippedCallCount` of them succeed. */
  failNextCall(method: StoreMethod, skippedCallCount = 0): void {
    this.skippedCountByFailingMethod.set(method, skippedCallCount);
  }

  /** Lets `callCount` more calls succeed and fails all later ones, like a killed process. */
  interruptAfter(callCount: number): void {
    this.remainingCallCount = callCount;
  }

  /** Returns the entries, from which a new store continues as after a restart. */
  getEntries(): Record<string, string> {
    return Object.fromEntries(this.textByKey);
  }

  getMany(keys: string[]): Promise<Record<string, string | null>> {
    return this.runCall('getMany', keys, () =>
      Object.fromEntries(
        keys.map(key => [key, this.textByKey.get(key) ?? null]),
      ),
    );
  }

  setMany(entries: Record<string, string>): Promise<void> {
    return this.runCall('setMany', Object.keys(entries), () => {
      for (const [key, text] of Object.entries(entries)) {
        if (Buffer.byteLength(text) > MAX_VALUE_SIZE_BYTES) {
          throw new RangeError(
            `The value of "${key}" exceeds ${MAX_VALUE_SIZE_BYTES} bytes`,
          );
        }
      }
      for (const [key, text] of Object.entries(entries)) {
        this.textByKey.set(key, text);
      }
    });
  }

  removeMany(keys: string[]): Promise<void> {
    return this.runCall('removeMany', keys, () => {
      keys.forEach(key => this.textByKey.delete(key));
    });
  }

  getAllKeys(): Promise<string[]> {
    return this.runCall('getAllKeys', [], () => [...this.textByKey.keys()]);
  }

  private runCall<Result>(
    method: StoreMethod,
    keys: string[],
    execute: () => Result,
  ): Promise<Result> {
    return new Promise(resolve => {
      this.calls.push({ method, keys });
      if (this.consumeFailure(method)) {
        throw new Error(`Simulated failure of ${method}`);
      }
      if (keys.length > MAX_KEYS_PER_CALL) {
        throw new RangeError(
          `${method} accepts ${MAX_KEYS_PER_CALL} keys, received ${keys.length}`,
        );
      }
      resolve(execute());
    });
  }

  private consumeFailure(method: StoreMethod): boolean {
    this.remainingCallCount -= 1;
    const skippedCount = this.skippedCountByFailingMethod.get(method);
    if (skippedCount !== undefined) {
      this.skippedCountByFailingMethod.set(method, skippedCount - 1);
    }
    return (
      skippedCount === 0 ||
      this.remainingCallCount < 0 ||
      this.failingMethods.has(method)
    );
  }
}
