import type { KeepAwake } from '../../src/services/KeepAwake';

export class FakeKeepAwake implements KeepAwake {
  lockCount = 0;

  acquireWakeLock(): () => void {
    this.lockCount += 1;
    return () => {
      this.lockCount -= 1;
    };
  }
}
