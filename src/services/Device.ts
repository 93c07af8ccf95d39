export interface Device {
  /** Returns the BCP 47 tag of the device's language, such as es-PE. */
  getLocale(): string;
  openUrl(url: string): Promise<void>;
  /** Opens Arribo's page in the system's settings. */
  openSettings(): Promise<void>;
}
