export interface SystemSettings {
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
