export interface KeepAwake {
  /** Keeps the screen on until every caller has called its returned release function. */
  acquireWakeLock(): () => void;
}
