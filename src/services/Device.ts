export interface Device {
  /** Returns the BCP 47 tag of the device's language, such as es-PE. */
  getLocale(): string;
  /** Tells whether a timer started now might not fire until the app returns to the foreground. */
  mayPauseTimers(): boolean;
  openUrl(url: string): Promise<void>;
  /** Opens Arribo's page in the system's settings. */
  openSettings(): Promise<void>;
}
